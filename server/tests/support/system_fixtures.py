"""Fixtures that run the release entry points against real Redis, S3 and SMTP servers."""

import secrets
from contextlib import AsyncExitStack, ExitStack
from email import message_from_bytes, policy

import boto3
import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Message
from moto.server import ThreadedMotoServer

from dev.server.processes import (
    HOST,
    ServerProcess,
    create_api_process,
    create_worker_process,
    find_free_port,
)
from tests.support.callers import Caller

S3_KEY = "moto-key"


class SmtpInbox(Message):
    def __init__(self):
        super().__init__()
        self.port = find_free_port()
        self.messages = []

    def handle_message(self, message):
        self.messages.append(message_from_bytes(message.as_bytes(), policy=policy.default))


@pytest.fixture
def smtp_inbox():
    inbox = SmtpInbox()
    controller = Controller(inbox, hostname=HOST, port=inbox.port, ready_timeout=30)
    controller.start()
    yield inbox
    controller.stop()


@pytest.fixture(scope="session")
def s3_endpoint_url():
    server = ThreadedMotoServer(HOST, port=0, verbose=False)
    server.start()
    yield f"http://{HOST}:{server.get_host_and_port()[1]}"
    server.stop()


@pytest.fixture
def s3_bucket(s3_endpoint_url):
    """An empty boto3 Bucket."""
    s3 = boto3.resource(
        "s3",
        endpoint_url=s3_endpoint_url,
        region_name="us-east-1",
        aws_access_key_id=S3_KEY,
        aws_secret_access_key=S3_KEY,
    )
    return s3.create_bucket(Bucket=secrets.token_hex(8))


@pytest.fixture
def redis_process(tmp_path):
    port = find_free_port()
    options = ["--bind", HOST, "--port", str(port), "--save", "", "--dir", str(tmp_path)]
    with ServerProcess(["redis-server", *options], port=port) as process:
        yield process


@pytest.fixture
def release_environment(database_url, redis_process, s3_endpoint_url, s3_bucket, smtp_inbox):
    """The environment of the processes below. Change it before starting them."""
    return {
        "DATABASE_URL": database_url,
        "DATABASE_POOL_SIZE": "5",
        "SECRET_KEY": secrets.token_hex(32),
        "REDIS_URL": f"redis://{HOST}:{redis_process.port}/0",
        "MODEL_BASE_URL": "",
        "MODEL_NAME": "",
        "S3_ENDPOINT_URL": s3_endpoint_url,
        "S3_BUCKET": s3_bucket.name,
        "S3_ACCESS_KEY_ID": S3_KEY,
        "S3_SECRET_ACCESS_KEY": S3_KEY,
        "SMTP_HOST": HOST,
        "SMTP_PORT": str(smtp_inbox.port),
        "SMTP_STARTTLS": "false",
    }


@pytest.fixture
def start_api(release_environment):
    with ExitStack() as stack:
        yield lambda: stack.enter_context(create_api_process(release_environment))


@pytest.fixture
def start_worker(release_environment, tmp_path):
    schedule_path = tmp_path / "beat-schedule"
    with ExitStack() as stack:
        yield lambda: stack.enter_context(create_worker_process(release_environment, schedule_path))


@pytest.fixture
async def connect_caller():
    """Create a client of an API process; with `email`, it signs up as a new user."""
    async with AsyncExitStack() as stack:

        async def connect(api_process, email=None):
            caller = Caller(base_url=api_process.url, timeout=60, trust_env=False)
            await stack.enter_async_context(caller)
            if email is not None:
                await caller.sign_up(email)
            return caller

        yield connect
