from starlette.types import ASGIApp, Message, Receive, Scope, Send

from app.core.error_handlers import create_error_response
from app.core.errors import InvalidInputError, TooLargeError


class RequestGuardMiddleware:
    """Reject NUL in the URL, and replace the body limiter's plain-text 413 with an API error."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        if b"%00" in scope["query_string"] or "\x00" in scope["path"]:
            error = InvalidInputError("The URL must not contain NUL.")
            await create_error_response(error)(scope, receive, send)
            return

        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if is_plain_text_size_error(message):
                is_replaced = True
                error = TooLargeError()
                await create_error_response(error)(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace)


def is_plain_text_size_error(message: Message) -> bool:
    return (
        message.get("status") == TooLargeError.status_code
        and (b"content-type", b"application/json") not in message["headers"]
    )
