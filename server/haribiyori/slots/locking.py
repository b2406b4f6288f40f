from collections.abc import Sequence

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from haribiyori.slots.models import Slot

# Each transaction locks all its slots with one statement in id order, so two cannot deadlock.
LOCK_SLOTS = (
    select(Slot)
    .order_by(Slot.id)
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


async def lock_slots(session: AsyncSession, condition: ColumnElement[bool]) -> Sequence[Slot]:
    return (await session.scalars(LOCK_SLOTS.where(condition))).all()
