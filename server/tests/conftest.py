import asyncio
import secrets
from contextlib import AsyncExitStack

import httpx
import psycopg
import pytest
import uvicorn

from app.core.database import Base
from app.core.migrations import upgrade_database
from app.core.settings import Settings
from app.core.task_runner import run_pending_task
from app.integrations.container import Integrations
from app.main import create_app
from dev.server.database import create_temporary_database
from dev.server.processes import HOST, find_free_port
from dev.server.stand_ins import DirectoryFileStorage
from tests.support.callers import Caller
from tests.support.fakes import RecordingMailer, RecordingTaskQueue
from tests.support.waiting import wait_until

pytest_plugins = ["tests.support.system_fixtures"]


@pytest.fixture(scope="session")
def migrated_database_url():
    with create_temporary_database() as database_url:
        upgrade_database(database_url)
        yield database_url


@pytest.fixture
def database_url(migrated_database_url):
    """The migrated database, with every table empty."""
    with psycopg.connect(migrated_database_url) as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(f"DELETE FROM {table.name}")
    return migrated_database_url


@pytest.fixture
def settings(database_url):
    return Settings(
        database_url=database_url,
        database_pool_size=5,
        secret_key=secrets.token_hex(32),
        model_base_url=None,
        model_name=None,
    )


@pytest.fixture
def integrations(tmp_path):
    return Integrations(
        mailer=RecordingMailer(),
        file_storage=DirectoryFileStorage(tmp_path / "files"),
        task_queue=RecordingTaskQueue(),
        language_model=None,
        narrative_model=None,
    )


@pytest.fixture
async def app(settings, integrations):
    app = create_app(settings, integrations)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
async def server_url(app):
    """The address of `app` on a real socket."""
    port = find_free_port()
    server = uvicorn.Server(uvicorn.Config(app, HOST, port, lifespan="off", log_config=None))
    serving = asyncio.create_task(server.serve())
    await wait_until(lambda: server.started)
    yield f"http://{HOST}:{port}"
    server.should_exit = True
    await serving


@pytest.fixture
def context(app):
    return app.state.context


@pytest.fixture
def run_tasks(context, integrations):
    """Run the dispatched background tasks, and those that they enqueue."""

    async def run():
        while integrations.task_queue.task_ids:
            await run_pending_task(context, integrations.task_queue.task_ids.pop(0))

    return run


@pytest.fixture
async def create_caller(app):
    """Create a client; with `email`, it signs up as a new user."""
    async with AsyncExitStack() as stack:

        async def create(email=None):
            caller = Caller(transport=httpx.ASGITransport(app), base_url="http://api.invalid")
            await stack.enter_async_context(caller)
            if email is not None:
                await caller.sign_up(email)
            return caller

        yield create


@pytest.fixture
async def client(create_caller):
    """An anonymous caller."""
    return await create_caller()


@pytest.fixture
async def user(create_caller):
    """A user with no agency."""
    return await create_caller("user@jumpbag.example")


@pytest.fixture
async def admin(create_caller):
    admin = await create_caller("admin@jumpbag.example")
    await admin.create_agency()
    return admin


@pytest.fixture
async def provider(create_caller, admin):
    """A provider of the agency of `admin`."""
    provider = await create_caller("provider@jumpbag.example")
    await provider.join_agency(admin)
    return provider


@pytest.fixture
async def other_admin(create_caller):
    """The admin of a second agency."""
    other_admin = await create_caller("other-admin@jumpbag.example")
    await other_admin.create_agency("Benton County EMS")
    return other_admin
