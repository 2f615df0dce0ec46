import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI, Request

from app.accounts.dependencies import CurrentUser
from app.assistant.admission import MAX_ADMITTED_COUNT, AdmissionRoute
from app.assistant.index_cache import IndexCache
from app.assistant.schemas import Answer, QuestionRequest
from app.assistant.service import answer_question
from app.core.dependencies import Context, DatabaseSession


@asynccontextmanager
async def create_assistant_state(app: FastAPI) -> AsyncIterator[None]:
    app.state.index_cache = IndexCache(app.state.context)
    app.state.admission_semaphore = asyncio.Semaphore(MAX_ADMITTED_COUNT)
    yield


router = APIRouter(tags=["assistant"], lifespan=create_assistant_state, route_class=AdmissionRoute)


@router.post("/assistant")
async def ask_assistant(
    body: QuestionRequest,
    request: Request,
    session: DatabaseSession,
    user: CurrentUser,
    context: Context,
) -> Answer:
    model = context.integrations.language_model
    return await answer_question(
        session, request.app.state.index_cache, model, user, body, request.state.admission
    )
