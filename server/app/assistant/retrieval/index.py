"""The search index of one agency's verified protocols."""

import math
from collections.abc import Sequence
from itertools import accumulate

import numpy as np

from app.assistant.retrieval.documents import Document
from app.assistant.retrieval.postings import Postings, Vector
from app.assistant.retrieval.section_roles import SectionRole

# How much a mention in a section says about the subject of its protocol.
_SUBJECT_WEIGHT_BY_ROLE = {
    SectionRole.PERIPHERAL: 0.25,
    SectionRole.CONTRAINDICATIONS: 0.7,
    SectionRole.SCOPE: 1.6,
    SectionRole.TREATMENT: 1.2,
    SectionRole.ASSESSMENT: 1.0,
    SectionRole.BACKGROUND: 0.7,
    SectionRole.OTHER: 1.0,
}
_LENGTH_NORMALIZATION = 0.5
# Keeps rarity meaningful for an agency with few protocols.
_SMOOTHING_DOCUMENT_COUNT = 20


class ProtocolIndex:
    """Immutable. Requires at least one document, and at least one passage in each."""

    def __init__(self, documents: Sequence[Document]) -> None:
        self.documents = documents
        self.document_index_by_id = {
            document.protocol.id: index for index, document in enumerate(documents)
        }
        self.length_norms = _normalize_lengths(
            [len(document.protocol.body_md) for document in documents]
        )
        self.passage_postings = Postings([document.passage_block for document in documents])
        self._title_postings = Postings([document.title_block for document in documents])
        passage_counts = [len(document.passages) for document in documents]
        self.passage_count = sum(passage_counts)
        self._passage_offsets = list(accumulate(passage_counts, initial=0))
        self._document_indexes = np.repeat(np.arange(len(documents)), passage_counts)
        self._subject_weights = np.array(
            [
                _SUBJECT_WEIGHT_BY_ROLE[passage.role]
                for document in documents
                for passage in document.passages
            ]
        )

    def has_term(self, term: str) -> bool:
        return self.passage_postings.has_term(term) or self._title_postings.has_term(term)

    def get_title_weights(self, term: str) -> Vector:
        return self._title_postings.get_counts(term, 0, len(self.documents))

    def get_passage_counts(self, term: str, document_index: int) -> Vector:
        """Returns the count of `term` in each passage of one document."""
        start_row, end_row = self._passage_offsets[document_index : document_index + 2]
        return self.passage_postings.get_counts(term, start_row, end_row)

    def count_mentions(self, term: str) -> Vector:
        """Returns each document's mentions of `term`, weighted by the role of their section."""
        row_indexes, counts = self.passage_postings.get_entries(term)
        weights = counts * self._subject_weights[row_indexes]
        mentions = np.bincount(self._document_indexes[row_indexes], weights, len(self.documents))
        return mentions.astype(np.float64)

    def find_maximums(self, passage_values: Vector) -> Vector:
        """Returns the greatest of each document's `passage_values`."""
        maximums: Vector = np.maximum.reduceat(passage_values, self._passage_offsets[:-1])
        return maximums

    def compute_rarity(self, term: str) -> float:
        """Returns the inverse document frequency, scaled to 1 for a term that occurs nowhere."""
        frequency = np.count_nonzero(self.count_mentions(term) + self.get_title_weights(term))
        smoothed_count = len(self.documents) + _SMOOTHING_DOCUMENT_COUNT
        return math.log(smoothed_count / (frequency + 1)) / math.log(smoothed_count)


def _normalize_lengths(lengths: list[int]) -> Vector:
    relative_lengths: Vector = np.array(lengths) / np.mean(lengths)
    return 1 - _LENGTH_NORMALIZATION + _LENGTH_NORMALIZATION * relative_lengths
