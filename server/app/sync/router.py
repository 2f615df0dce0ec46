from fastapi import APIRouter, Response

from app.accounts.dependencies import Claims
from app.core.dependencies import DatabaseSession
from app.sync.schemas import SyncPage
from app.sync.service import pull_page

router = APIRouter(tags=["sync"])


@router.get("/sync", response_model=SyncPage)
async def pull_changes(
    session: DatabaseSession, claims: Claims, since: str | None = None
) -> Response:
    return Response(await pull_page(session, claims, since), media_type="application/json")
