import asyncio

import pytest
from sqlalchemy import insert
from sqlalchemy.exc import IntegrityError

from haribiyori.clock import get_today
from haribiyori.progress.models import ProgressReport
from tests.support.clients import read_error, read_invalid_fields, read_items, read_json
from tests.support.treatment import put_link, send_report


@pytest.fixture
async def report(patient, clinic, link):
    return read_json(await send_report(patient, clinic))


async def test_patient_lists_own_report(patient, report):
    assert read_items(await patient.get("/progress-reports")) == [report]


async def test_link_has_time_of_last_report(patient, report):
    assert read_items(await patient.get("/links"))[0]["lastReportAt"] == report["createdAt"]


async def test_event_names_report(clinic, report):
    event = read_items(await clinic.get("/events"))[-1]

    assert (event["type"], event["resourceId"]) == ("progress_report.sent", report["id"])


async def test_clinic_reads_report_with_patient_summary(clinic, report):
    clinic_report = read_json(await clinic.get(f"/progress-reports/{report['id']}"))

    assert set(clinic_report["patient"]) == {"id", "displayName", "birthYear", "sex"}


async def test_second_report_of_day_is_refused(patient, clinic, report):
    response = await send_report(patient, clinic, pain=9)

    assert read_error(response) == (409, "progress_already_sent")


async def test_retry_returns_first_report(patient, clinic, report):
    assert read_json(await send_report(patient, clinic)) == report


async def test_retry_adds_no_event(patient, clinic, report):
    expected = read_items(await clinic.get("/events"))

    await send_report(patient, clinic)

    assert read_items(await clinic.get("/events")) == expected


async def test_one_of_concurrent_reports_is_accepted(patient, clinic):
    responses = await asyncio.gather(
        *(send_report(patient, clinic, pain=pain) for pain in range(3))
    )

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


async def test_database_refuses_second_report_of_day(patient, clinic, report, execute_sql):
    statement = insert(ProgressReport).values(
        user_id=patient.id,
        clinic_id=clinic.id,
        report_date=get_today("Asia/Tokyo"),
        pain=1,
        symptoms=[],
        comment="",
    )

    with pytest.raises(IntegrityError, match="uq_progress_report"):
        await execute_sql(statement)


async def test_daily_limit_is_per_clinic(patient, other_clinic, report):
    await put_link(other_clinic, patient.email)

    assert (await send_report(patient, other_clinic)).status_code == 201


async def test_report_needs_progress_enabled(patient, clinic):
    await put_link(clinic, patient.email, progressEnabled=False)

    assert read_error(await send_report(patient, clinic)) == (409, "progress_disabled")


async def test_report_needs_active_link(other_patient, clinic):
    await put_link(clinic, other_patient.email, "pending-chart")

    assert read_error(await send_report(other_patient, clinic)) == (404, "not_found")


async def test_symptom_in_free_text_is_stored(patient, clinic):
    await send_report(patient, clinic, symptoms=["めまい"])

    assert read_items(await clinic.get("/progress-reports"))[0]["symptoms"] == ["めまい"]


async def test_symptoms_are_deduplicated(patient, clinic):
    response = await send_report(patient, clinic, symptoms=["fatigue", "headache", "fatigue"])

    assert read_json(response)["symptoms"] == ["headache", "fatigue"]


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("pain", -1), ("pain", 11), ("pain", None), ("comment", "a" * 1001), ("comment", "\x00")],
    ids=["negative", "above_ten", "null", "long", "nul"],
)
async def test_invalid_field_is_named(patient, clinic, field_name, value):
    response = await send_report(patient, clinic, **{field_name: value})

    assert read_invalid_fields(response) == [field_name]


async def test_other_patient_lists_no_report(other_patient, clinic, report):
    response = await other_patient.get("/progress-reports", params={"clinicId": clinic.id})

    assert read_items(response) == []


async def test_other_clinic_lists_no_report(patient, other_clinic, report):
    await put_link(other_clinic, patient.email)

    response = await other_clinic.get("/progress-reports", params={"userId": patient.id})

    assert read_items(response) == []


async def test_other_clinic_cannot_read_report(other_clinic, report):
    assert (await other_clinic.get(f"/progress-reports/{report['id']}")).status_code == 404
