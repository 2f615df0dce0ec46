from uuid import UUID

from fastapi import APIRouter, Request
from fastapi.responses import StreamingResponse

from app.accounts.dependencies import CurrentUser
from app.attachments import service
from app.core.dependencies import Context, DatabaseSession

router = APIRouter(prefix="/attachments", tags=["attachments"])

FILE_CONTENT = {
    content_type: {"schema": {"type": "string", "format": "binary"}}
    for content_type in service.CONTENT_TYPES
}
DOWNLOAD_HEADERS = {
    "Cache-Control": "private, no-store",
    "Content-Disposition": "attachment",
    "X-Content-Type-Options": "nosniff",
}


@router.put(
    "/{attachment_id}",
    status_code=204,
    max_body_size=service.MAX_FILE_SIZE,
    openapi_extra={"requestBody": {"required": True, "content": FILE_CONTENT}},
)
async def upload_attachment(
    attachment_id: UUID,
    request: Request,
    session: DatabaseSession,
    user: CurrentUser,
    context: Context,
) -> None:
    content_type = service.parse_content_type(request.headers.get("Content-Type", ""))
    file_storage = context.integrations.file_storage
    await service.save_attachment(
        session, file_storage, user.id, attachment_id, content_type, request.stream()
    )


@router.get(
    "/{attachment_id}", response_class=StreamingResponse, responses={200: {"content": FILE_CONTENT}}
)
async def download_attachment(
    attachment_id: UUID, session: DatabaseSession, user: CurrentUser, context: Context
) -> StreamingResponse:
    attachment, chunks = await service.open_attachment(
        session, context.integrations.file_storage, user.id, attachment_id
    )
    return StreamingResponse(chunks, media_type=attachment.content_type, headers=DOWNLOAD_HEADERS)
