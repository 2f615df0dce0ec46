"""Entry point of `celery --app app.worker worker --beat`."""

from functools import partial
from uuid import UUID

from app.core.commands import create_release_context, load_settings, run_in_context
from app.core.task_runner import intervals_by_task_name, run_pending_task, tasks_by_name
from app.integrations.task_queue import PENDING_TASK_NAME, create_celery
from app.registry import import_models_and_tasks

import_models_and_tasks()
celery = create_celery(load_settings())


@celery.task(name=PENDING_TASK_NAME)
def execute_pending_task(task_id: str) -> None:
    run_in_context(create_release_context(), partial(run_pending_task, task_id=UUID(task_id)))


@celery.task
def execute_periodic_task(task_name: str) -> None:
    run_in_context(create_release_context(), tasks_by_name[task_name])


for name, interval in intervals_by_task_name.items():
    celery.add_periodic_task(interval.total_seconds(), execute_periodic_task.s(name), name=name)
