from collections import Counter
from datetime import date, datetime
from typing import Literal
from uuid import UUID

from pydantic import Field, field_validator

from haribiyori.pagination import PageParameters
from haribiyori.schemas import Label, Minutes, Schema, StrictSchema, Timestamp
from haribiyori.slots.models import SlotState

MAX_BATCH_SIZE = 5000


class SlotWrite(StrictSchema):
    external_id: Label
    staff_external_id: Label | None = None
    start: Timestamp
    minutes: Minutes


class SlotBatch(Schema):
    items: list[SlotWrite] = Field(max_length=MAX_BATCH_SIZE)

    @field_validator("items")
    @classmethod
    def reject_duplicate_ids(cls, items: list[SlotWrite]) -> list[SlotWrite]:
        for external_id, count in Counter(item.external_id for item in items).items():
            if count > 1:
                raise ValueError(f"externalId {external_id} appears {count} times")
        return items


class SlotRead(Schema):
    id: UUID
    external_id: str
    clinic_id: UUID
    staff_id: UUID | None
    start: datetime
    minutes: int
    state: SlotState


class SlotListParameters(PageParameters):
    limit: int = Field(default=1000, ge=1, le=MAX_BATCH_SIZE)


class OpenSlotParameters(Schema):
    menu_id: UUID | None = Field(default=None, description="Defaults to the shortest menu.")
    staff_id: UUID | None = None
    female: bool = False
    exclude_booking_id: UUID | None = None


class OpenSlot(Schema):
    id: UUID
    clinic_id: UUID
    staff_id: UUID | None
    start: datetime
    minutes: int = Field(description="The length of this slot. A longer menu takes the next ones.")
    state: Literal["open"]


class OpenSlotPage(Schema):
    items: list[OpenSlot]
    next_cursor: str | None
    today: date = Field(description="The first of the 14 days, in the clinic's time zone.")
