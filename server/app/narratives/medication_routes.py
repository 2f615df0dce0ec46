"""Finds routes of administration."""

import re
from collections.abc import Iterator

from app.narratives.facts import Fact

_ROUTE_PATTERNS = {
    "IV": r"iv|ivp|ivpb|intravenous(?:ly)?",
    "IO": r"io|intraosseous(?:ly)?",
    "IM": r"im|intramuscular(?:ly)?",
    # In lower case, `in` is a route only between a dose and the end of its clause.
    "IN": r"(?-i:IN)|(?<=[gl] )in(?= *$)|intranasal(?:ly)?|nasally",
    "SC": r"sc|sq|sub-?q|subcut(?:aneous(?:ly)?)?",
    "PO": r"po|oral(?:ly)?|by mouth|chewed",
    "SL": r"sl|sublingual(?:ly)?|under the tongue",
    "PR": r"per rectum|rectal(?:ly)?|pr(?! interval)",
    "ET": r"ett?|endotracheal(?:ly)?",
    "nebulized": r"(?:duo)?nebs?|svn|nebuli[sz](?:ed|er)",
}
# `IV 18g` and `IV access` describe a line, not how a medication was given.
_NOT_VASCULAR_ACCESS = r"(?! (?:\d\d ?ga?\b|access|(?:was )?(?:establish|placed|attempt)))"
_ROUTES = {
    route: re.compile(rf"\b(?:{pattern})\b{_NOT_VASCULAR_ACCESS}", re.IGNORECASE)
    for route, pattern in _ROUTE_PATTERNS.items()
}


def find_routes(clause: str) -> Iterator[Fact]:
    for route, pattern in _ROUTES.items():
        for match in pattern.finditer(clause):
            yield Fact("route", route, *match.span())
