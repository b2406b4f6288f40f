import os
import secrets
from contextlib import asynccontextmanager

import asyncpg
from sqlalchemy import make_url

PUBLIC_URL = "http://localhost"
SERVER_URL = make_url(os.environ.get("DATABASE_URL", "postgresql://localhost:5432"))
REDIS_URL = os.environ.get("REDIS_URL", "redis://localhost:6379")


def build_database_url(database_name):
    return SERVER_URL.set(database=database_name).render_as_string(hide_password=False)


async def execute_admin_sql(sql):
    connection = await asyncpg.connect(build_database_url("postgres"))
    await connection.execute(sql)
    await connection.close()


@asynccontextmanager
async def create_test_database():
    """Yield the URL of a new database on the server that DATABASE_URL names."""
    database_name = f"haribiyori_test_{secrets.token_hex(6)}"
    await execute_admin_sql(f"CREATE DATABASE {database_name} TEMPLATE template0 ENCODING 'UTF8'")
    try:
        yield build_database_url(database_name)
    finally:
        await execute_admin_sql(f"DROP DATABASE {database_name} WITH (FORCE)")


def build_environment(database_url, media_directory):
    return {
        "DATABASE_URL": database_url,
        "DATABASE_POOL_SIZE": "5",
        "REDIS_URL": REDIS_URL,
        "SECRET_KEY": secrets.token_hex(32),
        "PUBLIC_URL": PUBLIC_URL,
        # A test that sends mail starts an SMTP server and replaces this unusable port.
        "SMTP_URL": "smtp://127.0.0.1:0",
        "MEDIA_STORE_URL": media_directory.as_uri(),
        "AUTH_RATE_LIMIT": "100000/minute",
        "LOG_LEVEL": "warning",
    }
