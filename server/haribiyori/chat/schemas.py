from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from haribiyori.accounts.schemas import PatientSummary
from haribiyori.chat.models import ChatRole
from haribiyori.clinics.schemas import ClinicSummary
from haribiyori.media.schemas import MediaRead
from haribiyori.pagination import PageParameters
from haribiyori.schemas import Label, Schema, Text

SequenceNumber = Annotated[int, Field(ge=0, lt=2**31)]


class MessageRequest(Schema):
    client_message_id: Label = Field(
        description="Chosen by the sender. A repeat returns the message that was stored first."
    )
    text: Text | None = Field(default=None, max_length=2000)
    media_id: UUID | None = None

    @model_validator(mode="after")
    def require_content(self) -> Self:
        if not self.text and self.media_id is None:
            raise ValueError("text or mediaId is required")
        return self


class SocketMessageRequest(MessageRequest):
    thread_id: UUID


class MessageRead(Schema):
    id: UUID
    thread_id: UUID
    sequence: int = Field(description="Counts from 1 in each thread, without gaps.")
    client_message_id: str
    sender_role: ChatRole
    text: str | None
    image_url: str | None
    media: MediaRead | None
    sent_at: datetime


class MessageListParameters(PageParameters):
    before_sequence: SequenceNumber | None = None
    after_sequence: SequenceNumber | None = Field(
        default=None, description="With it the oldest message is first; without it, the newest."
    )


class MarkReadRequest(Schema):
    sequence: SequenceNumber | None = Field(
        default=None, description="The last message that was shown. The default is the newest."
    )


class SocketMarkReadRequest(MarkReadRequest):
    thread_id: UUID


class ReadReceipt(Schema):
    """The other side has read the thread up to and including `sequence`."""

    thread_id: UUID
    sequence: int


class ThreadUnreadCount(Schema):
    thread_id: UUID
    unread_count: int


class ThreadRequest(Schema):
    clinic_id: UUID


class ThreadFields(Schema):
    id: UUID
    user_id: UUID
    clinic_id: UUID
    last_message: MessageRead | None
    last_message_at: datetime | None
    patient_read_sequence: int
    clinic_read_sequence: int


class ThreadRead(ThreadFields):
    clinic: ClinicSummary
    patient_unread_count: int = Field(alias="unreadCount")


class ClinicThreadRead(ThreadFields):
    patient: PatientSummary
    clinic_unread_count: int = Field(alias="unreadCount")
