from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from haribiyori.clinics.schemas import ClinicSummary, ResourceWrite
from haribiyori.pagination import PageParameters
from haribiyori.schemas import Label, Schema, Timestamp, Yen


class CouponWrite(ResourceWrite):
    user_id: UUID | None = Field(
        default=None,
        description="A patient who has a booking, a link or a thread with the clinic. "
        "Without it, each patient can use the coupon once. It cannot be changed later.",
    )
    title: Label
    discount_yen: Yen | None = Field(default=None, gt=0)
    discount_pct: int | None = Field(default=None, ge=1, le=100)
    valid_until: Timestamp = Field(description="The visit must start before this time.")
    used_at: Timestamp | None = Field(
        default=None, description="Set when the coupon was used outside the app, which ends it."
    )

    @model_validator(mode="after")
    def validate_discount(self) -> Self:
        if (self.discount_yen is None) == (self.discount_pct is None):
            raise ValueError("exactly one of discountYen and discountPct must be given")
        return self


class CouponFields(Schema):
    id: UUID
    clinic_id: UUID
    user_id: UUID | None
    title: str
    discount_yen: int | None
    discount_pct: int | None
    valid_until: datetime


class CouponRead(CouponFields):
    clinic: ClinicSummary
    used_at: datetime | None = Field(description="Null, because patients list only unused coupons.")


class ClinicCouponRead(CouponFields):
    external_id: str
    used_at: datetime | None = Field(
        description="As the clinic sent it, or when the booking that uses a personal coupon was "
        "made. The uses of a public coupon are the bookings with its `couponId`."
    )


class CouponListParameters(PageParameters):
    clinic_id: UUID | None = Field(
        default=None, description="List what the patient can use at this clinic, known or not."
    )
    exclude_booking_id: UUID | None = Field(
        default=None, description="Count the coupon of this booking as unused, for a change."
    )
