import asyncio

import pytest

from haribiyori.waitlist.notices import process_changed_entries
from tests.support.clients import build_tokyo_time, read_items, read_json


@pytest.fixture
def run_job(run_transaction, outbox, patient):
    """Run the job once, and return all waitlist mails that `patient` has been sent so far."""

    async def process_entries():
        await run_transaction(process_changed_entries)
        mails = await outbox.list_mails(patient.email)
        return [mail for mail in mails if mail.subject == "Haribiyori: A time has opened"]

    return process_entries


@pytest.fixture
async def other_booking(other_patient, clinic, slot):
    return read_json(await other_patient.book_slot(slot, clinic.menu))


async def test_cancellation_notifies_exactly_once(other_patient, other_booking, entry, run_job):
    await other_patient.cancel_booking(other_booking)

    await asyncio.gather(*(run_job() for _ in range(4)))

    assert len(await run_job()) == 1


async def test_worker_skips_entry_that_another_worker_processes(app, clinic, entry, run_job):
    await clinic.put_slot("10:00")

    async with app.state.resources.open_transaction() as uncommitted_session:
        await process_changed_entries(uncommitted_session)
        await run_job()

    assert len(await run_job()) == 1


async def test_second_opening_does_not_notify_again(clinic, entry, run_job):
    await clinic.put_slot("10:00")
    await run_job()

    await clinic.put_slot("15:00")

    assert len(await run_job()) == 1


async def test_time_on_offer_at_joining_does_not_notify(slot, entry, run_job):
    assert await run_job() == []


async def test_second_practitioner_at_offered_time_does_not_notify(
    clinic, slot, female_staff, entry, run_job
):
    await clinic.put_slot("10:00", staff_external_id="staff-2")

    assert await run_job() == []


async def test_offered_time_notifies_after_it_was_taken(
    other_patient, slot, entry, other_booking, run_job
):
    await run_job()

    await other_patient.cancel_booking(other_booking)

    assert len(await run_job()) == 1


async def test_own_cancellation_does_not_notify(patient, confirmed_booking, entry, run_job):
    await patient.cancel_booking(confirmed_booking)

    assert await run_job() == []


async def test_time_on_another_day_does_not_notify(clinic, entry, run_job):
    await clinic.put_slot("00:00", day_offset=2)

    assert await run_job() == []


async def test_time_at_another_clinic_does_not_notify(other_clinic, entry, run_job):
    await other_clinic.put_slot("10:00")

    assert await run_job() == []


@pytest.mark.parametrize(
    ("wall_times", "expected_count"), [(["10:00", "11:00"], 0), (["10:00", "10:30"], 1)]
)
async def test_time_must_fit_menu(
    clinic, hour_menu, join_waitlist, run_job, wall_times, expected_count
):
    await join_waitlist(menuId=hour_menu["id"])

    await clinic.put_slots(*wall_times)

    assert len(await run_job()) == expected_count


@pytest.mark.parametrize(("external_id", "expected_count"), [("staff-1", 0), ("staff-2", 1)])
async def test_time_must_be_of_named_practitioner(
    clinic, female_staff, join_waitlist, run_job, external_id, expected_count
):
    await join_waitlist(staffId=female_staff["id"])

    await clinic.put_slot("10:00", staff_external_id=external_id)

    assert len(await run_job()) == expected_count


@pytest.mark.parametrize(("sex", "expected_count"), [("m", 0), ("f", 1)])
async def test_time_must_be_of_female_practitioner(
    clinic, join_waitlist, run_job, sex, expected_count
):
    await clinic.put_staff(sex=sex)
    await join_waitlist(female=True)

    await clinic.put_slot("10:00")

    assert len(await run_job()) == expected_count


async def test_ended_entry_does_not_notify(clinic, entry, confirmed_booking, run_job):
    await clinic.put_slot("15:00")

    assert await run_job() == []


async def test_mail_names_clinic_and_day_but_no_menu(clinic, entry, slot, run_job):
    day = build_tokyo_time("10:00")

    [mail] = await run_job()

    assert f"Test Clinic\n{day:%a, %b} {day.day}\n" in mail.body
    assert clinic.menu["name"] not in mail.body


async def test_opened_time_is_not_held(other_patient, clinic, entry, slot, run_job):
    await run_job()

    assert (await other_patient.book_slot(slot, clinic.menu)).status_code == 201


async def test_patient_acknowledges_notification(patient, entry, slot, run_job):
    await run_job()

    await patient.post(f"/waitlist/{entry['id']}/acknowledge")

    assert read_items(await patient.get("/waitlist"))[0]["isAcknowledged"] is True


async def test_notified_patient_can_wait_again(clinic, entry, slot, join_waitlist, run_job):
    await run_job()
    await join_waitlist()

    await clinic.put_slot("15:00")

    assert len(await run_job()) == 2
