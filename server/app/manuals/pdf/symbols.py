"""Decodes the characters that symbol fonts store under another character's code."""

import unicodedata

UNDECODABLE = "\ufffd"
_PRIVATE_USE_OFFSET = 0xF000

# The Adobe Symbol encoding, where it differs from Latin-1.
_SYMBOL_LETTERS = dict(
    zip(
        "abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ",
        "αβχδεφγηιϕκλµνοπθρστυϖωξψζΑΒΧΔΕΦΓΗΙϑΚΛΜΝΟΠΘΡΣΤΥςΩΞΨΖ",
        strict=True,
    )
)
_SYMBOL_REPLACEMENTS = _SYMBOL_LETTERS | dict(
    zip("£³´·¸¹»@«¬\xad®¯¨ÆÒÔÞ¢²¾", "≤≥×•÷≠≈≅↔←↑→↓♦∅®™⇒′″—", strict=True)
)
_SYMBOL_UNCHANGED = frozenset(" !#%&()*+,-./0123456789:;<=>?[]_{|}~°±")

_WINGDINGS_REPLACEMENTS = dict(zip("ßàáâçèéêïðñòûüýþ", "←→↑↓←→↑↓←→↑↓✗✓☒☑", strict=True))
_PICTOGRAM_FONTS = ("wingding", "webding", "dingbat")
_LIGATURES = "ﬀﬁﬂﬃﬄﬅﬆ"


def decode_character(code_point: int, font_name: str) -> str:
    """Return the text that a reader sees for `code_point` in the lowercase `font_name`."""
    is_private_use = _PRIVATE_USE_OFFSET <= code_point <= _PRIVATE_USE_OFFSET + 0xFF
    character = chr(code_point - _PRIVATE_USE_OFFSET if is_private_use else code_point)
    if character in " \xa0\t\r\n":
        return " "
    if any(name in font_name for name in _PICTOGRAM_FONTS) and ord(character) <= 0xFF:
        return _WINGDINGS_REPLACEMENTS.get(character, "•")
    if font_name.startswith("symbol"):
        # A correct ToUnicode map also yields these two signs, so they are not decoded again.
        if character in _SYMBOL_UNCHANGED or (character in "®×" and not is_private_use):
            return character
        if character in _SYMBOL_REPLACEMENTS:
            return _SYMBOL_REPLACEMENTS[character]
    return UNDECODABLE if is_private_use else _normalize_character(character)


def _normalize_character(character: str) -> str:
    if character in _LIGATURES:
        return unicodedata.normalize("NFKC", character)
    # Word writes a visible non-breaking hyphen as a soft hyphen.
    if character in "\xad\u2010\u2011":
        return "-"
    category = unicodedata.category(character)
    if category in ("Zs", "Zl", "Zp", "Cf"):
        return " " if category != "Cf" else ""
    return UNDECODABLE if category in ("Cc", "Co", "Cs", "Cn") else character
