from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from haribiyori.clinics.schemas import ClinicCard, SearchParameters
from haribiyori.clinics.search import search_clinics
from haribiyori.clinics.service import get_listed_clinic
from haribiyori.favorites.models import FavoriteClinic
from haribiyori.pagination import Page, PageParameters


async def list_favorites(
    session: AsyncSession, *, user_id: UUID, page: PageParameters
) -> Page[ClinicCard]:
    clinic_ids = await session.scalars(select(FavoriteClinic.clinic_id).filter_by(user_id=user_id))
    query = SearchParameters().model_copy(update=page.model_dump())
    return await search_clinics(await session.connection(), query, clinic_ids=list(clinic_ids))


async def add_favorite(session: AsyncSession, *, user_id: UUID, clinic_id: UUID) -> None:
    clinic = await get_listed_clinic(session, clinic_id)
    await session.execute(
        insert(FavoriteClinic).values(user_id=user_id, clinic_id=clinic.id).on_conflict_do_nothing()
    )


async def remove_favorite(session: AsyncSession, *, user_id: UUID, clinic_id: UUID) -> None:
    await session.execute(delete(FavoriteClinic).filter_by(user_id=user_id, clinic_id=clinic_id))
