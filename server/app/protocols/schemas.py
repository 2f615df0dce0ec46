from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from app.core.schemas import ApiModel
from app.protocols.models import ProtocolStatus
from app.protocols.sections import split_sections

MAX_CATEGORY_LENGTH = 100
MAX_TITLE_LENGTH = 200
MAX_BODY_LENGTH = 300_000


class OriginalPage(ApiModel):
    file_id: UUID
    page_number: int
    width: int
    height: int


class ProtocolText(ApiModel):
    category: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_CATEGORY_LENGTH)
    ]
    title: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_TITLE_LENGTH)
    ]
    body_md: str = Field(max_length=MAX_BODY_LENGTH)


class ProtocolContent(ProtocolText):
    original_pages: list[OriginalPage] = Field(default=[])


class ProtocolEdit(ProtocolText):
    revision: int = Field(description="The revision that the admin edited; 409 if it is stale.")


class RevisionCheck(ApiModel):
    revision: int | None = Field(None, description="The revision that the admin reviewed.")


class ProtocolSection(ApiModel):
    """The section's text is `bodyMd.slice(start, end)`: offsets count UTF-16 code units."""

    anchor: str
    heading: str
    start: int
    end: int


def locate_sections(body_md: str) -> list[ProtocolSection]:
    sections = []
    start = 0
    for section in split_sections(body_md):
        end = start + len(section.body_md.encode("utf-16-le")) // 2
        sections.append(
            ProtocolSection(anchor=section.anchor, heading=section.heading, start=start, end=end)
        )
        start = end
    return sections


class ProtocolState(ApiModel):
    id: UUID
    agency_id: UUID
    status: ProtocolStatus
    version: int = Field(description="0 until the first verification.")
    verified_by: str | None = Field(description="The email; null once that account is deleted.")
    verified_at: datetime | None
    updated_at: datetime


class ProtocolRecord(ProtocolState, ProtocolContent):
    sections: list[ProtocolSection]


class ProtocolSummary(ProtocolState):
    category: str
    title: str
    revision: int
    has_pending_edit: bool


class ProtocolDetail(ProtocolState, ProtocolContent):
    revision: int
    pending_edit: ProtocolContent | None = Field(
        description="The unverified edit beside a verified or retired version."
    )


class ProtocolHistoryEntry(ProtocolContent):
    version: int
    verified_by: str | None
    verified_at: datetime
