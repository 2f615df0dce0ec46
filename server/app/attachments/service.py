from collections.abc import AsyncIterator
from tempfile import TemporaryFile
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.accounts.models import User
from app.attachments.models import Attachment
from app.core.database import release_connection
from app.core.errors import AccountDeletedError, InvalidInputError, NotFoundError, TooLargeError
from app.integrations.file_storage import FileStorage
from app.sync.publishing import lock_scope

MAX_FILE_SIZE = 20 * 1024**2
MAX_TOTAL_SIZE_PER_USER = 2 * 1024**3
# SVG is left out because it can contain scripts.
CONTENT_TYPES = (
    "application/pdf",
    "image/bmp",
    "image/gif",
    "image/heic",
    "image/heif",
    "image/jpeg",
    "image/png",
    "image/tiff",
    "image/webp",
)


def parse_content_type(header: str) -> str:
    content_type = header.partition(";")[0].strip().lower()
    if content_type not in CONTENT_TYPES:
        raise InvalidInputError(f"Content-Type must be one of {', '.join(CONTENT_TYPES)}.")
    return content_type


async def reserve_storage(session: AsyncSession, attachment: Attachment) -> None:
    """Commit the row before the file is stored, so that cleanup knows of every stored file."""
    await lock_scope(session, attachment.user_id)
    other_sizes = await session.scalars(
        select(func.coalesce(func.sum(Attachment.size), 0)).where(
            Attachment.user_id == attachment.user_id, Attachment.id != attachment.id
        )
    )
    if other_sizes.one() + attachment.size > MAX_TOTAL_SIZE_PER_USER:
        raise TooLargeError(
            f"The user's attachments would exceed {MAX_TOTAL_SIZE_PER_USER} bytes.",
            code="storage_full",
        )
    await session.merge(attachment)
    await release_connection(session)


async def save_attachment(
    session: AsyncSession,
    file_storage: FileStorage,
    user_id: UUID,
    attachment_id: UUID,
    content_type: str,
    chunks: AsyncIterator[bytes],
) -> None:
    """Store the file. Repeating an upload replaces it, so a device can retry."""
    await release_connection(session)
    with TemporaryFile() as file:
        async for chunk in chunks:
            file.write(chunk)
        if file.tell() == 0:
            raise InvalidInputError("The request body must not be empty.")
        attachment = Attachment(
            user_id=user_id,
            id=attachment_id,
            content_type=content_type,
            size=file.tell(),
            unreferenced_since=None,
        )
        await reserve_storage(session, attachment)
        file.seek(0)
        await file_storage.save_file(attachment.storage_key, file)

    # An account deletion during the upload has already removed the user's other files.
    if not await session.scalar(select(exists().where(User.id == user_id))):
        await file_storage.delete_prefix(attachment.storage_key)
        raise AccountDeletedError


async def open_attachment(
    session: AsyncSession, file_storage: FileStorage, user_id: UUID, attachment_id: UUID
) -> tuple[Attachment, AsyncIterator[bytes]]:
    attachment = await session.get(Attachment, (user_id, attachment_id))
    if attachment is None:
        raise NotFoundError(f"Attachment {attachment_id} does not exist.")
    await release_connection(session)
    return attachment, await file_storage.open_file(attachment.storage_key)
