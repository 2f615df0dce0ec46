import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.core.database import create_database_engine
from app.core.errors import UnavailableError
from app.core.settings import Settings
from app.integrations.container import Integrations

logger = logging.getLogger(__name__)


def get_enqueued_task_ids(session: AsyncSession) -> list[UUID]:
    task_ids: list[UUID] = session.info.setdefault("enqueued_task_ids", [])
    return task_ids


class AppContext:
    """What routes, tasks and commands share. It belongs to one event loop."""

    def __init__(self, settings: Settings, integrations: Integrations) -> None:
        self.settings = settings
        self.integrations = integrations
        self.engine = create_database_engine(settings)
        self.autocommit_engine = self.engine.execution_options(isolation_level="AUTOCOMMIT")

    @asynccontextmanager
    async def open_session(self) -> AsyncIterator[AsyncSession]:
        """Commit on exit and then dispatch the enqueued tasks; roll back on an exception."""
        async with AsyncSession(self.engine, expire_on_commit=False) as session:
            yield session
            await session.commit()
        try:
            for task_id in get_enqueued_task_ids(session):
                await self.integrations.task_queue.dispatch_task(task_id)
        except UnavailableError:
            logger.warning("Broker unavailable; the periodic sweep will dispatch the tasks")

    async def close(self) -> None:
        await self.engine.dispose()
