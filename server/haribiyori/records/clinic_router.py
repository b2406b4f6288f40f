from typing import Annotated

from fastapi import APIRouter, Query

from haribiyori.clinics.dependencies import CurrentClinic, ExternalId
from haribiyori.dependencies import Session
from haribiyori.pagination import Page
from haribiyori.records import queries, service
from haribiyori.records.schemas import ClinicRecordListParameters, ClinicRecordRead, RecordWrite

router = APIRouter(prefix="/records")


@router.get("")
async def list_clinic_records(
    session: Session, clinic: CurrentClinic, query: Annotated[ClinicRecordListParameters, Query()]
) -> Page[ClinicRecordRead]:
    """Latest treatment first. Includes unshared records and those of purged accounts."""
    return await queries.list_clinic_records(session, clinic_id=clinic.id, query=query)


@router.get("/{externalId:path}")
async def get_clinic_record(
    session: Session, clinic: CurrentClinic, external_id: ExternalId
) -> ClinicRecordRead:
    record = await queries.get_clinic_record(session, clinic_id=clinic.id, external_id=external_id)
    return ClinicRecordRead.model_validate(record)


@router.put("/{externalId:path}")
async def put_record(
    session: Session, clinic: CurrentClinic, external_id: ExternalId, request: RecordWrite
) -> ClinicRecordRead:
    record = await service.put_record(
        session, clinic_id=clinic.id, external_id=external_id, request=request
    )
    return ClinicRecordRead.model_validate(record)


@router.delete("/{externalId:path}", status_code=204)
async def delete_record(session: Session, clinic: CurrentClinic, external_id: ExternalId) -> None:
    await service.delete_record(session, clinic_id=clinic.id, external_id=external_id)
