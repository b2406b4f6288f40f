"""The payload of each socket event, by event name. `openapi.py` publishes them."""

from pydantic import Field

from haribiyori.chat import schemas as chat
from haribiyori.realtime.changes import ResourceChange
from haribiyori.schemas import Schema, Text


class SocketHandshake(Schema):
    token: Text = Field(max_length=1000, description="An access token or a clinic's API key.")


class ClientEventPayloads(Schema):
    message_send: chat.SocketMessageRequest = Field(alias="message:send")
    thread_read: chat.SocketMarkReadRequest = Field(alias="thread:read")


class AcknowledgementPayloads(Schema):
    """A client event that fails is acknowledged with an `ErrorBody` instead."""

    message_send: chat.MessageRead = Field(alias="message:send")
    thread_read: chat.ThreadUnreadCount = Field(alias="thread:read")


class ServerEventPayloads(Schema):
    message_new: chat.MessageRead = Field(alias="message:new")
    thread_read: chat.ReadReceipt = Field(alias="thread:read")
    thread_unread: chat.ThreadUnreadCount = Field(alias="thread:unread")
    resource_changed: ResourceChange = Field(alias="resource:changed")
