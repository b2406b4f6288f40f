"""The `resource:changed` event, which tells an open app what to refetch."""

from enum import StrEnum
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from haribiyori.realtime.publishing import get_patient_room, queue_socket_event
from haribiyori.schemas import Schema


class ResourceName(StrEnum):
    BOOKINGS = "bookings"
    COUPONS = "coupons"
    LINKS = "links"
    RECORDS = "records"
    WAITLIST = "waitlist"


class ResourceChange(Schema):
    resource: ResourceName
    id: UUID


def queue_resource_change(
    session: AsyncSession, *, user_id: UUID, resource: ResourceName, resource_id: UUID
) -> None:
    queue_socket_event(
        session,
        room=get_patient_room(user_id),
        name="resource:changed",
        payload=ResourceChange(resource=resource, id=resource_id),
    )
