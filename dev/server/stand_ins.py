"""Stand-ins for mail, file storage and the broker, so that development needs only PostgreSQL."""

import asyncio
import shutil
import threading
from collections.abc import AsyncIterator, Callable
from functools import partial
from pathlib import Path
from typing import IO
from uuid import UUID

from app.core.commands import run_in_context
from app.core.context import AppContext
from app.core.errors import NotFoundError
from app.core.task_runner import run_pending_task
from app.integrations.file_storage import read_chunks


class ConsoleMailer:
    async def send_mail(self, recipient: str, subject: str, body: str) -> None:
        print(f"\nTo: {recipient}\nSubject: {subject}\n\n{body}", flush=True)


class DirectoryFileStorage:
    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def list_keys(self) -> list[str]:
        paths = (path for path in self._directory.rglob("*") if path.is_file())
        return sorted(path.relative_to(self._directory).as_posix() for path in paths)

    async def save_file(self, key: str, source: IO[bytes]) -> None:
        path = self._directory / key
        path.parent.mkdir(parents=True, exist_ok=True)
        with path.open("wb") as target:
            await asyncio.to_thread(shutil.copyfileobj, source, target)

    async def open_file(self, key: str) -> AsyncIterator[bytes]:
        path = self._directory / key
        if not path.is_file():
            raise NotFoundError("The file does not exist.")
        return read_chunks(path.open("rb"))

    async def delete_prefix(self, key_prefix: str) -> None:
        for key in self.list_keys():
            if key.startswith(key_prefix):
                (self._directory / key).unlink(missing_ok=True)


class ThreadTaskQueue:
    """Runs each task on its own thread and event loop, as isolated from requests as a worker."""

    def __init__(self, create_context: Callable[[], AppContext]) -> None:
        self._create_context = create_context

    async def dispatch_task(self, task_id: UUID) -> None:
        operation = partial(run_pending_task, task_id=task_id)
        threading.Thread(target=run_in_context, args=(self._create_context(), operation)).start()
