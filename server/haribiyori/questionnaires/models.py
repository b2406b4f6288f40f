from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from haribiyori.database import Base, CreationTime, PrimaryKey, UserForeignKey


class VisitPurpose(StrEnum):
    ILLNESS = "illness"
    UPKEEP_BEAUTY = "upkeep_beauty"
    SPORTS = "sports"


class Questionnaire(Base):
    """A sent questionnaire. Drafts stay on the phone."""

    __tablename__ = "questionnaire"
    __table_args__ = (CheckConstraint("pain BETWEEN 0 AND 10", name="pain_range"),)

    id: Mapped[PrimaryKey]
    booking_id: Mapped[UUID] = mapped_column(
        ForeignKey("booking.id", ondelete="CASCADE"), unique=True
    )
    user_id: Mapped[UserForeignKey] = mapped_column(index=True)
    purpose: Mapped[VisitPurpose]
    answers: Mapped[dict[str, Any]]
    pain: Mapped[int]
    body_areas: Mapped[list[str]]
    sent_at: Mapped[CreationTime]
