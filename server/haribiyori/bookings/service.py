"""The transaction that creates a booking or replaces one with another."""

from collections.abc import Sequence
from contextlib import suppress
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from haribiyori.accounts.models import User
from haribiyori.bookings.allocation import (
    RequestedTime,
    choose_slots,
    list_occupied_slot_ids,
    lock_candidate_slots,
    occupy_slots,
)
from haribiyori.bookings.errors import (
    IdempotencyKeyReusedError,
    MenuUnavailableError,
    PriceChangedError,
    SlotTooSoonError,
)
from haribiyori.bookings.limits import enforce_patient_limits
from haribiyori.bookings.models import (
    ACTIVE_STATUSES,
    Booking,
    BookingStatus,
    CancelReason,
)
from haribiyori.bookings.notices import notify_clinic
from haribiyori.bookings.queries import (
    BookingSummary,
    get_booking,
    get_patient_booking,
    list_prior_bookings,
)
from haribiyori.bookings.schemas import BookingRequest
from haribiyori.bookings.transitions import cancel_bookings, require_not_started, require_status
from haribiyori.clinics.models import Clinic, Menu, Staff
from haribiyori.clock import get_now
from haribiyori.coupons.errors import CouponUnavailableError
from haribiyori.coupons.redemption import apply_coupon
from haribiyori.errors import InvalidRequestError, NotFoundError
from haribiyori.events.models import EventType
from haribiyori.hashing import compute_keyed_hash
from haribiyori.questionnaires.models import Questionnaire
from haribiyori.slots.availability import MIN_LEAD_TIME
from haribiyori.slots.errors import SlotTakenError
from haribiyori.slots.models import Slot

SELECT_REQUESTED_SLOT = (
    select(Slot.start, Clinic, Staff, Menu)
    .join_from(Slot, Clinic)
    .outerjoin(Staff, Staff.id == Slot.staff_id)
    .outerjoin(Menu, (Menu.id == bindparam("menu_id")) & (Menu.clinic_id == Clinic.id))
    .where(Slot.id == bindparam("slot_id"), Clinic.is_listed)
)


def find_repeated_booking(
    bookings: Sequence[BookingSummary], *, idempotency_key: UUID, request_hash: str
) -> BookingSummary | None:
    repeated = next(
        (booking for booking in bookings if booking.idempotency_key == idempotency_key), None
    )
    if repeated and repeated.request_hash != request_hash:
        raise IdempotencyKeyReusedError(
            f"Idempotency-Key {idempotency_key} was used with a different request"
        )
    return repeated


async def resolve_request(
    session: AsyncSession, request: BookingRequest
) -> tuple[RequestedTime, Menu]:
    parameters = {"slot_id": request.slot_id, "menu_id": request.menu_id}
    row = (await session.execute(SELECT_REQUESTED_SLOT, parameters)).one_or_none()
    if row is None:
        raise NotFoundError("Slot", request.slot_id)
    start, clinic, staff, menu = row
    if menu is None:
        raise NotFoundError("Menu", request.menu_id)
    if menu.is_archived:
        raise MenuUnavailableError(f"Menu {menu.id} is archived")
    if request.expected_start and request.expected_start != start:
        raise SlotTakenError(f"Slot {request.slot_id} has moved to {start.isoformat()}")
    if start < get_now() + MIN_LEAD_TIME:
        raise SlotTooSoonError(f"Slot {request.slot_id} starts in less than {MIN_LEAD_TIME}")

    time = RequestedTime(
        clinic=clinic,
        slot_id=request.slot_id,
        staff=staff,
        staff_preference=request.staff_preference,
        start=start,
        end=start + timedelta(minutes=menu.minutes),
    )
    return time, menu


async def allocate_slots(
    session: AsyncSession, *, time: RequestedTime, replaced_booking: Booking | None
) -> list[Slot]:
    """Lock and choose the slots for `time`, after cancelling `replaced_booking`."""
    if replaced_booking is None:
        return choose_slots(time, await lock_candidate_slots(session, time))

    require_status(replaced_booking, *ACTIVE_STATUSES)
    require_not_started(replaced_booking)
    if replaced_booking.clinic_id != time.clinic.id:
        raise InvalidRequestError({"slotId": "The slot belongs to another clinic than the booking"})
    replaced_slot_ids = await list_occupied_slot_ids(session, replaced_booking.id)
    slots = await lock_candidate_slots(session, time, extra_slot_ids=replaced_slot_ids)
    await cancel_bookings(session, [replaced_booking], CancelReason.CHANGED)
    return choose_slots(time, slots)


async def carry_over_visit(
    session: AsyncSession, *, booking: Booking, replaced_booking: Booking, request: BookingRequest
) -> None:
    booking.visit_id = replaced_booking.visit_id
    booking.revision = replaced_booking.revision + 1
    if request.note is None:
        booking.note = replaced_booking.note
    if replaced_booking.coupon_id and "coupon_id" not in request.model_fields_set:
        with suppress(CouponUnavailableError):
            await apply_coupon(session, booking=booking, coupon_id=replaced_booking.coupon_id)
    await session.execute(
        update(Questionnaire)
        .where(Questionnaire.booking_id == replaced_booking.id)
        .values(booking_id=booking.id)
    )


async def create_booking(
    session: AsyncSession,
    *,
    locked_user: User,
    request: BookingRequest,
    idempotency_key: UUID,
    replaced_booking_id: UUID | None = None,
) -> Booking:
    user_id = locked_user.id
    request_hash = compute_keyed_hash(
        replaced_booking_id, request.model_dump_json(exclude_unset=True)
    )
    prior_bookings = await list_prior_bookings(
        session, user_id=user_id, idempotency_key=idempotency_key
    )
    repeated_booking = find_repeated_booking(
        prior_bookings, idempotency_key=idempotency_key, request_hash=request_hash
    )
    if repeated_booking:
        return await get_booking(session, repeated_booking.id)

    replaced_booking = None
    if replaced_booking_id:
        replaced_booking = await get_patient_booking(
            session, user_id=user_id, booking_id=replaced_booking_id
        )
    time, menu = await resolve_request(session, request)
    slots = await allocate_slots(session, time=time, replaced_booking=replaced_booking)
    kept_bookings = [prior for prior in prior_bookings if prior.id != replaced_booking_id]
    enforce_patient_limits(kept_bookings, time)

    booking = Booking(
        visit_id=uuid4(),
        patient=locked_user,
        clinic=time.clinic,
        staff=await session.get(Staff, slots[0].staff_id) if slots[0].staff_id else None,
        questionnaire=replaced_booking.questionnaire if replaced_booking else None,
        staff_preference=request.staff_preference,
        slot_id=slots[0].id,
        start=time.start,
        end=time.end,
        menu_id=menu.id,
        menu_name=menu.name,
        price_yen=menu.price_yen,
        note=request.note or "",
        status=BookingStatus.CONFIRMED if time.clinic.auto_confirm else BookingStatus.REQUESTED,
        idempotency_key=idempotency_key,
        request_hash=request_hash,
    )
    session.add(booking)
    await session.flush()
    await occupy_slots(session, booking, slots)
    if request.coupon_id:
        await apply_coupon(session, booking=booking, coupon_id=request.coupon_id)
    if replaced_booking:
        await carry_over_visit(
            session, booking=booking, replaced_booking=replaced_booking, request=request
        )
    if request.expected_total_yen not in (None, booking.total_yen):
        raise PriceChangedError(
            f"totalYen is {booking.total_yen}; expectedTotalYen is {request.expected_total_yen}"
        )
    notify_clinic(session, booking, EventType.BOOKING_CREATED)
    return booking
