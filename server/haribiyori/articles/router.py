from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from haribiyori.articles import queries
from haribiyori.articles.schemas import ArticleListParameters, ArticleRead, ArticleSummary
from haribiyori.dependencies import Session
from haribiyori.pagination import Page

router = APIRouter(prefix="/articles")


@router.get("")
async def list_articles(
    session: Session, query: Annotated[ArticleListParameters, Query()]
) -> Page[ArticleSummary]:
    """Self-care articles, latest first."""
    return await queries.list_articles(session, query)


@router.get("/{id}")
async def get_article(session: Session, id: UUID) -> ArticleRead:
    return ArticleRead.model_validate(await queries.get_article(session, id))
