"""Names the conditions that the vital signs in a question suggest.

The ranges only steer retrieval. They are never shown and decide no treatment.
"""

import re

_LINKING_WORDS = "is|of|at|was|reads?|reading|says|shows|in|the|only|about|around|now"
_VALUE = rf"(?:\W+(?:{_LINKING_WORDS}))*\W*(\d{{1,3}})(?!\d)"

# Each measurement maps a condition to the inclusive range of values that suggests it.
_RANGES_BY_MEASUREMENT = {
    r"hr|heart ?rate|pulse": {"bradycardia": (1, 55), "tachycardia": (150, 350)},
    r"bgl?|cbg|fsbg|bs|sugar|glucose|glucometer|meter|accu-?che?c?k|d-?stick": {
        "hypoglycemia": (1, 69),
        "hyperglycemia": (250, 999),
    },
    r"s?bp|b/p|pressure|systolic": {"hypotension": (40, 89), "hypertension": (160, 300)},
    r"map": {"hypotension": (20, 64)},
    r"temp|temperature": {"hypothermia": (60, 94), "fever": (101, 103), "hyperthermia": (104, 115)},
    r"temp|temperature|core": {"hypothermia": (15, 34), "hyperthermia": (40, 46)},
    r"spo2|sats?|satting|pulse ox": {"hypoxia": (30, 89)},
    r"gcs": {"altered mental status": (3, 13)},
}
_GESTATION_PATTERN = re.compile(r"\b([23]\d|4[0-2]) (weeks|wks)\b(?! (old|ago))", re.IGNORECASE)


def infer_conditions(question: str) -> list[str]:
    conditions = [
        condition
        for names, ranges in _RANGES_BY_MEASUREMENT.items()
        for value in re.findall(rf"\b(?:{names}){_VALUE}", question, re.IGNORECASE)
        for condition, (minimum, maximum) in ranges.items()
        if minimum <= int(value) <= maximum
    ]
    return [*conditions, "pregnancy"] if _GESTATION_PATTERN.search(question) else conditions
