from fastapi import APIRouter

from app.accounts.dependencies import CurrentUser
from app.core.dependencies import Context, DatabaseSession
from app.narratives import service
from app.narratives.schemas import NarrativeRequest, NarrativeResponse

router = APIRouter(tags=["narratives"])


@router.post("/narrative")
async def generate_narrative(
    body: NarrativeRequest, session: DatabaseSession, user: CurrentUser, context: Context
) -> NarrativeResponse:
    model = context.integrations.narrative_model
    return await service.generate_narrative(session, model, user.id, body)
