import asyncio
from collections import Counter
from itertools import cycle
from uuid import uuid4

import httpx
import pytest

from tests.support.clients import read_error, read_json
from tests.support.processes import ApiProcess


@pytest.fixture
async def server_urls(environment):
    async with ApiProcess(environment) as first, ApiProcess(environment) as second:
        yield [first.url, second.url]


async def test_200_attempts_over_two_processes_give_one_booking(
    create_patient, clinic, slot, server_urls
):
    patients = [await create_patient() for _ in range(200)]

    async with httpx.AsyncClient(limits=httpx.Limits(max_connections=200), timeout=120) as client:
        responses = await asyncio.gather(
            *(
                client.post(
                    f"{server_url}/bookings",
                    json={"slotId": slot["id"], "menuId": clinic.menu["id"]},
                    headers={**patient.headers, "Idempotency-Key": str(uuid4())},
                )
                for patient, server_url in zip(patients, cycle(server_urls))
            )
        )

    assert Counter(map(read_error, responses)) == {(201, None): 1, (409, "slot_taken"): 199}


async def test_named_and_unnamed_requests_give_one_booking(patient, other_patient, clinic, slot):
    responses = await asyncio.gather(
        patient.book_slot(slot, clinic.menu, staffPreference="named"),
        other_patient.book_slot(slot, clinic.menu, staffPreference="any"),
    )

    assert sorted(map(read_error, responses)) == [(201, None), (409, "slot_taken")]


async def test_concurrent_retries_return_one_booking(patient, clinic, slot):
    key = uuid4()

    responses = await asyncio.gather(
        *(patient.book_slot(slot, clinic.menu, idempotency_key=key) for _ in range(5))
    )

    assert len({read_json(response)["id"] for response in responses}) == 1


async def test_confirm_during_cancel_leaves_booking_and_slot_in_agreement(
    patient, clinic, requested_booking
):
    await asyncio.gather(
        clinic.decide_booking(requested_booking, "confirm"),
        patient.cancel_booking(requested_booking),
    )

    booking = await patient.reload_booking(requested_booking)
    assert (booking["status"], await clinic.list_slot_states()) == ("cancelled", ["open"])
