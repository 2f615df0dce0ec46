import re
import unicodedata

_EXPANSIONS = {
    "st": "saint",
    "ste": "sainte",
    "ft": "fort",
    "mt": "mount",
    "hts": "heights",
    "spgs": "springs",
    "twp": "township",
    "n": "north",
    "s": "south",
    "e": "east",
    "w": "west",
}


def split_words(text: str) -> list[str]:
    """Returns lowercase ASCII words, without accents, apostrophes or punctuation."""
    folded = re.sub(r"[\u0300-\u036f'’ʻ]", "", unicodedata.normalize("NFKD", text.casefold()))
    return re.findall(r"[a-z0-9]+", folded)


def build_name_key(name: str) -> str:
    """Equates "St. Mary's" with "Saint Marys", and "DeKalb" with "De Kalb"."""
    return "".join(_EXPANSIONS.get(word, word) for word in split_words(name))
