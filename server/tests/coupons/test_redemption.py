import asyncio

import pytest
from sqlalchemy import update

from haribiyori.bookings.models import Booking
from haribiyori.bookings.transitions import expire_next_request
from haribiyori.clock import get_now
from tests.support.clients import build_tokyo_time, read_error, read_json
from tests.support.coupons import list_coupon_ids, put_coupon

UNAVAILABLE = (409, "coupon_unavailable")


@pytest.mark.parametrize(
    ("price_yen", "discount", "expected_total"),
    [
        (3300, {"discountYen": 500}, 2800),
        (3300, {"discountYen": 5000}, 0),
        (3333, {"discountYen": None, "discountPct": 15}, 2834),
        (3300, {"discountYen": None, "discountPct": 100}, 0),
    ],
)
async def test_coupon_reduces_total(patient, clinic, slot, price_yen, discount, expected_total):
    menu = await clinic.put_menu(priceYen=price_yen)
    coupon = await put_coupon(clinic, **discount)

    booking = read_json(await patient.book_slot(slot, menu, couponId=coupon["id"]))

    assert booking["totalYen"] == expected_total


@pytest.mark.parametrize(
    ("valid_until", "expected"), [("10:00", UNAVAILABLE), ("10:01", (201, None))]
)
async def test_coupon_must_outlast_slot_start(patient, clinic, slot, valid_until, expected):
    coupon = await put_coupon(clinic, validUntil=build_tokyo_time(valid_until).isoformat())

    response = await patient.book_slot(slot, clinic.menu, couponId=coupon["id"])

    assert read_error(response) == expected


async def test_coupon_of_another_clinic_is_refused(patient, clinic, other_clinic, slot):
    coupon = await put_coupon(other_clinic)

    response = await patient.book_slot(slot, clinic.menu, couponId=coupon["id"])

    assert (read_error(response), await clinic.list_slot_states()) == (UNAVAILABLE, ["open"])


async def test_coupon_of_another_patient_is_refused(
    other_patient, clinic, later_slot, personal_coupon
):
    response = await other_patient.book_slot(
        later_slot, clinic.menu, couponId=personal_coupon["id"]
    )

    assert read_error(response) == UNAVAILABLE


async def test_withdrawn_coupon_is_refused(patient, clinic, slot, coupon):
    await clinic.delete("/coupons/coupon-1")

    response = await patient.book_slot(slot, clinic.menu, couponId=coupon["id"])

    assert read_error(response) == UNAVAILABLE


async def test_coupon_used_outside_app_is_refused(patient, clinic, slot):
    coupon = await put_coupon(clinic, usedAt="2026-12-01T10:00:00+09:00")

    response = await patient.book_slot(slot, clinic.menu, couponId=coupon["id"])

    assert read_error(response) == (409, "coupon_unavailable")


async def test_used_coupon_is_refused(patient, clinic, later_slot, coupon, discounted_booking):
    response = await patient.book_slot(later_slot, clinic.menu, couponId=coupon["id"])

    assert read_error(response) == UNAVAILABLE


async def test_each_patient_can_use_public_coupon(
    other_patient, clinic, later_slot, coupon, discounted_booking
):
    response = await other_patient.book_slot(later_slot, clinic.menu, couponId=coupon["id"])

    assert read_json(response)["discountYen"] == 500


async def test_concurrent_bookings_cannot_share_coupon(patient, clinic, slot, later_slot, coupon):
    responses = await asyncio.gather(
        patient.book_slot(slot, clinic.menu, couponId=coupon["id"]),
        patient.book_slot(later_slot, clinic.menu, couponId=coupon["id"]),
    )

    assert sorted(map(read_error, responses)) == [(201, None), UNAVAILABLE]


async def test_coupon_is_usable_after_cancel(patient, clinic, slot, coupon, discounted_booking):
    await patient.cancel_booking(discounted_booking)

    response = await patient.book_slot(slot, clinic.menu, couponId=coupon["id"])

    assert read_json(response)["discountYen"] == 500


async def test_coupon_returns_on_decline(patient, clinic, coupon, discounted_booking):
    await clinic.decide_booking(discounted_booking, "decline")

    assert await list_coupon_ids(patient) == [coupon["id"]]


async def test_coupon_returns_on_expiry(
    patient, clinic, slot, coupon, execute_sql, run_transaction
):
    await clinic.put_profile(autoConfirm=False)
    read_json(await patient.book_slot(slot, clinic.menu, couponId=coupon["id"]))
    await execute_sql(update(Booking).values(start=get_now()))

    await run_transaction(expire_next_request)

    assert await list_coupon_ids(patient) == [coupon["id"]]


async def test_booking_keeps_discount_as_booked(patient, clinic, discounted_booking):
    await put_coupon(clinic, discountYen=100)

    assert (await patient.reload_booking(discounted_booking))["discountYen"] == 500


async def test_change_carries_coupon_over(patient, clinic, later_slot, discounted_booking):
    response = await patient.change_booking(discounted_booking, later_slot, clinic.menu)

    assert read_json(response)["discountYen"] == 500


async def test_change_accepts_coupon_of_replaced_booking(
    patient, clinic, later_slot, coupon, discounted_booking
):
    response = await patient.change_booking(
        discounted_booking, later_slot, clinic.menu, couponId=coupon["id"]
    )

    assert read_json(response)["discountYen"] == 500


async def test_change_drops_coupon_that_expires_before_new_start(
    patient, clinic, later_slot, discounted_booking
):
    await put_coupon(clinic, validUntil=build_tokyo_time("12:00").isoformat())

    response = await patient.change_booking(discounted_booking, later_slot, clinic.menu)

    assert read_json(response)["couponId"] is None


async def test_change_with_null_coupon_returns_it(
    patient, clinic, later_slot, coupon, discounted_booking
):
    await patient.change_booking(discounted_booking, later_slot, clinic.menu, couponId=None)

    assert await list_coupon_ids(patient) == [coupon["id"]]


@pytest.mark.parametrize(
    ("price_yen", "discount_yen", "expected"),
    [
        (3300, 500, (201, None)),
        (4400, 500, (409, "price_changed")),
        (3300, 100, (409, "price_changed")),
    ],
)
async def test_total_must_equal_expected_total(
    patient, clinic, slot, price_yen, discount_yen, expected
):
    menu = await clinic.put_menu(priceYen=price_yen)
    coupon = await put_coupon(clinic, discountYen=discount_yen)

    response = await patient.book_slot(slot, menu, couponId=coupon["id"], expectedTotalYen=2800)

    assert read_error(response) == expected
