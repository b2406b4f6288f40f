"""The seed fixes the choice of requests; their interleaving is up to the two API processes."""

import asyncio
import os

import pytest

from tests.faults.support.deployment import log_in_patient
from tests.faults.support.invariants import list_violations
from tests.faults.support.random_operations import RandomOperations
from tests.support.clients import read_items

SEED = int(os.environ.get("PROPERTY_SEED", "1"))
ROUND_COUNT = int(os.environ.get("PROPERTY_ROUND_COUNT", "40"))
EXPECTED_STATUS_CODES = {200, 201, 204, 409}
REQUIRED_OPERATIONS = {
    "book_slot",
    "change_booking",
    "cancel_booking",
    "confirm_booking",
    "decline_booking",
    "republish_slots",
}


@pytest.fixture
async def operations(deployment, second_api, clinic):
    patients = await deployment.create_patients(4)
    second_phones = [await log_in_patient(second_api, patient.email) for patient in patients]
    operations = RandomOperations(SEED, clinic, patients + second_phones)
    await operations.publish_clinic()
    return operations


async def assert_unused_coupons_are_offered(operations):
    patient = operations.random.choice(operations.patients)
    used_ids = {
        booking["couponId"]
        for booking in await operations.list_active_bookings()
        if booking["patient"]["id"] == patient.id
    }
    response = await patient.get("/coupons", params={"clinicId": operations.clinic.id})
    assert {coupon["id"] for coupon in read_items(response)} == {*operations.coupon_ids} - used_ids


async def run_checked_round(operations, connection):
    """Check the invariants after each response. Return the operations that succeeded."""
    names, requests = zip(*await operations.build_round(), strict=True)
    tasks = [asyncio.create_task(request) for request in requests]
    for next_response in asyncio.as_completed(tasks):
        response = await next_response
        # PostgreSQL aborts one side of a deadlock, which the API reports as a 503.
        assert response.status_code in EXPECTED_STATUS_CODES, (response.request, response.text)
        assert await list_violations(connection, operations.clinic) == []
    await assert_unused_coupons_are_offered(operations)
    return {name for name, task in zip(names, tasks, strict=True) if task.result().is_success}


async def test_slots_bookings_and_coupons_always_agree(deployment, operations):
    successful_operations = set()

    async with deployment.postgres.open_connection() as connection:
        for _ in range(ROUND_COUNT):
            successful_operations |= await run_checked_round(operations, connection)

    assert successful_operations >= REQUIRED_OPERATIONS
