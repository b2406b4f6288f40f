"""Parses the YAML block at the top of an article's file."""

import re
from typing import Annotated

import yaml
from pydantic import BaseModel, BeforeValidator, ConfigDict, Field, ValidationError, field_validator

from haribiyori.accounts.models import Locale
from haribiyori.articles.errors import ArticleFileError
from haribiyori.articles.models import ArticleCategory
from haribiyori.schemas import Label, normalize_width

# A Japanese input method types a full-width colon or space, which YAML reads as text.
KEY_SEPARATOR = re.compile(r"^[^\S\n]*(\w+)[^\S\n]*[:：][^\S\n]*", re.MULTILINE)
# YAML would cut `title: Stretch #1` short.
ACCIDENTAL_COMMENT = re.compile(r" +#\S")


def normalize_keyword(value: str) -> str:
    return normalize_width(value).lower()


AS_KEYWORD = BeforeValidator(normalize_keyword)


class FrontMatter(BaseModel):
    model_config = ConfigDict(extra="forbid")

    slug: Annotated[str, Field(pattern=r"^[a-z0-9-]+$", max_length=100), AS_KEYWORD]
    language: Annotated[Locale, AS_KEYWORD]
    title: Label
    category: Annotated[ArticleCategory, AS_KEYWORD]
    supervisor: Label | None
    minutes: Annotated[int, Field(ge=1, le=120), AS_KEYWORD] | None = None
    cover: Label | None = None

    @field_validator("supervisor")
    @classmethod
    def convert_none_keyword(cls, supervisor: str) -> str | None:
        return None if normalize_keyword(supervisor) in ("none", "null", "なし") else supervisor


def load_fields(source: str) -> dict[str, str]:
    """Return each value as it was written, so that `title: 1.10` does not become a number."""
    yaml_text = KEY_SEPARATOR.sub(r"\1: ", source)
    try:
        root = yaml.compose(yaml_text)
    except yaml.YAMLError as error:
        raise ArticleFileError(
            "front matter", f"invalid YAML; quote a value that contains ': '\n{error}"
        ) from error
    if not isinstance(root, yaml.MappingNode):
        raise ArticleFileError("front matter", "expected one `field: value` on each line")

    fields = {}
    for key_node, value_node in root.value:
        name = normalize_keyword(str(key_node.value))
        if name in fields or not isinstance(value_node, yaml.ScalarNode):
            raise ArticleFileError(name, "expected exactly one value")
        if ACCIDENTAL_COMMENT.match(yaml_text, value_node.end_mark.index):
            raise ArticleFileError(name, "quote a value that contains ' #'")
        fields[name] = value_node.value
    return {name: value for name, value in fields.items() if value}


def parse_front_matter(source: str) -> FrontMatter:
    try:
        return FrontMatter.model_validate(load_fields(source))
    except ValidationError as error:
        issue = error.errors()[0]
        raise ArticleFileError(str(issue["loc"][0]), issue["msg"]) from error
