import asyncio
from typing import Protocol
from uuid import UUID

from celery import Celery
from celery.exceptions import OperationalError

from app.core.errors import UnavailableError
from app.core.settings import Settings

PENDING_TASK_NAME = "run_pending_task"
BROKER_TIMEOUT_SECONDS = 2


class TaskQueue(Protocol):
    async def dispatch_task(self, task_id: UUID) -> None:
        """Tell a worker that the pending task is due, or raise UnavailableError."""


def create_celery(settings: Settings) -> Celery:
    celery = Celery("jumpbag", broker=settings.redis_url, set_as_current=False)
    celery.conf.update(
        task_ignore_result=True,
        # The outbox retries, so a request does not wait for an unavailable broker.
        task_publish_retry=False,
        broker_transport_options={
            "max_retries": 0,
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
        },
        # A short task is not reserved behind a long import.
        worker_prefetch_multiplier=1,
    )
    return celery


class CeleryTaskQueue:
    def __init__(self, settings: Settings) -> None:
        self._celery = create_celery(settings)

    async def dispatch_task(self, task_id: UUID) -> None:
        try:
            await asyncio.to_thread(self._celery.send_task, PENDING_TASK_NAME, [str(task_id)])
        except OperationalError as error:
            raise UnavailableError("The task broker is unavailable.") from error
