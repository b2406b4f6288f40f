import asyncio
import warnings

from alembic import context
from sqlalchemy import Connection

from haribiyori.database import create_database_engine
from haribiyori.models import metadata

# SQLAlchemy cannot reflect the `cube` extension's type, which only `clinic.location` has.
warnings.filterwarnings("ignore", message="Did not recognize type 'cube'")


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_migrate() -> None:
    engine = create_database_engine()
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


asyncio.run(connect_and_migrate())
