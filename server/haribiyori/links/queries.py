from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, with_expression

from haribiyori.links.models import Link
from haribiyori.links.schemas import ClinicLinkListParameters, ClinicLinkRead, LinkRead
from haribiyori.pagination import Page, PageParameters, fetch_page
from haribiyori.progress.models import ProgressReport

LAST_REPORT_AT = (
    select(func.max(ProgressReport.created_at))
    .where(ProgressReport.user_id == Link.user_id, ProgressReport.clinic_id == Link.clinic_id)
    .scalar_subquery()
)


async def find_active_link(session: AsyncSession, *, user_id: UUID, clinic_id: UUID) -> Link | None:
    statement = (
        select(Link)
        .where(Link.user_id == user_id, Link.clinic_id == clinic_id)
        .options(joinedload(Link.clinic, innerjoin=True))
    )
    return (await session.scalars(statement)).one_or_none()


async def list_patient_links(
    session: AsyncSession, *, user_id: UUID, page: PageParameters
) -> Page[LinkRead]:
    statement = (
        select(Link)
        .where(Link.user_id == user_id)
        .options(
            joinedload(Link.clinic, innerjoin=True),
            with_expression(Link.last_report_at, LAST_REPORT_AT),
        )
    )
    return await fetch_page(
        session, statement, item_schema=LinkRead, order_by=[Link.linked_at, Link.id], page=page
    )


async def list_clinic_links(
    session: AsyncSession, *, clinic_id: UUID, query: ClinicLinkListParameters
) -> Page[ClinicLinkRead]:
    statement = select(Link).where(Link.clinic_id == clinic_id).options(joinedload(Link.patient))
    if query.id:
        statement = statement.where(Link.id == query.id)
    return await fetch_page(
        session, statement, item_schema=ClinicLinkRead, order_by=[Link.external_id], page=query
    )
