import base64
import struct
from typing import NamedTuple
from uuid import UUID

from app.core.errors import InvalidInputError

CURSOR_FORMAT = struct.Struct(">16s3q")
NO_AGENCY_BYTES = bytes(16)


class Cursor(NamedTuple):
    """The last revision received in each stream, in the order that the streams are sent.

    Protocols are the bulk of a first sync, so the agency's other records have their own stream
    and arrive before them.
    """

    agency_id: UUID | None = None
    user_revision: int = 0
    reference_revision: int = 0
    protocol_revision: int = 0


def encode_cursor(cursor: Cursor) -> str:
    agency_bytes = cursor.agency_id.bytes if cursor.agency_id else NO_AGENCY_BYTES
    packed = CURSOR_FORMAT.pack(agency_bytes, *cursor[1:])
    return base64.urlsafe_b64encode(packed).decode().rstrip("=")


def decode_cursor(text: str) -> Cursor:
    try:
        agency_bytes, *revisions = CURSOR_FORMAT.unpack(base64.urlsafe_b64decode(text + "=="))
    except (ValueError, struct.error) as error:
        message = "since is not a cursor from this server; omit it to sync from the start."
        raise InvalidInputError(message, code="invalid_cursor") from error
    return Cursor(None if agency_bytes == NO_AGENCY_BYTES else UUID(bytes=agency_bytes), *revisions)
