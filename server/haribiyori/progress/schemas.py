from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from haribiyori.accounts.schemas import PatientSummary
from haribiyori.choices import OpenChoices
from haribiyori.pagination import PageParameters
from haribiyori.progress.models import Symptom
from haribiyori.schemas import PainScore, Schema, Text


class ProgressReportRequest(Schema):
    clinic_id: UUID
    pain: PainScore
    symptoms: OpenChoices[Symptom] = Field(default=[])
    comment: Text = Field(default="", max_length=1000)


class ProgressReportListParameters(PageParameters):
    clinic_id: UUID | None = None


class ClinicProgressReportListParameters(PageParameters):
    user_id: UUID | None = None


class ProgressReportRead(Schema):
    id: UUID
    user_id: UUID
    clinic_id: UUID
    pain: int
    symptoms: list[Symptom | str]
    comment: str
    report_date: date = Field(description="The day of `createdAt` in the clinic's time zone.")
    created_at: datetime


class ClinicProgressReportRead(ProgressReportRead):
    patient: PatientSummary
