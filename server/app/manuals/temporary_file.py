import asyncio
from collections.abc import AsyncIterable, AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path
from tempfile import NamedTemporaryFile


@asynccontextmanager
async def write_temporary_file(chunks: AsyncIterable[bytes]) -> AsyncIterator[Path]:
    """Yield the path of a file that holds `chunks`, so that a manual is never whole in memory."""
    with NamedTemporaryFile() as file:
        async for chunk in chunks:
            await asyncio.to_thread(file.write, chunk)
        file.flush()
        yield Path(file.name)
