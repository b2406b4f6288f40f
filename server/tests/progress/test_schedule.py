from datetime import datetime, timedelta

import pytest

from tests.support.clients import build_tokyo_time, read_error, read_items
from tests.support.treatment import put_link, send_report

# Before the sign-up, so that the patient's access token has not expired.
MIDNIGHT_IN_TOKYO = build_tokyo_time("00:00", day_offset=-10)
ONE_MINUTE = timedelta(minutes=1)


@pytest.fixture
def set_time(time_machine):
    return lambda time: time_machine.move_to(time.timestamp())


async def get_due_date(patient):
    due_at = read_items(await patient.get("/links"))[0]["nextReportDueAt"]
    return datetime.fromisoformat(due_at).astimezone(MIDNIGHT_IN_TOKYO.tzinfo).date()


async def test_reports_at_2359_and_0001_in_tokyo_are_both_accepted(patient, clinic, set_time):
    set_time(MIDNIGHT_IN_TOKYO - ONE_MINUTE)
    await send_report(patient, clinic)
    set_time(MIDNIGHT_IN_TOKYO + ONE_MINUTE)

    await send_report(patient, clinic)

    assert len(read_items(await clinic.get("/progress-reports"))) == 2


async def test_day_follows_clinic_time_zone(patient, clinic, set_time):
    await clinic.put_profile(timeZone="America/Los_Angeles")
    set_time(MIDNIGHT_IN_TOKYO - ONE_MINUTE)
    await send_report(patient, clinic)
    set_time(MIDNIGHT_IN_TOKYO + ONE_MINUTE)

    response = await send_report(patient, clinic, pain=9)

    assert read_error(response) == (409, "progress_already_sent")


async def test_interval_starts_at_last_report(patient, clinic, set_time):
    await put_link(clinic, patient.email, progressIntervalDays=3)
    set_time(MIDNIGHT_IN_TOKYO)

    await send_report(patient, clinic)

    assert await get_due_date(patient) == MIDNIGHT_IN_TOKYO.date() + timedelta(days=3)


async def test_first_interval_starts_when_reporting_is_enabled(patient, clinic, set_time):
    await put_link(clinic, patient.email, progressEnabled=False)
    set_time(MIDNIGHT_IN_TOKYO)

    await put_link(clinic, patient.email, progressIntervalDays=3)

    assert await get_due_date(patient) == MIDNIGHT_IN_TOKYO.date() + timedelta(days=3)


async def test_repeated_put_keeps_due_time(patient, clinic):
    expected = read_items(await patient.get("/links"))

    await put_link(clinic, patient.email)

    assert read_items(await patient.get("/links")) == expected


async def test_nothing_is_due_while_reporting_is_disabled(patient, clinic):
    await send_report(patient, clinic)

    await put_link(clinic, patient.email, progressEnabled=False)

    assert read_items(await patient.get("/links"))[0]["nextReportDueAt"] is None
