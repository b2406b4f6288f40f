import pytest

from tests.support.clients import read_json
from tests.support.coupons import put_coupon


@pytest.fixture
async def coupon(clinic):
    """A public coupon of `clinic` for 500 yen."""
    return await put_coupon(clinic)


@pytest.fixture
async def personal_coupon(patient, clinic, confirmed_booking):
    return await put_coupon(clinic, "personal-1", userId=patient.id)


@pytest.fixture
async def later_slot(clinic):
    return await clinic.put_slot("15:00")


@pytest.fixture
async def discounted_booking(patient, clinic, slot, coupon):
    return read_json(await patient.book_slot(slot, clinic.menu, couponId=coupon["id"]))
