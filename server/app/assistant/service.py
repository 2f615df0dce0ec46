import asyncio
import logging
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.accounts.models import User
from app.assistant.generation import generate_answer
from app.assistant.index_cache import IndexCache
from app.assistant.replies import NO_MATCH_ANSWER, create_quote_answer
from app.assistant.retrieval.search import search_protocols
from app.assistant.schemas import Answer, QuestionRequest
from app.core.database import release_connection
from app.core.quotas import Quota, consume_quota, refund_quota
from app.integrations.language_model import DEADLINE_SECONDS, LanguageModel, LanguageModelError
from app.sync.publishing import get_scope_revision

logger = logging.getLogger(__name__)

QUESTION_QUOTA = Quota("question", 100, timedelta(days=1))


@dataclass(frozen=True)
class Admission:
    """A request's permit to query the database."""

    # On the event loop's clock, before the request waited for the permit.
    arrival_time: float
    release: Callable[[], Awaitable[None]]


async def answer_question(
    session: AsyncSession,
    index_cache: IndexCache,
    model: LanguageModel | None,
    user: User,
    request: QuestionRequest,
    admission: Admission,
) -> Answer:
    """Holds no database connection or admission while the index is built or the model runs."""
    if user.agency_id is None:
        return NO_MATCH_ANSWER
    # Queueing and indexing shorten the model's time, so that the reply precedes the app's timeout.
    deadline = admission.arrival_time + DEADLINE_SECONDS
    await consume_quota(session, QUESTION_QUOTA, user.id)
    revision = await get_scope_revision(session, user.agency_id)
    await release_connection(session)
    await admission.release()
    try:
        index = await index_cache.get_index(user.agency_id, revision)
        result = (
            search_protocols(index, request.question, request.pinned_protocol_id) if index else None
        )
    except Exception:
        await _refund_question(session, user.id)
        raise
    if result is None:
        return NO_MATCH_ANSWER
    # A model could present a dose without a stated population as a child's dose.
    if model is None or result.lacks_pediatric_guidance:
        return create_quote_answer(result)
    try:
        async with asyncio.timeout_at(deadline):
            return await generate_answer(model, request.question, result)
    except (LanguageModelError, TimeoutError) as error:
        logger.warning("Model call failed with %r; quoting the protocol", error)
        await _refund_question(session, user.id)
        return create_quote_answer(result)


async def _refund_question(session: AsyncSession, user_id: UUID) -> None:
    await refund_quota(session, QUESTION_QUOTA, user_id)
    await release_connection(session)
