from datetime import timedelta
from pathlib import Path

import pytest
import time_machine

from haribiyori.clock import get_now
from haribiyori.media.cleanup import (
    delete_next_expired_media,
    delete_user_media,
    mark_unattached_media,
)
from tests.support.chat import open_thread, send_message, send_photo
from tests.support.clients import read_json
from tests.support.treatment import put_link, put_record


@pytest.fixture
def run_cleanup(run_transaction):
    async def run_job(*, days):
        with time_machine.travel(get_now() + timedelta(days=days)):
            await run_transaction(mark_unattached_media)
            await run_transaction(delete_next_expired_media)

    return run_job


@pytest.fixture
def is_stored(settings):
    return lambda media: any(Path(settings.media_store_url.path).rglob(media["id"]))


@pytest.fixture
async def media(clinic):
    return read_json(await clinic.upload_image())


@pytest.mark.parametrize(("days", "expected"), [(6, True), (7, False)])
async def test_unattached_upload_is_kept_for_7_days(media, run_cleanup, is_stored, days, expected):
    await run_cleanup(days=days)

    assert is_stored(media) is expected


async def test_profile_photo_stays(clinic, media, run_cleanup, is_stored):
    await clinic.put_profile(photoIds=[media["id"]])

    await run_cleanup(days=8)

    assert is_stored(media)


async def test_practitioner_photo_stays(clinic, media, run_cleanup, is_stored):
    await clinic.put_staff(photoId=media["id"])

    await run_cleanup(days=8)

    assert is_stored(media)


async def test_message_photo_stays(patient, clinic, media, run_cleanup, is_stored):
    await send_message(clinic, await open_thread(patient, clinic), mediaId=media["id"])

    await run_cleanup(days=8)

    assert is_stored(media)


async def test_record_photo_stays(verified_patient, clinic, media, run_cleanup, is_stored):
    await put_link(clinic, verified_patient.email)
    await put_record(clinic, verified_patient, photos=[{"mediaId": media["id"], "label": "after"}])

    await run_cleanup(days=8)

    assert is_stored(media)


async def test_7_days_count_from_end_of_last_use(clinic, media, run_cleanup, is_stored):
    await clinic.put_profile(photoIds=[media["id"]])
    await run_cleanup(days=1)
    await clinic.put_profile(photoIds=[])

    await run_cleanup(days=30)

    assert is_stored(media)


async def test_purge_deletes_photos_of_both_sides(patient, clinic, run_transaction, is_stored):
    thread = await open_thread(patient, clinic)
    messages = [await send_photo(patient, thread), await send_photo(clinic, thread)]

    await run_transaction(delete_user_media, user_id=patient.id)

    assert [is_stored(message["media"]) for message in messages] == [False, False]


async def test_purge_keeps_photo_that_other_thread_uses(
    patient, other_patient, clinic, media, run_transaction, is_stored
):
    await send_message(clinic, await open_thread(patient, clinic), mediaId=media["id"])
    await send_message(clinic, await open_thread(other_patient, clinic), mediaId=media["id"])

    await run_transaction(delete_user_media, user_id=patient.id)

    assert is_stored(media)
