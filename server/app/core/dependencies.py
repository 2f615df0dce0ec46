from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.context import AppContext


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def open_request_session(context: Context) -> AsyncIterator[AsyncSession]:
    async with context.open_session() as session:
        yield session


# The function scope commits before the response is sent, so an acknowledged write is durable.
DatabaseSession = Annotated[AsyncSession, Depends(open_request_session, scope="function")]


async def get_client_address(connection: HTTPConnection) -> str:
    return connection.client.host if connection.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]
