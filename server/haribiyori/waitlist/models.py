import datetime
from uuid import UUID

from sqlalchemy import DateTime, ForeignKey
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from haribiyori.accounts.models import User
from haribiyori.clinics.models import Clinic, Menu, Staff
from haribiyori.database import Base, ClinicForeignKey, CreationTime, PrimaryKey, UserForeignKey


class WaitlistEntry(Base):
    """A request to be notified once when a time opens on `date`. It holds no slot."""

    __tablename__ = "waitlist_entry"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserForeignKey] = mapped_column(index=True)
    clinic_id: Mapped[ClinicForeignKey]
    # In the clinic's time zone.
    date: Mapped[datetime.date] = mapped_column(index=True)
    menu_id: Mapped[UUID] = mapped_column(ForeignKey("menu.id"))
    staff_id: Mapped[UUID | None] = mapped_column(ForeignKey("staff.id"))
    female: Mapped[bool]
    # The starts that have been on offer ever since the patient joined. Any other is an opening.
    offered_starts: Mapped[list[datetime.datetime]] = mapped_column(
        ARRAY(DateTime(timezone=True)), default=list
    )
    created_at: Mapped[CreationTime]
    notified_at: Mapped[datetime.datetime | None]
    # Set when the app has shown the notification, so that no phone shows it again.
    is_acknowledged: Mapped[bool] = mapped_column(default=False)

    patient: Mapped[User] = relationship(lazy="raise")
    clinic: Mapped[Clinic] = relationship(lazy="raise")
    menu: Mapped[Menu] = relationship(lazy="raise")
    staff: Mapped[Staff | None] = relationship(lazy="raise")
