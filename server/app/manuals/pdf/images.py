import io
from dataclasses import dataclass

from PIL import Image, ImageStat
from pypdfium2 import PdfPage

from app.manuals.pdf.geometry import Box, PageFrame

# About 160 dpi on a Letter page: 6 pt flowchart text stays legible when zoomed.
_LONG_EDGE_PIXELS = 1800
_MIN_VISIBLE_CONTRAST = 8


@dataclass(frozen=True)
class PageImage:
    webp_bytes: bytes
    width: int
    height: int


def render_page(page: PdfPage, frame: PageFrame) -> Image.Image:
    """Render `page` in the orientation of `frame`, which makes a sideways chart upright."""
    bitmap = page.render(
        scale=_LONG_EDGE_PIXELS / max(page.get_size()),
        rotation=(frame.quarter_turns * 90 - page.get_rotation()) % 360,
    )
    image: Image.Image = bitmap.to_pil()
    return image


def is_visible(box: Box, page_box: Box, image: Image.Image) -> bool:
    """Text that is white on white, clipped or covered leaves its area one color.

    Revised manuals hide superseded text that way.
    """
    scale = image.width / page_box.width
    left, top, right, bottom = (round(edge * scale) for edge in box)
    area = image.crop((left, top, right + 1, bottom + 1))
    return any(high - low >= _MIN_VISIBLE_CONTRAST for low, high in ImageStat.Stat(area).extrema)


def encode_image(image: Image.Image) -> PageImage:
    output = io.BytesIO()
    image.save(output, format="WEBP", quality=70, method=2)
    return PageImage(output.getvalue(), image.width, image.height)
