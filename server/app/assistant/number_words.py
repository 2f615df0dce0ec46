"""The values of numbers that are written as words."""

import re

_CARDINAL_WORDS = re.findall(
    r"\w+",
    """zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen
    fifteen sixteen seventeen eighteen nineteen twenty""",
)
VALUE_BY_WORD: dict[str, float] = {
    **{word: value for value, word in enumerate(_CARDINAL_WORDS)},
    **{"thirty": 30, "forty": 40, "fifty": 50, "sixty": 60, "seventy": 70, "eighty": 80},
    **{"ninety": 90, "hundred": 100, "thousand": 1000, "once": 1, "twice": 2},
    **{"half": 0.5, "quarter": 0.25, "double": 2, "triple": 3},
}
