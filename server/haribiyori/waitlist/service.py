"""Creates, lists and ends waitlist entries."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from haribiyori.accounts.locking import lock_active_user
from haribiyori.clinics.models import Menu, Staff
from haribiyori.clinics.service import get_listed_clinic
from haribiyori.clock import get_now, get_today
from haribiyori.errors import InvalidRequestError, NotFoundError
from haribiyori.pagination import Page, PageParameters, fetch_page
from haribiyori.slots.availability import VISIBLE_DAY_COUNT
from haribiyori.waitlist.errors import WaitlistLimitExceededError
from haribiyori.waitlist.models import WaitlistEntry
from haribiyori.waitlist.queries import FITTING_STARTS, SELECT_ACTIVE_ENTRIES
from haribiyori.waitlist.schemas import WaitlistEntryRead, WaitlistRequest

MAX_ACTIVE_ENTRY_COUNT = 10


async def list_entries(
    session: AsyncSession, *, user_id: UUID, page: PageParameters
) -> Page[WaitlistEntryRead]:
    return await fetch_page(
        session,
        SELECT_ACTIVE_ENTRIES.where(WaitlistEntry.user_id == user_id).params(now=get_now()),
        item_schema=WaitlistEntryRead,
        order_by=[WaitlistEntry.date, WaitlistEntry.id],
        page=page,
    )


async def require_offered(
    session: AsyncSession, model: type[Menu | Staff], *, clinic_id: UUID, resource_id: UUID
) -> None:
    statement = select(model.id).filter_by(id=resource_id, clinic_id=clinic_id, is_archived=False)
    if await session.scalar(statement) is None:
        raise NotFoundError(model.__name__, resource_id)


async def validate_request(session: AsyncSession, request: WaitlistRequest) -> None:
    clinic = await get_listed_clinic(session, request.clinic_id)
    today = get_today(clinic.time_zone)
    if not 0 <= (request.date - today).days < VISIBLE_DAY_COUNT:
        raise InvalidRequestError({"date": f"Not one of the {VISIBLE_DAY_COUNT} days from {today}"})
    await require_offered(session, Menu, clinic_id=clinic.id, resource_id=request.menu_id)
    if request.staff_id:
        await require_offered(session, Staff, clinic_id=clinic.id, resource_id=request.staff_id)


async def enforce_entry_limit(session: AsyncSession, user_id: UUID) -> None:
    entries = SELECT_ACTIVE_ENTRIES.where(WaitlistEntry.user_id == user_id).subquery()
    result = await session.scalars(select(func.count()).select_from(entries), {"now": get_now()})
    entry_count = result.one()
    if entry_count >= MAX_ACTIVE_ENTRY_COUNT:
        raise WaitlistLimitExceededError(f"The patient has {entry_count} waitlist entries")


async def create_entry(
    session: AsyncSession, *, user_id: UUID, request: WaitlistRequest
) -> WaitlistEntry:
    await lock_active_user(session, user_id)
    await validate_request(session, request)
    values = {"user_id": user_id, **request.model_dump()}
    await session.execute(delete(WaitlistEntry).filter_by(**values))
    await enforce_entry_limit(session, user_id)

    entry = WaitlistEntry(**values)
    session.add(entry)
    await session.flush()
    result = await session.execute(
        SELECT_ACTIVE_ENTRIES.add_columns(FITTING_STARTS).where(WaitlistEntry.id == entry.id),
        {"now": entry.created_at},
        execution_options={"populate_existing": True},
    )
    row = result.one_or_none()
    if row is None:
        # The day ended, or a part of the request was withdrawn, after `validate_request`.
        raise NotFoundError("WaitlistEntry", entry.id)
    _, entry.offered_starts = row
    return entry


async def lock_entry(session: AsyncSession, *, user_id: UUID, entry_id: UUID) -> WaitlistEntry:
    statement = select(WaitlistEntry).filter_by(id=entry_id, user_id=user_id).with_for_update()
    entry = await session.scalar(statement)
    if entry is None:
        raise NotFoundError("WaitlistEntry", entry_id)
    return entry


async def acknowledge_entry(session: AsyncSession, *, user_id: UUID, entry_id: UUID) -> None:
    entry = await lock_entry(session, user_id=user_id, entry_id=entry_id)
    entry.is_acknowledged = entry.notified_at is not None


async def delete_entry(session: AsyncSession, *, user_id: UUID, entry_id: UUID) -> None:
    await session.delete(await lock_entry(session, user_id=user_id, entry_id=entry_id))


async def delete_past_entries(session: AsyncSession) -> None:
    # The day before yesterday in UTC has ended in every time zone.
    yesterday = get_now().date() - timedelta(days=1)
    await session.execute(delete(WaitlistEntry).where(WaitlistEntry.date < yesterday))
