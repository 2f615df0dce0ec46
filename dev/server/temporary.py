"""The development server on a database that is dropped at exit, for the browser tests."""

import os

from dev.server.__main__ import run_server
from dev.server.database import create_temporary_database

if __name__ == "__main__":
    with create_temporary_database() as database_url:
        os.environ["DATABASE_URL"] = database_url
        run_server()
