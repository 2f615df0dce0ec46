"""A stand-in for the language model: it sorts the clauses of the notes under the headings."""

import re

from app.narratives.formats import EMPTY_SECTION_TEXT, SECTIONS, build_instructions

_CLAUSE_BOUNDARY = re.compile(r"(?<!\b[DM][rs])(?<!\bMrs)(?<!\bSt)[.;,]\s+|\n")

# The first pattern that matches decides. Each topic lists its heading in every format.
_TOPICS = [
    (
        r"transport|refus|signed|witness|risks|en ?route|hand ?off|report (?:given )?to|\bE[DR]\b",
        {"Plan", "Transport", "Transport and disposition"},
    ),
    (
        r"\b(?:hx|history|pmh|allerg\w+|nkda|takes|meds|onset|states?|denies|reports?)\b",
        {"Subjective", "History", "Dispatch and arrival"},
    ),
    (
        r"\d ?(?:mg|mcg|g|ml|lpm|j)\b|\b(?:gave|given|cpr|iv|io|o2|splint\w*|bvm|cpap|rosc)\b",
        {"Plan", "Treatment", "On scene"},
    ),
    (r"\b(?:impression|suspect\w*|possible|likely|r/o)\b", {"Assessment", "On scene"}),
    (
        r"\b(?:bp|hr|rr|spo2|etco2|bgl|gcs|temp|pulses?|pupils|lungs?|skin|ecg|ekg|lead|a&o\w*"
        r"|alert|capacity|vitals|pale|diaphoretic|elevation)\b",
        {"Objective", "Assessment", "On scene"},
    ),
]


def _choose_heading(clause: str, headings: list[str]) -> str | None:
    for pattern, topic_headings in _TOPICS:
        if re.search(pattern, clause, re.IGNORECASE):
            return next(heading for heading in headings if heading in topic_headings)
    return None


class StandInNarrativeModel:
    # The app shows the model's name with every narrative.
    name = "a stand-in that only sorts your notes"

    async def generate_text(self, system_text: str, user_text: str) -> str:
        narrative_format = next(key for key in SECTIONS if build_instructions(key) == system_text)
        headings = list(SECTIONS[narrative_format])
        sentences: dict[str, list[str]] = {heading: [] for heading in headings}
        heading = headings[0]
        for raw_clause in _CLAUSE_BOUNDARY.split(user_text):
            if clause := raw_clause.strip().rstrip(".,;:"):
                heading = _choose_heading(clause, headings) or heading
                sentences[heading].append(f"{clause[0].upper()}{clause[1:]}.")
        return "\n\n".join(
            f"{heading}:\n{' '.join(sentences[heading]) or EMPTY_SECTION_TEXT}"
            for heading in headings
        )
