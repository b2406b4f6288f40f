"""Chooses, occupies and releases the slots of a booking."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime
from operator import attrgetter
from uuid import UUID

from sqlalchemy import Uuid, and_, any_, bindparam, delete, insert, select, update
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from haribiyori.bookings.models import Booking, BookingSlot, BookingStatus, StaffPreference
from haribiyori.clinics.models import Clinic, Staff
from haribiyori.slots.errors import SlotTakenError
from haribiyori.slots.locking import LOCK_SLOTS, lock_slots
from haribiyori.slots.models import Slot, SlotState

LOCK_CANDIDATE_SLOTS = LOCK_SLOTS.where(
    and_(
        Slot.clinic_id == bindparam("clinic_id"),
        Slot.start >= bindparam("start"),
        Slot.start < bindparam("end"),
    )
    | (Slot.id == any_(bindparam("extra_slot_ids", type_=ARRAY(Uuid))))
)
UPDATE_SLOT_STATES = (
    update(Slot)
    .where(Slot.id == any_(bindparam("slot_ids", type_=ARRAY(Uuid))))
    .values(state=bindparam("new_state"))
    .returning(Slot.id)
    .cte()
)
OCCUPY_SLOTS = insert(BookingSlot).from_select(
    [BookingSlot.slot_id, BookingSlot.booking_id],
    select(UPDATE_SLOT_STATES.c.id, bindparam("new_booking_id", type_=Uuid)),
)


@dataclass(frozen=True)
class RequestedTime:
    """The time range that a patient asks for, and the practitioners who may take it."""

    clinic: Clinic
    slot_id: UUID
    staff: Staff | None
    staff_preference: StaffPreference
    start: datetime
    end: datetime

    def accepts_staff(self, staff_id: UUID | None) -> bool:
        match self.staff_preference:
            case StaffPreference.NAMED:
                return staff_id == (self.staff.id if self.staff else None)
            case StaffPreference.FEMALE:
                return staff_id in self.clinic.female_staff_ids
            case StaffPreference.ANY:
                return True


async def lock_candidate_slots(
    session: AsyncSession, time: RequestedTime, *, extra_slot_ids: Sequence[UUID] = ()
) -> Sequence[Slot]:
    """Lock the slots that start during `time`, together with `extra_slot_ids`."""
    parameters = {
        "clinic_id": time.clinic.id,
        "start": time.start,
        "end": time.end,
        "extra_slot_ids": extra_slot_ids,
    }
    return (await session.scalars(LOCK_CANDIDATE_SLOTS, parameters)).all()


def find_consecutive_slots(
    first_slot: Slot, open_slots: Sequence[Slot], end: datetime
) -> list[Slot] | None:
    """Extend `first_slot` with slots of its practitioner up to `end`. Return None at a gap."""
    slots = [first_slot]
    for slot in sorted(open_slots, key=attrgetter("start")):
        covered_until = slots[-1].end
        is_next = slot.staff_id == first_slot.staff_id and slot.start <= covered_until < slot.end
        if is_next and covered_until < end:
            slots.append(slot)
    return slots if slots[-1].end >= end else None


def choose_slots(time: RequestedTime, locked_slots: Sequence[Slot]) -> list[Slot]:
    """Return slots that cover `time`, preferring the slot that the patient tapped."""
    open_slots = [
        slot
        for slot in locked_slots
        if slot.state is SlotState.OPEN and time.accepts_staff(slot.staff_id)
    ]
    first_slots = [slot for slot in open_slots if slot.start == time.start]
    for first_slot in sorted(first_slots, key=lambda slot: slot.id != time.slot_id):
        if slots := find_consecutive_slots(first_slot, open_slots, time.end):
            return slots
    raise SlotTakenError(f"Slot {time.slot_id} is not open until {time.end.isoformat()}")


async def occupy_slots(
    session: AsyncSession, booking: Booking, locked_slots: Sequence[Slot]
) -> None:
    """`booking` must be flushed. The `state` attribute of `locked_slots` is not refreshed."""
    is_confirmed = booking.status is BookingStatus.CONFIRMED
    parameters = {
        "new_booking_id": booking.id,
        "slot_ids": [slot.id for slot in locked_slots],
        "new_state": SlotState.BOOKED if is_confirmed else SlotState.HELD,
    }
    connection = await session.connection()
    await connection.execute(OCCUPY_SLOTS, parameters)


async def list_occupied_slot_ids(session: AsyncSession, booking_id: UUID) -> Sequence[UUID]:
    statement = select(BookingSlot.slot_id).where(BookingSlot.booking_id == booking_id)
    return (await session.scalars(statement)).all()


async def release_slots(session: AsyncSession, booking_ids: Collection[UUID]) -> None:
    slot_ids = await session.scalars(
        delete(BookingSlot)
        .where(BookingSlot.booking_id.in_(booking_ids))
        .returning(BookingSlot.slot_id)
    )
    for slot in await lock_slots(session, Slot.id.in_(slot_ids.all())):
        slot.state = SlotState.OPEN
