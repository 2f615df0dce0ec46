from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI, Request

from app.accounts.dependencies import CurrentUser
from app.assistant.index_cache import IndexCache
from app.assistant.schemas import Answer, QuestionRequest
from app.assistant.service import answer_question
from app.core.dependencies import Context, DatabaseSession


@asynccontextmanager
async def create_index_cache(app: FastAPI) -> AsyncIterator[None]:
    app.state.index_cache = IndexCache(app.state.context)
    yield


router = APIRouter(tags=["assistant"], lifespan=create_index_cache)


@router.post("/assistant")
async def ask_assistant(
    body: QuestionRequest,
    request: Request,
    session: DatabaseSession,
    user: CurrentUser,
    context: Context,
) -> Answer:
    model = context.integrations.language_model
    return await answer_question(session, request.app.state.index_cache, model, user, body)
