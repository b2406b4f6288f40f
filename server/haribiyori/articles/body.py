"""Checks that an article's Markdown holds only what the app displays."""

import re
from collections.abc import Iterator
from dataclasses import dataclass

from markdown_it import MarkdownIt
from markdown_it.token import Token

from haribiyori.articles.errors import ArticleFileError

UNSUPPORTED_SYNTAX = {
    "html_block": "HTML",
    "html_inline": "HTML",
    "fence": "a code block",
    "code_inline": "inline code",
    "table_open": "a table",
}
# Block markers as a Japanese input method types them: `１．手順` and `##　見出し`.
STEP_MARKER = re.compile(r"^(\d{1,2})(?:．(?!\d)[^\S\n]*|\.[^\S\n])", re.MULTILINE)
BLOCK_MARKER = re.compile(r"^(#{1,6}|[-*>])[^\S\n]", re.MULTILINE)


class BodyParser(MarkdownIt):
    def validateLink(self, url: str) -> bool:  # noqa: N802
        """Parse every link, so that an unsafe one is reported instead of shown as text."""
        return True


PARSER = BodyParser().enable("table").disable("code")


@dataclass(frozen=True)
class ArticleBody:
    markdown: str
    step_count: int
    line_numbers_by_image_source: dict[str, int]


def walk_tokens(markdown: str, first_line_number: int) -> Iterator[tuple[int, Token]]:
    """Yield each opening block token and each inline token, with its line number."""
    for block in PARSER.parse(markdown):
        if block.map:
            line_number = first_line_number + block.map[0]
            for token in block.children or [block]:
                yield line_number, token
                if token.type in ("softbreak", "hardbreak"):
                    line_number += 1


def validate_token(token: Token, location: str) -> None:
    if token.type in UNSUPPORTED_SYNTAX:
        raise ArticleFileError(location, f"{UNSUPPORTED_SYNTAX[token.type]} is not supported")
    if token.type == "image" and token.level > 0:
        raise ArticleFileError(location, "an image cannot be inside a link or emphasis")
    if token.type == "link_open":
        url = str(token.attrs["href"])
        if not url.lower().startswith("https://"):
            raise ArticleFileError(location, f"link {url!r} must start with https://")


def parse_body(source: str, *, first_line_number: int) -> ArticleBody:
    if not source.strip():
        raise ArticleFileError("body", "there is no text after the front matter")
    markdown = STEP_MARKER.sub(lambda match: f"{int(match[1])}. ", source)
    markdown = BLOCK_MARKER.sub(r"\1 ", markdown)

    step_count = 0
    line_numbers_by_image_source: dict[str, int] = {}
    for line_number, token in walk_tokens(markdown, first_line_number):
        validate_token(token, f"line {line_number}")
        # `info` holds the number of an ordered list's item.
        if token.type == "list_item_open" and token.info and token.level == 1:
            step_count += 1
        if token.type == "image":
            line_numbers_by_image_source.setdefault(str(token.attrs["src"]), line_number)
    return ArticleBody(markdown.strip(), step_count, line_numbers_by_image_source)
