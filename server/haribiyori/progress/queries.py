from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from haribiyori.errors import NotFoundError
from haribiyori.pagination import Item, Page, PageParameters, fetch_page
from haribiyori.progress.models import ProgressReport

SELECT_REPORTS = select(ProgressReport).options(joinedload(ProgressReport.patient, innerjoin=True))


async def list_reports(
    session: AsyncSession,
    *,
    user_id: UUID | None,
    clinic_id: UUID | None,
    item_schema: type[Item],
    page: PageParameters,
) -> Page[Item]:
    """List reports, latest first. One of `user_id` and `clinic_id` must be the caller's own."""
    statement = SELECT_REPORTS
    if user_id:
        statement = statement.where(ProgressReport.user_id == user_id)
    if clinic_id:
        statement = statement.where(ProgressReport.clinic_id == clinic_id)
    return await fetch_page(
        session,
        statement,
        item_schema=item_schema,
        order_by=[ProgressReport.created_at, ProgressReport.id],
        descending=True,
        page=page,
    )


async def get_clinic_report(
    session: AsyncSession, *, clinic_id: UUID, report_id: UUID
) -> ProgressReport:
    report = await session.scalar(SELECT_REPORTS.filter_by(id=report_id, clinic_id=clinic_id))
    if report is None:
        raise NotFoundError("ProgressReport", report_id)
    return report
