import asyncio

import pytest
from sqlalchemy.exc import OperationalError

from app.core.database import create_database_engine
from dev.server.processes import HOST, find_free_port


async def test_waiting_request_precedes_a_later_one(context):
    held = [await context.engine.connect() for _ in range(context.settings.database_pool_size)]
    served_names = []

    async def use_connection(name):
        async with context.engine.connect():
            served_names.append(name)

    waiting_request = asyncio.create_task(use_connection("waiting"))
    await asyncio.sleep(0)
    # A synchronous return, so the later request starts before the waiting one can wake.
    await held.pop().run_sync(lambda connection: connection.close())
    await use_connection("later")
    await asyncio.gather(waiting_request, *(connection.close() for connection in held))
    assert served_names == ["waiting", "later"]


async def test_failed_connections_do_not_exhaust_the_pool(settings):
    database_url = f"postgresql://postgres@{HOST}:{find_free_port()}/jumpbag"
    engine = create_database_engine(settings.model_copy(update={"database_url": database_url}))
    for _ in range(settings.database_pool_size + 1):
        with pytest.raises(OperationalError):
            await engine.connect()
