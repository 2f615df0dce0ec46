from fastapi import APIRouter, Response

from app.accounts.dependencies import CurrentUser
from app.core.dependencies import DatabaseSession
from app.sync.schemas import SyncPage
from app.sync.service import pull_page

router = APIRouter(tags=["sync"])


@router.get("/sync", response_model=SyncPage)
async def pull_changes(
    session: DatabaseSession, user: CurrentUser, since: str | None = None
) -> Response:
    return Response(await pull_page(session, user, since), media_type="application/json")
