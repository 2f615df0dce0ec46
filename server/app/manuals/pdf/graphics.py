"""Reads what a page draws besides text: ruling lines, arrows and pictures."""

import ctypes
import math
from collections.abc import Iterator
from dataclasses import dataclass
from typing import NamedTuple

import pypdfium2.raw as pdfium_c
from pypdfium2 import PdfMatrix, PdfObject, PdfPage

from app.manuals.pdf.geometry import Box, PageFrame, get_bounding_box

RULE_TOLERANCE = 3.0
_MAX_ARROW_SEGMENT_COUNT = 40

Point = tuple[float, float]


class Rule(NamedTuple):
    """A horizontal line at y = `position` or a vertical line at x = `position`."""

    position: float
    start: float
    end: float

    def spans(self, start: float, end: float) -> bool:
        return self.start - RULE_TOLERANCE <= start and end <= self.end + RULE_TOLERANCE


@dataclass(frozen=True)
class Graphics:
    # Both lists of rules are sorted by position.
    horizontal_rules: list[Rule]
    vertical_rules: list[Rule]
    arrow_count: int
    pictures: list[Box]


def read_graphics(page: PdfPage, frame: PageFrame) -> Graphics:
    lines: list[Box] = []
    pictures: list[Box] = []
    arrow_count = 0
    for page_object in page.get_objects([pdfium_c.FPDF_PAGEOBJ_PATH, pdfium_c.FPDF_PAGEOBJ_IMAGE]):
        matrix = _get_page_matrix(page_object)
        if page_object.type == pdfium_c.FPDF_PAGEOBJ_IMAGE:
            pictures.append(frame.map_box(*matrix.on_rect(0, 0, 1, 1)))
            continue
        fill_mode, is_stroked = ctypes.c_int(), ctypes.c_int()
        pdfium_c.FPDFPath_GetDrawMode(page_object.raw, fill_mode, is_stroked)
        subpaths = _read_subpaths(page_object, matrix, frame)
        for edges in subpaths:
            # Word draws a border as a thin filled rectangle; a larger fill is only shading.
            lines.extend(edges if is_stroked.value else [get_bounding_box(edges)])
        arrow_count += bool(fill_mode.value) and _is_arrow(subpaths)
    thin_lines = [line for line in lines if min(line.width, line.height) <= RULE_TOLERANCE]
    return Graphics(
        horizontal_rules=_merge_rules(
            [
                Rule(box.center_y, box.left, box.right)
                for box in thin_lines
                if box.width >= box.height
            ]
        ),
        vertical_rules=_merge_rules(
            [
                Rule(box.center_x, box.top, box.bottom)
                for box in thin_lines
                if box.width < box.height
            ]
        ),
        arrow_count=arrow_count,
        pictures=pictures,
    )


def _get_page_matrix(page_object: PdfObject) -> PdfMatrix:
    matrix = page_object.get_matrix()
    while (page_object := page_object.container) is not None:
        matrix = matrix.multiply(page_object.get_matrix())
    return matrix


def _read_points(
    path: PdfObject, matrix: PdfMatrix, frame: PageFrame
) -> Iterator[tuple[int, Point]]:
    x, y = ctypes.c_float(), ctypes.c_float()
    for index in range(pdfium_c.FPDFPath_CountSegments(path.raw)):
        segment = pdfium_c.FPDFPath_GetPathSegment(path.raw, index)
        pdfium_c.FPDFPathSegment_GetPoint(segment, x, y)
        point = frame.map_point(*matrix.on_point(x.value, y.value))
        yield pdfium_c.FPDFPathSegment_GetType(segment), point


def _read_subpaths(path: PdfObject, matrix: PdfMatrix, frame: PageFrame) -> list[list[Box]]:
    """Return the bounding box of each straight edge, by subpath. Curves are skipped."""
    subpaths: list[list[Box]] = [[]]
    last_x = last_y = 0.0
    for segment_type, (x, y) in _read_points(path, matrix, frame):
        if segment_type == pdfium_c.FPDF_SEGMENT_MOVETO:
            subpaths.append([])
        elif segment_type == pdfium_c.FPDF_SEGMENT_LINETO:
            subpaths[-1].append(Box(min(x, last_x), min(y, last_y), max(x, last_x), max(y, last_y)))
        last_x, last_y = x, y
    return [edges for edges in subpaths if edges]


def _is_arrow(subpaths: list[list[Box]]) -> bool:
    """An arrowhead is a simple filled polygon with two slanted edges."""
    edges = [edge for subpath in subpaths for edge in subpath]
    slanted_count = sum(min(edge.width, edge.height) > 1.5 for edge in edges)
    return slanted_count >= 2 and len(edges) <= _MAX_ARROW_SEGMENT_COUNT


def _merge_rules(rules: list[Rule]) -> list[Rule]:
    """Join collinear pieces, since a table border is drawn one cell at a time."""
    position = -math.inf
    snapped: list[Rule] = []
    for rule in sorted(rules):
        if rule.position - position > RULE_TOLERANCE / 2:
            position = rule.position
        snapped.append(rule._replace(position=position))
    merged: list[Rule] = []
    for rule in sorted(snapped):
        last = merged[-1] if merged else None
        if last and last.position == rule.position and rule.start <= last.end + RULE_TOLERANCE:
            merged[-1] = last._replace(end=max(last.end, rule.end))
        else:
            merged.append(rule)
    return [rule for rule in merged if rule.end - rule.start > RULE_TOLERANCE]
