import pytest
from websockets.exceptions import ConnectionClosed

from tests.support.database import execute_sql
from tests.support.live import CHANGED, connect_live, receive_message
from tests.support.records import put_shift


@pytest.fixture
async def socket(server_url, provider):
    """The provider's WebSocket, after the prompt that confirms authentication."""
    async with connect_live(server_url, provider.token) as socket:
        assert await receive_message(socket) == CHANGED
        yield socket


async def receive_close_frame(socket):
    with pytest.raises(ConnectionClosed) as closure:
        await receive_message(socket)
    return closure.value.rcvd.code, closure.value.rcvd.reason


async def test_verification_prompts_a_sync(socket, admin):
    await admin.publish_protocol()
    assert await receive_message(socket) == CHANGED


async def test_edit_on_another_device_prompts_a_sync(socket, provider):
    await put_shift(provider)
    assert await receive_message(socket) == CHANGED


async def test_changes_of_others_prompt_nothing(admin, other_admin, provider, socket):
    await other_admin.publish_protocol()
    await put_shift(admin)
    await provider.request_json("DELETE", "/account")
    assert await receive_close_frame(socket) == (4401, "account_deleted")


async def test_prompts_follow_an_agency_change(other_admin, provider, socket):
    await provider.join_agency(other_admin)
    await receive_message(socket)
    await other_admin.publish_protocol()
    assert await receive_message(socket) == CHANGED


async def test_ended_session_gets_no_further_prompt(socket, admin, provider):
    await provider.request_json("POST", "/auth/logout")
    await admin.publish_protocol()
    assert await receive_close_frame(socket) == (4401, "unauthorized")


async def test_lost_listen_connection_prompts_a_sync_after_reconnecting(database_url, socket):
    execute_sql(
        database_url,
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
        "WHERE datname = current_database() AND query LIKE 'LISTEN%'",
    )
    assert await receive_message(socket) == CHANGED


async def test_open_socket_holds_no_pooled_connection(context, socket):
    assert context.engine.pool.checkedout() == 0


@pytest.mark.parametrize(("token", "close_code"), [("invalid", 4401), (None, 1008)])
async def test_invalid_first_message_closes_the_socket(server_url, token, close_code):
    async with connect_live(server_url, token) as socket:
        assert (await receive_close_frame(socket))[0] == close_code
