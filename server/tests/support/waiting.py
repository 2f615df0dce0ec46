import asyncio
import inspect

TIMEOUT_SECONDS = 120


async def wait_until(get_value):
    """Poll a function, or a coroutine function, and return its first truthy value."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            value = get_value()
            if value := (await value if inspect.isawaitable(value) else value):
                return value
            await asyncio.sleep(0.05)
