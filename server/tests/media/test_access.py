import pytest

from tests.support.chat import open_thread, send_photo
from tests.support.clients import read_error, read_json
from tests.support.treatment import put_link, put_record, upload_record_photo


@pytest.fixture
async def chat_photo_url(patient, clinic):
    return (await send_photo(patient, await open_thread(patient, clinic)))["imageUrl"]


@pytest.fixture
async def record_photo(verified_patient, clinic):
    photo = await upload_record_photo(clinic)
    await put_link(clinic, verified_patient.email)
    await put_record(clinic, verified_patient, photos=[photo])
    return photo


async def test_chat_photo_is_refused_signed_out(client, chat_photo_url):
    assert read_error(await client.get(chat_photo_url)) == (401, "unauthorized")


@pytest.mark.parametrize("variant", ["full", "thumbnail"])
async def test_chat_photo_is_refused_to_other_patient(other_patient, chat_photo_url, variant):
    response = await other_patient.get(chat_photo_url, params={"variant": variant})

    assert read_error(response) == (404, "not_found")


async def test_chat_photo_is_refused_to_other_clinic(patient, other_clinic, chat_photo_url):
    await send_photo(patient, await open_thread(patient, other_clinic))

    assert read_error(await other_clinic.get(chat_photo_url)) == (404, "not_found")


async def test_clinic_fetches_photo_of_its_thread(clinic, chat_photo_url):
    assert (await clinic.get(chat_photo_url)).status_code == 200


async def test_patient_fetches_photo_that_clinic_sent(patient, clinic):
    message = await send_photo(clinic, await open_thread(patient, clinic))

    assert (await patient.get(message["imageUrl"])).status_code == 200


async def test_unsent_upload_is_refused_to_clinic(patient, clinic, chat_photo_url):
    media = read_json(await patient.upload_image())

    assert read_error(await clinic.get(media["url"])) == (404, "not_found")


async def test_private_photo_is_not_cacheable(patient, chat_photo_url):
    assert (await patient.get(chat_photo_url)).headers["Cache-Control"] == "private, no-store"


async def test_profile_photo_is_public_and_cacheable(client, clinic):
    media = read_json(await clinic.upload_image())
    await clinic.put_profile(photoIds=[media["id"]])

    assert (await client.get(media["url"])).headers["Cache-Control"].startswith("public")


async def test_patient_fetches_photo_of_shared_record(patient, record_photo):
    assert (await patient.get(f"/media/{record_photo['mediaId']}")).status_code == 200


async def test_record_photo_is_refused_to_other_patient(other_patient, record_photo):
    assert (await other_patient.get(f"/media/{record_photo['mediaId']}")).status_code == 404


async def test_record_photo_is_refused_after_unsharing(patient, clinic, record_photo):
    await put_record(clinic, patient, photos=[record_photo], sharedAt=None)

    assert (await patient.get(f"/media/{record_photo['mediaId']}")).status_code == 404
