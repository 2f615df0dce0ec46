from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body, Path, Query
from pydantic import SkipValidation

from app.accounts.dependencies import CurrentUser
from app.core.dependencies import DatabaseSession
from app.core.errors import GoneError
from app.records import service
from app.records.schemas import DeletionResult, RecordEdit, UserRecord, UserRecordEdit
from app.sync.publishing import UserRecordType

router = APIRouter(prefix="/records", tags=["records"])

TypeParameter = Annotated[UserRecordType, Path(alias="type")]
IdParameter = Annotated[UUID, Path(alias="id")]


@router.put("/{type}/{id}")
async def put_record(
    record_type: TypeParameter,
    record_id: IdParameter,
    # The path selects the member of the union, so the service validates the body.
    body: Annotated[UserRecordEdit, SkipValidation, Body()],
    session: DatabaseSession,
    user: CurrentUser,
) -> UserRecord:
    """Return the winning record, or 410 `record_deleted` when a newer deletion wins."""
    winner = await service.put_record(session, user.id, record_type, record_id, body)
    if winner is None:
        raise GoneError(f"{record_type} {record_id} was deleted later.", code="record_deleted")
    return winner


@router.delete("/{type}/{id}")
async def delete_record(
    record_type: TypeParameter,
    record_id: IdParameter,
    deletion: Annotated[RecordEdit, Query()],
    session: DatabaseSession,
    user: CurrentUser,
) -> DeletionResult:
    """Return the newer record that wins over the deletion, or null."""
    winner = await service.write_record(
        session, user.id, record_type, record_id, None, deletion.updated_at
    )
    return DeletionResult(record=winner)
