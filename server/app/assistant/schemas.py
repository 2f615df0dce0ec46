from typing import Annotated, Literal
from uuid import UUID

from pydantic import StringConstraints

from app.core.schemas import ApiModel

MAX_QUESTION_LENGTH = 500


class QuestionRequest(ApiModel):
    question: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_QUESTION_LENGTH)
    ]
    pinned_protocol_id: UUID | None = None


class Citation(ApiModel):
    protocol_id: UUID
    section_anchor: str
    protocol_title: str
    # Lets the app recognize a stored answer whose protocol has changed since.
    protocol_version: int
    section_heading: str


class ProtocolQuote(ApiModel):
    source: Citation
    body_md: str
    # Generic names of the medications that the question names and the passage does not.
    missing_medications: list[str]
    # The question asks for a child's dose, and the passage does not say that it covers children.
    lacks_pediatric_guidance: bool


class Answer(ApiModel):
    kind: Literal["generated", "quote", "noMatch"]
    # The whole reply. For a quote, it repeats `quote` under a label.
    text: str
    citations: list[Citation]
    quote: ProtocolQuote | None
