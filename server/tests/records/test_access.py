from sqlalchemy import update

from haribiyori.accounts.models import User
from tests.support.clients import read_invalid_fields, read_items
from tests.support.treatment import put_link, put_record

READABLE = {"listed_count": 1, "detail_status": 200, "photo_status": 200}
HIDDEN = {"listed_count": 0, "detail_status": 404, "photo_status": 404}


async def read_access(reader, record, id_field="id"):
    return {
        "listed_count": len(read_items(await reader.get("/records"))),
        "detail_status": (await reader.get(f"/records/{record[id_field]}")).status_code,
        "photo_status": (await reader.get(record["photos"][0]["url"])).status_code,
    }


async def test_linked_patient_reads_shared_record(patient, record):
    assert await read_access(patient, record) == READABLE


async def test_unshared_record_is_hidden(patient, clinic, record, photo):
    await put_record(clinic, patient, photos=[photo], sharedAt=None)

    assert await read_access(patient, record) == HIDDEN


async def test_record_is_hidden_without_link(patient, clinic, record):
    await clinic.delete("/links/chart-1")

    assert await read_access(patient, record) == HIDDEN


async def test_link_of_other_clinic_grants_nothing(patient, clinic, other_clinic, record):
    await put_link(other_clinic, patient.email)

    await clinic.delete("/links/chart-1")

    assert await read_access(patient, record) == HIDDEN


async def test_record_returns_with_its_chart(patient, clinic, record):
    await clinic.delete("/links/chart-1")

    await put_link(clinic, patient.email)

    assert await read_access(patient, record) == READABLE


async def test_record_of_mistaken_link_stays_hidden(patient, clinic, record):
    await put_link(clinic, "chart-owner@example.com")

    await put_link(clinic, patient.email, "own-chart")

    assert await read_access(patient, record) == HIDDEN


async def test_other_linked_patient_reads_nothing(other_patient, clinic, record, execute_sql):
    await execute_sql(update(User).values(is_verified=True))
    await put_link(clinic, other_patient.email, "chart-2")

    assert await read_access(other_patient, record) == HIDDEN


async def test_unverified_account_with_registered_email_reads_nothing(
    other_patient, clinic, record
):
    await put_link(clinic, other_patient.email)

    assert await read_access(other_patient, record) == HIDDEN


async def test_record_for_pending_link_is_refused(other_patient, clinic):
    await put_link(clinic, other_patient.email, "chart-2")

    assert read_invalid_fields(await put_record(clinic, other_patient)) == ["userId"]


async def test_clinic_reads_record_after_unlinking(clinic, record):
    await clinic.delete("/links/chart-1")

    assert await read_access(clinic, record, "externalId") == READABLE


async def test_other_linked_clinic_reads_nothing(patient, other_clinic, record):
    await put_link(other_clinic, patient.email)

    assert await read_access(other_clinic, record, "externalId") == HIDDEN


async def test_other_clinic_cannot_delete_record(other_clinic, record):
    assert (await other_clinic.delete("/records/record-1")).status_code == 404


async def test_records_need_access_token(client):
    assert (await client.get("/records")).status_code == 401
