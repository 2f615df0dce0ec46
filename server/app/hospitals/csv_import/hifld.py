"""Corrections for the conventions and known errors of HIFLD's hospital file."""

import re

from app.core.csv_row import CsvRow
from app.hospitals.csv_import import columns
from app.hospitals.csv_import.descriptions import describe_value
from app.hospitals.schemas import FacilityKind

_KIND_PATTERNS: dict[FacilityKind, re.Pattern[str]] = {
    "psychiatric": re.compile(r"PSYCH|BEHAVIORAL|\bMENTAL|ADDICTION|SUBSTANCE ABUSE"),
    "rehabilitation": re.compile(r"REHAB"),
    "longTermCare": re.compile(r"LONG.TERM|\bLTAC|EXTENDED CARE|DEVELOPMENTAL CENTER"),
}
_NAICS_EXCEPTION = re.compile(r"\(EXCEPT.*")

_LOWERCASE_WORDS = {"AND", "AT", "DE", "DEL", "FOR", "IN", "OF", "THE"}
_ACRONYMS = {
    *("AFB", "CHI", "HCA", "II", "III", "IU", "NE", "NYU", "OHSU", "OSF", "SE", "UAB"),
    *("UC", "UCLA", "UCSF", "UF", "UNC", "UNM", "UPMC", "US", "USC", "UT", "UW", "VA", "VCU"),
}
_VOWELLESS_ABBREVIATIONS = {"BLVD", "CT", "CTR", "DR", "FT", "HLTH", "JR", "LN", "MT", "RD", "ST"}


def correct_values(row: CsvRow, values: dict[str, object]) -> list[str]:
    """Corrects the `values` parsed from `row` in place, and returns warnings."""
    name = row.get_text(columns.NAME).upper()
    industry = row.get_text(columns.NAICS).upper()
    values["name"] = restore_case(row.get_text(columns.NAME))
    if industry == "CHILDREN'S HOSPITALS, GENERAL" and values["pediatric"] is None:
        values["pediatric"] = True
    if values["facility_kind"] != "acuteCare":
        return []

    # HIFLD types dozens of psychiatric and rehabilitation hospitals as acute care.
    kind = _find_kind(_NAICS_EXCEPTION.sub("", industry)) or _find_kind(name)
    if kind is None:
        return []
    values["facility_kind"] = kind
    return [
        f"The file calls it acute care, but it appears to be {describe_value(kind)}. "
        "If it receives emergency patients, include that group and change its type in the editor."
    ]


def _find_kind(text: str) -> FacilityKind | None:
    return next((kind for kind, pattern in _KIND_PATTERNS.items() if pattern.search(text)), None)


def restore_case(text: str) -> str:
    """Turns "ST MARY'S OF MCCALL VA" into "St Mary's of McCall VA"."""
    return re.sub(r"[A-Z0-9']+", _restore_word_case, text) if text.isupper() else text


def _restore_word_case(match: re.Match[str]) -> str:
    word = match[0]
    if word[0].isdigit():
        return word.lower() if word.endswith(("ST", "ND", "RD", "TH")) else word
    if word in _LOWERCASE_WORDS and match.start() > 0:
        return word.lower()
    if word in _ACRONYMS or not (re.search("[AEIOUY]", word) or word in _VOWELLESS_ABBREVIATIONS):
        return word
    if word.startswith(("MC", "O'")):
        return word[:2].capitalize() + word[2:].capitalize()
    return word.capitalize()
