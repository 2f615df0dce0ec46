"""Makes a burst of questions wait in its own queue, so that it does not delay other routes."""

import asyncio
from collections.abc import Callable, Coroutine
from contextlib import AsyncExitStack, suppress
from typing import Any

from fastapi import Request, Response
from fastapi.routing import APIRoute

from app.assistant.service import Admission

# Well below the size of the connection pool, which serves all routes in arrival order.
MAX_ADMITTED_COUNT = 3
# After this wait a question proceeds without a permit, so other routes cannot starve it.
MAX_WAIT_SECONDS = 3.0


class AdmissionRoute(APIRoute):
    """Acquires `app.state.admission_semaphore` before the dependencies query the database.

    An endpoint releases `request.state.admission` before a slow wait.
    """

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_admitted_request(request: Request) -> Response:
            # A slow upload must not hold the semaphore.
            await request.body()
            semaphore: asyncio.Semaphore = request.app.state.admission_semaphore
            arrival_time = asyncio.get_running_loop().time()
            async with AsyncExitStack() as stack:
                with suppress(TimeoutError):
                    async with asyncio.timeout(MAX_WAIT_SECONDS):
                        await stack.enter_async_context(semaphore)
                request.state.admission = Admission(arrival_time, stack.aclose)
                return await handle_request(request)

        return handle_admitted_request
