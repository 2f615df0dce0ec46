"""Checks a generated answer against the sections that it cites."""

from dataclasses import replace
from functools import lru_cache

from app.assistant.clauses import ROUTE_TERMS
from app.assistant.quantities import Quantity, extract_quantities, find_medications
from app.assistant.retrieval.population import Population
from app.assistant.retrieval.terms import extract_terms

_MAX_CACHED_SOURCE_COUNT = 1000


def is_grounded(
    answer_text: str, source_texts: list[str], asked_population: Population | None
) -> bool:
    """True when the sources contain every number, unit, medication and route of the answer.

    A dose must keep its qualifiers, and the answer must state every dose that could replace it.
    """
    analyses = [_analyze_source(text) for text in source_texts]
    source_names = {name for names, _ in analyses for name in names}
    sources = [quantity for _, quantities in analyses for quantity in quantities]
    claims = [
        replace(claim, population=claim.population or asked_population) if claim.is_dose else claim
        for claim in extract_quantities(answer_text)
    ]
    if asked_population and any(
        claim.population not in (None, asked_population) for claim in claims
    ):
        return False
    stated_amounts = {(claim.value, claim.unit) for claim in claims}
    omitted_doses = [
        source
        for source in sources
        if source.is_dose and (source.value, source.unit) not in stated_amounts
    ]
    return source_names.issuperset(_find_names(answer_text)) and all(
        any(
            _is_claim_supported(source, claim)
            and not any(_is_alternative_dose(dose, source, claim) for dose in omitted_doses)
            for source in sources
        )
        for claim in claims
    )


@lru_cache(maxsize=_MAX_CACHED_SOURCE_COUNT)
def _analyze_source(text: str) -> tuple[frozenset[str], tuple[Quantity, ...]]:
    return _find_names(text), tuple(extract_quantities(text))


def _find_names(text: str) -> frozenset[str]:
    """Returns the terms of the medications and routes in `text`."""
    return ROUTE_TERMS.intersection(extract_terms(text)).union(find_medications(text))


def _is_claim_supported(source: Quantity, claim: Quantity) -> bool:
    return (
        (source.value, source.unit) == (claim.value, claim.unit)
        # A maximum that loses its label would read as the dose to give.
        and (claim.comparison == source.comparison or not (claim.comparison or claim.is_dose))
        and claim.medication in (None, source.medication)
        and (claim.population is None or source.population in (None, claim.population))
        and claim.routes <= source.routes
        and claim.patient_limits <= source.patient_limits
    )


def _is_alternative_dose(dose: Quantity, source: Quantity, claim: Quantity) -> bool:
    """True when nothing in `claim` selects `source` over `dose`."""
    if not claim.is_dose or claim.medication not in (None, dose.medication):
        return False
    if claim.population and dose.population != source.population:
        # A dose for the claimed population supersedes an unlabelled one, in any unit.
        return dose.population is claim.population and dose.medication == source.medication
    return (
        (dose.unit, dose.comparison) == (claim.unit, claim.comparison)
        and not _are_exclusive(claim.routes, dose.routes)
        and not _are_exclusive(claim.patient_limits, dose.patient_limits)
    )


def _are_exclusive(first: frozenset[str], second: frozenset[str]) -> bool:
    return bool(first and second) and first.isdisjoint(second)
