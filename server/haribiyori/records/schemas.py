from datetime import datetime
from uuid import UUID

from pydantic import Field

from haribiyori.clinics.schemas import ClinicSummary, IgnoredField, ResourceWrite, StaffSummary
from haribiyori.pagination import PageParameters
from haribiyori.records.models import PhotoLabel
from haribiyori.schemas import Label, PainScore, Schema, Text, Timestamp


class RecordPhotoWrite(Schema):
    media_id: UUID
    label: PhotoLabel


class RecordPhotoRead(RecordPhotoWrite):
    url: str
    thumbnail_url: str


class RecordWrite(ResourceWrite):
    user_id: UUID = Field(description="The patient of an active link.")
    staff_external_id: Label
    staff_id: IgnoredField = None
    date: Timestamp
    methods: list[Label] = Field(default=[], max_length=20)
    points: list[Label] = Field(default=[], max_length=100)
    notes: Text = Field(default="", max_length=5000)
    photos: list[RecordPhotoWrite] = Field(default=[], max_length=20)
    pain_before: PainScore | None = None
    pain_after: PainScore | None = None
    shared_at: Timestamp | None = Field(
        default=None, description="Any value shares the record at once; null unshares it."
    )


class ClinicRecordListParameters(PageParameters):
    user_id: UUID | None = None


class RecordFields(Schema):
    id: UUID
    clinic_id: UUID
    staff_id: UUID
    staff: StaffSummary
    date: datetime
    methods: list[str]
    points: list[str]
    notes: str
    photos: list[RecordPhotoRead]
    pain_before: int | None
    pain_after: int | None


class RecordRead(RecordFields):
    user_id: UUID
    clinic: ClinicSummary
    shared_at: datetime
    menu_id: UUID | None = Field(
        description="The menu of the booking for this treatment, else of the patient's last "
        "booking at the clinic."
    )


class ClinicRecordRead(RecordFields):
    external_id: str
    link_external_id: str
    user_id: UUID | None = Field(description="Null once the account is purged.")
    shared_at: datetime | None
