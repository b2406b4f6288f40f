from collections.abc import AsyncIterator, Sequence
from typing import Any

from sqlalchemy import ColumnElement, RowMapping, select, tuple_
from sqlalchemy.ext.asyncio import AsyncEngine

from haribiyori.clinics.models import Clinic, Staff
from haribiyori.data_export.tables import OMITTED_COLUMN_NAMES, ExportedTable

BATCH_SIZE = 200


def list_exported_columns(table: ExportedTable) -> list[ColumnElement[Any]]:
    """Add clinic and practitioner names, because their ids mean nothing outside the app."""
    table_columns = table.model.__table__.c
    columns: list[ColumnElement[Any]] = [
        column for column in table_columns if column.name not in OMITTED_COLUMN_NAMES
    ]
    if "clinic_id" in table_columns:
        clinic_name = select(Clinic.name).where(Clinic.id == table_columns.clinic_id)
        columns.append(clinic_name.label("clinic_name"))
    if "staff_id" in table_columns:
        staff_name = select(Staff.name).where(Staff.id == table_columns.staff_id)
        columns.append(staff_name.label("staff_name"))
    return columns


async def stream_row_batches(
    engine: AsyncEngine, table: ExportedTable
) -> AsyncIterator[Sequence[RowMapping]]:
    """Release the connection before each yield, so that a slow download holds none."""
    first_statement = (
        select(*list_exported_columns(table))
        .where(table.condition)
        .order_by(*table.order_by)
        .limit(BATCH_SIZE)
    )
    statement = first_statement
    while True:
        async with engine.connect() as connection:
            rows = (await connection.execute(statement)).mappings().all()
        if not rows:
            return
        yield rows
        cursor = tuple(rows[-1][column.key] for column in table.order_by)
        statement = first_statement.where(tuple_(*table.order_by) > cursor)
