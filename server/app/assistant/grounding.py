"""Checks a generated answer against the sections that it cites."""

from app.assistant.quantities import Quantity, extract_quantities, find_medications
from app.assistant.retrieval.population import Population
from app.assistant.retrieval.terms import extract_term_set, extract_terms

_ROUTE_TERMS = extract_term_set("IV, IO, IM, intranasal, SL, subcutaneous, nebulizer")


def is_grounded(
    answer_text: str, source_texts: list[str], asked_population: Population | None
) -> bool:
    """True when the sources contain every number, unit, medication and route of the answer.

    A dose must also keep its medication and its population, so neighbors cannot be swapped.
    """
    source_terms = {term for text in source_texts for term in extract_terms(text)}
    source_quantities = {quantity for text in source_texts for quantity in extract_quantities(text)}
    routes = _ROUTE_TERMS.intersection(extract_terms(answer_text))
    return source_terms.issuperset([*find_medications(answer_text), *routes]) and all(
        any(_supports(source, claim, asked_population) for source in source_quantities)
        for claim in extract_quantities(answer_text)
    )


def _supports(source: Quantity, claim: Quantity, asked_population: Population | None) -> bool:
    claimed_population = claim.population or asked_population
    return (
        (source.value, source.unit) == (claim.value, claim.unit)
        and claim.medication in (None, source.medication)
        and (claimed_population is None or source.population in (None, claimed_population))
    )
