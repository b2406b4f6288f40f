import json
import re
from io import BytesIO
from uuid import UUID
from zipfile import ZipFile

import limits
import pytest

from haribiyori.data_export import queries
from haribiyori.data_export.tables import list_exported_tables
from haribiyori.media.store import delete_media_files
from tests.support import patient_data
from tests.support.chat import open_thread, send_texts
from tests.support.clients import read_error, read_json

# Codes and unsent mail hold secrets. Slot occupancy repeats the times of a booking.
UNEXPORTED_TABLE_NAMES = {"mailed_code", "outbox_mail", "booking_slot"}


async def download_archive(patient):
    response = await patient.get("/me/export")
    return ZipFile(BytesIO(response.raise_for_status().content))


def read_tables(archive):
    file_names = [name for name in archive.namelist() if name.endswith(".json")]
    return {name.removesuffix(".json"): json.loads(archive.read(name)) for name in file_names}


def list_photo_names(archive):
    return {name for name in archive.namelist() if name.startswith("photos/")}


@pytest.fixture
async def media_ids(verified_patient, clinic):
    return await patient_data.create_patient_data(verified_patient, clinic)


@pytest.fixture
async def archive(patient, media_ids):
    return await download_archive(patient)


def test_export_covers_every_table_with_user_key():
    exported_names = {table.model.__tablename__ for table in list_exported_tables(UUID(int=0))}

    patient_table_names = {table.name for table in patient_data.list_patient_tables()}
    assert patient_table_names - exported_names == UNEXPORTED_TABLE_NAMES


async def test_export_has_rows_of_every_table(archive):
    assert [name for name, rows in read_tables(archive).items() if not rows] == []


async def test_export_names_clinic_and_practitioner(archive):
    [booking] = read_tables(archive)["booking"]

    assert (booking["clinicName"], booking["staffName"]) == ("Test Clinic", "Test Practitioner")


async def test_japanese_text_is_not_escaped(archive):
    assert patient_data.PATIENT_MESSAGE in archive.read("message.json").decode()


async def test_export_has_exactly_accessible_photos(archive, media_ids):
    expected_ids = [*media_ids.chat_photos, media_ids.unsent_upload, media_ids.shared_record_photo]

    assert list_photo_names(archive) == {f"photos/{media_id}.jpg" for media_id in expected_ids}


async def test_exported_photo_equals_stored_photo(patient, archive, media_ids):
    response = await patient.get(f"/media/{media_ids.shared_record_photo}")

    assert archive.read(f"photos/{media_ids.shared_record_photo}.jpg") == response.content


async def test_missing_file_does_not_abort_export(patient):
    media = read_json(await patient.upload_image())
    await delete_media_files(media["id"])

    assert list_photo_names(await download_archive(patient)) == set()


async def test_export_omits_unshared_record(archive):
    assert patient_data.UNSHARED_NOTES not in str(read_tables(archive))


async def test_export_omits_records_after_link_ends(patient, clinic, media_ids):
    await clinic.delete("/links/chart-1")

    assert read_tables(await download_archive(patient))["treatment_record"] == []


async def test_export_omits_secrets(archive):
    field_names = {name for rows in read_tables(archive).values() for name in rows[0]}

    secret_pattern = re.compile("hash|password|token|secret|key", re.IGNORECASE)
    assert [name for name in field_names if secret_pattern.search(name)] == []


async def test_export_omits_data_of_other_patient(other_patient, media_ids):
    tables = read_tables(await download_archive(other_patient))

    row_counts = {name: len(rows) for name, rows in tables.items() if rows}
    assert row_counts == {"user_account": 1, "sign_in": 1}


async def test_batches_keep_every_message_in_order(patient, clinic, monkeypatch):
    monkeypatch.setattr(queries, "BATCH_SIZE", 2)
    texts = ["1", "2", "3", "4", "5"]
    await send_texts(patient, await open_thread(patient, clinic), *texts)

    messages = read_tables(await download_archive(patient))["message"]

    assert [message["text"] for message in messages] == texts


async def test_no_connection_is_held_while_chunk_is_sent(app, transport, patient, media_ids):
    resources = app.state.resources
    pools = [resources.engine.pool, resources.autocommit_engine.pool]
    connection_counts = []

    async def observe_app(scope, receive, send):
        async def count_and_send(message):
            connection_counts.append(sum(pool.checkedout() for pool in pools))
            await send(message)

        await app(scope, receive, count_and_send)

    transport.app = observe_app

    await download_archive(patient)

    assert set(connection_counts) == {0}


async def test_export_requires_token(client):
    assert read_error(await client.get("/me/export")) == (401, "unauthorized")


async def test_export_is_rate_limited(patient, settings):
    for _ in range(limits.parse(settings.export_rate_limit).amount):
        await download_archive(patient)

    assert read_error(await patient.get("/me/export")) == (429, "rate_limited")
