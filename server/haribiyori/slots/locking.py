from collections.abc import Sequence

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from haribiyori.slots.models import Slot


async def lock_slots(session: AsyncSession, condition: ColumnElement[bool]) -> Sequence[Slot]:
    """Lock slots in id order. Call it once per transaction, so that two cannot deadlock."""
    statement = select(Slot).where(condition).order_by(Slot.id).with_for_update(key_share=True)
    return (await session.scalars(statement, execution_options={"populate_existing": True})).all()
