"""FastAPI dependencies that every feature uses."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession

from haribiyori.resources import Resources


async def get_resources(request: Request) -> Resources:
    resources: Resources = request.app.state.resources
    return resources


async def open_session(request: Request) -> AsyncIterator[AsyncSession]:
    resources = await get_resources(request)
    async with resources.open_transaction() as session:
        yield session


AppResources = Annotated[Resources, Depends(get_resources)]
# scope="function" commits before the response is sent, so a failed commit is never a 200.
Session = Annotated[AsyncSession, Depends(open_session, scope="function")]
