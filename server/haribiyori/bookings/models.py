from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from haribiyori.accounts.models import User
from haribiyori.clinics.models import Clinic, Staff
from haribiyori.clock import get_now
from haribiyori.database import Base, ClinicForeignKey, CreationTime, PrimaryKey, UserForeignKey
from haribiyori.questionnaires.models import Questionnaire


class BookingStatus(StrEnum):
    REQUESTED = "requested"
    CONFIRMED = "confirmed"
    CANCELLED = "cancelled"
    COMPLETED = "completed"
    NO_SHOW = "no_show"


ACTIVE_STATUSES = (BookingStatus.REQUESTED, BookingStatus.CONFIRMED)


class CancelReason(StrEnum):
    PATIENT = "patient"
    CLINIC = "clinic"
    CHANGED = "changed"
    EXPIRED = "expired"


class StaffPreference(StrEnum):
    NAMED = "named"
    ANY = "any"
    FEMALE = "female"


class Booking(Base):
    __tablename__ = "booking"
    __table_args__ = (
        UniqueConstraint("user_id", "idempotency_key"),
        CheckConstraint(
            "(status = 'cancelled') = (cancel_reason IS NOT NULL)", name="cancel_reason"
        ),
        CheckConstraint("discount_yen BETWEEN 0 AND price_yen", name="discount_within_price"),
        ExcludeConstraint(
            ("staff_id", "="),
            (text('tstzrange(start, "end")'), "&&"),
            name="ex_booking_staff_time",
            where=text("status IN ('requested', 'confirmed')"),
        ),
        # A coupon is in use while a booking that is not cancelled refers to it.
        Index(
            "uq_booking_coupon",
            "coupon_id",
            "user_id",
            unique=True,
            postgresql_where=text("coupon_id IS NOT NULL AND status <> 'cancelled'"),
        ),
        Index(None, "user_id", "start"),
        Index(None, "clinic_id", "start"),
        Index("ix_booking_requested", "start", postgresql_where=text("status = 'requested'")),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserForeignKey]
    clinic_id: Mapped[ClinicForeignKey]
    staff_id: Mapped[UUID | None] = mapped_column(ForeignKey("staff.id"))
    staff_preference: Mapped[StaffPreference]
    # The first slot. It has no foreign key because past slots are deleted.
    slot_id: Mapped[UUID]
    start: Mapped[datetime]
    end: Mapped[datetime]
    note: Mapped[str]
    status: Mapped[BookingStatus]
    cancel_reason: Mapped[CancelReason | None]

    # The menu and the coupon as they were when the patient booked.
    menu_id: Mapped[UUID] = mapped_column(ForeignKey("menu.id"))
    menu_name: Mapped[str]
    price_yen: Mapped[int]
    coupon_id: Mapped[UUID | None] = mapped_column(ForeignKey("coupon.id"))
    coupon_title: Mapped[str | None]
    discount_yen: Mapped[int] = mapped_column(default=0)

    # A change creates a booking with the same `visit_id` and the next `revision`.
    visit_id: Mapped[UUID]
    revision: Mapped[int] = mapped_column(default=0)

    idempotency_key: Mapped[UUID]
    request_hash: Mapped[str]
    created_at: Mapped[CreationTime]
    updated_at: Mapped[CreationTime] = mapped_column(onupdate=get_now)

    patient: Mapped[User] = relationship(lazy="raise")
    clinic: Mapped[Clinic] = relationship(lazy="raise")
    staff: Mapped[Staff | None] = relationship(lazy="raise")
    questionnaire: Mapped[Questionnaire | None] = relationship(lazy="raise", viewonly=True)

    @property
    def minutes(self) -> int:
        return (self.end - self.start) // timedelta(minutes=1)

    @property
    def total_yen(self) -> int:
        return self.price_yen - self.discount_yen

    @property
    def questionnaire_sent_at(self) -> datetime | None:
        return self.questionnaire.sent_at if self.questionnaire else None


class BookingSlot(Base):
    """The primary key makes it impossible for two bookings to occupy one slot."""

    __tablename__ = "booking_slot"

    slot_id: Mapped[UUID] = mapped_column(
        ForeignKey("slot.id", ondelete="CASCADE"), primary_key=True
    )
    booking_id: Mapped[UUID] = mapped_column(
        ForeignKey("booking.id", ondelete="CASCADE"), index=True
    )
