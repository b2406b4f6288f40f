"""The coupons that patients and guests see."""

from uuid import UUID

from sqlalchemy import ColumnElement, select, union
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from haribiyori.bookings.models import Booking
from haribiyori.clinics.models import Clinic
from haribiyori.clinics.service import get_listed_clinic
from haribiyori.clock import get_now
from haribiyori.coupons.models import Coupon
from haribiyori.coupons.redemption import match_usable_coupon, match_valid_coupon
from haribiyori.coupons.schemas import CouponListParameters, CouponRead
from haribiyori.links.models import Link
from haribiyori.pagination import Page, PageParameters, fetch_page


async def fetch_coupon_page(
    session: AsyncSession, *conditions: ColumnElement[bool], page: PageParameters
) -> Page[CouponRead]:
    statement = select(Coupon).join(Coupon.clinic).options(contains_eager(Coupon.clinic))
    return await fetch_page(
        session,
        statement.where(Clinic.is_listed, *conditions),
        item_schema=CouponRead,
        order_by=[Coupon.valid_until, Coupon.id],
        page=page,
    )


async def list_patient_coupons(
    session: AsyncSession, *, user_id: UUID, query: CouponListParameters
) -> Page[CouponRead]:
    is_usable = match_usable_coupon(
        user_id=user_id, used_at=get_now(), exclude_booking_id=query.exclude_booking_id
    )
    if query.clinic_id:
        is_in_scope = Coupon.clinic_id == query.clinic_id
    else:
        known_clinic_ids = union(
            select(Booking.clinic_id).where(Booking.user_id == user_id),
            select(Link.clinic_id).where(Link.user_id == user_id),
        )
        # A union uses an index for each part; with OR, PostgreSQL scans every clinic's coupons.
        is_in_scope = Coupon.id.in_(
            union(
                select(Coupon.id).where(Coupon.user_id == user_id),
                select(Coupon.id).where(Coupon.clinic_id.in_(known_clinic_ids)),
            )
        )
    return await fetch_coupon_page(session, is_usable, is_in_scope, page=query)


async def list_public_coupons(
    session: AsyncSession, *, clinic_id: UUID, page: PageParameters
) -> Page[CouponRead]:
    clinic = await get_listed_clinic(session, clinic_id)
    return await fetch_coupon_page(
        session,
        Coupon.clinic_id == clinic.id,
        Coupon.user_id.is_(None),
        match_valid_coupon(get_now()),
        page=page,
    )
