"""Finds numbers, written in digits or in words, as comparable facts."""

import re
from collections.abc import Iterator
from decimal import Decimal

from app.narratives.facts import Fact

_SMALL_WORDS = (
    "zero|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|thirteen|fourteen"
    "|fifteen|sixteen|seventeen|eighteen|nineteen"
)
_TENS_WORDS = "twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety"
_WORD_VALUES = {
    **{word: value for value, word in enumerate(_SMALL_WORDS.split("|"))},
    **{word: 20 + 10 * index for index, word in enumerate(_TENS_WORDS.split("|"))},
    "twice": 2,
}
_BELOW_HUNDRED = rf"(?:(?:{_TENS_WORDS})(?:[ -](?:{_SMALL_WORDS})\b)?|{_SMALL_WORDS}|twice)\b"

_UNIT_PATTERNS = {
    "mg": "mgs?|milligrams?",
    "mcg": "mcgs?|[uµμ]gs?|mics?|micrograms?",
    "g": "gm?s?|grams?",
    "mL": "mls?|ccs?|millilit(?:er|re)s?",
    # `4L` of oxygen means 4 L/min. Before a body part, `L` means left.
    "L": r"lpm|(?:l|lit(?:er|re)s?)(?:(?: ?/ ?| per | a )min(?:ute)?)?"
    r"(?! (?:ac|arm|hand|wrist|forearm|shoulder|chest|flank|hip|leg|knee|ankle|foot|side)\b)",
    "mEq": "meq|milliequivalents?",
    "units": "i?u|units?",
    "kg": "kgs?|kilos?|kilograms?",
    "lb": "lbs?|pounds?",
}
_DENOMINATOR_PATTERNS = {
    **{unit: _UNIT_PATTERNS[unit] for unit in ("kg", "lb", "mL")},
    "min": "mins?|minutes?",
    "h": "h|hrs?|hours?",
}
_PER = r"(?: ?/ ?| per | an? )"
_DENOMINATOR = rf"{_PER}(?:{'|'.join(_DENOMINATOR_PATTERNS.values())})\b"
_UNIT = rf"(?:{'|'.join(_UNIT_PATTERNS.values())})\b"
_GAUGE_KEY = re.compile(r"(?:1[468]|2[024]) g")

_NUMBER = re.compile(
    rf"""
    # Placeholders, and terms whose digits are not values.
    (?P<term> \[[A-Z]+_\d+\] | (?<![a-z])(?:sp|sa|fi|etc|c)?o2 | \ba1c | \b(?:no|any|some)[ ]one\b
      | \bone[ ]of\b )
    | (?P<time> (?<![\d:])(?:[01]?\d|2[0-3]):[0-5]\d(?![\d,]\d|\d) )
    | (?P<pressure> (?<![\d./])\d{{2,3}}(?:[ ]?/[ ]?|[ ]over[ ])(?!10\b)\d{{2,3}}(?![\d/]) )
    | (?: (?P<digits> \d{{1,3}}(?:,\d{{3}})+(?!\d) | \d+(?:\.\d+)? | (?<![\w.])\.\d+ )
        | \b(?P<words> {_BELOW_HUNDRED}(?:[ ]hundred(?:(?:[ ]and)?[ ]{_BELOW_HUNDRED})?)? ) )
      (?: [ -]?(?P<unit> (?-x:{_UNIT}) )(?!/dl) (?P<denominators> (?-x:{_DENOMINATOR})* ) )?
    """,
    re.IGNORECASE | re.VERBOSE,
)


def _parse_words(words: str) -> int:
    total = 0
    for word in re.split(r"[ -]", words.casefold()):
        total = total * 100 if word == "hundred" else total + _WORD_VALUES.get(word, 0)
    return total


def _format_number(digits: str) -> str:
    return format(Decimal(digits.replace(",", "").replace(":", "")).normalize(), "f")


def _normalize_unit(spelling: str, patterns: dict[str, str]) -> str:
    return next(
        unit for unit, pattern in patterns.items() if re.fullmatch(pattern, spelling, re.IGNORECASE)
    )


def _format_unit(unit: str, denominators: str) -> str:
    spellings = re.split(_PER, denominators, flags=re.IGNORECASE)[1:]
    divisors = [_normalize_unit(spelling, _DENOMINATOR_PATTERNS) for spelling in spellings]
    return "/".join([_normalize_unit(unit, _UNIT_PATTERNS), *divisors])


def is_gauge(fact: Fact) -> bool:
    """`18g` is an 18-gauge catheter, not 18 grams."""
    return _GAUGE_KEY.fullmatch(fact.key) is not None


def is_dose(fact: Fact) -> bool:
    unit = fact.key.partition(" ")[2]
    return unit not in ("", "kg", "lb") and not is_gauge(fact)


def find_numbers(text: str) -> Iterator[Fact]:
    """A blood pressure is one fact, and an amount includes its unit: `3 mg` is not `3 mg/kg`."""
    for match in _NUMBER.finditer(text):
        if match["term"]:
            continue
        if match["pressure"]:
            key = "/".join(map(_format_number, re.findall(r"\d+", match["pressure"])))
        elif match["words"]:
            key = str(_parse_words(match["words"]))
        else:
            key = _format_number(match["time"] or match["digits"])
        if match["unit"]:
            key += " " + _format_unit(match["unit"], match["denominators"])
        yield Fact("number", key, *match.span())
