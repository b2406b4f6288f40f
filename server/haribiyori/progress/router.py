from typing import Annotated

from fastapi import APIRouter, Query

from haribiyori.accounts.dependencies import CurrentUser
from haribiyori.dependencies import Session
from haribiyori.errors import describe_errors
from haribiyori.pagination import Page
from haribiyori.progress import queries, service
from haribiyori.progress.errors import ProgressAlreadySentError, ProgressDisabledError
from haribiyori.progress.schemas import (
    ProgressReportListParameters,
    ProgressReportRead,
    ProgressReportRequest,
)

router = APIRouter(prefix="/progress-reports")


@router.get("")
async def list_progress_reports(
    session: Session, user: CurrentUser, query: Annotated[ProgressReportListParameters, Query()]
) -> Page[ProgressReportRead]:
    return await queries.list_reports(
        session,
        user_id=user.id,
        clinic_id=query.clinic_id,
        item_schema=ProgressReportRead,
        page=query,
    )


@router.post(
    "", status_code=201, responses=describe_errors(ProgressDisabledError, ProgressAlreadySentError)
)
async def create_progress_report(
    session: Session, user: CurrentUser, request: ProgressReportRequest
) -> ProgressReportRead:
    """One per clinic per day, in the clinic's time zone. Repeating today's report returns it."""
    report = await service.create_report(session, user_id=user.id, request=request)
    return ProgressReportRead.model_validate(report)
