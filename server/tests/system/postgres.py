"""A private PostgreSQL cluster that a test may kill."""

import os
import shutil
import signal
import subprocess
import tempfile
from contextlib import contextmanager
from pathlib import Path

import psycopg

from dev.server.processes import HOST, ServerProcess, find_free_port

# PostgreSQL refuses to run as root.
SYSTEM_USER = "postgres" if os.geteuid() == 0 else None


class PostgresProcess(ServerProcess):
    @property
    def database_url(self):
        return f"postgresql://postgres@{HOST}:{self.port}/postgres"

    def is_ready(self):
        try:
            psycopg.connect(self.database_url).close()
        except psycopg.OperationalError:
            return False
        return True

    def __exit__(self, *_exception_info):
        """A fast shutdown releases the shared memory, which SIGKILL would leave allocated."""
        for postmaster in self.list_processes()[:1]:
            postmaster.send_signal(signal.SIGINT)
            postmaster.wait()


@contextmanager
def run_private_postgres():
    binaries = Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip())
    with tempfile.TemporaryDirectory() as directory:
        if SYSTEM_USER:
            shutil.chown(directory, SYSTEM_USER)
        init_options = ["--username", "postgres", "--auth", "trust", "--encoding", "UTF8"]
        subprocess.run(
            [binaries / "initdb", "--no-sync", "--no-locale", *init_options, directory],
            check=True,
            user=SYSTEM_USER,
            cwd=directory,
        )
        port = find_free_port()
        options = ["-D", directory, "-h", HOST, "-p", str(port), "-k", directory]
        command = [binaries / "postgres", *options]
        with PostgresProcess(command, port=port, system_user=SYSTEM_USER) as process:
            yield process
