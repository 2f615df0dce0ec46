"""Finds the words that qualify a number. Every function takes lowercase text."""

import re
from dataclasses import dataclass
from itertools import dropwhile, pairwise, takewhile

from app.assistant.retrieval.population import Population, find_named_population
from app.assistant.retrieval.terms import extract_term_set, extract_terms

ROUTE_TERMS = extract_term_set("IV, IO, IM, intranasal, SL, subcutaneous, nebulizer, PO, rectal")

# A line that ends with a colon continues on the next one.
_SENTENCE_END_PATTERN = re.compile(r";|[.!?](?=\s|$)|(?<!:)\n")
_CONJUNCTION_PATTERN = re.compile(r"\b(?:or|and|then)\b(?! (?:more|less|older|younger|over|under))")
_NON_ROUTE_PATTERN = re.compile(
    r"\b(?:no|without|not|start|establish|obtain)(?: an?)? i[vo](?:(?:/| or )i[vo])?\b"
    r"|\bi[vo](?:(?:/| or )i[vo])? (?:access|line|is)\b"
)
_TRAILING_LABEL_PATTERN = re.compile(r"\([^()]*\)|\b(?:for|in|if|to) (?:an? |the )?[a-z]+.*")
_TABLE_PATTERN = re.compile(
    r"^(?P<header>.*\|.*)\n[ \t|:]*-[ \t|:-]*\n(?P<rows>(?:.*\|.*\n?)+)", re.MULTILINE
)

_LEADING_COMPARISON_PATTERN = re.compile(
    r"(?P<negation>\b(?:no|not|never)(?: to| be| give)? )?"
    r"(?:(?P<upper><|≤|\b(?:under|below|up to|at most|(?:less|fewer|lower|younger) than))"
    r"|(?P<lower>>|≥|\b(?:over|above|at least|exceed(?:s|ing)?|minimum(?: of)?"
    r"|(?:more|greater|higher|older|longer) than)))"
    r"(?: ?=| or equal to| (?:the )?age(?: of)?| a total of)?\s*$"
)
_LEADING_MAXIMUM_PATTERN = re.compile(r"\bmax(?:imum)?\b\.?[a-z :=]{0,40}$")
_TRAILING_COMPARISON_PATTERN = re.compile(
    r" (?:(?:or|and) (?:(?P<lower>more|greater|higher|older|over|above)"
    r"|less|lower|younger|under|below)\b(?! ?(?:than|\d))|max(?:imum)?(?=[,;)]|\.?$|\. \D))",
    re.MULTILINE,
)
_MAX_COMPARISON_LENGTH = 50
_DURATION_UNITS = ("s", "min", "h")


@dataclass(frozen=True)
class Clause:
    """The text on each side of a dose that belongs to no other dose."""

    before: str
    after: str
    sentence: str


def flatten_tables(text: str) -> str:
    """Rewrites each row of a Markdown table as `header: cell, header: cell`."""
    return _TABLE_PATTERN.sub(_flatten_table, text) if "|" in text else text


def split_clauses(text: str, dose_spans: list[tuple[int, int]]) -> list[Clause]:
    """Returns one clause for each of the ascending `dose_spans`."""
    sentence_ends = [match.end() for match in _SENTENCE_END_PATTERN.finditer(text)]
    clauses = []
    for sentence_start, sentence_end in pairwise([0, *sentence_ends, len(text)]):
        spans = [span for span in dose_spans if sentence_start <= span[0] < sentence_end]
        splits = [_find_split(text, left[1], right[0]) for left, right in pairwise(spans)]
        bounds = pairwise([sentence_start, *splits, sentence_end])
        clauses += [
            Clause(text[start : span[0]], text[span[1] : end], text[sentence_start:sentence_end])
            for span, (start, end) in zip(spans, bounds, strict=False)
        ]
    return clauses


def find_routes(clause: Clause) -> frozenset[str]:
    for text in (clause.after, clause.before, clause.sentence):
        terms = extract_terms(_NON_ROUTE_PATTERN.sub(",", text))
        remaining_terms = dropwhile(lambda term: term not in ROUTE_TERMS, terms)
        route_list = takewhile(lambda term: term in ROUTE_TERMS or term == "or", remaining_terms)
        if routes := ROUTE_TERMS.intersection(route_list):
            return routes
    return frozenset()


def find_trailing_population(clause: Clause) -> Population | None:
    """Reads `0.3 mg (adult)` and `0.3 mg for adults`, unless the clause starts with a label."""
    if find_named_population(clause.before):
        return None
    labels = _TRAILING_LABEL_PATTERN.findall(re.split(r",|\bnot\b", clause.after)[0])
    return find_named_population(" ".join(labels))


def find_comparison(text: str, previous_end: int, span: tuple[int, int], unit: str) -> str:
    """Returns `<`, `>` or an empty string. `previous_end` is the end of the previous number."""
    before = text[max(previous_end, span[0] - _MAX_COMPARISON_LENGTH) : span[0]]
    # `Over 10 minutes` is the duration of an infusion.
    if unit in _DURATION_UNITS and before.endswith("over "):
        return ""
    if match := _LEADING_COMPARISON_PATTERN.search(before):
        return "<" if bool(match["upper"]) != bool(match["negation"]) else ">"
    if _LEADING_MAXIMUM_PATTERN.search(before):
        return "<"
    if match := _TRAILING_COMPARISON_PATTERN.match(text, span[1]):
        return ">" if match["lower"] else "<"
    return ""


def _find_split(text: str, start: int, end: int) -> int:
    """Divides the text between two doses at its last conjunction, or else its first comma."""
    conjunctions = [match.start() for match in _CONJUNCTION_PATTERN.finditer(text, start, end)]
    comma_index = text.find(",", start, end)
    # The `or` of `5 mg IV or IO, children 2 mg` joins routes.
    if conjunctions and text.find(",", conjunctions[-1], end) < 0:
        return conjunctions[-1]
    return comma_index if comma_index >= 0 else end


def _flatten_table(match: re.Match[str]) -> str:
    headers = _split_cells(match["header"])
    return "".join(
        ", ".join(map(": ".join, zip(headers, _split_cells(row), strict=False))) + "\n"
        for row in match["rows"].splitlines()
    )


def _split_cells(row: str) -> list[str]:
    return [cell.strip() for cell in row.strip().removeprefix("|").removesuffix("|").split("|")]
