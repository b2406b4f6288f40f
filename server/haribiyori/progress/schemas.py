from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from haribiyori.accounts.schemas import PatientSummary
from haribiyori.pagination import PageParameters
from haribiyori.progress.models import Symptom
from haribiyori.schemas import PainScore, Schema, Text


def normalize_symptoms(symptoms: list[Symptom]) -> list[Symptom]:
    """Remove duplicates and apply the order of `Symptom`."""
    return [symptom for symptom in Symptom if symptom in symptoms]


Symptoms = Annotated[list[Symptom], Field(max_length=20), AfterValidator(normalize_symptoms)]


class ProgressReportRequest(Schema):
    clinic_id: UUID
    pain: PainScore
    symptoms: Symptoms = Field(default=[])
    comment: Text = Field(default="", max_length=1000)


class ProgressReportListParameters(PageParameters):
    clinic_id: UUID | None = None


class ClinicProgressReportListParameters(PageParameters):
    user_id: UUID | None = None


class ProgressReportRead(Schema):
    id: UUID
    clinic_id: UUID
    pain: int
    symptoms: list[Symptom]
    comment: str
    report_date: date = Field(description="The day of `createdAt` in the clinic's time zone.")
    created_at: datetime


class ClinicProgressReportRead(ProgressReportRead):
    user_id: UUID
    patient: PatientSummary
