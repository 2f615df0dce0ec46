"""Reads characters one at a time.

PDFium's page text is not used: it drops a hyphen at a line end, which turns "5-10" into "510".
"""

import ctypes
import math
import re
from collections import Counter
from dataclasses import dataclass

import pypdfium2.raw as pdfium_c
from pypdfium2 import PdfPage

from app.manuals.pdf.geometry import Box, PageFrame
from app.manuals.pdf.symbols import UNDECODABLE, decode_character

_BOLD_FONT_PATTERN = re.compile("bold|black|heavy|demi")
_MAX_UNDECODABLE_FRACTION = 0.2
_LINE_END_HYPHEN_CODES = (0x02, 0xFFFE)


@dataclass(frozen=True, slots=True, eq=False)
class TextStyle:
    """The style of one PDF text object. Identity tells whether two glyphs share an object."""

    font_name: str
    size: float
    is_bold: bool
    # Counterclockwise degrees in PDF user space.
    angle: int


@dataclass(slots=True)
class Glyph:
    text: str
    box: Box
    baseline: float
    style: TextStyle
    is_rotated: bool
    follows_space: bool


def read_glyphs(page: PdfPage) -> tuple[list[Glyph], PageFrame]:
    """Return the visible characters of `page` in content order, and the frame of their boxes."""
    text_page = page.get_textpage()
    try:
        styles = _read_styles(text_page.raw, text_page.count_chars())
        angle_counts = Counter(style.angle for style in styles if style and style.angle % 90 == 0)
        angle = angle_counts.most_common(1)[0][0] if angle_counts else page.get_rotation()
        frame = PageFrame(page.get_bbox(), angle // 90)
        glyphs = _read_positioned_glyphs(text_page.raw, styles, frame)
    finally:
        text_page.close()
    _mask_broken_fonts(glyphs)
    return glyphs, frame


def _mask_broken_fonts(glyphs: list[Glyph]) -> None:
    """A font with an arbitrary encoding also yields letters and digits, all of them wrong."""
    counts = Counter(glyph.style.font_name for glyph in glyphs)
    undecodable_counts = Counter(g.style.font_name for g in glyphs if g.text == UNDECODABLE)
    broken_font_names = {
        font_name
        for font_name, count in undecodable_counts.items()
        if count > _MAX_UNDECODABLE_FRACTION * counts[font_name]
    }
    for glyph in glyphs:
        if glyph.style.font_name in broken_font_names:
            glyph.text = UNDECODABLE


def _read_styles(handle: object, character_count: int) -> list[TextStyle | None]:
    """Return each character's style, or None for the whitespace that PDFium generates."""
    styles_by_object: dict[bytes, TextStyle] = {}
    styles: list[TextStyle | None] = []
    for index in range(character_count):
        text_object = pdfium_c.FPDFText_GetTextObject(handle, index)
        if not text_object or pdfium_c.FPDFText_IsGenerated(handle, index):
            styles.append(None)
            continue
        address = bytes(text_object)
        if address not in styles_by_object:
            styles_by_object[address] = _read_style(handle, index)
        styles.append(styles_by_object[address])
    return styles


def _read_style(handle: object, index: int) -> TextStyle:
    name_buffer = ctypes.create_string_buffer(256)
    pdfium_c.FPDFText_GetFontInfo(handle, index, name_buffer, len(name_buffer), None)
    # A subset font is named like "ABCDEF+Calibri-Bold".
    font_name = name_buffer.value.decode("latin-1").rpartition("+")[2].lower()
    matrix = pdfium_c.FS_MATRIX()
    pdfium_c.FPDFText_GetMatrix(handle, index, matrix)
    size = abs(pdfium_c.FPDFText_GetFontSize(handle, index)) * math.hypot(matrix.c, matrix.d)
    return TextStyle(
        font_name=font_name,
        size=max(size, 1.0),
        is_bold=_BOLD_FONT_PATTERN.search(font_name) is not None,
        angle=round(math.degrees(math.atan2(matrix.b, matrix.a)) / 15) * 15 % 360,
    )


def _read_character(handle: object, index: int, style: TextStyle) -> str:
    code_point = pdfium_c.FPDFText_GetUnicode(handle, index)
    if code_point in _LINE_END_HYPHEN_CODES and pdfium_c.FPDFText_IsHyphen(handle, index):
        return "-"
    # Without a Unicode map PDFium returns the glyph index, which can look like any digit.
    if pdfium_c.FPDFText_HasUnicodeMapError(handle, index) or code_point > 0x10FFFF:
        return UNDECODABLE
    return decode_character(code_point, style.font_name)


def _read_positioned_glyphs(
    handle: object, styles: list[TextStyle | None], frame: PageFrame
) -> list[Glyph]:
    glyphs: list[Glyph] = []
    page_box = frame.map_box(*frame.crop_box)
    rect, origin_x, origin_y = pdfium_c.FS_RECTF(), ctypes.c_double(), ctypes.c_double()
    follows_space = follows_generated_space = False
    for index, style in enumerate(styles):
        if style is None:
            follows_generated_space = True
            continue
        text = _read_character(handle, index, style)
        if not text.strip():
            follows_space |= text == " "
            continue
        pdfium_c.FPDFText_GetLooseCharBox(handle, index, rect)
        pdfium_c.FPDFText_GetCharOrigin(handle, index, origin_x, origin_y)
        box = frame.map_box(rect.left, rect.bottom, rect.right, rect.top)
        baseline = frame.map_point(origin_x.value, origin_y.value)[1]
        is_rotated = style.angle != frame.quarter_turns * 90
        if not is_rotated:
            # Font ascent and descent are unreliable, so the height comes from the font size.
            box = Box(box.left, baseline - 0.8 * style.size, box.right, baseline + 0.2 * style.size)
        # PDFium also generates whitespace inside words and numbers, as before a subscript.
        if follows_generated_space and glyphs:
            follows_space |= box.measure_gap(glyphs[-1].box) > 0.15 * style.size
        if page_box.contains_center(box):
            glyphs.append(Glyph(text, box, baseline, style, is_rotated, follows_space))
        follows_space = follows_generated_space = False
    return glyphs
