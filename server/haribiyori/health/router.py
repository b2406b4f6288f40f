import asyncio

from fastapi import APIRouter
from sqlalchemy import select

from haribiyori.dependencies import AppResources
from haribiyori.resources import Resources

READINESS_TIMEOUT_SECONDS = 2

router = APIRouter(prefix="/health")


async def ping_database(resources: Resources) -> None:
    async with resources.autocommit_engine.connect() as connection:
        await connection.execute(select(1))


@router.get("/live", status_code=204)
async def check_liveness() -> None:
    """The process answers requests."""


@router.get("/ready", status_code=204)
async def check_readiness(resources: AppResources) -> None:
    """The process reaches PostgreSQL. Redis is not checked: the API works without it."""
    # Cancelling a query waits for PostgreSQL too, so the timeout leaves the query running.
    await asyncio.wait_for(asyncio.shield(ping_database(resources)), READINESS_TIMEOUT_SECONDS)
