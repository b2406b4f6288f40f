from enum import StrEnum
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from haribiyori.database import Base, ClinicForeignKey, CreationTime


class EventType(StrEnum):
    BOOKING_CREATED = "booking.created"
    BOOKING_CANCELLED = "booking.cancelled"
    QUESTIONNAIRE_SENT = "questionnaire.sent"
    MESSAGE_SENT = "message.sent"
    PROGRESS_REPORT_SENT = "progress_report.sent"
    LINK_ACTIVATED = "link.activated"
    PATIENT_DELETED = "patient.deleted"


class EventCounter(Base):
    __tablename__ = "event_counter"

    clinic_id: Mapped[ClinicForeignKey] = mapped_column(primary_key=True)
    last_sequence: Mapped[int] = mapped_column(default=0)


class ClinicEvent(Base):
    """Holds ids only, so it needs no purge when an account is deleted."""

    __tablename__ = "clinic_event"

    clinic_id: Mapped[ClinicForeignKey] = mapped_column(primary_key=True)
    sequence: Mapped[int] = mapped_column(primary_key=True)
    type: Mapped[EventType]
    resource_id: Mapped[UUID]
    created_at: Mapped[CreationTime]
