import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from haribiyori.clinics.schemas import ClinicSummary, MenuRead, StaffSummary
from haribiyori.schemas import Schema


class WaitlistRequest(Schema):
    clinic_id: UUID
    date: datetime.date = Field(description="One of the 14 bookable days, in the clinic's zone.")
    menu_id: UUID
    staff_id: UUID | None = None
    female: bool = Field(default=False, description="Wait for any female practitioner.")

    @model_validator(mode="after")
    def validate_practitioner(self) -> Self:
        if self.staff_id and self.female:
            raise ValueError("staffId and female cannot be given together")
        return self


class WaitlistEntryRead(WaitlistRequest):
    id: UUID
    clinic: ClinicSummary
    menu: MenuRead
    staff: StaffSummary | None
    notified_at: datetime.datetime | None = Field(description="When a fitting time opened.")
    is_acknowledged: bool
