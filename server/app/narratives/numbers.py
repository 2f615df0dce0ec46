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

_MASS_UNITS = {
    "mg": "mg",
    "milligram": "mg",
    "mcg": "mcg",
    "ug": "mcg",
    "µg": "mcg",
    "μg": "mcg",
    "microgram": "mcg",
    "g": "g",
    "gm": "g",
    "gram": "g",
}

_NUMBER = re.compile(
    rf"""
    # Placeholders, and terms whose digits are not values.
    (?P<term> \[[A-Z]+_\d+\] | (?<![a-z])(?:sp|sa|fi|etc|c)?o2 | \ba1c | \b(?:no|any|some)[ ]one\b
      | \bone[ ]of\b )
    | (?P<time> (?<![\d:])(?:[01]?\d|2[0-3]):[0-5]\d(?![\d,]\d|\d) )
    | (?P<pressure> (?<![\d./])\d{{2,3}}(?:[ ]?/[ ]?|[ ]over[ ])(?!10\b)\d{{2,3}}(?![\d/]) )
    | (?: (?P<digits> \d{{1,3}}(?:,\d{{3}})+(?!\d) | \d+(?:\.\d+)? | (?<![\w.])\.\d+ )
        | \b(?P<words> {_BELOW_HUNDRED}(?:[ ]hundred(?:(?:[ ]and)?[ ]{_BELOW_HUNDRED})?)? ) )
      (?: [ -]?(?P<unit> {"|".join(_MASS_UNITS)} )s?\b(?!/dl) )?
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


def find_numbers(text: str) -> Iterator[Fact]:
    """A blood pressure is one fact, and a dose includes its unit: `3 mg` is not `x3`."""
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
            key += " " + _MASS_UNITS.get(match["unit"].lower(), match["unit"])
        yield Fact("number", key, *match.span())
