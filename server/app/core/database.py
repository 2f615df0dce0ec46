from datetime import UTC, datetime

from sqlalchemy import URL, DateTime, MetaData, Text, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine
from sqlalchemy.orm import DeclarativeBase, registry

from app.core.connection_pool import FairConnectionPool
from app.core.settings import Settings

CONNECT_TIMEOUT_SECONDS = 5


class Base(DeclarativeBase):
    metadata = MetaData(naming_convention={"ix": "ix_%(table_name)s_%(column_0_N_name)s"})
    registry = registry(type_annotation_map={datetime: DateTime(timezone=True), str: Text})


def get_current_time() -> datetime:
    return datetime.now(UTC)


def create_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(settings: Settings) -> AsyncEngine:
    return create_async_engine(
        create_driver_url(settings.database_url),
        poolclass=FairConnectionPool,
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS, "options": "-c timezone=UTC"},
    )


async def release_connection(session: AsyncSession) -> None:
    """Commit and return the connection to the pool before a slow wait.

    Loaded objects stay readable, and the next statement begins a new transaction.
    """
    await session.commit()
