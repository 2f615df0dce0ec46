"""Reads a stored manual and saves its drafts. Every step can be repeated after a crash."""

import io
from collections import Counter
from pathlib import Path
from uuid import UUID

from sqlalchemy import Update, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.context import AppContext
from app.core.errors import InvalidInputError
from app.core.task_runner import register_task
from app.manuals.excerpts import build_content, join_excerpts
from app.manuals.models import ManualExcerpt, ManualImport, ManualPage
from app.manuals.pdf.document import inspect_pdf, read_pages
from app.manuals.splitter import Draft, split_manual
from app.manuals.temporary_file import write_temporary_file
from app.protocols.service import create_draft

# A PDF that crashes the worker must end as a failure, not stay in progress.
MAX_ATTEMPT_COUNT = 4
DEFAULT_TITLE = "Manual"


class ImportDeletedError(Exception):
    pass


@register_task
async def process_manual(context: AppContext, import_id: str) -> None:
    manual = await _start_attempt(context, UUID(import_id))
    if manual is None:
        return
    storage = context.integrations.file_storage
    try:
        async with write_temporary_file(await storage.open_file(manual.source_key)) as path:
            drafts, page_rows = await _read_manual(context, manual, path)
        async with context.open_session() as session:
            await _update_import(session, manual, status="finished")
            await _save_drafts(session, manual, drafts, page_rows)
    except InvalidInputError as error:
        async with context.open_session() as session:
            await session.execute(
                _build_update(manual).values(status="failed", failure_code=error.code)
            )
    except ImportDeletedError:
        await storage.delete_prefix(manual.key_prefix)


async def _start_attempt(context: AppContext, import_id: UUID) -> ManualImport | None:
    async with context.open_session() as session:
        manual = await session.get(ManualImport, import_id, with_for_update=True)
        if manual is None or manual.status != "processing":
            return None
        if manual.attempt_count >= MAX_ATTEMPT_COUNT:
            manual.status, manual.failure_code = "failed", "processing_failed"
            return None
        manual.attempt_count += 1
        return manual


def _build_update(manual: ManualImport) -> Update:
    return update(ManualImport).where(ManualImport.id == manual.id)


async def _update_import(session: AsyncSession, manual: ManualImport, **values: object) -> None:
    if (
        await session.scalar(_build_update(manual).values(values).returning(ManualImport.id))
        is None
    ):
        raise ImportDeletedError


async def _read_manual(
    context: AppContext, manual: ManualImport, path: Path
) -> tuple[list[Draft], list[ManualPage]]:
    """Store each page's image, reporting progress, and split the text."""
    summary = inspect_pdf(path)
    pages, page_rows = [], []
    for page, image in read_pages(path, summary.page_count):
        page_number = page.index + 1
        # An earlier attempt stored the images that it counted.
        if page_number > manual.processed_page_count:
            image_key = manual.get_image_key(page_number)
            await context.integrations.file_storage.save_file(
                image_key, io.BytesIO(image.webp_bytes)
            )
            async with context.open_session() as session:
                await _update_import(session, manual, processed_page_count=page_number)
        pages.append(page)
        page_rows.append(
            ManualPage(
                import_id=manual.id, page_number=page_number, width=image.width, height=image.height
            )
        )
    name = Path(manual.file_name).stem.strip() or DEFAULT_TITLE
    return split_manual(pages, summary.bookmarks, name), page_rows


async def _save_drafts(
    session: AsyncSession, manual: ManualImport, drafts: list[Draft], page_rows: list[ManualPage]
) -> None:
    session.add_all(page_rows)
    await session.flush()
    excerpt_counts: Counter[int] = Counter()
    for draft in drafts:
        excerpts = [
            ManualExcerpt(
                page=page_rows[page.page_number - 1],
                index_on_page=excerpt_counts[page.page_number],
                markdown=page.markdown,
                flags=[flag.value for flag in page.flags],
            )
            for page in draft.pages
        ]
        excerpt_counts.update(page.page_number for page in draft.pages)
        content = build_content(draft.category, draft.title, join_excerpts(excerpts), excerpts)
        protocol = await create_draft(session, manual.agency_id, content)
        for excerpt in excerpts:
            excerpt.protocol_id = protocol.id
        session.add_all(excerpts)
