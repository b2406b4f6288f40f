from datetime import date
from enum import StrEnum

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, relationship

from haribiyori.accounts.models import User
from haribiyori.database import Base, ClinicForeignKey, CreationTime, PrimaryKey, UserForeignKey


class Symptom(StrEnum):
    STIFFNESS = "stiffness"
    HEADACHE = "headache"
    NUMBNESS = "numbness"
    POOR_SLEEP = "poor_sleep"
    FATIGUE = "fatigue"
    SWELLING = "swelling"


class ProgressReport(Base):
    __tablename__ = "progress_report"
    __table_args__ = (
        UniqueConstraint("user_id", "clinic_id", "report_date"),
        Index(None, "clinic_id", "created_at"),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserForeignKey]
    clinic_id: Mapped[ClinicForeignKey]
    # The day of `created_at` in the clinic's time zone.
    report_date: Mapped[date]
    pain: Mapped[int]
    symptoms: Mapped[list[str]]
    comment: Mapped[str]
    created_at: Mapped[CreationTime]

    patient: Mapped[User] = relationship(lazy="raise")
