"""Finds the examination topics and procedures that models tend to add from habit.

A topic is one fact, whatever is said about it: the check notices lung sounds that the notes never
mention, not `clear` in place of `wheezes`.
"""

import re
from collections.abc import Iterator

from app.narratives.facts import Fact

_TOPIC_PATTERNS = {
    "pupils": r"pupil\w*|pe[ar]{1,3}la?|pinpoint|miosis|miotic|mydriasis",
    "lung sounds": r"lungs?|breath sounds|l/?s|bbs|ctab?|wheez\w*|rales|crackles|rhonchi"
    r"|auscultat\w*",
    "skin": r"skin|pwd|p/w/d|diaphore\w*|sweat\w*|clammy|pale|pallor|cyano[st]\w*|mottl\w*"
    r"|flushed|hives|urticaria|rash",
    "abdomen": r"abd\w*|belly|stomach|[rl][ul]q|epigastri\w*",
    "neck veins": r"jvd|jugular|neck veins?|ej",
    "trachea": r"trachea\w*|trach",
    "edema": r"edema\w*|swell\w*|swollen",
    "capillary refill": r"cap(?:illary)? refill|crt",
    "distal function": r"[pc]ms|csm|pmsc?|sensation|sensory|neurovascular\w*|numb|numbness",
    "signs of death": r"rigor|lividity|livor",
    "responsiveness": r"(?:un)?respons(?:ive|iveness)|unresp|(?:un)?conscious\w*|a?loc|alert"
    r"|(?:dis)?oriented|c?a ?[&+/]? ?o ?x? ?\d|a&o|gcs|glasgow|avpu|a?wake|a?woke|passed out|ams",
    "pulselessness": r"pulseless\w*|no (?:\w+ )?pulses?|without (?:a )?pulses?",
    "apnea": r"apne\w*|not breathing",
    "injury signs": r"deform\w*|dcap\w*|crepitus|bruis\w*|contusions?|ecchymosis|abrasions?"
    r"|lac|lacs|lacerations?|hematomas?",
    "stroke signs": r"droop\w*|drift|slurr\w*|cpss|cincinnati|be-?fast|fast exam|stroke scale",
    "allergies": r"allerg\w*|nkd?a",
    "advanced airway": r"intubat\w*|ett?|endotracheal|tubed?|i-?gel|king|lma|sga|supraglottic",
    "ventilation": r"bvm|bag(?:ged|ging)|bag[ -]valve|ventilat\w*",
    "vascular access": r"ivp?|io|intravenous\w*|intraosseous\w*|saline lock|\d\d ?ga?|gauge",
    "defibrillation": r"defib\w*|shock\w*|aed|cardiover\w*|\d+ ?j|joules",
    "spinal restriction": r"(?:c-?|cervical )?collar\w*|backboard\w*|lsb|smr|c-?spine"
    r"|spinal (?:motion|immobili[sz]ation|precautions)",
    "capacity": r"capacity|competent|competency",
    "risks": r"risks?|consequences",
    "witness": r"(?:un)?witness\w*",
}

_TOPICS = {
    topic: re.compile(rf"\b(?:{pattern})\b", re.IGNORECASE)
    for topic, pattern in _TOPIC_PATTERNS.items()
}


def find_findings(text: str) -> Iterator[Fact]:
    for topic, pattern in _TOPICS.items():
        if match := pattern.search(text):
            yield Fact("finding", topic, *match.span())
