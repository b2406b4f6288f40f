"""The ordered feed from which a records system learns what patients did."""

from operator import itemgetter
from uuid import UUID

from sqlalchemy import bindparam, insert, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from haribiyori.events.models import ClinicEvent, EventCounter, EventType
from haribiyori.events.schemas import EventRead
from haribiyori.pagination import Page, PageParameters, encode_cursor, fetch_page

SESSION_INFO_KEY = "clinic_events"

INCREMENT_COUNTER = (
    update(EventCounter)
    .where(EventCounter.clinic_id == bindparam("event_clinic_id"))
    .values(last_sequence=EventCounter.last_sequence + 1)
    .returning(EventCounter.last_sequence)
    .cte()
)
INSERT_EVENT = insert(ClinicEvent).values(
    clinic_id=bindparam("event_clinic_id"),
    sequence=select(INCREMENT_COUNTER.c.last_sequence).scalar_subquery(),
    type=bindparam("event_type"),
    resource_id=bindparam("event_resource_id"),
)


def queue_clinic_event(
    session: AsyncSession, *, clinic_id: UUID, event_type: EventType, resource_id: UUID
) -> None:
    session.info.setdefault(SESSION_INFO_KEY, []).append(
        {"event_clinic_id": clinic_id, "event_type": event_type, "event_resource_id": resource_id}
    )


async def insert_queued_clinic_events(session: AsyncSession) -> None:
    """Number and insert the queued events, as the last statements before the commit.

    The counter row stays locked until the commit, so events become visible in sequence order.
    Counters are locked last and in clinic order, so they cannot take part in a deadlock.
    """
    events = session.info.pop(SESSION_INFO_KEY, [])
    if not events:
        return
    await session.flush()
    connection = await session.connection()
    for event in sorted(events, key=itemgetter("event_clinic_id")):
        await connection.execute(INSERT_EVENT, event)


async def list_events(
    session: AsyncSession, *, clinic_id: UUID, page: PageParameters
) -> Page[EventRead]:
    events = await fetch_page(
        session,
        select(ClinicEvent).where(ClinicEvent.clinic_id == clinic_id),
        item_schema=EventRead,
        order_by=[ClinicEvent.sequence],
        page=page,
    )
    if events.items:
        events.next_cursor = encode_cursor([events.items[-1].sequence])
    else:
        events.next_cursor = page.cursor or encode_cursor([0])
    return events
