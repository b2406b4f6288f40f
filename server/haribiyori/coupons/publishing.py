"""The coupons that a records system issues and withdraws."""

from uuid import UUID

from sqlalchemy import Select, exists, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import with_expression

from haribiyori.accounts.models import User
from haribiyori.bookings.models import Booking, BookingStatus
from haribiyori.chat.models import ChatThread
from haribiyori.clinics.external_ids import get_by_external_id, upsert_by_external_id
from haribiyori.clinics.service import lock_clinic
from haribiyori.coupons.models import Coupon
from haribiyori.coupons.schemas import ClinicCouponRead, CouponWrite
from haribiyori.errors import InvalidRequestError, NotFoundError
from haribiyori.links.models import Link
from haribiyori.pagination import Page, PageParameters, fetch_page
from haribiyori.realtime.changes import ResourceName, queue_resource_change

SELECT_BOOKED_AT = select(Booking.created_at).where(
    Booking.coupon_id == Coupon.id,
    Booking.user_id == Coupon.user_id,
    Booking.status != BookingStatus.CANCELLED,
)
USED_AT = func.coalesce(Coupon.used_outside_app_at, SELECT_BOOKED_AT.scalar_subquery())


def select_issued_coupons(clinic_id: UUID) -> Select[Coupon]:
    return (
        select(Coupon)
        .where(Coupon.clinic_id == clinic_id, ~Coupon.is_archived)
        .options(with_expression(Coupon.used_at, USED_AT))
        .execution_options(populate_existing=True)
    )


async def list_coupons(
    session: AsyncSession, *, clinic_id: UUID, page: PageParameters
) -> Page[ClinicCouponRead]:
    return await fetch_page(
        session,
        select_issued_coupons(clinic_id),
        item_schema=ClinicCouponRead,
        order_by=[Coupon.external_id],
        page=page,
    )


async def get_coupon(session: AsyncSession, *, clinic_id: UUID, external_id: str) -> Coupon:
    statement = select_issued_coupons(clinic_id).where(Coupon.external_id == external_id)
    coupon = await session.scalar(statement)
    if coupon is None:
        raise NotFoundError("Coupon", external_id)
    return coupon


async def require_known_patient(session: AsyncSession, *, clinic_id: UUID, user_id: UUID) -> None:
    contacts = [
        exists().where(model.clinic_id == clinic_id, model.user_id == user_id)
        for model in (Booking, Link, ChatThread)
    ]
    statement = select(User.id).where(User.id == user_id, User.is_active, or_(*contacts))
    if await session.scalar(statement) is None:
        raise NotFoundError("Patient", user_id)


def notify_owner(session: AsyncSession, coupon: Coupon) -> None:
    if coupon.user_id:
        queue_resource_change(
            session, user_id=coupon.user_id, resource=ResourceName.COUPONS, resource_id=coupon.id
        )


async def put_coupon(
    session: AsyncSession, *, clinic_id: UUID, external_id: str, request: CouponWrite
) -> Coupon:
    await lock_clinic(session, clinic_id)
    if request.user_id:
        await require_known_patient(session, clinic_id=clinic_id, user_id=request.user_id)
    stored_coupon = await session.scalar(
        select(Coupon).filter_by(clinic_id=clinic_id, external_id=external_id)
    )
    # A new owner could use a personal coupon a second time.
    if stored_coupon and stored_coupon.user_id != request.user_id:
        raise InvalidRequestError({"userId": "Cannot be changed; use a new externalId"})

    coupon = await upsert_by_external_id(
        session,
        Coupon,
        clinic_id=clinic_id,
        external_id=external_id,
        values={
            **request.model_dump(exclude={"used_at"}),
            "used_outside_app_at": request.used_at,
            "is_archived": False,
        },
    )
    notify_owner(session, coupon)
    return await get_coupon(session, clinic_id=clinic_id, external_id=external_id)


async def archive_coupon(session: AsyncSession, *, clinic_id: UUID, external_id: str) -> None:
    coupon = await get_by_external_id(session, Coupon, clinic_id=clinic_id, external_id=external_id)
    coupon.is_archived = True
    notify_owner(session, coupon)
