from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from haribiyori.accounts.locking import lock_active_user
from haribiyori.clock import get_today
from haribiyori.errors import NotFoundError
from haribiyori.events.models import EventType
from haribiyori.events.service import queue_clinic_event
from haribiyori.links.queries import find_active_link
from haribiyori.progress.errors import ProgressAlreadySentError, ProgressDisabledError
from haribiyori.progress.models import ProgressReport
from haribiyori.progress.schemas import ProgressReportRequest
from haribiyori.realtime.changes import ResourceName, queue_resource_change


async def create_report(
    session: AsyncSession, *, user_id: UUID, request: ProgressReportRequest
) -> ProgressReport:
    await lock_active_user(session, user_id)
    link = await find_active_link(session, user_id=user_id, clinic_id=request.clinic_id)
    if link is None:
        raise NotFoundError("Link with clinic", request.clinic_id)

    report_date = get_today(link.clinic.time_zone)
    existing_report = await session.scalar(
        select(ProgressReport).filter_by(
            user_id=user_id, clinic_id=link.clinic_id, report_date=report_date
        )
    )
    if existing_report is not None:
        is_retry = ProgressReportRequest.model_validate(existing_report) == request
        if is_retry:
            return existing_report
        raise ProgressAlreadySentError(f"Clinic {link.clinic_id} has a report for {report_date}")
    if not link.progress_enabled:
        raise ProgressDisabledError(f"progressEnabled is false for link {link.id}")

    report = ProgressReport(user_id=user_id, report_date=report_date, **request.model_dump())
    session.add(report)
    await session.flush()
    queue_clinic_event(
        session,
        clinic_id=link.clinic_id,
        event_type=EventType.PROGRESS_REPORT_SENT,
        resource_id=report.id,
    )
    queue_resource_change(
        session, user_id=user_id, resource=ResourceName.LINKS, resource_id=link.id
    )
    return report
