import asyncio
import socket

import pytest
import uvicorn

from app.integrations.app_stores.factory import create_app_stores
from tests.billing.store_server import StoreServer


@pytest.fixture
async def stores(integrations, tmp_path):
    store_server = StoreServer()
    with socket.create_server(("127.0.0.1", 0)) as listener:
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        integrations.app_stores = create_app_stores(
            store_server.create_settings(base_url, tmp_path)
        )
        server = uvicorn.Server(uvicorn.Config(store_server.app, log_config=None))
        serve_task = asyncio.create_task(server.serve([listener]))
        yield store_server
        server.should_exit = True
        await serve_task
