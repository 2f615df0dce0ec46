"""Draws PDF manuals for the sample agency and for tests. Coordinates run down from the top."""

import io
from collections.abc import Sequence

from reportlab.lib.pagesizes import letter
from reportlab.pdfgen.canvas import Canvas

PAGE_WIDTH, PAGE_HEIGHT = letter
MARGIN = 72
LINE_HEIGHT = 14
BODY_TOP = 140


class PdfBuilder:
    def __init__(self, password: str | None = None) -> None:
        self._output = io.BytesIO()
        self.canvas = Canvas(self._output, pagesize=letter, encrypt=password, invariant=True)

    def add_text(
        self, x: float, y: float, text: str, size: float = 11, is_bold: bool = False
    ) -> None:
        self.canvas.setFont("Helvetica-Bold" if is_bold else "Helvetica", size)
        self.canvas.drawString(x, PAGE_HEIGHT - y, text)

    def add_title(self, title: str, y: float = 90) -> None:
        self.add_text(MARGIN, y, title, size=18, is_bold=True)

    def add_lines(self, lines: Sequence[str], x: float = MARGIN, y: float = BODY_TOP) -> None:
        """A line that starts with "#" is bold, and each leading space indents by 9 points."""
        for index, line in enumerate(lines):
            indent = 9 * (len(line) - len(line.lstrip()))
            text = line.strip().removeprefix("#")
            self.add_text(x + indent, y + index * LINE_HEIGHT, text, is_bold=line.startswith("#"))

    def add_rule(self, x1: float, y1: float, x2: float, y2: float) -> None:
        self.canvas.line(x1, PAGE_HEIGHT - y1, x2, PAGE_HEIGHT - y2)

    def add_box(
        self, x: float, y: float, width: float, height: float, lines: Sequence[str]
    ) -> None:
        self.canvas.rect(x, PAGE_HEIGHT - y - height, width, height)
        self.add_lines(lines, x + 6, y + LINE_HEIGHT + 2)

    def add_table(self, rows: Sequence[Sequence[str]], y: float = BODY_TOP) -> None:
        width = (PAGE_WIDTH - 2 * MARGIN) / len(rows[0])
        for row in rows:
            height = 10 + LINE_HEIGHT * max(len(cell.split("\n")) for cell in row)
            for index, cell in enumerate(row):
                self.add_box(MARGIN + index * width, y, width, height, cell.split("\n"))
            y += height

    def add_arrow(self, x: float, top: float, bottom: float) -> None:
        self.add_rule(x, top, x, bottom - 6)
        head = self.canvas.beginPath()
        head.moveTo(x - 4, PAGE_HEIGHT - bottom + 8)
        head.lineTo(x, PAGE_HEIGHT - bottom)
        head.lineTo(x + 4, PAGE_HEIGHT - bottom + 8)
        head.close()
        self.canvas.drawPath(head, stroke=0, fill=1)

    def add_bookmark(self, title: str, level: int = 0) -> None:
        key = f"{self.canvas.getPageNumber()} {level} {title}"
        self.canvas.bookmarkPage(key)
        self.canvas.addOutlineEntry(title, key, level)

    def add_link(self, y: float, page_number: int) -> None:
        """Link the line whose baseline is `y` to `page_number`."""
        rect = (MARGIN, PAGE_HEIGHT - y - 3, PAGE_WIDTH - MARGIN, PAGE_HEIGHT - y + 10)
        self.canvas.linkAbsolute("", f"page {page_number}", rect)

    def end_page(self) -> None:
        self.canvas.bookmarkPage(f"page {self.canvas.getPageNumber()}")
        self.canvas.showPage()

    def add_page(self, title: str | None, lines: Sequence[str]) -> None:
        if title is not None:
            self.add_title(title)
        self.add_lines(lines)
        self.end_page()

    def build(self) -> bytes:
        self.canvas.save()
        return self._output.getvalue()
