from collections.abc import Iterable, Sequence
from hashlib import sha256

from sqlalchemy.ext.asyncio import AsyncSession

from haribiyori.accounts.models import Locale
from haribiyori.articles.files import ArticleFile
from haribiyori.articles.models import Article, ArticleImage
from haribiyori.articles.queries import SELECT_ARTICLES
from haribiyori.errors import NotFoundError
from haribiyori.media.images import process_image
from haribiyori.media.service import add_media
from haribiyori.media.store import write_media_files


def unpublish_images(images: Iterable[ArticleImage]) -> None:
    """Stop serving `images`. The media cleanup task deletes their files."""
    for image in images:
        image.media.is_public = False


async def store_image(
    session: AsyncSession, *, source: str, content: bytes, previous_images: Sequence[ArticleImage]
) -> ArticleImage:
    """An unchanged image keeps its URL, so phones do not download it again."""
    content_hash = sha256(content).hexdigest()
    for image in previous_images:
        if (image.source, image.content_hash) == (source, content_hash):
            return image
    processed_image = process_image(content)
    media = add_media(session, processed_image, is_public=True)
    await write_media_files(media.id, processed_image)
    return ArticleImage(source=source, content_hash=content_hash, media=media)


async def publish_article(session: AsyncSession, file: ArticleFile) -> Article:
    fields = file.front_matter
    article = await session.scalar(
        SELECT_ARTICLES.where(Article.slug == fields.slug, Article.language == fields.language)
    )
    if article is None:
        article = Article(slug=fields.slug, language=fields.language, image_details=[])

    images = [
        await store_image(
            session, source=source, content=content, previous_images=article.image_details
        )
        for source, content in file.image_contents_by_source.items()
    ]
    unpublish_images(set(article.image_details) - set(images))
    article.image_details = images
    article.cover_source = file.cover_source
    article.title = fields.title
    article.category = fields.category
    article.supervisor = fields.supervisor
    article.minutes = fields.minutes
    article.body_markdown = file.body.markdown
    article.step_count = file.body.step_count
    session.add(article)
    await session.flush()
    return article


async def publish_articles(session: AsyncSession, *, files: Sequence[ArticleFile]) -> list[Article]:
    return [await publish_article(session, file) for file in files]


async def withdraw_articles(
    session: AsyncSession, *, slug: str, language: Locale | None
) -> Sequence[Article]:
    statement = SELECT_ARTICLES.where(Article.slug == slug)
    if language:
        statement = statement.where(Article.language == language)
    articles = (await session.scalars(statement)).all()
    if not articles:
        raise NotFoundError("Article", f"{slug!r} in {language or 'any language'}")
    for article in articles:
        unpublish_images(article.image_details)
        await session.delete(article)
    return articles
