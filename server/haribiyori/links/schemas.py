from datetime import datetime
from uuid import UUID

from pydantic import Field

from haribiyori.accounts.schemas import BirthYear, Email, PatientSummary
from haribiyori.clinics.schemas import ClinicSummary, ResourceWrite
from haribiyori.links.models import LinkStatus
from haribiyori.pagination import PageParameters
from haribiyori.schemas import Schema


class LinkWrite(ResourceWrite):
    email: Email
    birth_year: BirthYear
    progress_enabled: bool = False
    progress_interval_days: int = Field(default=7, ge=1, le=365)


class ClinicLinkListParameters(PageParameters):
    id: UUID | None = Field(default=None, description="The `resourceId` of `link.activated`.")


class LinkFields(Schema):
    id: UUID
    clinic_id: UUID
    progress_enabled: bool
    progress_interval_days: int


class LinkRead(LinkFields):
    user_id: UUID
    clinic: ClinicSummary
    linked_at: datetime
    last_report_at: datetime | None
    next_report_due_at: datetime | None = Field(description="Null while reporting is off.")


class ClinicLinkRead(LinkFields):
    external_id: str
    status: LinkStatus
    user_id: UUID | None
    patient: PatientSummary | None
    linked_at: datetime | None
