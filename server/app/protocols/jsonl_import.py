"""Imports protocols from JSON Lines: one {category, title, bodyMd} object per line."""

from collections import Counter
from io import StringIO
from typing import Literal
from unicodedata import normalize
from uuid import UUID

from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from app.accounts.models import User
from app.core.errors import ConflictError, InvalidInputError, describe_validation_errors
from app.protocols.models import Protocol
from app.protocols.schemas import ProtocolText
from app.protocols.service import (
    create_draft,
    edit_protocol,
    select_protocols,
    verify_protocol,
)
from app.sync.publishing import lock_scope

Outcome = Literal["created", "updated", "unchanged"]


def fold_name(name: str) -> str:
    return " ".join(normalize("NFKC", name).casefold().split()).rstrip(".")


def get_identity(text: ProtocolText) -> tuple[str, str]:
    return fold_name(text.category), fold_name(text.title)


def parse_protocols(file_bytes: bytes) -> list[ProtocolText]:
    try:
        lines = StringIO(file_bytes.decode("utf-8-sig"), newline=None)
    except UnicodeDecodeError as error:
        raise InvalidInputError(f"The file is not UTF-8 (byte {error.start}).") from error

    texts = []
    line_numbers: dict[tuple[str, str], int] = {}
    categories: dict[str, str] = {}
    for line_number, line in enumerate(lines, start=1):
        if not line.strip():
            continue
        try:
            text = ProtocolText.model_validate_json(line)
        except ValidationError as error:
            description = describe_validation_errors(error.errors())
            raise InvalidInputError(
                f"Line {line_number} is not one {{category, title, bodyMd}} object: {description}"
            ) from error
        first_line_number = line_numbers.setdefault(get_identity(text), line_number)
        if first_line_number != line_number:
            raise InvalidInputError(
                f"Line {line_number} repeats the category and title of line {first_line_number}."
            )
        # The first spelling is kept, so that the app does not show one category twice.
        text.category = categories.setdefault(fold_name(text.category), text.category)
        texts.append(text)
    if not texts:
        raise InvalidInputError("The file contains no protocols.")
    return texts


async def import_protocols(
    session: AsyncSession, agency_id: UUID, texts: list[ProtocolText], verifier: User | None
) -> Counter[Outcome]:
    """Match by category and title. Without `verifier`, new and changed texts stay drafts."""
    await lock_scope(session, agency_id)
    stored_protocols = await session.scalars(
        select_protocols(agency_id).order_by(Protocol.updated_at)
    )
    protocols = {get_identity(ProtocolText.model_validate(row)): row for row in stored_protocols}
    outcomes: Counter[Outcome] = Counter()
    for text in texts:
        protocol = protocols.get(get_identity(text))
        if protocol is None:
            protocol = await create_draft(session, agency_id, text)
            outcomes["created"] += 1
        elif is_imported(protocol, text, is_verifying=verifier is not None):
            outcomes["unchanged"] += 1
            continue
        else:
            edit_protocol(protocol, text)
            outcomes["updated"] += 1
        if verifier is not None:
            await verify_protocol(session, protocol, verifier)
    return outcomes


def is_imported(protocol: Protocol, text: ProtocolText, *, is_verifying: bool) -> bool:
    """A repeated import neither restores a retired protocol nor replaces an admin's edit."""
    if ProtocolText.model_validate(protocol) == text:
        return protocol.status != "draft" or not is_verifying
    if protocol.pending_edit is None:
        return False
    if ProtocolText.model_validate(protocol.pending_edit) != text:
        raise ConflictError(f"{text.title!r} has an unverified edit; verify or discard it first.")
    return not is_verifying
