from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, query_expression, relationship

from haribiyori.clinics.models import Clinic, ClinicResource, Staff
from haribiyori.database import Base
from haribiyori.media.urls import build_media_url, build_thumbnail_url


class PhotoLabel(StrEnum):
    BEFORE = "before"
    AFTER = "after"


class RecordPhoto(Base):
    __tablename__ = "record_photo"

    record_id: Mapped[UUID] = mapped_column(
        ForeignKey("treatment_record.id", ondelete="CASCADE"), primary_key=True
    )
    position: Mapped[int] = mapped_column(primary_key=True)
    media_id: Mapped[UUID] = mapped_column(ForeignKey("media.id"), index=True)
    label: Mapped[PhotoLabel]

    @property
    def url(self) -> str:
        return build_media_url(self.media_id)

    @property
    def thumbnail_url(self) -> str:
        return build_thumbnail_url(self.media_id)


class TreatmentRecord(ClinicResource):
    __tablename__ = "treatment_record"
    __table_args__ = (
        UniqueConstraint("clinic_id", "external_id"),
        Index(None, "user_id", "date"),
        Index(None, "clinic_id", "date"),
    )

    # The clinic keeps the record when the account is purged.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("user_account.id", ondelete="SET NULL"))
    # The chart that linked the patient when the record was written. It has no foreign key,
    # because a chart that is deleted and registered again shows its records again.
    link_external_id: Mapped[str]
    staff_id: Mapped[UUID] = mapped_column(ForeignKey("staff.id"))
    date: Mapped[datetime]
    methods: Mapped[list[str]]
    points: Mapped[list[str]]
    notes: Mapped[str]
    pain_before: Mapped[int | None]
    pain_after: Mapped[int | None]
    shared_at: Mapped[datetime | None]

    clinic: Mapped[Clinic] = relationship(lazy="raise")
    staff: Mapped[Staff] = relationship(lazy="raise")
    photos: Mapped[list[RecordPhoto]] = relationship(
        lazy="raise", order_by=RecordPhoto.position, viewonly=True
    )
    # Loaded by `queries.select_patient_records`.
    menu_id: Mapped[UUID | None] = query_expression()
