"""A records system's reads and writes of its slots."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import Text, and_, bindparam, delete, func, select, tuple_
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.ext.asyncio import AsyncSession

from haribiyori.clinics.external_ids import get_by_external_id
from haribiyori.clinics.models import Staff
from haribiyori.clinics.service import lock_clinic
from haribiyori.clock import get_now
from haribiyori.errors import InvalidRequestError
from haribiyori.pagination import Page, PageParameters, fetch_page
from haribiyori.slots.errors import SlotOverlapError, SlotTakenError
from haribiyori.slots.locking import LOCK_SLOTS, lock_slots
from haribiyori.slots.models import Slot, SlotState
from haribiyori.slots.schemas import SlotRead, SlotWrite

PAST_SLOT_RETENTION = timedelta(days=2)
DELETION_BATCH_SIZE = 10_000
TAKEN_STATES = (SlotState.HELD, SlotState.BOOKED)

IS_IN_BATCH = and_(
    Slot.clinic_id == bindparam("clinic_id"),
    Slot.external_id.in_(select(func.unnest(bindparam("external_ids", type_=ARRAY(Text))))),
)
LOCK_BATCH = LOCK_SLOTS.with_only_columns(Slot.id).where(IS_IN_BATCH)
SELECT_BATCH = select(Slot).where(IS_IN_BATCH)
NEW_VALUES = {
    column: insert(Slot).excluded[column.key]
    for column in (Slot.staff_id, Slot.start, Slot.end, Slot.state)
}
UPSERT_SLOT = insert(Slot).on_conflict_do_update(
    index_elements=[Slot.clinic_id, Slot.external_id],
    set_=NEW_VALUES,
    where=and_(
        (Slot.state == SlotState.OPEN) | (Slot.state == SlotState.WITHDRAWN),
        # Most of a republished schedule is unchanged and needs no new row version.
        tuple_(*NEW_VALUES).is_distinct_from(tuple_(*NEW_VALUES.values())),
    ),
)


async def build_slot_rows(
    session: AsyncSession, clinic_id: UUID, items: Sequence[SlotWrite]
) -> list[dict[str, object]]:
    staff_rows = await session.execute(
        select(Staff.external_id, Staff.id).where(Staff.clinic_id == clinic_id, ~Staff.is_archived)
    )
    staff_ids = {row.external_id: row.id for row in staff_rows}
    for index, item in enumerate(items):
        if item.staff_external_id and item.staff_external_id not in staff_ids:
            raise InvalidRequestError(
                {f"items.{index}.staffExternalId": f"Staff {item.staff_external_id} was not found"}
            )
    return [
        {
            "clinic_id": clinic_id,
            "external_id": item.external_id,
            "staff_id": staff_ids.get(item.staff_external_id),
            "start": item.start,
            "end": item.start + timedelta(minutes=item.minutes),
        }
        for item in items
    ]


async def reject_overlapping_slots(session: AsyncSession, clinic_id: UUID) -> None:
    """Refuse overlapping slots of one practitioner: booking one would leave the other on offer."""
    slots = (
        select(
            Slot.external_id,
            Slot.start,
            func.lag(Slot.end)
            .over(partition_by=Slot.staff_id, order_by=Slot.start)
            .label("previous_end"),
            func.lag(Slot.external_id)
            .over(partition_by=Slot.staff_id, order_by=Slot.start)
            .label("previous_id"),
        )
        .where(
            Slot.clinic_id == clinic_id,
            Slot.staff_id.is_not(None),
            Slot.state != SlotState.WITHDRAWN,
            Slot.end > get_now(),
        )
        .subquery()
    )
    result = await session.execute(
        select(slots).where(slots.c.start < slots.c.previous_end).limit(1)
    )
    if overlap := result.first():
        raise SlotOverlapError(
            f"Slots {overlap.previous_id} and {overlap.external_id} of one practitioner overlap"
        )


async def put_slots(
    session: AsyncSession, *, clinic_id: UUID, items: Sequence[SlotWrite]
) -> list[Slot]:
    """Upsert `items` and return them as stored, in order. Held and booked slots do not change."""
    if not items:
        return []
    await lock_clinic(session, clinic_id)
    rows = await build_slot_rows(session, clinic_id, items)
    external_ids = [item.external_id for item in items]
    batch = {"clinic_id": clinic_id, "external_ids": external_ids}
    connection = await session.connection()
    await connection.execute(LOCK_BATCH, batch)
    await connection.execute(UPSERT_SLOT, rows)
    await reject_overlapping_slots(session, clinic_id)

    slots = await session.scalars(SELECT_BATCH, batch)
    slots_by_external_id = {slot.external_id: slot for slot in slots}
    return [slots_by_external_id[external_id] for external_id in external_ids]


async def list_slots(
    session: AsyncSession, *, clinic_id: UUID, page: PageParameters
) -> Page[SlotRead]:
    statement = select(Slot).where(Slot.clinic_id == clinic_id, Slot.state != SlotState.WITHDRAWN)
    return await fetch_page(
        session, statement, item_schema=SlotRead, order_by=[Slot.start, Slot.id], page=page
    )


async def withdraw_slot(session: AsyncSession, *, clinic_id: UUID, external_id: str) -> None:
    slot = await get_by_external_id(session, Slot, clinic_id=clinic_id, external_id=external_id)
    await lock_slots(session, Slot.id == slot.id)
    if slot.state in TAKEN_STATES:
        raise SlotTakenError(f"Slot {external_id} is {slot.state}; decline its booking first")
    slot.state = SlotState.WITHDRAWN


async def delete_past_slots(session: AsyncSession) -> bool:
    """Delete one batch, and return False when none is left. Bookings store their own times."""
    past_slot_ids = (
        select(Slot.id)
        .where(Slot.start < get_now() - PAST_SLOT_RETENTION)
        .order_by(Slot.start)
        .limit(DELETION_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    connection = await session.connection()
    result = await connection.execute(delete(Slot).where(Slot.id.in_(past_slot_ids)))
    return result.rowcount > 0
