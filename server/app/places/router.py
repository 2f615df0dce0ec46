import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import APIRouter, Depends, FastAPI, Query

from app.accounts.dependencies import get_current_user
from app.places import service
from app.places.gazetteer import load_gazetteer
from app.places.schemas import Place


@asynccontextmanager
async def preload_gazetteer(_app: FastAPI) -> AsyncIterator[None]:
    await asyncio.to_thread(load_gazetteer)
    yield


router = APIRouter(tags=["places"], lifespan=preload_gazetteer)


@router.get("/places", dependencies=[Depends(get_current_user)])
def search_places(query: Annotated[str, Query(max_length=100)]) -> list[Place]:
    return service.search_places(query)
