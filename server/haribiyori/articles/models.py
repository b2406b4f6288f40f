from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from haribiyori.accounts.models import Locale
from haribiyori.database import Base, CreationTime, PrimaryKey
from haribiyori.media.models import Media


class ArticleCategory(StrEnum):
    RELIEF = "relief"
    PREVENTION = "prevention"


class ArticleImage(Base):
    __tablename__ = "article_image"

    id: Mapped[PrimaryKey]
    article_id: Mapped[UUID] = mapped_column(
        ForeignKey("article.id", ondelete="CASCADE"), index=True
    )
    media_id: Mapped[UUID] = mapped_column(ForeignKey("media.id"), index=True)
    # The address by which the article's file refers to the image.
    source: Mapped[str]
    content_hash: Mapped[str]

    media: Mapped[Media] = relationship(lazy="raise")


class Article(Base):
    __tablename__ = "article"
    __table_args__ = (
        UniqueConstraint("slug", "language"),
        Index(None, "language", "published_at", "id"),
    )

    id: Mapped[PrimaryKey]
    slug: Mapped[str]
    language: Mapped[Locale]
    title: Mapped[str]
    category: Mapped[ArticleCategory]
    supervisor: Mapped[str | None]
    minutes: Mapped[int | None]
    body_markdown: Mapped[str]
    step_count: Mapped[int]
    cover_source: Mapped[str | None]
    published_at: Mapped[CreationTime]

    image_details: Mapped[list[ArticleImage]] = relationship(
        lazy="raise", cascade="all, delete-orphan", order_by=ArticleImage.source
    )

    @property
    def images(self) -> list[str]:
        return [image.media.url for image in self.image_details]

    @property
    def cover(self) -> Media | None:
        covers = (image.media for image in self.image_details if image.source == self.cover_source)
        return next(covers, None)
