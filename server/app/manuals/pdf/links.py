"""Reads a PDF's own navigation: its bookmarks and the links between its pages."""

import ctypes
from dataclasses import dataclass

import pypdfium2.raw as pdfium_c
from pypdfium2 import PdfDocument, PdfPage

from app.manuals.pdf.geometry import Box, PageFrame
from app.manuals.pdf.symbols import decode_character


@dataclass(frozen=True)
class Link:
    box: Box
    target_page_index: int


@dataclass(frozen=True)
class Bookmark:
    title: str
    level: int
    page_index: int


def _get_page_index(document: PdfDocument, destination: object) -> int | None:
    if not destination:
        return None
    page_index: int = pdfium_c.FPDFDest_GetDestPageIndex(document.raw, destination)
    return page_index if 0 <= page_index < len(document) else None


def read_links(document: PdfDocument, page: PdfPage, frame: PageFrame) -> list[Link]:
    links: list[Link] = []
    position, link, rect = ctypes.c_int(0), pdfium_c.FPDF_LINK(), pdfium_c.FS_RECTF()
    while pdfium_c.FPDFLink_Enumerate(page.raw, position, ctypes.byref(link)):
        page_index = _get_page_index(document, pdfium_c.FPDFLink_GetDest(document.raw, link))
        if page_index is not None and pdfium_c.FPDFLink_GetAnnotRect(link, rect):
            links.append(
                Link(frame.map_box(rect.left, rect.bottom, rect.right, rect.top), page_index)
            )
    return links


def read_bookmarks(document: PdfDocument) -> list[Bookmark]:
    bookmarks: list[Bookmark] = []
    for item in document.get_toc():
        destination = pdfium_c.FPDFBookmark_GetDest(document.raw, item.raw)
        page_index = _get_page_index(document, destination)
        title = "".join(decode_character(ord(character), "") for character in item.get_title())
        if page_index is not None and title.strip():
            bookmarks.append(Bookmark(" ".join(title.split()), item.level, page_index))
    return bookmarks
