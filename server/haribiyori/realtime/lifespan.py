from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from haribiyori.resources import Resources


@asynccontextmanager
async def serve_sockets(app: FastAPI, resources: Resources) -> AsyncIterator[None]:
    yield
