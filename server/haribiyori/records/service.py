"""A records system's writes to treatment records."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from haribiyori.clinics.external_ids import get_by_external_id, upsert_by_external_id
from haribiyori.clinics.models import Staff
from haribiyori.errors import InvalidRequestError
from haribiyori.links.queries import find_active_link
from haribiyori.media.service import require_clinic_media
from haribiyori.realtime.changes import ResourceName, queue_resource_change
from haribiyori.records.models import RecordPhoto, TreatmentRecord
from haribiyori.records.queries import get_clinic_record
from haribiyori.records.schemas import RecordPhotoWrite, RecordWrite


def get_reader_ids(record: TreatmentRecord | None) -> set[UUID]:
    """The patient that `record` is shared with, if any. An unshared record is never announced."""
    return {record.user_id} if record and record.shared_at and record.user_id else set()


def notify_apps(session: AsyncSession, *, user_ids: set[UUID], record_id: UUID) -> None:
    for user_id in user_ids:
        queue_resource_change(
            session, user_id=user_id, resource=ResourceName.RECORDS, resource_id=record_id
        )


async def build_record_values(
    session: AsyncSession, *, clinic_id: UUID, request: RecordWrite
) -> dict[str, object]:
    link = await find_active_link(session, user_id=request.user_id, clinic_id=clinic_id)
    if link is None:
        raise InvalidRequestError(
            {"userId": f"Patient {request.user_id} has no active link with this clinic"}
        )
    staff_id = await session.scalar(
        select(Staff.id).filter_by(clinic_id=clinic_id, external_id=request.staff_external_id)
    )
    if staff_id is None:
        raise InvalidRequestError(
            {"staffExternalId": f"Staff {request.staff_external_id} was not found"}
        )
    return {
        **request.model_dump(exclude={"staff_external_id", "photos"}),
        "link_external_id": link.external_id,
        "staff_id": staff_id,
    }


async def replace_photos(
    session: AsyncSession, record: TreatmentRecord, photos: list[RecordPhotoWrite]
) -> None:
    await require_clinic_media(
        session,
        clinic_id=record.clinic_id,
        media_ids=[photo.media_id for photo in photos],
        field_name="photos",
    )
    await session.execute(delete(RecordPhoto).where(RecordPhoto.record_id == record.id))
    session.add_all(
        RecordPhoto(record_id=record.id, position=position, **photo.model_dump())
        for position, photo in enumerate(photos)
    )


async def put_record(
    session: AsyncSession, *, clinic_id: UUID, external_id: str, request: RecordWrite
) -> TreatmentRecord:
    values = await build_record_values(session, clinic_id=clinic_id, request=request)
    previous_reader_ids = get_reader_ids(
        await session.scalar(
            select(TreatmentRecord).filter_by(clinic_id=clinic_id, external_id=external_id)
        )
    )
    record = await upsert_by_external_id(
        session, TreatmentRecord, clinic_id=clinic_id, external_id=external_id, values=values
    )
    await replace_photos(session, record, request.photos)
    notify_apps(session, user_ids=previous_reader_ids | get_reader_ids(record), record_id=record.id)
    return await get_clinic_record(session, clinic_id=clinic_id, external_id=external_id)


async def delete_record(session: AsyncSession, *, clinic_id: UUID, external_id: str) -> None:
    record = await get_by_external_id(
        session, TreatmentRecord, clinic_id=clinic_id, external_id=external_id
    )
    notify_apps(session, user_ids=get_reader_ids(record), record_id=record.id)
    await session.delete(record)
