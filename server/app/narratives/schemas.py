from pydantic import Field, field_validator

from app.core.schemas import ApiModel
from app.narratives.facts import PLACEHOLDER
from app.narratives.formats import NarrativeFormat

MIN_NOTES_LENGTH = 20
MAX_NOTES_LENGTH = 8_000


class NarrativeRequest(ApiModel):
    notes: str = Field(
        min_length=MIN_NOTES_LENGTH,
        max_length=2 * MAX_NOTES_LENGTH,
        description="Masked notes of 20 to 8,000 characters. A placeholder counts as one "
        "character toward the maximum, because it can be longer than the text that it replaces.",
    )
    format: NarrativeFormat = "soap"

    @field_validator("notes")
    @classmethod
    def validate_notes_length(cls, notes: str) -> str:
        if len(notes.strip()) < MIN_NOTES_LENGTH:
            raise ValueError(f"notes must have at least {MIN_NOTES_LENGTH} characters")
        if len(PLACEHOLDER.sub("_", notes)) > MAX_NOTES_LENGTH:
            raise ValueError(f"notes must have at most {MAX_NOTES_LENGTH} characters")
        return notes


class WithheldSentence(ApiModel):
    text: str
    heading: str | None = Field(description="The section from which the sentence was removed.")
    unsupported_terms: list[str] = Field(description="Its terms that are not in the notes.")


class VerifiedNarrative(ApiModel):
    narrative: str
    withheld_sentences: list[WithheldSentence]
    omitted_values: list[str] = Field(
        description="Quotations of the values in the notes that the narrative lacks."
    )


class NarrativeResponse(VerifiedNarrative):
    model_name: str = Field(description="The language model that wrote the narrative.")
