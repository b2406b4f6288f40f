import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from haribiyori.clock import get_now
from haribiyori.deletion.tasks import purge_deleted_accounts
from haribiyori.media.store import get_object_store
from haribiyori.models import metadata
from tests.support import patient_data
from tests.support.clients import read_items, read_json
from tests.support.questionnaires import COMMON_ANSWERS


@pytest.fixture
async def media_ids(verified_patient, clinic):
    return await patient_data.create_patient_data(verified_patient, clinic)


@pytest.fixture
def run_purge(time_machine):
    async def run_task(elapsed_time=timedelta(days=7)):
        time_machine.move_to(get_now() + elapsed_time)
        await asyncio.to_thread(purge_deleted_accounts)

    return run_task


@pytest.fixture
def dump_tables(execute_sql):
    async def read_rows(tables):
        return {table.name: (await execute_sql(select(table))).all() for table in tables}

    return read_rows


@pytest.fixture
def list_empty_patient_tables(dump_tables):
    async def list_table_names():
        rows_by_table = await dump_tables(patient_data.list_patient_tables())
        return [table_name for table_name, rows in rows_by_table.items() if not rows]

    return list_table_names


async def list_stored_media_ids():
    stored_objects = await get_object_store().list().collect_async()
    return {stored_object["path"].split("/")[-1] for stored_object in stored_objects}


async def test_fixture_fills_every_patient_table(media_ids, list_empty_patient_tables):
    assert await list_empty_patient_tables() == []


async def test_purge_leaves_personal_text_in_no_table(patient, media_ids, run_purge, dump_tables):
    personal_texts = [
        patient.email,
        read_json(await patient.get("/me"))["displayName"],
        patient_data.PATIENT_MESSAGE,
        patient_data.CLINIC_MESSAGE,
        patient_data.BOOKING_NOTE,
        patient_data.REPORT_COMMENT,
        COMMON_ANSWERS["complaint"],
    ]
    await patient.delete("/me")

    await run_purge()

    dump = str(await dump_tables(metadata.sorted_tables))
    assert [text for text in personal_texts if text in dump] == []


async def test_purge_deletes_uploads_from_store(patient, media_ids, run_purge):
    previous_ids = await list_stored_media_ids()
    await patient.delete("/me")

    await run_purge()

    deleted_ids = previous_ids - await list_stored_media_ids()
    assert deleted_ids == {*media_ids.chat_photos, media_ids.unsent_upload}


async def test_clinic_reads_detached_records_after_purge(patient, clinic, media_ids, run_purge):
    await patient.delete("/me")

    await run_purge()

    records = read_items(await clinic.get("/records"))
    user_ids = {record["externalId"]: record["userId"] for record in records}
    assert user_ids == {"shared": None, "unshared": None}


async def test_clinic_reads_record_photo_after_purge(patient, clinic, media_ids, run_purge):
    [photo] = read_json(await clinic.get("/records/shared"))["photos"]
    await patient.delete("/me")

    await run_purge()

    assert (await clinic.get(photo["url"])).status_code == 200


async def test_purge_waits_seven_days(patient, run_purge, dump_tables):
    await patient.delete("/me")

    await run_purge(timedelta(days=6, hours=23))

    assert len((await dump_tables(metadata.sorted_tables))["user_account"]) == 1


async def test_purge_keeps_data_of_active_account(
    other_patient, media_ids, run_purge, list_empty_patient_tables
):
    await other_patient.delete("/me")

    await run_purge()

    assert await list_empty_patient_tables() == []
