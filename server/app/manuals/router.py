from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request
from fastapi.responses import StreamingResponse

from app.accounts.dependencies import AgencyAdmin, AgencyMember
from app.core.database import release_connection
from app.core.dependencies import Context, DatabaseSession
from app.core.quotas import Quota, consume_quota
from app.manuals import review, service
from app.manuals.pdf.document import MAX_FILE_SIZE
from app.manuals.schemas import (
    DraftMerge,
    DraftRetitle,
    DraftSplit,
    ManualDraft,
    ManualImportDetail,
    ManualImportState,
    ManualImportSummary,
    ManualUpload,
)
from app.manuals.temporary_file import write_temporary_file

# Some agencies publish one file for each protocol.
UPLOADS = Quota("manual_upload", 300, timedelta(days=1))
BINARY_SCHEMA = {"schema": {"type": "string", "format": "binary"}}
IMAGE_MEDIA_TYPE = "image/webp"

router = APIRouter(tags=["manuals"])


@router.post(
    "/manual-imports",
    max_body_size=MAX_FILE_SIZE,
    openapi_extra={
        "requestBody": {"content": {"application/pdf": BINARY_SCHEMA}, "required": True}
    },
)
async def upload_manual(
    upload: Annotated[ManualUpload, Query()],
    request: Request,
    session: DatabaseSession,
    admin: AgencyAdmin,
    context: Context,
) -> ManualImportState:
    """Start an import. A 422 has the code not_pdf, pdf_corrupt, pdf_encrypted or too_many_pages."""
    await consume_quota(session, UPLOADS, admin.user.id)
    await release_connection(session)
    async with write_temporary_file(request.stream()) as path:
        manual = await service.start_import(
            context, session, admin.agency_id, upload.file_name, path
        )
    return ManualImportState.model_validate(manual)


@router.get("/manual-imports")
async def list_manual_imports(
    session: DatabaseSession, admin: AgencyAdmin
) -> list[ManualImportSummary]:
    return await service.list_imports(session, admin.agency_id)


@router.get("/manual-imports/{import_id}")
async def get_manual_import(
    import_id: UUID, session: DatabaseSession, admin: AgencyAdmin
) -> ManualImportDetail:
    return await service.describe_import(session, admin.agency_id, import_id)


@router.delete("/manual-imports/{import_id}", status_code=204)
async def discard_manual_import(
    import_id: UUID, session: DatabaseSession, admin: AgencyAdmin
) -> None:
    """Delete the import's remaining drafts. Verified protocols keep their pages."""
    await service.discard_import(session, admin.agency_id, import_id)


@router.get("/manual-drafts/{protocol_id}")
async def get_manual_draft(
    protocol_id: UUID, session: DatabaseSession, admin: AgencyAdmin
) -> ManualDraft:
    return await review.get_draft(session, admin.agency_id, protocol_id)


@router.patch("/manual-drafts/{protocol_id}")
async def retitle_manual_draft(
    protocol_id: UUID, body: DraftRetitle, session: DatabaseSession, admin: AgencyAdmin
) -> ManualDraft:
    return await review.retitle_draft(session, admin.agency_id, protocol_id, body)


@router.post("/manual-drafts/{protocol_id}/merge")
async def merge_manual_drafts(
    protocol_id: UUID, body: DraftMerge, session: DatabaseSession, admin: AgencyAdmin
) -> ManualDraft:
    return await review.merge_drafts(session, admin.agency_id, protocol_id, body)


@router.post("/manual-drafts/{protocol_id}/split")
async def split_manual_draft(
    protocol_id: UUID, body: DraftSplit, session: DatabaseSession, admin: AgencyAdmin
) -> ManualDraft:
    """Move the text from the given block onward into a new draft, and return that draft."""
    return await review.split_draft(session, admin.agency_id, protocol_id, body)


@router.get(
    "/manual-pages/{file_id}",
    response_class=StreamingResponse,
    responses={200: {"content": {IMAGE_MEDIA_TYPE: BINARY_SCHEMA}}},
)
async def get_manual_page_image(
    file_id: UUID, session: DatabaseSession, member: AgencyMember, context: Context
) -> StreamingResponse:
    is_admin = member.user.role == "admin"
    chunks = await service.open_page_image(context, session, member.agency_id, file_id, is_admin)
    # The app keeps its own copy, which it deletes with the protocol.
    headers = {"Cache-Control": "no-store"}
    return StreamingResponse(chunks, media_type=IMAGE_MEDIA_TYPE, headers=headers)
