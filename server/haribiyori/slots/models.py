from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from haribiyori.clinics.models import ClinicResource


class SlotState(StrEnum):
    OPEN = "open"
    HELD = "held"
    BOOKED = "booked"
    # The row stays, so a patient who still sees the time gets `slot_taken` and not a 404.
    WITHDRAWN = "withdrawn"


class Slot(ClinicResource):
    __tablename__ = "slot"
    __table_args__ = (
        UniqueConstraint("clinic_id", "external_id"),
        CheckConstraint('start < "end"', name="start_before_end"),
        Index(None, "clinic_id", "start"),
        Index(None, "start", "clinic_id"),
        Index(
            "ix_slot_open",
            "clinic_id",
            "start",
            postgresql_include=["end", "staff_id", "id"],
            postgresql_where=text("state = 'open'"),
        ),
    )

    staff_id: Mapped[UUID | None] = mapped_column(ForeignKey("staff.id"))
    start: Mapped[datetime]
    end: Mapped[datetime]
    state: Mapped[SlotState] = mapped_column(default=SlotState.OPEN)

    @property
    def minutes(self) -> int:
        return (self.end - self.start) // timedelta(minutes=1)
