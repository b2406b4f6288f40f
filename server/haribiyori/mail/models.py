from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from haribiyori.database import Base, CreationTime, PrimaryKey, UserForeignKey


class OutboxMail(Base):
    """A mail that waits for the worker. The row is deleted once SMTP accepts it."""

    __tablename__ = "outbox_mail"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserForeignKey] = mapped_column(index=True)
    recipient: Mapped[str]
    subject: Mapped[str]
    body: Mapped[str]
    created_at: Mapped[CreationTime]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[CreationTime] = mapped_column(index=True)
    expires_at: Mapped[datetime]
