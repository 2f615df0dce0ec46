"""The admin's corrections to how a manual was divided."""

from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import ConflictError, InvalidInputError, NotFoundError
from app.manuals.excerpts import (
    build_content,
    describe_draft,
    join_blocks,
    join_excerpts,
    select_excerpts,
    split_blocks,
)
from app.manuals.layout.escaping import escape_inline
from app.manuals.models import ManualExcerpt
from app.manuals.schemas import DraftMerge, DraftRetitle, DraftSplit, ManualDraft
from app.protocols import service as protocols
from app.protocols.models import Protocol
from app.protocols.schemas import ProtocolText

Excerpts = list[ManualExcerpt]


async def _load_excerpts(session: AsyncSession, protocol: Protocol) -> Excerpts:
    statement = select_excerpts().where(ManualExcerpt.protocol_id == protocol.id)
    excerpts = list(await session.scalars(statement))
    if not excerpts:
        raise NotFoundError(f"The protocol {protocol.id} was not imported from a manual.")
    return excerpts


async def _lock_draft(
    session: AsyncSession, agency_id: UUID, protocol_id: UUID, revision: int
) -> tuple[Protocol, Excerpts]:
    protocol = await protocols.lock_protocol(session, agency_id, protocol_id, revision)
    if protocol.status != "draft":
        raise ConflictError(f"The protocol {protocol_id} is {protocol.status}.", code="not_draft")
    return protocol, await _load_excerpts(session, protocol)


def _replace_text(protocol: Protocol, body_md: str, excerpts: Excerpts) -> None:
    content = build_content(protocol.category, protocol.title, body_md, excerpts)
    protocols.edit_protocol(protocol, content)


async def get_draft(session: AsyncSession, agency_id: UUID, protocol_id: UUID) -> ManualDraft:
    protocol = await protocols.get_protocol(session, agency_id, protocol_id)
    return describe_draft(protocol, await _load_excerpts(session, protocol))


async def retitle_draft(
    session: AsyncSession, agency_id: UUID, protocol_id: UUID, change: DraftRetitle
) -> ManualDraft:
    protocol, excerpts = await _lock_draft(session, agency_id, protocol_id, change.revision)
    text = ProtocolText(category=change.category, title=change.title, body_md=protocol.body_md)
    protocols.edit_protocol(protocol, text)
    return describe_draft(protocol, excerpts)


async def merge_drafts(
    session: AsyncSession, agency_id: UUID, protocol_id: UUID, change: DraftMerge
) -> ManualDraft:
    protocol, excerpts = await _lock_draft(session, agency_id, protocol_id, change.revision)
    following, appended = await _lock_draft(
        session, agency_id, change.following_id, change.following_revision
    )
    last, first = excerpts[-1], appended[0]
    is_ordered = (last.page.page_number, last.index_on_page) < (
        first.page.page_number,
        first.index_on_page,
    )
    if last.page.import_id != first.page.import_id or not is_ordered:
        raise InvalidInputError("followingId must be a later draft of the same manual.")

    # The title was removed from the extracted text, and may be what qualifies the doses below it.
    heading = f"## {escape_inline(following.title)}"
    body_md = join_blocks([protocol.body_md, heading, following.body_md])
    first.markdown = join_blocks([heading, first.markdown])
    if last.page_id == first.page_id:
        last.markdown = join_excerpts([last, first])
        last.flags = sorted({*last.flags, *first.flags})
        await session.delete(appended.pop(0))
    for excerpt in appended:
        excerpt.protocol_id = protocol.id
    _replace_text(protocol, body_md, excerpts + appended)
    await session.flush()
    await protocols.discard_draft(session, following)
    return describe_draft(protocol, excerpts + appended)


async def _divide_excerpts(
    session: AsyncSession, excerpts: Excerpts, change: DraftSplit
) -> tuple[Excerpts, Excerpts]:
    head = [excerpt for excerpt in excerpts if excerpt.page.page_number < change.page_number]
    tail = excerpts[len(head) :]
    blocks = split_blocks(tail[0].markdown) if tail else []
    is_inside = change.block_index < len(blocks) if change.block_index else bool(head and tail)
    if not is_inside or tail[0].page.page_number != change.page_number:
        raise InvalidInputError("pageNumber and blockIndex must point inside the draft.")
    if change.block_index == 0:
        return head, tail

    shared = tail[0]
    await session.execute(
        update(ManualExcerpt)
        .where(
            ManualExcerpt.page_id == shared.page_id,
            ManualExcerpt.index_on_page > shared.index_on_page,
        )
        .values(index_on_page=ManualExcerpt.index_on_page + 1)
    )
    shared.markdown = join_blocks(blocks[: change.block_index])
    remainder = ManualExcerpt(
        page=shared.page,
        index_on_page=shared.index_on_page + 1,
        markdown=join_blocks(blocks[change.block_index :]),
        flags=shared.flags,
    )
    return [*head, shared], [remainder, *tail[1:]]


def _find_split_offset(body_md: str, head: Excerpts, tail: Excerpts) -> int:
    """Locate the start of `tail` in `body_md`, which the admin may have edited."""
    head_text, tail_text = join_excerpts(head), join_excerpts(tail)
    if body_md.endswith(tail_text):
        return len(body_md) - len(tail_text)
    if body_md.startswith(head_text):
        return len(head_text)
    first_block = split_blocks(tail_text)[0]
    if body_md.count(first_block) != 1:
        raise ConflictError("The text at the split has been edited.", code="split_point_edited")
    return body_md.index(first_block)


async def split_draft(
    session: AsyncSession, agency_id: UUID, protocol_id: UUID, change: DraftSplit
) -> ManualDraft:
    """Return the new draft."""
    protocol, excerpts = await _lock_draft(session, agency_id, protocol_id, change.revision)
    head, tail = await _divide_excerpts(session, excerpts, change)
    offset = _find_split_offset(protocol.body_md, head, tail)
    content = build_content(
        protocol.category, change.title, protocol.body_md[offset:].strip(), tail
    )
    _replace_text(protocol, protocol.body_md[:offset].strip(), head)
    new_protocol = await protocols.create_draft(session, agency_id, content)
    for excerpt in tail:
        excerpt.protocol_id = new_protocol.id
    session.add_all(tail)
    return describe_draft(new_protocol, tail)
