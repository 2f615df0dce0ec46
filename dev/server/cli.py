"""The operator's commands, run against the development database and stand-ins."""

from app.cli import cli
from app.core.context import AppContext
from dev.server.environment import create_dev_context, prepare_database


def prepare_context() -> AppContext:
    prepare_database()
    return create_dev_context()


if __name__ == "__main__":
    cli(obj=prepare_context)
