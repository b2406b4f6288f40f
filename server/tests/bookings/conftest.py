import pytest
from sqlalchemy import update

from haribiyori.bookings.models import Booking
from haribiyori.clock import get_now


@pytest.fixture
def start_bookings(execute_sql):
    """Move the start of every booking to the present."""

    async def update_starts():
        await execute_sql(update(Booking).values(start=get_now()))

    return update_starts
