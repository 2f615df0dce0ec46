"""Detects the pages whose extracted text cannot stand in for the page."""

from enum import StrEnum

from app.manuals.layout.lines import TextBlock
from app.manuals.layout.reading_order import Element
from app.manuals.pdf.document import Page
from app.manuals.pdf.fragments import STRIKE_MARK
from app.manuals.pdf.symbols import UNDECODABLE

_MIN_PICTURE_AREA_FRACTION = 0.08
_BRANCH_LABELS = ("yes", "no")


class PageFlag(StrEnum):
    NO_TEXT = "noText"
    UNDECODABLE = "undecodable"
    FLOWCHART = "flowchart"
    PICTURE = "picture"
    STRUCK_TEXT = "struckText"


def _is_flowchart(page: Page, elements: list[Element]) -> bool:
    blocks = [element for element in elements if isinstance(element, TextBlock)]
    branch_count = sum(block.lines[0].text.lower() in _BRANCH_LABELS for block in blocks)
    return branch_count >= 2 or (page.graphics.arrow_count >= 2 and len(blocks) >= 3)


def find_page_flags(page: Page, elements: list[Element]) -> list[PageFlag]:
    text = "".join(fragment.text for fragment in page.fragments)
    largest_picture_area = max((picture.area for picture in page.graphics.pictures), default=0)
    has_picture = largest_picture_area > _MIN_PICTURE_AREA_FRACTION * page.box.area
    conditions = {
        PageFlag.NO_TEXT: not text,
        PageFlag.UNDECODABLE: UNDECODABLE in text,
        PageFlag.FLOWCHART: _is_flowchart(page, elements),
        PageFlag.PICTURE: has_picture and bool(text),
        PageFlag.STRUCK_TEXT: STRIKE_MARK in text,
    }
    return [flag for flag, is_present in conditions.items() if is_present]
