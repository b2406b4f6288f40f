from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from haribiyori.accounts.dependencies import CurrentUser
from haribiyori.coupons import service
from haribiyori.coupons.schemas import CouponListParameters, CouponRead
from haribiyori.dependencies import Session
from haribiyori.pagination import Page, PageQuery

router = APIRouter()


@router.get("/coupons")
async def list_coupons(
    session: Session, user: CurrentUser, query: Annotated[CouponListParameters, Query()]
) -> Page[CouponRead]:
    """The patient's own usable coupons, and the public ones of booked or linked clinics."""
    return await service.list_patient_coupons(session, user_id=user.id, query=query)


@router.get("/clinics/{id}/coupons")
async def list_public_coupons(session: Session, id: UUID, page: PageQuery) -> Page[CouponRead]:
    return await service.list_public_coupons(session, clinic_id=id, page=page)
