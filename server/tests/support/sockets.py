import asyncio
from collections import defaultdict

import socketio

from tests.support.chat import build_message

EVENT_TIMEOUT_SECONDS = 30


class SocketClient:
    """A Socket.IO connection that keeps the events that it receives."""

    def __init__(self):
        self.queues = defaultdict(asyncio.Queue)
        self.socket = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        self.socket.on("*", lambda event_name, payload: self.queues[event_name].put_nowait(payload))
        for event_name in ("connect_error", "disconnect"):
            self.socket.on(event_name, self.queues[event_name].put_nowait)

    async def open_connection(self, url, auth):
        await self.socket.connect(
            url, auth=auth, transports=["websocket"], wait_timeout=EVENT_TIMEOUT_SECONDS
        )

    async def receive_event(self, event_name):
        return await asyncio.wait_for(self.queues[event_name].get(), EVENT_TIMEOUT_SECONDS)

    async def emit_event(self, event_name, payload):
        """Return the acknowledgement."""
        return await self.socket.call(event_name, payload, timeout=EVENT_TIMEOUT_SECONDS)

    async def send_message(self, thread, **overrides):
        payload = build_message(threadId=thread["id"], **overrides)
        return await self.emit_event("message:send", payload)
