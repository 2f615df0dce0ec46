import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from app.accounts.sessions import TokenClaims, authenticate_user, decode_token
from app.core.context import AppContext
from app.core.dependencies import Context
from app.core.error_handlers import DATABASE_OUTAGE_ERRORS
from app.core.errors import UnauthorizedError
from app.core.schemas import ApiModel
from app.live.listener import ChangeListener

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401

router = APIRouter()


class LiveCredentials(ApiModel):
    token: str


@router.websocket("/live")
async def stream_change_prompts(websocket: WebSocket, context: Context) -> None:
    """The client sends {"token": ...} once and syncs on every {"type": "changed"}."""
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            claims = decode_token(context.settings, await receive_token(websocket))
            await send_prompts_until_closed(websocket, context, claims)
        except UnauthorizedError as error:
            await websocket.close(UNAUTHORIZED_CLOSE_CODE, error.code)
        except (TimeoutError, ValidationError):
            await websocket.close(status.WS_1008_POLICY_VIOLATION, "expected a token message")
        except DATABASE_OUTAGE_ERRORS:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def receive_token(websocket: WebSocket) -> str:
    message = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return LiveCredentials.model_validate_json(message.get("text") or "").token


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass


async def send_prompts_until_closed(
    websocket: WebSocket, context: AppContext, claims: TokenClaims
) -> None:
    listener: ChangeListener = websocket.app.state.change_listener
    await listener.start()
    wakeup = asyncio.Event()
    disconnection = asyncio.create_task(wait_for_disconnect(websocket))
    disconnection.add_done_callback(lambda _: wakeup.set())
    try:
        with listener.subscribe([claims.user_id], wakeup):
            while not disconnection.done():
                wakeup.clear()
                # Each prompt authenticates again: the session may have ended or the agency changed.
                async with context.open_session() as session:
                    user = await authenticate_user(session, claims)
                with listener.subscribe([user.agency_id] if user.agency_id else [], wakeup):
                    await websocket.send_json({"type": "changed"})
                    await wakeup.wait()
    finally:
        disconnection.cancel()
