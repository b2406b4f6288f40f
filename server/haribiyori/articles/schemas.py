from datetime import datetime
from uuid import UUID

from pydantic import Field

from haribiyori.accounts.models import Locale
from haribiyori.articles.models import ArticleCategory
from haribiyori.media.schemas import MediaRead
from haribiyori.pagination import PageParameters
from haribiyori.schemas import Schema


class ArticleListParameters(PageParameters):
    language: Locale | None = None
    category: ArticleCategory | None = None


class ArticleSummary(Schema):
    id: UUID
    language: Locale
    title: str
    category: ArticleCategory
    supervisor: str | None = Field(description="Null when no expert reviewed the article.")
    minutes: int | None = Field(description="The time that the steps take.")
    step_count: int
    cover: MediaRead | None
    published_at: datetime


class ArticleImageRead(Schema):
    source: str = Field(description="The percent-encoded address of the image in `bodyMarkdown`.")
    media: MediaRead


class ArticleRead(ArticleSummary):
    body_markdown: str
    images: list[str] = Field(description="The URL of each image.")
    image_details: list[ArticleImageRead]


class ArticleReference(Schema):
    """What the operator commands print."""

    id: UUID
    slug: str
    language: Locale
