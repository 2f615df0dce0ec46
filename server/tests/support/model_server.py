"""A local HTTP server with the chat-completions route."""

import asyncio
import socket
from contextlib import asynccontextmanager

import uvicorn
from starlette.applications import Starlette
from starlette.responses import JSONResponse
from starlette.routing import Route

from tests.support.waiting import wait_until


def create_completion(content, finish_reason="stop"):
    choice = {"message": {"role": "assistant", "content": content}, "finish_reason": finish_reason}
    return JSONResponse({"choices": [choice]})


class ModelServer:
    """Sends `response` to each request once `can_respond` is set."""

    def __init__(self, base_url):
        self.base_url = base_url
        self.response = create_completion("Reply")
        self.can_respond = asyncio.Event()
        self.can_respond.set()
        self.request_bodies = []
        self.authorization = None

    async def handle_request(self, request):
        self.request_bodies.append(await request.json())
        self.authorization = request.headers.get("Authorization")
        await self.can_respond.wait()
        return self.response

    async def wait_for_requests(self, request_count):
        await wait_until(lambda: len(self.request_bodies) >= request_count)


@asynccontextmanager
async def run_model_server():
    with socket.create_server(("127.0.0.1", 0), backlog=512) as listener:
        model_server = ModelServer(f"http://127.0.0.1:{listener.getsockname()[1]}/v1")
        route = Route("/v1/chat/completions", model_server.handle_request, methods=["POST"])
        server = uvicorn.Server(uvicorn.Config(Starlette(routes=[route]), log_config=None))
        serve_task = asyncio.create_task(server.serve([listener]))
        try:
            yield model_server
        finally:
            model_server.can_respond.set()
            server.should_exit = True
            await serve_task
