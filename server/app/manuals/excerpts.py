"""Queries and conversions of the excerpts that tie protocols to a manual's pages."""

import re
from collections.abc import Iterable, Sequence

from sqlalchemy import Select, select
from sqlalchemy.orm import contains_eager

from app.core.errors import InvalidInputError
from app.manuals.layout.flags import PageFlag
from app.manuals.models import ManualExcerpt, ManualPage
from app.manuals.schemas import ManualDraft, ManualDraftPage, ManualDraftSummary
from app.manuals.splitter import BLOCK_SEPARATOR
from app.protocols.models import Protocol
from app.protocols.schemas import MAX_BODY_LENGTH, OriginalPage, ProtocolContent


def select_excerpts() -> Select[ManualExcerpt]:
    return (
        select(ManualExcerpt)
        .join(ManualExcerpt.page)
        .options(contains_eager(ManualExcerpt.page))
        .order_by(ManualPage.page_number, ManualExcerpt.index_on_page)
    )


def split_blocks(markdown: str) -> list[str]:
    """An indented block continues a list item, and stays with it."""
    return re.split(rf"{BLOCK_SEPARATOR}(?=\S)", markdown) if markdown else []


def join_blocks(blocks: Iterable[str]) -> str:
    return BLOCK_SEPARATOR.join(block for block in blocks if block)


def join_excerpts(excerpts: Iterable[ManualExcerpt]) -> str:
    return join_blocks(excerpt.markdown for excerpt in excerpts)


def build_content(
    category: str, title: str, body_md: str, excerpts: Iterable[ManualExcerpt]
) -> ProtocolContent:
    if len(body_md) > MAX_BODY_LENGTH:
        message = f"The text has {len(body_md)} characters; the limit is {MAX_BODY_LENGTH}."
        raise InvalidInputError(message, code="text_too_long")
    pages = [OriginalPage.model_validate(excerpt.page) for excerpt in excerpts]
    return ProtocolContent(category=category, title=title, body_md=body_md, original_pages=pages)


def summarize_draft(protocol: Protocol, excerpts: Sequence[ManualExcerpt]) -> ManualDraftSummary:
    return ManualDraftSummary(
        id=protocol.id,
        category=protocol.category,
        title=protocol.title,
        status=protocol.status,
        revision=protocol.revision,
        page_numbers=[excerpt.page.page_number for excerpt in excerpts],
        flags=[flag for flag in PageFlag if any(flag in excerpt.flags for excerpt in excerpts)],
    )


def describe_draft(protocol: Protocol, excerpts: Sequence[ManualExcerpt]) -> ManualDraft:
    pages = [
        ManualDraftPage(
            **dict(OriginalPage.model_validate(excerpt.page)),
            blocks=split_blocks(excerpt.markdown),
            flags=[PageFlag(flag) for flag in excerpt.flags],
        )
        for excerpt in excerpts
    ]
    return ManualDraft(
        **dict(summarize_draft(protocol, excerpts)),
        edited_body_md=None if protocol.body_md == join_excerpts(excerpts) else protocol.body_md,
        pages=pages,
    )
