"""FastAPI dependencies that every feature uses."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from haribiyori.resources import Resources


async def get_resources(request: Request) -> Resources:
    resources: Resources = request.app.state.resources
    return resources


async def open_session(request: Request) -> AsyncIterator[AsyncSession]:
    resources = await get_resources(request)
    async with resources.open_transaction() as session:
        yield session


async def open_read_connection(request: Request) -> AsyncIterator[AsyncConnection]:
    resources = await get_resources(request)
    async with resources.autocommit_engine.connect() as connection:
        yield connection


AppResources = Annotated[Resources, Depends(get_resources)]
# scope="function" commits before the response is sent, so a failed commit is never a 200.
Session = Annotated[AsyncSession, Depends(open_session, scope="function")]
# For the most frequent public reads: no BEGIN, no COMMIT and no ORM identity map.
ReadConnection = Annotated[AsyncConnection, Depends(open_read_connection, scope="function")]
