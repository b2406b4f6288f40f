from datetime import datetime
from uuid import UUID

from haribiyori.events.models import EventType
from haribiyori.schemas import Schema


class EventRead(Schema):
    sequence: int
    type: EventType
    resource_id: UUID
    created_at: datetime
