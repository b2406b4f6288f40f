from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from haribiyori.accounts.dependencies import CurrentUser
from haribiyori.clinics.schemas import ClinicCard
from haribiyori.dependencies import Session
from haribiyori.favorites import service
from haribiyori.pagination import Page, PageQuery

router = APIRouter(prefix="/favorites")

ClinicId = Annotated[UUID, Path(alias="clinicId")]


@router.get("")
async def list_favorites(session: Session, user: CurrentUser, page: PageQuery) -> Page[ClinicCard]:
    """The listed clinics among the favourites, by area name, each with its next open time."""
    return await service.list_favorites(session, user_id=user.id, page=page)


@router.put("/{clinicId}", status_code=204)
async def add_favorite(session: Session, user: CurrentUser, clinic_id: ClinicId) -> None:
    await service.add_favorite(session, user_id=user.id, clinic_id=clinic_id)


@router.delete("/{clinicId}", status_code=204)
async def remove_favorite(session: Session, user: CurrentUser, clinic_id: ClinicId) -> None:
    await service.remove_favorite(session, user_id=user.id, clinic_id=clinic_id)
