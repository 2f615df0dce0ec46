"""Real server processes on loopback ports, for system tests and benchmarks."""

import os
import socket
import sys
import time
from collections.abc import Mapping, Sequence
from contextlib import suppress
from pathlib import Path
from typing import Self

import psutil

ROOT_DIRECTORY = Path(__file__).parents[2]
HOST = "127.0.0.1"
STARTUP_TIMEOUT_SECONDS = 120


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as server:
        port: int = server.getsockname()[1]
        return port


def is_port_open(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex((HOST, port)) == 0


class ServerProcess:
    """A child process that can be killed and started again with the same command."""

    def __init__(
        self,
        command: Sequence[str],
        environment: Mapping[str, str] | None = None,
        port: int | None = None,
        system_user: str | None = None,
    ) -> None:
        self.port = port
        self.url = f"http://{HOST}:{port}"
        self._command = command
        self._system_user = system_user
        python_path = os.pathsep.join([str(ROOT_DIRECTORY / "server"), str(ROOT_DIRECTORY)])
        self._environment = {**os.environ, "PYTHONPATH": python_path, **(environment or {})}
        self._process: psutil.Popen | None = None

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *_exception_info: object) -> None:
        self.kill()

    def is_ready(self) -> bool:
        return self.port is None or is_port_open(self.port)

    def start(self) -> None:
        self._process = psutil.Popen(self._command, env=self._environment, user=self._system_user)
        deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
        while not self.is_ready():
            if self._process.poll() is not None or time.monotonic() > deadline:
                self.kill()
                raise RuntimeError(f"{self._command} did not become ready on port {self.port}")
            time.sleep(0.05)

    def list_processes(self) -> list[psutil.Process]:
        if self._process is None or self._process.poll() is not None:
            return []
        return [self._process, *self._process.children(recursive=True)]

    def kill(self) -> None:
        """Send SIGKILL to the process and its children, as a crash of the host would."""
        processes = self.list_processes()
        for process in processes:
            with suppress(psutil.NoSuchProcess):
                process.kill()
        psutil.wait_procs(processes, timeout=3)


def create_api_process(
    environment: Mapping[str, str], factory: str = "app.main:create_release_app"
) -> ServerProcess:
    port = find_free_port()
    options = ["--factory", factory, "--host", HOST, "--port", str(port), "--log-level", "warning"]
    return ServerProcess([sys.executable, "-m", "uvicorn", *options], environment, port)


def create_worker_process(environment: Mapping[str, str], schedule_path: Path) -> ServerProcess:
    command = [sys.executable, "-m", "celery", "--app", "app.worker", "worker"]
    options = ["--beat", "--schedule", str(schedule_path), "--concurrency", "2"]
    return ServerProcess([*command, *options, "--without-mingle", "--without-gossip"], environment)
