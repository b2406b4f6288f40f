"""Account deletion: deactivation at once, and a purge of the stored data later."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from haribiyori.accounts.locking import lock_user
from haribiyori.accounts.models import User
from haribiyori.accounts.tokens import revoke_user_sign_ins
from haribiyori.bookings.models import ACTIVE_STATUSES, Booking, CancelReason
from haribiyori.bookings.transitions import cancel_bookings
from haribiyori.chat.models import ChatThread
from haribiyori.clock import get_now
from haribiyori.coupons.models import Coupon
from haribiyori.events.models import EventType
from haribiyori.events.service import queue_clinic_event
from haribiyori.links.models import Link
from haribiyori.links.service import delete_user_links
from haribiyori.media.cleanup import delete_user_media
from haribiyori.progress.models import ProgressReport
from haribiyori.records.models import TreatmentRecord
from haribiyori.waitlist.models import WaitlistEntry

PURGE_DELAY = timedelta(days=7)


async def delete_account(session: AsyncSession, *, user_id: UUID) -> None:
    user = await lock_user(session, user_id)
    if not user.is_active:
        return
    await notify_clinics(session, user_id=user_id)
    await delete_user_links(session, user=user)
    await session.execute(delete(WaitlistEntry).where(WaitlistEntry.user_id == user_id))
    await cancel_upcoming_bookings(session, user_id=user_id)
    await revoke_user_sign_ins(session, user_id=user_id)
    user.is_active = False
    user.deletion_requested_at = get_now()


async def notify_clinics(session: AsyncSession, *, user_id: UUID) -> None:
    """Queue `patient.deleted` for each clinic that has seen the patient's id."""
    statement = union(
        *(
            select(model.clinic_id).where(model.user_id == user_id)
            for model in (Booking, Link, TreatmentRecord, ProgressReport, Coupon)
        ),
        select(ChatThread.clinic_id).where(
            ChatThread.user_id == user_id, ChatThread.last_message_at.is_not(None)
        ),
    )
    for clinic_id in await session.scalars(statement):
        queue_clinic_event(
            session, clinic_id=clinic_id, event_type=EventType.PATIENT_DELETED, resource_id=user_id
        )


async def cancel_upcoming_bookings(session: AsyncSession, *, user_id: UUID) -> None:
    bookings = await session.scalars(
        select(Booking).where(
            Booking.user_id == user_id,
            Booking.status.in_(ACTIVE_STATUSES),
            Booking.start > get_now(),
        )
    )
    # One call locks the slots of all bookings in id order, which rules out a deadlock.
    await cancel_bookings(session, bookings.all(), CancelReason.PATIENT)


async def purge_next_account(session: AsyncSession) -> bool:
    """Purge one account that was deleted `PURGE_DELAY` ago. Return False when none is left."""
    user_id = await session.scalar(
        select(User.id)
        .where(~User.is_active, User.deletion_requested_at <= get_now() - PURGE_DELAY)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if user_id is None:
        return False
    await delete_user_media(session, user_id=user_id)
    # Foreign keys delete the other rows and detach the clinics' treatment records.
    await session.execute(delete(User).where(User.id == user_id))
    return True
