import json
from uuid import uuid4

import httpx
import pytest

from app.core.dependencies import DatabaseSession
from app.main import DEFAULT_MAX_BODY_SIZE
from app.sync.models import SyncChange
from tests.support.records import SHIFT

JSON_HEADERS = {"Content-Type": "application/json"}


async def test_health_is_ok_when_the_database_answers(client):
    assert (await client.get("/health")).status_code == 200


async def test_unknown_route_gets_a_code_and_a_message(client):
    assert (await client.get("/unknown")).json() == {"code": "not_found", "message": "Not Found"}


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("note", "John\x00Doe"),
        ("note", "John\ud800Doe"),
        ("rate", float("nan")),
        ("rate", float("inf")),
        ("updatedAt", "2026-03-01T12:00:00"),
        ("updatedAt", "0001-01-01T00:00:00+14:00"),
    ],
    ids=["nul", "lone surrogate", "nan", "infinity", "naive datetime", "year 1"],
)
async def test_unstorable_value_is_rejected_by_field_name(user, field, value):
    content = json.dumps(SHIFT | {field: value})
    response = await user.put(f"/records/shift/{uuid4()}", content=content, headers=JSON_HEADERS)
    assert response.status_code == 422
    assert response.json()["message"].startswith(field)
    assert "John" not in response.text


@pytest.mark.parametrize(
    "content", [b"{", b"[]", b"", b"\xff\xfe\xfd", b"[" * 100_000], ids=lambda value: str(value[:3])
)
async def test_malformed_body_is_rejected(user, content):
    response = await user.put(f"/records/shift/{uuid4()}", content=content, headers=JSON_HEADERS)
    assert (response.status_code, response.json()["code"]) == (422, "invalid_input")


async def test_nul_in_a_query_is_rejected(user):
    assert (await user.get("/agencies?query=a%00")).status_code == 422


async def test_oversized_body_without_a_content_length_is_rejected(client):
    async def stream_body():
        for _ in range(2):
            yield b" " * DEFAULT_MAX_BODY_SIZE

    response = await client.post("/auth/login", content=stream_body(), headers=JSON_HEADERS)
    assert (response.status_code, response.json()["code"]) == (413, "too_large")


async def test_failed_commit_is_not_acknowledged(app):
    @app.post("/invalid-write")
    async def add_invalid_row(session: DatabaseSession) -> None:
        session.add(SyncChange(scope_id=uuid4(), record_type="shift", record_id=uuid4()))

    transport = httpx.ASGITransport(app, raise_app_exceptions=False)
    async with httpx.AsyncClient(transport=transport, base_url="http://api.invalid") as client:
        response = await client.post("/invalid-write")
    assert (response.status_code, response.json()["code"]) == (500, "internal_server_error")
