from collections.abc import Iterator
from contextlib import closing, contextmanager
from dataclasses import dataclass
from pathlib import Path
from threading import RLock

import pypdfium2.raw as pdfium_c
from pypdfium2 import PdfDocument, PdfiumError

from app.core.errors import InvalidInputError, TooLargeError
from app.manuals.pdf.fragments import Fragment, build_fragments
from app.manuals.pdf.geometry import Box
from app.manuals.pdf.glyphs import read_glyphs
from app.manuals.pdf.graphics import Graphics, read_graphics
from app.manuals.pdf.images import PageImage, encode_image, is_visible, render_page
from app.manuals.pdf.links import Bookmark, Link, read_bookmarks, read_links

MAX_FILE_SIZE = 100 * 1024 * 1024
MAX_PAGE_COUNT = 1000
# PDFium caches fonts and images until the document is closed.
_PAGES_PER_OPEN = 20
# PDFium is not thread-safe, even across documents.
_pdfium_lock = RLock()


@dataclass(frozen=True)
class Page:
    index: int
    box: Box
    fragments: list[Fragment]
    graphics: Graphics
    links: list[Link]


@dataclass(frozen=True)
class PdfSummary:
    page_count: int
    bookmarks: list[Bookmark]


@contextmanager
def _open_document(path: Path) -> Iterator[PdfDocument]:
    try:
        with _pdfium_lock, closing(PdfDocument(path)) as document:
            yield document
    except PdfiumError as error:
        if error.err_code in (pdfium_c.FPDF_ERR_PASSWORD, pdfium_c.FPDF_ERR_SECURITY):
            raise InvalidInputError("The PDF requires a password.", code="pdf_encrypted") from error
        raise InvalidInputError(f"The PDF is corrupt: {error}", code="pdf_corrupt") from error


def inspect_pdf(path: Path) -> PdfSummary:
    """Read the page count and bookmarks, or raise an AppError. Parses no page."""
    if path.stat().st_size > MAX_FILE_SIZE:
        raise TooLargeError(f"The file exceeds the limit of {MAX_FILE_SIZE} bytes.")
    with path.open("rb") as file:
        if b"%PDF-" not in file.read(1024):
            raise InvalidInputError("The file has no PDF header.", code="not_pdf")
    with _open_document(path) as document:
        if len(document) > MAX_PAGE_COUNT:
            message = f"The PDF has {len(document)} pages; the limit is {MAX_PAGE_COUNT}."
            raise InvalidInputError(message, code="too_many_pages")
        return PdfSummary(len(document), read_bookmarks(document))


def read_pages(path: Path, page_count: int) -> Iterator[tuple[Page, PageImage]]:
    for start_index in range(0, page_count, _PAGES_PER_OPEN):
        indexes = range(start_index, min(start_index + _PAGES_PER_OPEN, page_count))
        with _open_document(path) as document:
            batch = [_read_page(document, index) for index in indexes]
        yield from batch


def _read_page(document: PdfDocument, index: int) -> tuple[Page, PageImage]:
    with closing(document[index]) as pdf_page:
        glyphs, frame = read_glyphs(pdf_page)
        graphics = read_graphics(pdf_page, frame)
        image = render_page(pdf_page, frame)
        box = frame.map_box(*frame.crop_box)
        fragments = [f for f in build_fragments(glyphs, graphics) if is_visible(f.box, box, image)]
        page = Page(index, box, fragments, graphics, read_links(document, pdf_page, frame))
        return page, encode_image(image)
