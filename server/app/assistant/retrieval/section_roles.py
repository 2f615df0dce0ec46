"""Classifies a section by its heading."""

import re
from enum import Enum, auto


class SectionRole(Enum):
    # Lists other conditions, or is not about patient care: a mention there is no answer.
    PERIPHERAL = auto()
    CONTRAINDICATIONS = auto()
    # Says which patients the protocol is for.
    SCOPE = auto()
    TREATMENT = auto()
    ASSESSMENT = auto()
    BACKGROUND = auto()
    OTHER = auto()


# The roles of text that can say what to do for a patient.
CARE_ROLES = (SectionRole.TREATMENT, SectionRole.ASSESSMENT, SectionRole.OTHER)

# The first match applies.
_PATTERN_BY_ROLE = {
    SectionRole.CONTRAINDICATIONS: r"contra-?indication|precaution|caution|warning|safety",
    SectionRole.TREATMENT: r"treatment|intervention|dos(e|age|ing)|procedure|orders|therapy"
    r"|\b(emr|a?emt|paramedic|als|bls)\b",
    SectionRole.SCOPE: r"alias|inclusion|indication|signs|symptom|presentation|definition",
    SectionRole.PERIPHERAL: r"differential|exclusion|documentation|performance|references|quality",
    SectionRole.BACKGROUND: r"goals|history|pearls|notes|class\b|mechanism|findings|purpose",
    SectionRole.ASSESSMENT: r"assessment",
}


def classify_heading(heading_path: list[str]) -> SectionRole:
    """The innermost heading that has a role decides."""
    for heading in reversed(heading_path):
        for role, pattern in _PATTERN_BY_ROLE.items():
            if re.search(pattern, heading, re.IGNORECASE):
                return role
    return SectionRole.OTHER
