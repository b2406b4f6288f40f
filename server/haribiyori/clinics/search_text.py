import unicodedata
from collections.abc import Iterable

import jaconv


def normalize_search_text(text: str) -> str:
    """Remove the differences of width, letter case, kana script and 針 against 鍼."""
    folded_text = unicodedata.normalize("NFKC", text).casefold().replace("\ufeff", "")
    return str(jaconv.kata2hira(folded_text)).replace("針", "鍼")


def build_search_text(terms: Iterable[str]) -> str:
    return normalize_search_text(" ".join(dict.fromkeys(terms)))


def escape_like_wildcards(text: str) -> str:
    return text.replace("\\", "\\\\").replace("%", "\\%").replace("_", "\\_")


def build_like_patterns(query: str) -> list[str]:
    """Return one LIKE pattern for each word of `query`."""
    return [f"%{escape_like_wildcards(word)}%" for word in normalize_search_text(query).split()]
