"""Keeps the search index of each recently active agency in this process."""

import asyncio
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import select

from app.assistant.retrieval.documents import Document, ProtocolSource, analyze_protocol
from app.assistant.retrieval.index import ProtocolIndex
from app.core.context import AppContext
from app.protocols.models import Protocol

_MAX_AGENCY_COUNT = 100

# A protocol's id and version, which identify its text.
_VersionKey = tuple[UUID, int]


@dataclass
class _Entry:
    lock: asyncio.Lock = field(default_factory=asyncio.Lock)
    revision: int = -1
    documents: dict[_VersionKey, Document] = field(default_factory=dict)
    index: ProtocolIndex | None = None


class IndexCache:
    """Every request brings the agency's revision, so a change by any process is seen at once."""

    def __init__(self, context: AppContext) -> None:
        self._context = context
        # Ordered from the least to the most recently used.
        self._entry_by_agency: dict[UUID, _Entry] = {}

    async def get_index(self, agency_id: UUID, revision: int) -> ProtocolIndex | None:
        """Returns an index at least as new as `revision`, or `None` without verified protocols."""
        entry = self._entry_by_agency.pop(agency_id, None) or _Entry()
        self._entry_by_agency[agency_id] = entry
        if len(self._entry_by_agency) > _MAX_AGENCY_COUNT:
            del self._entry_by_agency[next(iter(self._entry_by_agency))]
        async with entry.lock:
            if entry.revision != revision:
                await self._refresh_entry(entry, agency_id)
                entry.revision = revision
            return entry.index

    async def _refresh_entry(self, entry: _Entry, agency_id: UUID) -> None:
        """Analyzes only the changed protocols, in a thread and without a database connection."""
        is_live = (Protocol.agency_id == agency_id) & (Protocol.status == "verified")
        async with self._context.open_session() as session:
            versions = await session.execute(select(Protocol.id, Protocol.version).where(is_live))
            live_keys = {(row.id, row.version) for row in versions}
            if live_keys == entry.documents.keys():
                return
            changed_ids = [protocol_id for protocol_id, _ in live_keys - entry.documents.keys()]
            changed_rows = await session.execute(
                select(
                    Protocol.id,
                    Protocol.version,
                    Protocol.category,
                    Protocol.title,
                    Protocol.body_md,
                ).where(is_live, Protocol.id.in_(changed_ids))
            )
        changed_texts = {
            (row.id, row.version): ProtocolSource(
                row.id, row.category, row.title, row.body_md, row.version
            )
            for row in changed_rows
        }
        kept_documents = {key: entry.documents[key] for key in live_keys & entry.documents.keys()}
        entry.documents, entry.index = await asyncio.to_thread(
            _build_index, kept_documents, changed_texts
        )


def _build_index(
    kept_documents: dict[_VersionKey, Document], changed_texts: dict[_VersionKey, ProtocolSource]
) -> tuple[dict[_VersionKey, Document], ProtocolIndex | None]:
    documents = kept_documents | {
        key: analyze_protocol(text) for key, text in changed_texts.items()
    }
    # The order breaks ties in ranking, so every process must use the same one.
    searchable_documents = sorted(
        (document for document in documents.values() if document.passages),
        key=lambda document: (document.protocol.title, document.protocol.id),
    )
    return documents, ProtocolIndex(searchable_documents) if searchable_documents else None
