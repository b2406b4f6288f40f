from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, query_expression, relationship

from haribiyori.accounts.models import User
from haribiyori.clinics.models import Clinic, ClinicResource


class LinkStatus(StrEnum):
    PENDING = "pending"
    ACTIVE = "active"


class Link(ClinicResource):
    """One patient chart of a records system, and the account that it matches."""

    __tablename__ = "link"
    __table_args__ = (
        UniqueConstraint("clinic_id", "external_id"),
        UniqueConstraint("user_id", "clinic_id"),
        CheckConstraint("(user_id IS NULL) = (linked_at IS NULL)", name="linked_at"),
    )

    # Clinics also register people who never sign up, so the address itself is not stored.
    email_hash: Mapped[str] = mapped_column(index=True)
    birth_year: Mapped[int]

    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("user_account.id", ondelete="CASCADE"))
    linked_at: Mapped[datetime | None]
    # Every e-mail that the account has had while linked. The chart may hold any of them.
    account_email_hashes: Mapped[list[str]] = mapped_column(default=list)

    progress_enabled_at: Mapped[datetime | None]
    progress_interval_days: Mapped[int]

    patient: Mapped[User | None] = relationship(lazy="raise")
    clinic: Mapped[Clinic] = relationship(lazy="raise")
    # Loaded by `queries.list_patient_links`.
    last_report_at: Mapped[datetime | None] = query_expression()

    @property
    def status(self) -> LinkStatus:
        return LinkStatus.ACTIVE if self.user_id else LinkStatus.PENDING

    @property
    def progress_enabled(self) -> bool:
        return self.progress_enabled_at is not None

    @property
    def next_report_due_at(self) -> datetime | None:
        if self.progress_enabled_at is None:
            return None
        interval_start = self.last_report_at or self.progress_enabled_at
        return interval_start + timedelta(days=self.progress_interval_days)
