from fastapi import APIRouter
from sqlalchemy import select

from app.core.dependencies import DatabaseSession
from app.core.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: str = "ok"


@router.get("/health")
async def get_health(session: DatabaseSession) -> Health:
    await session.execute(select(1))
    return Health()
