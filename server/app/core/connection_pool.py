import asyncio
from functools import cached_property

from sqlalchemy import exc as database_errors
from sqlalchemy.pool import AsyncAdaptedQueuePool, ConnectionPoolEntry
from sqlalchemy.util import await_


class FairConnectionPool(AsyncAdaptedQueuePool):
    """Serves waiting requests in arrival order. It requires max_overflow=0.

    The base class gives a returned connection to a new request ahead of the waiting ones, so
    under load some of them wait until they time out. asyncio.Semaphore is first in, first out.
    """

    @cached_property
    def _connection_semaphore(self) -> asyncio.Semaphore:
        return asyncio.Semaphore(self.size())

    async def _acquire_slot(self) -> None:
        try:
            async with asyncio.timeout(self.timeout()):
                await self._connection_semaphore.acquire()
        except TimeoutError as error:
            message = f"none of {self.size()} connections was free within {self.timeout()} s"
            raise database_errors.TimeoutError(message) from error

    def _do_get(self) -> ConnectionPoolEntry:
        await_(self._acquire_slot())
        try:
            return super()._do_get()
        except BaseException:
            self._connection_semaphore.release()
            raise

    def _do_return_conn(self, record: ConnectionPoolEntry) -> None:
        try:
            super()._do_return_conn(record)
        finally:
            self._connection_semaphore.release()
