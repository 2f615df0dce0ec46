"""Generates a narrative. Neither the notes nor the narrative is stored or logged."""

import asyncio
import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.core.database import release_connection
from app.core.errors import UnavailableError
from app.core.quotas import Quota, consume_quota, refund_quota
from app.integrations.language_model import LanguageModel, LanguageModelError
from app.narratives.formats import build_instructions
from app.narratives.schemas import MAX_NOTES_LENGTH, NarrativeRequest, NarrativeResponse
from app.narratives.verification import verify_narrative

logger = logging.getLogger(__name__)

NARRATIVES = Quota("narrative", 100, timedelta(days=1))
MAX_REPLY_LENGTH = 5 * MAX_NOTES_LENGTH


async def _request_reply(model: LanguageModel, request: NarrativeRequest) -> str:
    reply = await model.generate_text(build_instructions(request.format), request.notes)
    if len(reply) > MAX_REPLY_LENGTH:
        raise LanguageModelError(f"reply length {len(reply)} exceeds {MAX_REPLY_LENGTH}")
    return reply


async def generate_narrative(
    session: AsyncSession, model: LanguageModel | None, user_id: UUID, request: NarrativeRequest
) -> NarrativeResponse:
    if model is None:
        raise UnavailableError("No language model is configured.", code="model_not_configured")

    await consume_quota(session, NARRATIVES, user_id)
    await release_connection(session)
    try:
        reply = await _request_reply(model, request)
    except LanguageModelError as error:
        logger.warning("Narrative generation failed: %s", error)
        await refund_quota(session, NARRATIVES, user_id)
        # Commits the refund, which the exception would otherwise roll back.
        await release_connection(session)
        raise UnavailableError("The language model failed.", code="model_failed") from None

    verified = await asyncio.to_thread(verify_narrative, request.notes, reply, request.format)
    return NarrativeResponse(**dict(verified), model_name=model.name)
