from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from haribiyori.bookings.models import Booking, BookingStatus
from haribiyori.coupons.errors import CouponUnavailableError
from haribiyori.coupons.models import Coupon


def match_valid_coupon(used_at: datetime) -> ColumnElement[bool]:
    return and_(
        Coupon.valid_until > used_at, Coupon.used_outside_app_at.is_(None), ~Coupon.is_archived
    )


def match_usable_coupon(
    *, user_id: UUID, used_at: datetime, exclude_booking_id: UUID | None = None
) -> ColumnElement[bool]:
    is_used = exists().where(
        Booking.coupon_id == Coupon.id,
        Booking.user_id == user_id,
        Booking.status != BookingStatus.CANCELLED,
    )
    if exclude_booking_id:
        is_used = is_used.where(Booking.id != exclude_booking_id)
    return and_(
        Coupon.user_id.is_(None) | (Coupon.user_id == user_id),
        match_valid_coupon(used_at),
        ~is_used,
    )


def compute_discount_yen(coupon: Coupon, price_yen: int) -> int:
    if coupon.discount_pct is not None:
        return price_yen * coupon.discount_pct // 100
    return min(coupon.discount_yen or 0, price_yen)


async def apply_coupon(session: AsyncSession, *, booking: Booking, coupon_id: UUID) -> None:
    """Attach the coupon to `booking`. The caller holds the user's lock."""
    coupon = await session.scalar(
        select(Coupon).where(
            Coupon.id == coupon_id,
            Coupon.clinic_id == booking.clinic_id,
            match_usable_coupon(user_id=booking.user_id, used_at=booking.start),
        )
    )
    if coupon is None:
        raise CouponUnavailableError(f"Coupon {coupon_id} is not valid for this booking")
    booking.coupon_id = coupon.id
    booking.coupon_title = coupon.title
    booking.discount_yen = compute_discount_yen(coupon, booking.price_yen)
