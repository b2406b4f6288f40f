"""Finds the entries for which a time has opened, and notifies their patients."""

from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from haribiyori.accounts.models import User
from haribiyori.clock import get_now
from haribiyori.mail.formatting import format_date
from haribiyori.mail.service import queue_notice
from haribiyori.realtime.changes import ResourceName, queue_resource_change
from haribiyori.waitlist.mails import TIME_OPENED_MAIL
from haribiyori.waitlist.models import WaitlistEntry
from haribiyori.waitlist.queries import FITTING_STARTS, SELECT_ACTIVE_ENTRIES

BATCH_SIZE = 200

# The row lock and `notified_at` let exactly one of several concurrent workers notify.
LOCK_CHANGED_ENTRIES = (
    SELECT_ACTIVE_ENTRIES.add_columns(FITTING_STARTS)
    .join(WaitlistEntry.patient)
    .options(contains_eager(WaitlistEntry.patient))
    .where(
        User.is_active,
        WaitlistEntry.notified_at.is_(None),
        WaitlistEntry.offered_starts != FITTING_STARTS,
    )
    .limit(BATCH_SIZE)
    .with_for_update(of=WaitlistEntry, skip_locked=True)
)


def notify_patient(session: AsyncSession, entry: WaitlistEntry) -> None:
    entry.notified_at = get_now()
    values = {
        "clinic_name": entry.clinic.name,
        "date": format_date(entry.date, entry.patient.locale),
    }
    queue_notice(session, user=entry.patient, template=TIME_OPENED_MAIL, values=values)
    queue_resource_change(
        session, user_id=entry.user_id, resource=ResourceName.WAITLIST, resource_id=entry.id
    )


async def process_changed_entries(session: AsyncSession) -> bool:
    """Process one batch of entries whose times changed. Return True when more may be left."""
    rows = (await session.execute(LOCK_CHANGED_ENTRIES, {"now": get_now()})).all()
    for entry, fitting_starts in rows:
        if set(fitting_starts) - set(entry.offered_starts):
            notify_patient(session, entry)
        else:
            entry.offered_starts = list(fitting_starts)
    return len(rows) == BATCH_SIZE
