from datetime import timedelta

from app.billing.rechecks import recheck_due_subscriptions
from app.core.context import AppContext
from app.core.task_runner import register_periodic_task


@register_periodic_task(timedelta(hours=1))
async def recheck_subscriptions(context: AppContext) -> None:
    await recheck_due_subscriptions(context)
