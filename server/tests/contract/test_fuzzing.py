"""Schemathesis on the OpenAPI document: no 500, and every response matches its schema."""

import asyncio
import os
import sys
from pathlib import Path

import pytest

HOOKS_PATH = Path(__file__).with_name("schemathesis_hooks.py")
EXAMPLE_COUNT = os.environ.get("FUZZ_EXAMPLE_COUNT", "10")
# These end the caller's session or admin role, which would hide the operations after them.
SELF_REVOKING_OPERATIONS = "^(choose_agency|create_agency|log_out|delete_account)$"
# 503 is the documented reply when no model or app store is configured.
CHECKS = """
[checks]
enabled = false
response_schema_conformance.enabled = true
not_a_server_error = { enabled = true, expected-statuses = ["2xx", "4xx", "503"] }
"""


@pytest.fixture
def run_schemathesis(server_url, admin, tmp_path):
    async def run(options, path_values):
        parameters = [f'"path.{name}" = "{value}"' for name, value in path_values.items()]
        config = "\n".join([CHECKS, "[parameters]", *parameters])
        (tmp_path / "schemathesis.toml").write_text(config)
        process = await asyncio.create_subprocess_exec(
            *(sys.executable, "-m", "schemathesis.cli", "run", f"{server_url}/openapi.json"),
            *("--header", f"Authorization: Bearer {admin.token}", *options),
            *("--phases", "coverage,fuzzing", "--max-examples", EXAMPLE_COUNT, "--seed", "1"),
            *("--suppress-health-check", "all"),
            cwd=tmp_path,
            env=os.environ | {"SCHEMATHESIS_HOOKS": str(HOOKS_PATH)},
        )
        return await process.wait()

    return run


async def test_operations_on_existing_resources(run_schemathesis, path_values, import_manual):
    path_values |= await import_manual()
    options = ["--exclude-operation-id-regex", SELF_REVOKING_OPERATIONS]
    resource_ids = {name: value for name, value in path_values.items() if name.endswith("_id")}
    assert await run_schemathesis(options, resource_ids) == 0


async def test_operations_that_revoke_the_access_of_the_caller(run_schemathesis):
    options = ["--include-operation-id-regex", SELF_REVOKING_OPERATIONS]
    assert await run_schemathesis(options, {}) == 0
