import subprocess
import sys

from dev.server.database import create_temporary_database
from dev.server.processes import HOST, ROOT_DIRECTORY, ServerProcess, find_free_port
from dev.server.seeding import PROVIDER_EMAIL, SAMPLE_PASSWORD

COMMAND = [sys.executable, "-m", "dev.server"]


async def test_provider_syncs_the_sample_data_after_a_restart(connect_caller):
    port = find_free_port()
    with create_temporary_database() as database_url:
        environment = {"DATABASE_URL": database_url, "PORT": str(port)}
        with ServerProcess(COMMAND, environment, port) as server:
            provider = await connect_caller(server)
            credentials = {"email": PROVIDER_EMAIL, "password": SAMPLE_PASSWORD}
            provider.use_session(await provider.request_json("POST", "/auth/login", credentials))
            changes, cursor = await provider.pull_changes()
            server.kill()
            server.start()
            assert await provider.pull_changes(cursor) == ([], cursor)
    assert {change["type"] for change in changes} >= {"protocol", "medication", "hospital"}


def test_unreachable_database_gives_one_line_without_the_password():
    environment = {
        "DATABASE_URL": f"postgresql://postgres:hunter2@{HOST}:{find_free_port()}/jumpbag",
        "PYTHONPATH": "server",
    }
    result = subprocess.run(
        COMMAND, cwd=ROOT_DIRECTORY, env=environment, capture_output=True, text=True
    )
    [line] = result.stderr.splitlines()
    assert result.returncode == 1
    assert "start PostgreSQL or set DATABASE_URL" in line
    assert "hunter2" not in line
