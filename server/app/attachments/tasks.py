from datetime import timedelta

from sqlalchemy import delete, exists, func, update

from app.attachments.models import Attachment
from app.core.context import AppContext
from app.core.database import get_current_time
from app.core.task_runner import enqueue_task, register_periodic_task
from app.core.tasks import delete_stored_files
from app.sync.models import SyncChange

# A later edit from a device that was offline can restore a deleted entry, which needs its file.
UNREFERENCED_RETENTION = timedelta(days=30)


@register_periodic_task(timedelta(hours=6))
async def delete_unreferenced_attachments(context: AppContext) -> None:
    now = get_current_time()
    is_referenced = exists().where(
        SyncChange.scope_id == Attachment.user_id,
        SyncChange.record_type == "ceEntry",
        SyncChange.record["attachmentUri"].as_string()
        == func.concat("/attachments/", Attachment.id),
    )
    is_marked = Attachment.unreferenced_since.is_not(None)
    async with context.open_session() as session:
        await session.execute(
            update(Attachment).where(is_marked, is_referenced).values(unreferenced_since=None)
        )
        await session.execute(
            update(Attachment).where(~is_marked, ~is_referenced).values(unreferenced_since=now)
        )
        deleted_attachments = await session.scalars(
            delete(Attachment)
            .where(Attachment.unreferenced_since < now - UNREFERENCED_RETENTION)
            .returning(Attachment)
        )
        for attachment in deleted_attachments.all():
            enqueue_task(session, delete_stored_files, attachment.storage_key)
