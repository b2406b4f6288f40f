from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import defer, selectinload

from haribiyori.articles.models import Article, ArticleImage
from haribiyori.articles.schemas import ArticleListParameters, ArticleSummary
from haribiyori.errors import NotFoundError
from haribiyori.pagination import Page, fetch_page

SELECT_ARTICLES = select(Article).options(
    selectinload(Article.image_details).joinedload(ArticleImage.media, innerjoin=True)
)


async def list_articles(
    session: AsyncSession, query: ArticleListParameters
) -> Page[ArticleSummary]:
    statement = SELECT_ARTICLES.options(defer(Article.body_markdown))
    if query.language:
        statement = statement.where(Article.language == query.language)
    if query.category:
        statement = statement.where(Article.category == query.category)
    return await fetch_page(
        session,
        statement,
        item_schema=ArticleSummary,
        order_by=[Article.published_at, Article.id],
        descending=True,
        page=query,
    )


async def get_article(session: AsyncSession, article_id: UUID) -> Article:
    article = await session.scalar(SELECT_ARTICLES.where(Article.id == article_id))
    if article is None:
        raise NotFoundError("Article", article_id)
    return article
