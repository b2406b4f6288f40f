from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from haribiyori.accounts.schemas import PatientSummary
from haribiyori.bookings.models import BookingStatus, CancelReason, StaffPreference
from haribiyori.clinics.schemas import ClinicSummary, StaffSummary
from haribiyori.pagination import PageParameters
from haribiyori.questionnaires.schemas import QuestionnaireRead
from haribiyori.schemas import Schema, Text, Timestamp, Yen


class BookingRequest(Schema):
    """In a change, an omitted `note` or `couponId` carries over; `couponId: null` removes it."""

    slot_id: UUID
    menu_id: UUID
    note: Text | None = Field(default=None, max_length=500)
    coupon_id: UUID | None = None
    staff_preference: StaffPreference = StaffPreference.NAMED
    expected_start: Timestamp | None = Field(
        default=None,
        description="The start that the patient saw. If the slot has moved since: `slot_taken`.",
    )
    expected_total_yen: Yen | None = Field(
        default=None, description="The total that the patient saw. If it differs: `price_changed`."
    )


class BookingPeriod(StrEnum):
    UPCOMING = "upcoming"
    PAST = "past"


class BookingListParameters(PageParameters):
    period: BookingPeriod | None = Field(
        default=None,
        description="`upcoming`: requested or confirmed and not ended, earliest first. "
        "`past`: all others. Without `upcoming` the latest start is first.",
    )
    status: BookingStatus | None = None


class BookingFields(Schema):
    id: UUID
    visit_id: UUID = Field(description="Stays the same when the booking is changed.")
    user_id: UUID
    clinic_id: UUID
    staff_id: UUID | None
    staff: StaffSummary | None
    staff_preference: StaffPreference
    slot_id: UUID
    start: datetime
    end: datetime
    menu_id: UUID
    menu_name: str
    minutes: int
    price_yen: int
    coupon_id: UUID | None
    coupon_title: str | None
    discount_yen: int
    total_yen: int
    note: str
    status: BookingStatus
    cancel_reason: CancelReason | None
    created_at: datetime
    updated_at: datetime


class BookingRead(BookingFields):
    clinic: ClinicSummary
    questionnaire_sent_at: datetime | None


class ClinicBookingRead(BookingFields):
    patient: PatientSummary
    questionnaire: QuestionnaireRead | None
