"""Reads and writes rows by the id that the records system gave them."""

from collections.abc import Mapping
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from haribiyori.clinics.models import ClinicResource
from haribiyori.errors import NotFoundError

Resource = TypeVar("Resource", bound=ClinicResource)


async def get_by_external_id(
    session: AsyncSession, model: type[Resource], *, clinic_id: UUID, external_id: str
) -> Resource:
    resource = await session.scalar(
        select(model).where(model.clinic_id == clinic_id, model.external_id == external_id)
    )
    if resource is None:
        raise NotFoundError(model.__name__, external_id)
    return resource


async def upsert_by_external_id(
    session: AsyncSession,
    model: type[Resource],
    *,
    clinic_id: UUID,
    external_id: str,
    values: Mapping[str, object],
) -> Resource:
    statement = (
        insert(model)
        .values(clinic_id=clinic_id, external_id=external_id, **values)
        .on_conflict_do_update(index_elements=["clinic_id", "external_id"], set_=values)
        .returning(model)
    )
    return (await session.scalars(statement, execution_options={"populate_existing": True})).one()
