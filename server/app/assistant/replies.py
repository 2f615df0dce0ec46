"""Builds the three kinds of answer."""

from app.assistant.retrieval.documents import Passage
from app.assistant.retrieval.search import SearchResult
from app.assistant.schemas import Answer, Citation, ProtocolQuote

NO_MATCH_ANSWER = Answer(
    kind="noMatch",
    text="No matching protocol found; consult medical control.",
    citations=[],
    quote=None,
)


def create_generated_answer(text: str, cited_passages: list[Passage]) -> Answer:
    citations = [_create_citation(passage) for passage in cited_passages]
    return Answer(kind="generated", text=text, citations=citations, quote=None)


def create_quote_answer(result: SearchResult) -> Answer:
    passage = result.best_passage
    return Answer(
        kind="quote",
        text=f"Protocol text: {passage.protocol.title}, {passage.heading}\n\n{passage.body_md}",
        citations=[_create_citation(passage) for passage in result.passages],
        quote=ProtocolQuote(
            source=_create_citation(passage),
            body_md=passage.body_md,
            missing_medications=result.missing_medications,
            lacks_pediatric_guidance=result.lacks_pediatric_guidance,
        ),
    )


def _create_citation(passage: Passage) -> Citation:
    return Citation(
        protocol_id=passage.protocol.id,
        section_anchor=passage.section.anchor,
        protocol_title=passage.protocol.title,
        protocol_version=passage.protocol.version,
        section_heading=passage.heading,
    )
