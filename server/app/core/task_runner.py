"""Background tasks over a transactional outbox. Delivery is at least once."""

import logging
from collections.abc import Awaitable, Callable
from datetime import timedelta
from typing import Concatenate, TypeVar
from uuid import UUID, uuid4

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.context import AppContext, get_enqueued_task_ids
from app.core.database import get_current_time
from app.core.models import PendingTask

logger = logging.getLogger(__name__)

MAX_ATTEMPT_COUNT = 15
FIRST_RETRY_DELAY = timedelta(seconds=10)

Task = Callable[Concatenate[AppContext, ...], Awaitable[None]]
TaskT = TypeVar("TaskT", bound=Task)

tasks_by_name: dict[str, Task] = {}
intervals_by_task_name: dict[str, timedelta] = {}


def register_task(task: TaskT) -> TaskT:
    tasks_by_name[task.__name__] = task
    return task


def register_periodic_task(interval: timedelta) -> Callable[[TaskT], TaskT]:
    def register(task: TaskT) -> TaskT:
        intervals_by_task_name[task.__name__] = interval
        return register_task(task)

    return register


def enqueue_task(session: AsyncSession, task: Task, *arguments: str) -> None:
    """Run `task(context, *arguments)` in the worker if and only if `session` commits."""
    pending_task = PendingTask(
        id=uuid4(), name=task.__name__, arguments=list(arguments), due_at=get_current_time()
    )
    session.add(pending_task)
    get_enqueued_task_ids(session).append(pending_task.id)


def select_idle_tasks() -> Select[PendingTask]:
    """A running task holds the lock on its row, and a killed worker releases it."""
    return select(PendingTask).with_for_update(skip_locked=True)


def select_due_tasks() -> Select[PendingTask]:
    return select_idle_tasks().where(PendingTask.due_at <= get_current_time())


async def list_due_task_ids(context: AppContext) -> list[UUID]:
    async with context.open_session() as session:
        due_tasks = await session.scalars(select_due_tasks().order_by(PendingTask.due_at))
        return [task.id for task in due_tasks]


async def claim_attempt(context: AppContext, task_id: UUID) -> bool:
    """Commit the attempt before it runs, so that a task that kills its worker also backs off."""
    async with context.open_session() as session:
        task = await session.scalar(select_due_tasks().where(PendingTask.id == task_id))
        if task is None:
            return False
        if task.attempt_count >= MAX_ATTEMPT_COUNT:
            logger.error("Task %s dropped after %d attempts", task.name, task.attempt_count)
            await session.delete(task)
            return False
        task.due_at = get_current_time() + FIRST_RETRY_DELAY * 2**task.attempt_count
        task.attempt_count += 1
        return True


async def run_pending_task(context: AppContext, task_id: UUID) -> None:
    if not await claim_attempt(context, task_id):
        return
    async with context.open_session() as session:
        task = await session.scalar(select_idle_tasks().where(PendingTask.id == task_id))
        if task is not None:
            await tasks_by_name[task.name](context, *task.arguments)
            await session.delete(task)
