import asyncio
import logging
from collections import defaultdict
from collections.abc import Iterable, Iterator
from contextlib import contextmanager, suppress
from uuid import UUID

import psycopg

from app.core.database import CONNECT_TIMEOUT_SECONDS
from app.sync.publishing import NOTIFICATION_CHANNEL

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1
KEEPALIVE_IDLE_SECONDS = 30


class ChangeListener:
    """Fans the notifications of one LISTEN connection out to this process's WebSockets."""

    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._events_by_scope: defaultdict[str, set[asyncio.Event]] = defaultdict(set)
        self._task: asyncio.Task[None] | None = None
        self._first_connection = asyncio.Event()

    async def start(self) -> None:
        """Connect on first use, and return once no notification can be missed."""
        self._task = self._task or asyncio.create_task(self._listen_forever())
        await self._first_connection.wait()

    async def close(self) -> None:
        if self._task is not None:
            self._task.cancel()
            with suppress(asyncio.CancelledError):
                await self._task

    @contextmanager
    def subscribe(self, scope_ids: Iterable[UUID], event: asyncio.Event) -> Iterator[None]:
        """Set `event` on every change in the scopes."""
        keys = {str(scope_id) for scope_id in scope_ids}
        for key in keys:
            self._events_by_scope[key].add(event)
        try:
            yield
        finally:
            for key in keys:
                self._events_by_scope[key].discard(event)
                if not self._events_by_scope[key]:
                    del self._events_by_scope[key]

    async def _listen_forever(self) -> None:
        while True:
            try:
                await self._listen()
            except psycopg.OperationalError as error:
                logger.warning("LISTEN connection lost: %s", error)
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._database_url,
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            keepalives_idle=KEEPALIVE_IDLE_SECONDS,
        ) as connection:
            await connection.execute(f"LISTEN {NOTIFICATION_CHANNEL}")
            self._first_connection.set()
            # Notifications sent while disconnected are lost, so every subscriber syncs.
            for key in self._events_by_scope:
                self._notify_subscribers(key)
            async for notification in connection.notifies():
                self._notify_subscribers(notification.payload)

    def _notify_subscribers(self, key: str) -> None:
        for event in self._events_by_scope.get(key, ()):
            event.set()
