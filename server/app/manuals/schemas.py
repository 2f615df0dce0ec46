from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from app.core.schemas import ApiModel
from app.manuals.layout.flags import PageFlag
from app.manuals.models import ImportStatus
from app.manuals.pdf.document import MAX_PAGE_COUNT
from app.protocols.models import ProtocolStatus
from app.protocols.schemas import MAX_CATEGORY_LENGTH, MAX_TITLE_LENGTH, OriginalPage

Name = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1)]


class ManualUpload(ApiModel):
    file_name: str = Field(min_length=1, max_length=255)


class ManualImportState(ApiModel):
    id: UUID
    file_name: str
    status: ImportStatus
    failure_code: str | None
    page_count: int
    processed_page_count: int
    created_at: datetime


class ManualImportSummary(ManualImportState):
    draft_count: int = Field(description="Protocols of this manual that await verification.")
    verified_count: int


class ManualDraftSummary(ApiModel):
    id: UUID = Field(description="The protocol's id.")
    category: str
    title: str
    status: ProtocolStatus
    revision: int
    page_numbers: list[int]
    flags: list[PageFlag]


class ManualImportDetail(ManualImportState):
    drafts: list[ManualDraftSummary] = Field(description="In page order, verified ones included.")


class ManualDraftPage(OriginalPage):
    blocks: list[str] = Field(description="The page's Markdown as extracted, by top-level block.")
    flags: list[PageFlag]


class ManualDraft(ManualDraftSummary):
    edited_body_md: str | None = Field(
        description="The text, if it differs from the pages' blocks."
    )
    pages: list[ManualDraftPage]


class DraftChange(ApiModel):
    revision: int = Field(description="The revision that the admin reviewed; 409 if it is stale.")


class DraftRetitle(DraftChange):
    category: Name = Field(max_length=MAX_CATEGORY_LENGTH)
    title: Name = Field(max_length=MAX_TITLE_LENGTH)


class DraftMerge(DraftChange):
    following_id: UUID = Field(description="The draft that is appended and then deleted.")
    following_revision: int


class DraftSplit(DraftChange):
    page_number: int = Field(ge=1, le=MAX_PAGE_COUNT)
    block_index: int = Field(0, ge=0, description="The page's first block of the new draft.")
    title: Name = Field(max_length=MAX_TITLE_LENGTH)
