from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from haribiyori.clinics.dependencies import CurrentClinic
from haribiyori.dependencies import Session
from haribiyori.pagination import Page
from haribiyori.progress import queries
from haribiyori.progress.schemas import ClinicProgressReportListParameters, ClinicProgressReportRead

router = APIRouter(prefix="/progress-reports")


@router.get("")
async def list_clinic_progress_reports(
    session: Session,
    clinic: CurrentClinic,
    query: Annotated[ClinicProgressReportListParameters, Query()],
) -> Page[ClinicProgressReportRead]:
    return await queries.list_reports(
        session,
        user_id=query.user_id,
        clinic_id=clinic.id,
        item_schema=ClinicProgressReportRead,
        page=query,
    )


@router.get("/{id}")
async def get_clinic_progress_report(
    session: Session, clinic: CurrentClinic, id: UUID
) -> ClinicProgressReportRead:
    report = await queries.get_clinic_report(session, clinic_id=clinic.id, report_id=id)
    return ClinicProgressReportRead.model_validate(report)
