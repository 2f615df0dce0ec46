"""Keeps a manual's characters from being read as Markdown syntax."""

import re

from app.manuals.pdf.fragments import STRIKE_MARK

_INLINE_SYNTAX_PATTERN = re.compile(r"[\\`*_|]|~(?=~~)|\](?=[(:\[])|<(?=[A-Za-z/!])|&(?=#?\w+;)")
# An unescaped ">" or "-" would vanish into a quote or a bullet, and take a sign with it.
_LINE_START_PATTERN = re.compile(r"^(?=[>#=+-])|^\d+(?=[.)](?:\s|$))", re.MULTILINE)
_STRUCK_TEXT_PATTERN = re.compile(rf".{STRIKE_MARK}(?: ?.{STRIKE_MARK})*")


def escape_inline(text: str) -> str:
    labelled = _STRUCK_TEXT_PATTERN.sub(
        lambda match: f"(struck out: {match[0].replace(STRIKE_MARK, '')})", text
    )
    return _INLINE_SYNTAX_PATTERN.sub(r"\\\g<0>", labelled)


def escape_lines(text: str) -> str:
    return _LINE_START_PATTERN.sub(r"\g<0>\\", escape_inline(text))
