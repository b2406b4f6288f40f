"""Reads records with everything that their schemas show."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload, with_expression

from haribiyori.bookings.models import Booking, BookingStatus
from haribiyori.errors import NotFoundError
from haribiyori.pagination import Page, PageParameters, fetch_page
from haribiyori.records.models import TreatmentRecord
from haribiyori.records.schemas import ClinicRecordListParameters, ClinicRecordRead, RecordRead
from haribiyori.records.visibility import match_visible_record

# A record belongs to the nearest booking that starts within this time of its date.
MAX_BOOKING_OFFSET = timedelta(days=1)

SORT_KEY = (TreatmentRecord.date, TreatmentRecord.id)
SELECT_RECORDS = select(TreatmentRecord).options(
    joinedload(TreatmentRecord.staff, innerjoin=True), selectinload(TreatmentRecord.photos)
)

SELECT_BOOKED_MENU = (
    select(Booking.menu_id)
    .where(
        Booking.user_id == TreatmentRecord.user_id,
        Booking.clinic_id == TreatmentRecord.clinic_id,
        Booking.status != BookingStatus.CANCELLED,
    )
    .limit(1)
)
BOOKING_OFFSET = func.greatest(
    Booking.start - TreatmentRecord.date, TreatmentRecord.date - Booking.start
)
MENU_ID = func.coalesce(
    SELECT_BOOKED_MENU.where(BOOKING_OFFSET < MAX_BOOKING_OFFSET)
    .order_by(BOOKING_OFFSET)
    .scalar_subquery(),
    SELECT_BOOKED_MENU.order_by(Booking.start.desc()).scalar_subquery(),
)


def select_patient_records(user_id: UUID) -> Select[TreatmentRecord]:
    return SELECT_RECORDS.where(match_visible_record(user_id)).options(
        joinedload(TreatmentRecord.clinic, innerjoin=True),
        with_expression(TreatmentRecord.menu_id, MENU_ID),
    )


async def list_patient_records(
    session: AsyncSession, *, user_id: UUID, page: PageParameters
) -> Page[RecordRead]:
    return await fetch_page(
        session,
        select_patient_records(user_id),
        item_schema=RecordRead,
        order_by=SORT_KEY,
        descending=True,
        page=page,
    )


async def get_patient_record(
    session: AsyncSession, *, user_id: UUID, record_id: UUID
) -> TreatmentRecord:
    record = await session.scalar(
        select_patient_records(user_id).where(TreatmentRecord.id == record_id)
    )
    if record is None:
        raise NotFoundError("TreatmentRecord", record_id)
    return record


async def list_clinic_records(
    session: AsyncSession, *, clinic_id: UUID, query: ClinicRecordListParameters
) -> Page[ClinicRecordRead]:
    statement = SELECT_RECORDS.where(TreatmentRecord.clinic_id == clinic_id)
    if query.user_id:
        statement = statement.where(TreatmentRecord.user_id == query.user_id)
    return await fetch_page(
        session,
        statement,
        item_schema=ClinicRecordRead,
        order_by=SORT_KEY,
        descending=True,
        page=query,
    )


async def get_clinic_record(
    session: AsyncSession, *, clinic_id: UUID, external_id: str
) -> TreatmentRecord:
    statement = SELECT_RECORDS.filter_by(clinic_id=clinic_id, external_id=external_id)
    record = await session.scalar(statement, execution_options={"populate_existing": True})
    if record is None:
        raise NotFoundError("TreatmentRecord", external_id)
    return record
