import unicodedata
from collections.abc import Iterable
from itertools import pairwise

import jaconv


def normalize_search_text(text: str) -> str:
    """Remove the differences of width, letter case, kana script and 針 against 鍼."""
    folded_text = unicodedata.normalize("NFKC", text).casefold().replace("\ufeff", "")
    return str(jaconv.kata2hira(folded_text)).replace("針", "鍼")


def build_search_text(terms: Iterable[str]) -> str:
    return normalize_search_text(" ".join(dict.fromkeys(terms)))


def split_search_words(query: str) -> list[str]:
    return normalize_search_text(query).split()


def split_ngrams(word: str) -> list[str]:
    """Return the pairs of adjacent characters in `word`, or its only character."""
    return [first + second for first, second in pairwise(word)] or [word]


def build_like_pattern(word: str) -> str:
    escaped_word = word.replace("\\", "\\\\").replace("%", "\\%").replace("_", "\\_")
    return f"%{escaped_word}%"
