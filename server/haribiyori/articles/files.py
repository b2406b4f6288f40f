"""Reads and validates an article's Markdown file and the images that it names."""

import re
from dataclasses import dataclass
from pathlib import Path
from urllib.parse import quote, unquote

from haribiyori.articles.body import ArticleBody, parse_body
from haribiyori.articles.errors import ArticleFileError
from haribiyori.articles.front_matter import FrontMatter, parse_front_matter
from haribiyori.errors import ApiError
from haribiyori.media.images import process_image

MAX_FILE_BYTES = 200_000
CONTROL_CHARACTER = re.compile(r"[\x00-\x08\x0b-\x1f\x7f]")
FRONT_MATTER_BLOCK = re.compile(r"(\s*---\n.*?)^---$", re.DOTALL | re.MULTILINE)


@dataclass(frozen=True)
class ArticleFile:
    front_matter: FrontMatter
    body: ArticleBody
    cover_source: str | None
    image_contents_by_source: dict[str, bytes]


def read_text(path: Path) -> str:
    byte_count = path.stat().st_size
    if byte_count > MAX_FILE_BYTES:
        raise ArticleFileError("size", f"{byte_count} bytes; the limit is {MAX_FILE_BYTES}")
    try:
        text = path.read_text(encoding="utf-8-sig")
    except UnicodeDecodeError as error:
        raise ArticleFileError(
            "encoding", "save the file as UTF-8, not as Shift_JIS or UTF-16"
        ) from error
    if control_character := CONTROL_CHARACTER.search(text):
        line_number = text.count("\n", 0, control_character.start()) + 1
        raise ArticleFileError(
            f"line {line_number}", f"remove the control character {control_character[0]!r}"
        )
    return text


def normalize_spaces(text: str) -> str:
    # Text copied from a web page has no-break spaces, which keep a paragraph from wrapping.
    lines = text.replace("\N{NO-BREAK SPACE}", " ").split("\n")
    return "\n".join(line.rstrip() for line in lines)


def read_image(directory: Path, source: str, *, location: str) -> bytes:
    relative_path = unquote(source)
    path = directory / relative_path
    # A file from an outside author must not publish other images of the operator's machine.
    if not (path.is_file() and path.resolve().is_relative_to(directory.resolve())):
        raise ArticleFileError(
            location, f"image {relative_path!r} is not a file in or below the article's directory"
        )
    content = path.read_bytes()
    try:
        process_image(content)
    except ApiError as error:
        raise ArticleFileError(location, f"image {relative_path!r}: {error}") from error
    return content


def read_article_file(path: Path) -> ArticleFile:
    text = normalize_spaces(read_text(path))
    block = FRONT_MATTER_BLOCK.match(text)
    if block is None:
        raise ArticleFileError("front matter", "start the file with fields between two --- lines")
    front_matter = parse_front_matter(block[1])
    body = parse_body(text[block.end() :], first_line_number=block[0].count("\n") + 1)

    image_contents = {
        source: read_image(path.parent, source, location=f"line {line_number}")
        for source, line_number in body.line_numbers_by_image_source.items()
    }
    cover_source = quote(front_matter.cover) if front_matter.cover else None
    if cover_source:
        image_contents[cover_source] = read_image(path.parent, cover_source, location="cover")
    return ArticleFile(front_matter, body, cover_source, image_contents)
