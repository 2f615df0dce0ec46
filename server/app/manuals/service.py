"""Starts, lists and deletes imports, and serves their page images."""

import asyncio
import hashlib
from collections import defaultdict
from collections.abc import AsyncIterator
from pathlib import Path
from uuid import UUID, uuid4

from sqlalchemy import ScalarSelect, Select, delete, distinct, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import defer

from app.core.context import AppContext
from app.core.database import release_connection
from app.core.errors import NotFoundError
from app.core.task_runner import enqueue_task
from app.core.tasks import delete_stored_files
from app.manuals.excerpts import select_excerpts, summarize_draft
from app.manuals.models import ManualExcerpt, ManualImport, ManualPage
from app.manuals.pdf.document import inspect_pdf
from app.manuals.schemas import ManualImportDetail, ManualImportState, ManualImportSummary
from app.manuals.tasks import process_manual
from app.protocols.models import Protocol, ProtocolStatus
from app.protocols.service import select_protocols
from app.sync.publishing import lock_scope


def _select_imports(agency_id: UUID) -> Select[ManualImport]:
    return select(ManualImport).where(ManualImport.agency_id == agency_id)


def _select_protocol_ids(import_id: UUID) -> Select[UUID]:
    return (
        select(ManualExcerpt.protocol_id).join(ManualPage).where(ManualPage.import_id == import_id)
    )


def _count_protocols(status: ProtocolStatus) -> ScalarSelect[int]:
    """A subquery that is correlated with ManualImport."""
    return (
        select(func.count(distinct(Protocol.id)))
        .join(ManualExcerpt)
        .join(ManualPage)
        .where(ManualPage.import_id == ManualImport.id, Protocol.status == status)
        .scalar_subquery()
    )


def _hash_file(path: Path) -> str:
    with path.open("rb") as file:
        return hashlib.file_digest(file, "sha256").hexdigest()


async def start_import(
    context: AppContext, session: AsyncSession, agency_id: UUID, file_name: str, path: Path
) -> ManualImport:
    """Store the PDF at `path` and enqueue its processing.

    While the same file is processing or has drafts left, return that import instead.
    """
    summary = await asyncio.to_thread(inspect_pdf, path)
    file_sha256 = await asyncio.to_thread(_hash_file, path)
    manual = ManualImport(
        id=uuid4(),
        agency_id=agency_id,
        file_name=file_name,
        file_sha256=file_sha256,
        page_count=summary.page_count,
    )
    await release_connection(session)
    with path.open("rb") as file:
        await context.integrations.file_storage.save_file(manual.source_key, file)

    await lock_scope(session, agency_id)
    is_open = (ManualImport.status == "processing") | (_count_protocols("draft") > 0)
    same_file = _select_imports(agency_id).where(ManualImport.file_sha256 == file_sha256, is_open)
    if open_import := await session.scalar(same_file):
        enqueue_task(session, delete_stored_files, manual.key_prefix)
        return open_import
    session.add(manual)
    enqueue_task(session, process_manual, str(manual.id))
    await session.flush()
    return manual


async def list_imports(session: AsyncSession, agency_id: UUID) -> list[ManualImportSummary]:
    counts = _count_protocols("draft"), _count_protocols("verified")
    statement = _select_imports(agency_id).add_columns(*counts)
    rows = await session.execute(statement.order_by(ManualImport.created_at.desc()))
    return [
        ManualImportSummary(
            **dict(ManualImportState.model_validate(manual)),
            draft_count=draft_count,
            verified_count=verified_count,
        )
        for manual, draft_count, verified_count in rows
    ]


async def _get_import(session: AsyncSession, agency_id: UUID, import_id: UUID) -> ManualImport:
    manual = await session.scalar(_select_imports(agency_id).where(ManualImport.id == import_id))
    if manual is None:
        raise NotFoundError(f"The agency has no manual import with the id {import_id}.")
    return manual


async def describe_import(
    session: AsyncSession, agency_id: UUID, import_id: UUID
) -> ManualImportDetail:
    manual = await _get_import(session, agency_id, import_id)
    rows = await session.execute(
        select_excerpts()
        .add_columns(Protocol)
        .join(Protocol, Protocol.id == ManualExcerpt.protocol_id)
        .where(ManualPage.import_id == import_id)
        .options(
            defer(ManualExcerpt.markdown), defer(Protocol.body_md), defer(Protocol.original_pages)
        )
    )
    excerpts_by_protocol: dict[Protocol, list[ManualExcerpt]] = defaultdict(list)
    for excerpt, protocol in rows:
        excerpts_by_protocol[protocol].append(excerpt)
    return ManualImportDetail(
        **dict(ManualImportState.model_validate(manual)),
        drafts=[summarize_draft(*item) for item in excerpts_by_protocol.items()],
    )


async def discard_import(session: AsyncSession, agency_id: UUID, import_id: UUID) -> None:
    """Delete the import's drafts, and its files too unless a protocol of it was verified."""
    await lock_scope(session, agency_id)
    manual = await _get_import(session, agency_id, import_id)
    # Waits for a worker that is saving drafts, so that none is left without its pages.
    await session.refresh(manual, with_for_update=True)
    protocol_ids = _select_protocol_ids(import_id)
    await session.execute(
        delete(Protocol).where(Protocol.id.in_(protocol_ids), Protocol.status == "draft")
    )
    if not await session.scalar(select(exists(protocol_ids))):
        enqueue_task(session, delete_stored_files, manual.key_prefix)
        await session.delete(manual)


async def open_page_image(
    context: AppContext, session: AsyncSession, agency_id: UUID, file_id: UUID, is_admin: bool
) -> AsyncIterator[bytes]:
    """A provider can open only the pages of verified protocols."""
    statement = (
        _select_imports(agency_id)
        .add_columns(ManualPage.page_number)
        .join(ManualPage)
        .where(ManualPage.file_id == file_id)
    )
    if not is_admin:
        verified_protocols = select_protocols(agency_id).where(
            Protocol.status == "verified",
            Protocol.id.in_(
                select(ManualExcerpt.protocol_id).where(ManualExcerpt.page_id == file_id)
            ),
        )
        statement = statement.where(exists(verified_protocols))
    row = (await session.execute(statement)).first()
    if row is None:
        raise NotFoundError(f"No visible page has the file id {file_id}.")
    manual, page_number = row
    await release_connection(session)
    return await context.integrations.file_storage.open_file(manual.get_image_key(page_number))
