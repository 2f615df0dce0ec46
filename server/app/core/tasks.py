from datetime import timedelta

from sqlalchemy import delete

from app.core.context import AppContext
from app.core.database import get_current_time
from app.core.models import QuotaCounter
from app.core.task_runner import list_due_task_ids, register_periodic_task, register_task


@register_task
async def delete_stored_files(context: AppContext, key_prefix: str) -> None:
    await context.integrations.file_storage.delete_prefix(key_prefix)


@register_periodic_task(timedelta(seconds=10))
async def dispatch_due_tasks(context: AppContext) -> None:
    """Recover the tasks that failed or whose broker message was lost."""
    for task_id in await list_due_task_ids(context):
        await context.integrations.task_queue.dispatch_task(task_id)


@register_periodic_task(timedelta(hours=1))
async def delete_expired_counters(context: AppContext) -> None:
    async with context.open_session() as session:
        is_expired = QuotaCounter.expires_at <= get_current_time()
        await session.execute(delete(QuotaCounter).where(is_expired))
