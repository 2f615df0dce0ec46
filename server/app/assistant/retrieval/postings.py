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
        *row_offsets, self._row_count = accumulate((block.row_count for block in blocks), initial=0)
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

    def get_counts(self, term: str) -> Vector:
        counts = np.zeros(self._row_count)
        if (term_id := self._id_by_term.get(term)) is not None:
            entries = slice(self._term_offsets[term_id], self._term_offsets[term_id + 1])
            counts[self._row_indexes[entries]] = self._counts[entries]
        return counts

    def _assign_ids(self, block: PostingBlock) -> NDArray[np.int32]:
        ids = [self._id_by_term.setdefault(term, len(self._id_by_term)) for term in block.terms]
        return np.array(ids, np.int32)[block.term_indexes]
