"""SQL that defines an active entry and the times that fit it. It needs the parameter `now`."""

from sqlalchemy import DateTime, exists, func, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import contains_eager, joinedload

from haribiyori.bookings.models import Booking, BookingStatus
from haribiyori.clinics.models import Clinic, Menu
from haribiyori.slots.availability import (
    CLINIC_TODAY,
    HAS_FEMALE_PRACTITIONER,
    ONE_MINUTE,
    build_day_start,
    match_bookable_start,
    match_local_date,
)
from haribiyori.slots.models import Slot
from haribiyori.waitlist.models import WaitlistEntry

HAS_OWN_BOOKING = (
    exists()
    .where(Booking.user_id == WaitlistEntry.user_id, Booking.clinic_id == WaitlistEntry.clinic_id)
    .correlate_except(Booking)
)
# Any status counts, so cancelling that booking does not revive the entry.
HAS_BOOKED_SINCE_JOINING = HAS_OWN_BOOKING.where(
    Booking.created_at > WaitlistEntry.created_at,
    Booking.start >= build_day_start(WaitlistEntry.date),
    Booking.start < build_day_start(WaitlistEntry.date + 1),
)
IS_RELEASED_BY_OWN_BOOKING = HAS_OWN_BOOKING.where(
    Booking.status == BookingStatus.CANCELLED,
    Booking.updated_at > WaitlistEntry.created_at,
    Booking.start < Slot.start + ONE_MINUTE.op("*")(Menu.minutes),
    Booking.end > Slot.start,
)

SELECT_ACTIVE_ENTRIES = (
    select(WaitlistEntry)
    .join(WaitlistEntry.clinic)
    .join(WaitlistEntry.menu)
    .where(
        WaitlistEntry.date >= CLINIC_TODAY,
        Clinic.is_listed,
        ~Menu.is_archived,
        ~WaitlistEntry.staff.has(is_archived=True),
        ~HAS_BOOKED_SINCE_JOINING,
    )
    .options(
        contains_eager(WaitlistEntry.clinic),
        contains_eager(WaitlistEntry.menu),
        joinedload(WaitlistEntry.staff),
    )
)

# For a row of SELECT_ACTIVE_ENTRIES: the starts that the picker offers for it, in order.
FITTING_STARTS = func.array(
    select(Slot.start)
    .distinct()
    .where(
        match_bookable_start(Menu.minutes),
        match_local_date(WaitlistEntry.date),
        WaitlistEntry.staff_id.is_(None) | (Slot.staff_id == WaitlistEntry.staff_id),
        ~WaitlistEntry.female | HAS_FEMALE_PRACTITIONER,
        ~IS_RELEASED_BY_OWN_BOOKING,
    )
    .order_by(Slot.start)
    .correlate_except(Slot)
    .scalar_subquery(),
    type_=ARRAY(DateTime(timezone=True)),
)
