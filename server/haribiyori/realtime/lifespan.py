import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import socketio
from fastapi import FastAPI

from haribiyori.realtime.credentials import monitor_credentials
from haribiyori.realtime.handlers import SocketHandlers
from haribiyori.resources import Resources


@asynccontextmanager
async def serve_sockets(app: FastAPI, resources: Resources) -> AsyncIterator[None]:
    handlers = SocketHandlers(resources)
    handlers.register_events()
    app.mount("/socket.io", socketio.ASGIApp(resources.socket_server, socketio_path=None))
    monitor = asyncio.create_task(monitor_credentials(resources, handlers.credentials_by_socket))
    try:
        yield
    finally:
        monitor.cancel()
        await asyncio.wait([monitor])
