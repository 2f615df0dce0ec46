import asyncio
import json
from contextlib import asynccontextmanager

from websockets.asyncio.client import connect

from tests.support.waiting import TIMEOUT_SECONDS

CHANGED = {"type": "changed"}


@asynccontextmanager
async def connect_live(server_url, token):
    async with connect(f"{server_url.replace('http', 'ws')}/live", proxy=None) as socket:
        await socket.send(json.dumps({"token": token}))
        yield socket


async def receive_message(socket):
    return json.loads(await asyncio.wait_for(socket.recv(), TIMEOUT_SECONDS))
