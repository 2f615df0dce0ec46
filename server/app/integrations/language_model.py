"""The client for any OpenAI-compatible chat-completions endpoint."""

import asyncio
from typing import Protocol

import httpx
from pydantic import BaseModel, Field, ValidationError

# The app's timeout is 15 s, which leaves time to send a fallback reply.
DEADLINE_SECONDS = 12.0
_MAX_CONNECTION_COUNT = 500


class LanguageModelError(Exception):
    """The model returned no complete reply. The message contains no prompt or reply text."""


class LanguageModel(Protocol):
    name: str

    async def generate_text(self, system_text: str, user_text: str) -> str:
        """Returns the complete, non-blank reply, or raises `LanguageModelError`."""


class _Message(BaseModel):
    content: str


class _Choice(BaseModel):
    message: _Message
    finish_reason: str | None = None


class _Completion(BaseModel):
    choices: list[_Choice] = Field(min_length=1)


class ChatCompletionsModel:
    def __init__(self, client: httpx.AsyncClient, model_name: str, deadline_seconds: float) -> None:
        self._client = client
        self.name = model_name
        self._deadline_seconds = deadline_seconds

    async def generate_text(self, system_text: str, user_text: str) -> str:
        # Sampling parameters are omitted because some models reject every non-default value.
        request_body = {
            "model": self.name,
            "messages": [
                {"role": "system", "content": system_text},
                {"role": "user", "content": user_text},
            ],
        }
        try:
            async with asyncio.timeout(self._deadline_seconds):
                response = await self._client.post("chat/completions", json=request_body)
        except TimeoutError:
            raise LanguageModelError(f"no reply within {self._deadline_seconds} s") from None
        except httpx.HTTPError as error:
            raise LanguageModelError(f"request failed with {type(error).__name__}") from None
        return _parse_reply(response)

    async def close(self) -> None:
        await self._client.aclose()


def create_language_model(
    base_url: str, api_key: str | None, model_name: str, deadline_seconds: float = DEADLINE_SECONDS
) -> ChatCompletionsModel:
    """`base_url` is the address up to `/chat/completions`. A local endpoint may have no key."""
    client = httpx.AsyncClient(
        base_url=base_url,
        headers={"Authorization": f"Bearer {api_key}"} if api_key else {},
        # The timeouts of httpx apply per read, so `generate_text` enforces the total deadline.
        timeout=None,
        limits=httpx.Limits(max_connections=_MAX_CONNECTION_COUNT, max_keepalive_connections=20),
    )
    return ChatCompletionsModel(client, model_name, deadline_seconds)


def _parse_reply(response: httpx.Response) -> str:
    if not response.is_success:
        raise LanguageModelError(f"endpoint returned status {response.status_code}")
    try:
        choice = _Completion.model_validate_json(response.content).choices[0]
    except ValidationError:
        raise LanguageModelError("response body is not a chat completion") from None
    if choice.finish_reason not in ("stop", "eos", "end_turn"):
        raise LanguageModelError(f"reply is incomplete: finish_reason is {choice.finish_reason!r}")
    if not choice.message.content.strip():
        raise LanguageModelError("reply content is blank")
    return choice.message.content.strip()
