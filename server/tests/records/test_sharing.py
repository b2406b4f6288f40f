from uuid import uuid4

import pytest
from sqlalchemy import delete

from haribiyori.accounts.models import User
from tests.support.clients import read_invalid_fields, read_items, read_json
from tests.support.treatment import put_record, upload_record_photo


async def test_patient_reads_shared_record(patient, record):
    expected = {
        "date": "2026-12-01T01:00:00Z",
        "methods": ["Acupuncture"],
        "points": ["GB21"],
        "notes": "Keep the shoulder warm.",
        "painBefore": 7,
        "painAfter": 3,
    }

    actual = read_json(await patient.get(f"/records/{record['id']}"))

    assert {name: actual[name] for name in expected} == expected


async def test_pages_list_latest_treatment_first(patient, clinic):
    await put_record(clinic, patient, "later", date="2026-12-08T10:00:00+09:00", notes="later")
    await put_record(clinic, patient, "earlier", notes="earlier")

    first_page = read_json(await patient.get("/records", params={"limit": 1}))
    rest = read_items(await patient.get("/records", params={"cursor": first_page["nextCursor"]}))

    assert [record["notes"] for record in first_page["items"] + rest] == ["later", "earlier"]


async def test_repeated_put_updates_record(patient, clinic, record):
    await put_record(clinic, patient, notes="Corrected")

    records = read_items(await patient.get("/records"))

    assert [(item["id"], item["notes"]) for item in records] == [(record["id"], "Corrected")]


async def test_repeated_put_replaces_photos_in_order(patient, clinic, record, photo):
    photos = [await upload_record_photo(clinic, "after"), photo]

    updated_record = read_json(await put_record(clinic, patient, photos=photos))

    assert [item["label"] for item in updated_record["photos"]] == ["after", "before"]


@pytest.mark.parametrize("pain_after", [None, 0])
async def test_missing_pain_differs_from_zero(patient, clinic, pain_after):
    await put_record(clinic, patient, painAfter=pain_after)

    assert read_items(await patient.get("/records"))[0]["painAfter"] == pain_after


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("painBefore", 11),
        ("painAfter", 2.5),
        ("date", "2026-12-01T10:00:00"),
        ("notes", "a\x00b"),
        ("staffExternalId", "unknown"),
        ("userId", str(uuid4())),
    ],
    ids=["range", "fraction", "offset", "nul", "staff", "user"],
)
async def test_invalid_field_is_named(patient, clinic, field_name, value):
    response = await put_record(clinic, patient, **{field_name: value})

    assert read_invalid_fields(response) == [field_name]


async def test_photo_of_other_clinic_is_refused(patient, clinic, other_clinic):
    response = await put_record(clinic, patient, photos=[await upload_record_photo(other_clinic)])

    assert read_invalid_fields(response) == ["photos"]


async def test_record_keeps_archived_practitioner(patient, clinic, record):
    await clinic.delete("/staff/staff-1")

    assert read_items(await patient.get("/records"))[0]["staff"]["name"] == "Test Practitioner"


async def test_deleted_record_is_not_listed(patient, clinic, record):
    await clinic.delete("/records/record-1")

    assert read_items(await patient.get("/records")) == []


async def test_clinic_filters_records_by_patient(clinic, other_patient, record):
    assert read_items(await clinic.get("/records", params={"userId": other_patient.id})) == []


async def test_clinic_reads_detached_record_after_purge(clinic, record, execute_sql):
    await execute_sql(delete(User))

    assert read_items(await clinic.get("/records")) == [{**record, "userId": None}]
