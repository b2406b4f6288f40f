from fastapi import APIRouter
from sqlalchemy import select

from haribiyori.dependencies import ReadConnection

router = APIRouter(prefix="/health")


@router.get("/live", status_code=204)
async def check_liveness() -> None:
    """The process answers requests."""


@router.get("/ready", status_code=204)
async def check_readiness(connection: ReadConnection) -> None:
    """The process reaches PostgreSQL. Redis is not checked: the API works without it."""
    await connection.execute(select(1))
