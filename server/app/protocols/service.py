from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import defer

from app.accounts.models import User
from app.core.database import get_current_time
from app.core.errors import ConflictError, NotFoundError
from app.protocols.models import Protocol, ProtocolVersion
from app.protocols.schemas import (
    ProtocolContent,
    ProtocolRecord,
    ProtocolState,
    ProtocolText,
    locate_sections,
)
from app.sync.publishing import lock_scope, publish_change


def select_protocols(agency_id: UUID) -> Select[Protocol]:
    return select(Protocol).where(Protocol.agency_id == agency_id)


async def list_protocols(session: AsyncSession, agency_id: UUID) -> list[Protocol]:
    statement = select_protocols(agency_id).order_by(Protocol.category, Protocol.title, Protocol.id)
    return list(await session.scalars(statement.options(defer(Protocol.body_md, raiseload=True))))


async def get_protocol(session: AsyncSession, agency_id: UUID, protocol_id: UUID) -> Protocol:
    statement = select_protocols(agency_id).where(Protocol.id == protocol_id)
    protocol = await session.scalar(statement.execution_options(populate_existing=True))
    if protocol is None:
        raise NotFoundError(f"The agency has no protocol with the id {protocol_id}.")
    return protocol


async def lock_protocol(
    session: AsyncSession, agency_id: UUID, protocol_id: UUID, expected_revision: int | None = None
) -> Protocol:
    """Load a protocol for one of the writes below."""
    await lock_scope(session, agency_id)
    protocol = await get_protocol(session, agency_id, protocol_id)
    if expected_revision not in (None, protocol.revision):
        raise ConflictError(
            f"revision {expected_revision} is stale; the protocol is at {protocol.revision}.",
            code="stale_write",
        )
    return protocol


async def list_versions(session: AsyncSession, protocol: Protocol) -> list[ProtocolVersion]:
    statement = select(ProtocolVersion).where(ProtocolVersion.protocol_id == protocol.id)
    return list(await session.scalars(statement.order_by(ProtocolVersion.version.desc())))


def get_latest_content(protocol: Protocol) -> ProtocolContent:
    return ProtocolContent.model_validate(protocol.pending_edit or protocol)


def set_content(row: Protocol | ProtocolVersion, content: ProtocolContent) -> None:
    row.category, row.title, row.body_md = content.category, content.title, content.body_md
    row.original_pages = [page.model_dump(mode="json") for page in content.original_pages]


def mark_changed(protocol: Protocol) -> None:
    protocol.revision += 1
    protocol.updated_at = get_current_time()


async def create_draft(session: AsyncSession, agency_id: UUID, text: ProtocolText) -> Protocol:
    """Pass a ProtocolContent to attach original pages."""
    protocol = Protocol(agency_id=agency_id, verifier=None, verified_at=None, pending_edit=None)
    set_content(protocol, ProtocolContent.model_validate(text))
    session.add(protocol)
    await session.flush()
    return protocol


def edit_protocol(protocol: Protocol, text: ProtocolText) -> None:
    """Keep the original pages, unless `text` is a ProtocolContent. Devices see no change."""
    content = ProtocolContent.model_validate(dict(get_latest_content(protocol)) | dict(text))
    if protocol.status == "draft":
        set_content(protocol, content)
    elif content.model_dump() == ProtocolContent.model_validate(protocol).model_dump():
        protocol.pending_edit = None
    else:
        protocol.pending_edit = content.model_dump(mode="json")
    mark_changed(protocol)


async def discard_draft(session: AsyncSession, protocol: Protocol) -> None:
    """Delete a protocol that was never verified; otherwise drop only its pending edit."""
    if protocol.status == "draft":
        await session.delete(protocol)
    else:
        protocol.pending_edit = None
        mark_changed(protocol)


async def verify_protocol(session: AsyncSession, protocol: Protocol, verifier: User | None) -> None:
    """Publish the latest content as a new version. Repeating the call changes nothing."""
    if protocol.status == "verified" and protocol.pending_edit is None:
        return
    content = get_latest_content(protocol)
    set_content(protocol, content)
    mark_changed(protocol)
    protocol.pending_edit = None
    protocol.status = "verified"
    protocol.version += 1
    protocol.verifier = verifier
    protocol.verified_at = protocol.updated_at

    version = ProtocolVersion(
        protocol_id=protocol.id,
        version=protocol.version,
        verifier=verifier,
        verified_at=protocol.verified_at,
    )
    set_content(version, content)
    session.add(version)
    await publish_protocol(session, protocol)


async def retire_protocol(session: AsyncSession, protocol: Protocol) -> None:
    if protocol.status != "retired":
        protocol.status = "retired"
        mark_changed(protocol)
        await publish_change(session, protocol.agency_id, "protocol", protocol.id, None)


async def publish_protocol(session: AsyncSession, protocol: Protocol) -> None:
    record = ProtocolRecord(
        **dict(ProtocolState.model_validate(protocol)),
        **dict(ProtocolContent.model_validate(protocol)),
        sections=locate_sections(protocol.body_md),
    )
    await publish_change(session, protocol.agency_id, "protocol", protocol.id, record)


async def remove_verifier(session: AsyncSession, user_id: UUID) -> None:
    """Publish the user's verified protocols again without their email."""
    is_verified_by_user = Protocol.verifier_id == user_id
    agency_ids = select(Protocol.agency_id).where(is_verified_by_user).distinct()
    for agency_id in await session.scalars(agency_ids.order_by(Protocol.agency_id)):
        await lock_scope(session, agency_id)
    for protocol in await session.scalars(select(Protocol).where(is_verified_by_user)):
        protocol.verifier = None
        if protocol.status == "verified":
            await publish_protocol(session, protocol)
