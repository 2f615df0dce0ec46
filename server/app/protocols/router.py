from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body, Query

from app.accounts.dependencies import AgencyAdmin
from app.core.dependencies import DatabaseSession
from app.protocols import service
from app.protocols.schemas import (
    ProtocolDetail,
    ProtocolEdit,
    ProtocolHistoryEntry,
    ProtocolSummary,
    ProtocolText,
    RevisionCheck,
)

MAX_BODY_SIZE = 2 * 1024 * 1024

router = APIRouter(prefix="/protocols", tags=["protocols"], max_body_size=MAX_BODY_SIZE)

OptionalRevisionCheck = Annotated[RevisionCheck, Body(default_factory=RevisionCheck)]


@router.get("")
async def list_protocols(session: DatabaseSession, admin: AgencyAdmin) -> list[ProtocolSummary]:
    protocols = await service.list_protocols(session, admin.agency_id)
    return [ProtocolSummary.model_validate(protocol) for protocol in protocols]


@router.post("")
async def create_protocol(
    body: ProtocolText, session: DatabaseSession, admin: AgencyAdmin
) -> ProtocolDetail:
    return ProtocolDetail.model_validate(await service.create_draft(session, admin.agency_id, body))


@router.get("/{protocol_id}")
async def get_protocol(
    protocol_id: UUID, session: DatabaseSession, admin: AgencyAdmin
) -> ProtocolDetail:
    protocol = await service.get_protocol(session, admin.agency_id, protocol_id)
    return ProtocolDetail.model_validate(protocol)


@router.put("/{protocol_id}")
async def edit_protocol(
    protocol_id: UUID, body: ProtocolEdit, session: DatabaseSession, admin: AgencyAdmin
) -> ProtocolDetail:
    """Save a draft. Providers keep the verified text until the draft is verified."""
    protocol = await service.lock_protocol(session, admin.agency_id, protocol_id, body.revision)
    service.edit_protocol(protocol, body)
    return ProtocolDetail.model_validate(protocol)


@router.delete("/{protocol_id}/draft", status_code=204)
async def discard_protocol_draft(
    protocol_id: UUID,
    check: Annotated[RevisionCheck, Query()],
    session: DatabaseSession,
    admin: AgencyAdmin,
) -> None:
    """Delete a protocol with the status draft, or the pending edit of any other."""
    protocol = await service.lock_protocol(session, admin.agency_id, protocol_id, check.revision)
    await service.discard_draft(session, protocol)


@router.get("/{protocol_id}/history")
async def list_protocol_history(
    protocol_id: UUID, session: DatabaseSession, admin: AgencyAdmin
) -> list[ProtocolHistoryEntry]:
    """Return every verified version, newest first."""
    protocol = await service.get_protocol(session, admin.agency_id, protocol_id)
    versions = await service.list_versions(session, protocol)
    return [ProtocolHistoryEntry.model_validate(version) for version in versions]


@router.post("/{protocol_id}/verify")
async def verify_protocol(
    protocol_id: UUID, check: OptionalRevisionCheck, session: DatabaseSession, admin: AgencyAdmin
) -> ProtocolDetail:
    protocol = await service.lock_protocol(session, admin.agency_id, protocol_id, check.revision)
    await service.verify_protocol(session, protocol, admin.user)
    return ProtocolDetail.model_validate(protocol)


@router.post("/{protocol_id}/retire")
async def retire_protocol(
    protocol_id: UUID, check: OptionalRevisionCheck, session: DatabaseSession, admin: AgencyAdmin
) -> ProtocolDetail:
    protocol = await service.lock_protocol(session, admin.agency_id, protocol_id, check.revision)
    await service.retire_protocol(session, protocol)
    return ProtocolDetail.model_validate(protocol)
