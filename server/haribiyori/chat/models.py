from datetime import datetime
from enum import StrEnum
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from haribiyori.accounts.models import User
from haribiyori.clinics.models import Clinic
from haribiyori.database import Base, ClinicForeignKey, PrimaryKey, UserForeignKey
from haribiyori.media.models import Media


class ChatRole(StrEnum):
    PATIENT = "patient"
    CLINIC = "clinic"

    @property
    def peer(self) -> "ChatRole":
        return ChatRole.CLINIC if self is ChatRole.PATIENT else ChatRole.PATIENT


class ReadState(NamedTuple):
    sequence: int
    unread_count: int


class Message(Base):
    __tablename__ = "message"
    __table_args__ = (
        UniqueConstraint("thread_id", "sequence"),
        UniqueConstraint("thread_id", "sender_role", "client_message_id"),
        CheckConstraint("text IS NOT NULL OR media_id IS NOT NULL", name="has_content"),
        Index(None, "media_id", postgresql_where=text("media_id IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    thread_id: Mapped[UUID] = mapped_column(ForeignKey("chat_thread.id", ondelete="CASCADE"))
    sequence: Mapped[int]
    sender_role: Mapped[ChatRole]
    client_message_id: Mapped[str]
    text: Mapped[str | None]
    media_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id"))
    sent_at: Mapped[datetime]

    media: Mapped[Media | None] = relationship(lazy="raise")

    @property
    def image_url(self) -> str | None:
        return self.media.url if self.media else None


class ChatThread(Base):
    __tablename__ = "chat_thread"
    __table_args__ = (
        UniqueConstraint("user_id", "clinic_id"),
        Index(None, "clinic_id", "last_message_at", "id"),
        Index(None, "unread_mail_due_at", postgresql_where=text("unread_mail_due_at IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserForeignKey]
    clinic_id: Mapped[ClinicForeignKey]
    last_sequence: Mapped[int] = mapped_column(default=0)
    last_message_at: Mapped[datetime | None]
    patient_read_sequence: Mapped[int] = mapped_column(default=0)
    patient_unread_count: Mapped[int] = mapped_column(default=0)
    clinic_read_sequence: Mapped[int] = mapped_column(default=0)
    clinic_unread_count: Mapped[int] = mapped_column(default=0)
    # NULL while the patient has no unread reply, and after the mail about it is queued.
    unread_mail_due_at: Mapped[datetime | None]

    patient: Mapped[User] = relationship(lazy="raise")
    clinic: Mapped[Clinic] = relationship(lazy="raise")
    last_message: Mapped[Message | None] = relationship(
        primaryjoin=lambda: (
            (ChatThread.id == Message.thread_id) & (ChatThread.last_sequence == Message.sequence)
        ),
        viewonly=True,
        lazy="raise",
    )

    def get_read_state(self, role: ChatRole) -> ReadState:
        if role is ChatRole.PATIENT:
            return ReadState(self.patient_read_sequence, self.patient_unread_count)
        return ReadState(self.clinic_read_sequence, self.clinic_unread_count)

    def set_read_state(self, role: ChatRole, state: ReadState) -> None:
        if role is ChatRole.PATIENT:
            self.patient_read_sequence, self.patient_unread_count = state
        else:
            self.clinic_read_sequence, self.clinic_unread_count = state
