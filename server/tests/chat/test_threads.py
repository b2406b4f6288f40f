import asyncio

import pytest
from sqlalchemy import update

from haribiyori.accounts.models import User
from haribiyori.clinics.models import Clinic
from tests.support.chat import list_threads, open_thread, send_message, send_texts
from tests.support.clients import read_error, read_json


@pytest.fixture
def unlist_clinics(execute_sql):
    return lambda: execute_sql(update(Clinic).values(is_unlisted_by_operator=True))


async def test_concurrent_requests_open_one_thread(patient, clinic):
    threads = await asyncio.gather(*(open_thread(patient, clinic) for _ in range(4)))

    assert len({thread["id"] for thread in threads}) == 1


async def test_unlisted_clinic_gets_no_new_thread(patient, clinic, unlist_clinics):
    await unlist_clinics()

    response = await patient.post("/threads", json={"clinicId": clinic.id})

    assert read_error(response) == (404, "not_found")


async def test_existing_thread_opens_after_unlisting(patient, clinic, thread, unlist_clinics):
    await unlist_clinics()

    assert (await open_thread(patient, clinic))["id"] == thread["id"]


async def test_thread_without_messages_is_in_no_list(patient, clinic, thread):
    assert (await list_threads(patient), await list_threads(clinic)) == ([], [])


async def test_list_shows_last_messages_most_recent_first(patient, other_clinic, thread):
    await send_texts(patient, thread, "first")
    await send_texts(patient, await open_thread(patient, other_clinic), "second")
    await send_texts(patient, thread, "third")

    threads = await list_threads(patient)

    assert [item["lastMessage"]["text"] for item in threads] == ["third", "second"]


async def test_clinic_sees_patient_without_contact_details(patient, clinic, thread):
    response = await clinic.get(f"/threads/{thread['id']}")

    assert set(read_json(response)["patient"]) == {"id", "displayName", "birthYear", "sex"}
    assert patient.email not in response.text


async def test_other_patient_cannot_read_messages(other_patient, thread):
    response = await other_patient.get(f"/threads/{thread['id']}/messages")

    assert read_error(response) == (404, "not_found")


async def test_other_clinic_cannot_send(other_clinic, thread):
    assert read_error(await send_message(other_clinic, thread)) == (404, "not_found")


async def test_clinic_cannot_send_to_deleted_account(clinic, thread, execute_sql):
    await execute_sql(update(User).values(is_active=False))

    assert read_error(await send_message(clinic, thread)) == (404, "not_found")
