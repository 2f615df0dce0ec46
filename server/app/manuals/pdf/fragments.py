"""Joins glyphs into fragments: runs of text on one line with no wide gap or border inside."""

from bisect import bisect_left, bisect_right
from collections import Counter
from dataclasses import dataclass

from app.manuals.pdf.geometry import Box, get_bounding_box
from app.manuals.pdf.glyphs import Glyph
from app.manuals.pdf.graphics import Graphics, Rule

# Follows each character that the page strikes out.
STRIKE_MARK = "\u0336"

_SUPERSCRIPTS = str.maketrans("0123456789", "⁰¹²³⁴⁵⁶⁷⁸⁹")
_SUBSCRIPTS = str.maketrans("0123456789", "₀₁₂₃₄₅₆₇₈₉")
# Authors type these signs as an underlined character.
_UNDERLINED_SIGNS = {">": "≥", "<": "≤", "+": "±"}


@dataclass(frozen=True, slots=True, eq=False)
class Fragment:
    text: str
    box: Box
    size: float
    is_bold: bool
    is_rotated: bool


def build_fragments(glyphs: list[Glyph], graphics: Graphics) -> list[Fragment]:
    runs: list[list[Glyph]] = []
    for glyph in glyphs:
        if runs and _is_same_run(runs[-1][-1], glyph, graphics.vertical_rules):
            runs[-1].append(glyph)
        else:
            runs.append([glyph])
    return [_build_fragment(run, graphics.horizontal_rules) for run in runs]


def _select_rules(rules: list[Rule], low: float, high: float) -> list[Rule]:
    return rules[bisect_left(rules, (low,)) : bisect_right(rules, (high,))]


def _is_same_run(previous: Glyph, glyph: Glyph, vertical_rules: list[Rule]) -> bool:
    size = max(previous.style.size, glyph.style.size)
    gap = glyph.box.left - previous.box.right
    if previous.is_rotated or glyph.is_rotated:
        distance = previous.box.measure_gap(glyph.box)
        return previous.style.angle == glyph.style.angle and distance < 1.2 * size
    if abs(glyph.baseline - previous.baseline) > 0.6 * size or not -size < gap < 1.2 * size:
        return False
    is_after_label = previous.text == ":" and previous.style.is_bold and not glyph.style.is_bold
    if is_after_label and gap > 0.35 * size:
        return False
    return gap < 0.15 * size or not any(
        rule.start < glyph.box.center_y < rule.end
        for rule in _select_rules(vertical_rules, previous.box.right, glyph.box.left)
    )


def _build_fragment(run: list[Glyph], horizontal_rules: list[Rule]) -> Fragment:
    box = get_bounding_box(glyph.box for glyph in run)
    words = [glyph for glyph in run if glyph.text.isalnum()] or run
    size = Counter(round(glyph.style.size, 1) for glyph in words).most_common(1)[0][0]
    # A rule that extends past the text is a border or a connector, not a decoration.
    decorations = [
        rule
        for rule in _select_rules(horizontal_rules, box.top, box.bottom + 2)
        if box.left - size < rule.start and rule.end < box.right + size and not run[0].is_rotated
    ]
    parts: list[str] = []
    reference = run[0]
    for previous, glyph in zip([None, *run], run, strict=False):
        if previous and _is_after_space(previous, glyph):
            parts.append(" ")
        text = _apply_decorations(glyph, decorations) if decorations else glyph.text
        if _is_script(glyph, reference):
            text = _format_script(text, glyph, reference)
        else:
            reference = glyph
        parts.append(text)
    is_bold = all(glyph.style.is_bold for glyph in words)
    return Fragment("".join(parts), box, size, is_bold, run[0].is_rotated)


def _is_after_space(previous: Glyph, glyph: Glyph) -> bool:
    gap = glyph.box.left - previous.box.right
    # A space character that takes no room is invisible, and must not divide a number.
    if (
        previous.text.isdigit()
        and glyph.text.isdigit()
        and not glyph.is_rotated
        and gap < 0.1 * glyph.style.size
    ):
        return False
    is_new_object = previous.style is not glyph.style and not glyph.is_rotated
    return glyph.follows_space or (is_new_object and gap > 0.25 * glyph.style.size)


def _is_script(glyph: Glyph, reference: Glyph) -> bool:
    return (
        glyph.style.size < 0.9 * reference.style.size
        and abs(glyph.baseline - reference.baseline) > 0.06 * reference.style.size
        and not glyph.is_rotated
    )


def _format_script(text: str, glyph: Glyph, reference: Glyph) -> str:
    """Keep a raised or lowered digit distinct, so that 10 with footnote 2 is not read as 102."""
    if glyph.baseline < reference.baseline:
        return text.translate(_SUPERSCRIPTS)
    # "SpO2" stays in plain digits, as users type it in a search.
    return text if reference.text.isalpha() else text.translate(_SUBSCRIPTS)


def _apply_decorations(glyph: Glyph, rules: list[Rule]) -> str:
    size = glyph.style.size
    for rule in rules:
        if not rule.start < glyph.box.center_x < rule.end:
            continue
        height_above_baseline = glyph.baseline - rule.position
        if 0.18 * size < height_above_baseline < 0.45 * size and glyph.text != "•":
            return glyph.text + STRIKE_MARK
        is_only_underlined_glyph = rule.end - rule.start < glyph.box.width + 0.6 * size
        if height_above_baseline < 0.1 * size and is_only_underlined_glyph:
            return _UNDERLINED_SIGNS.get(glyph.text, glyph.text)
    return glyph.text
