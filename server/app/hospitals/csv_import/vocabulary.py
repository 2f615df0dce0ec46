"""The accepted spellings of enumerated cells. Keys are in `normalize_label` form."""

import re
from dataclasses import dataclass, field

from app.hospitals.schemas import FacilityKind, OpeningStatus, StrokeLevel

STROKE_LEVELS: dict[str, StrokeLevel] = {
    "none": "none",
    "no": "none",
    "ready": "ready",
    "strokeready": "ready",
    "acutestrokeready": "ready",
    "asrh": "ready",
    "primary": "primary",
    "primarystrokecenter": "primary",
    "psc": "primary",
    "thrombectomy": "thrombectomy",
    "thrombectomycapable": "thrombectomy",
    "tsc": "thrombectomy",
    "comprehensive": "comprehensive",
    "comprehensivestrokecenter": "comprehensive",
    "csc": "comprehensive",
}

OPENING_STATUSES: dict[str, OpeningStatus] = {
    "open": "open",
    "limited": "limitedHours",
    "limitedhours": "limitedHours",
    "closed": "closed",
}

FACILITY_KINDS: dict[str, FacilityKind] = {
    "acutecare": "acuteCare",
    "generalacutecare": "acuteCare",
    "general": "acuteCare",
    "hospital": "acuteCare",
    "criticalaccess": "acuteCare",
    "freestandinged": "acuteCare",
    "children": "acuteCare",
    "childrens": "acuteCare",
    "military": "acuteCare",
    "special": "acuteCare",
    "women": "acuteCare",
    "psychiatric": "psychiatric",
    "rehab": "rehabilitation",
    "rehabilitation": "rehabilitation",
    "longtermcare": "longTermCare",
    "chronicdisease": "longTermCare",
}

_LEVELS: dict[str, int | None] = {
    **{numeral: level for level, numeral in enumerate(["i", "ii", "iii", "iv", "v"], start=1)},
    **{str(level): level for level in range(1, 6)},
    **dict.fromkeys(["none", "no", "0"]),
}
_PEDIATRIC_WORDS = {"pediatric", "peds"}
_FILLER_WORDS = {"level", "adult", "trauma", "center"}


@dataclass
class TraumaDesignations:
    levels_by_field: dict[str, int | None] = field(default_factory=dict)
    unrecognized: list[str] = field(default_factory=list)


def parse_trauma_designations(text: str, default_field: str) -> TraumaDesignations:
    """Reads a list such as "LEVEL I, LEVEL II PEDIATRIC, LEVEL I REHAB".

    A level that is not marked pediatric is stored under `default_field`.
    """
    designations = TraumaDesignations()
    for part in filter(str.strip, re.split(r"[,;]", text)):
        words = set(re.findall(r"[a-z]+|\d+", re.sub(r"\.0+\b", "", part.lower())))
        if "rehab" in words:
            continue  # A rehabilitation designation says nothing about acute trauma care.
        level = " ".join(words - _FILLER_WORDS - _PEDIATRIC_WORDS)
        field_name = "pediatric_trauma_level" if words & _PEDIATRIC_WORDS else default_field
        if level in _LEVELS and field_name not in designations.levels_by_field:
            designations.levels_by_field[field_name] = _LEVELS[level]
        else:
            designations.unrecognized.append(part.strip())
    return designations
