"""Runs asynchronous services from Celery tasks and operator commands."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import TypeVar

from sqlalchemy.ext.asyncio import AsyncSession

from haribiyori.resources import open_resources

Result = TypeVar("Result")


def run_transaction(operation: Callable[[AsyncSession], Awaitable[Result]]) -> Result:
    async def run_operation() -> Result:
        async with open_resources() as resources, resources.open_transaction() as session:
            return await operation(session)

    return asyncio.run(run_operation())


def drain_queue(process_next: Callable[[AsyncSession], Awaitable[bool]]) -> None:
    """Call `process_next`, in a new transaction each time, until it returns False."""

    async def process_all() -> None:
        async with open_resources() as resources:
            has_processed = True
            while has_processed:
                async with resources.open_transaction() as session:
                    has_processed = await process_next(session)

    asyncio.run(process_all())
