"""A compact term-by-row count matrix."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from itertools import accumulate

import numpy as np
from numpy.typing import NDArray

Vector = NDArray[np.float64]


@dataclass(frozen=True)
class PostingBlock:
    """The counts of one protocol's rows. A block is reused until its protocol changes."""

    terms: list[str]
    row_count: int
    term_indexes: NDArray[np.int32]
    row_indexes: NDArray[np.int32]
    counts: NDArray[np.float32]


def create_block(rows: Sequence[Mapping[str, float]]) -> PostingBlock:
    index_by_term: dict[str, int] = {}
    term_indexes = [
        index_by_term.setdefault(term, len(index_by_term)) for row in rows for term in row
    ]
    return PostingBlock(
        terms=list(index_by_term),
        row_count=len(rows),
        term_indexes=np.array(term_indexes, np.int32),
        row_indexes=np.repeat(np.arange(len(rows), dtype=np.int32), [len(row) for row in rows]),
        counts=np.array([count for row in rows for count in row.values()], np.float32),
    )


class Postings:
    """The rows of one or more `blocks`, in order, grouped by term."""

    def __init__(self, blocks: Sequence[PostingBlock]) -> None:
        row_offsets = accumulate((block.row_count for block in blocks[:-1]), initial=0)
        self._id_by_term: dict[str, int] = {}
        term_ids = np.concatenate([self._assign_ids(block) for block in blocks])
        order = np.argsort(term_ids, kind="stable")
        self._term_offsets = np.searchsorted(term_ids[order], np.arange(len(self._id_by_term) + 1))
        self._row_indexes = np.concatenate(
            [block.row_indexes + offset for block, offset in zip(blocks, row_offsets, strict=True)]
        )[order]
        self._counts = np.concatenate([block.counts for block in blocks])[order]

    def has_term(self, term: str) -> bool:
        return term in self._id_by_term

    def get_entries(self, term: str) -> tuple[NDArray[np.int32], NDArray[np.float32]]:
        """Returns the ascending indexes of the rows that have `term`, and its count in each."""
        term_id = self._id_by_term.get(term)
        entries = slice(0) if term_id is None else slice(*self._term_offsets[term_id : term_id + 2])
        return self._row_indexes[entries], self._counts[entries]

    def get_counts(self, term: str, start_row: int, end_row: int) -> Vector:
        counts = np.zeros(end_row - start_row)
        if self.has_term(term):
            row_indexes, row_counts = self.get_entries(term)
            start, end = row_indexes.searchsorted(np.array([start_row, end_row], np.int32))
            counts[row_indexes[start:end] - start_row] = row_counts[start:end]
        return counts

    def _assign_ids(self, block: PostingBlock) -> NDArray[np.int32]:
        ids = [self._id_by_term.setdefault(term, len(self._id_by_term)) for term in block.terms]
        return np.array(ids, np.int32)[block.term_indexes]
