from fastapi import APIRouter, Response

from app.accounts.dependencies import Claims
from app.core.dependencies import Context
from app.sync.schemas import SyncPage
from app.sync.service import pull_page

router = APIRouter(tags=["sync"])


@router.get("/sync", response_model=SyncPage)
async def pull_changes(context: Context, claims: Claims, since: str | None = None) -> Response:
    # Each statement is consistent by itself, so the most frequent route needs no transaction.
    async with context.autocommit_engine.connect() as connection:
        page_json = await pull_page(connection, claims, since)
    return Response(page_json, media_type="application/json")
