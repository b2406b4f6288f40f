import asyncio

import pytest

from tests.support.chat import list_texts, send_message, send_photo, send_texts
from tests.support.clients import read_error, read_invalid_fields, read_items, read_json


async def test_repeat_after_lost_acknowledgement_returns_stored_message(patient, thread):
    first_message = read_json(await send_message(patient, thread, clientMessageId="message-1"))

    response = await send_message(patient, thread, clientMessageId="message-1")

    assert read_json(response) == first_message


async def test_concurrent_repeats_store_one_message(patient, thread):
    await asyncio.gather(
        *(send_message(patient, thread, clientMessageId="1", text="once") for _ in range(4))
    )

    assert await list_texts(patient, thread) == ["once"]


async def test_client_message_ids_of_both_sides_are_independent(patient, clinic, thread):
    await send_message(patient, thread, clientMessageId="1", text="question")

    await send_message(clinic, thread, clientMessageId="1", text="answer")

    assert await list_texts(patient, thread) == ["answer", "question"]


async def test_concurrent_messages_get_consecutive_sequences(patient, clinic, thread):
    responses = await asyncio.gather(
        *(send_message(sender, thread) for sender in [patient, clinic] * 5)
    )

    assert sorted(read_json(response)["sequence"] for response in responses) == list(range(1, 11))


async def test_2000_emoji_are_accepted(patient, thread):
    message = read_json(await send_message(patient, thread, text="😀" * 2000))

    assert message["text"] == "😀" * 2000


@pytest.mark.parametrize(
    "text", ["あ" * 2001, "a\x00b", " \u3000\n", None], ids=["long", "nul", "blank", "absent"]
)
async def test_invalid_text_is_refused(patient, thread, text):
    response = await send_message(patient, thread, text=text)

    assert read_error(response) == (400, "invalid_request")


async def test_photo_message_has_image_url(patient, thread):
    message = await send_photo(patient, thread)

    assert message["imageUrl"] == f"http://localhost/media/{message['media']['id']}"


async def test_upload_of_other_patient_cannot_be_sent(patient, other_patient, thread):
    media = read_json(await other_patient.upload_image())

    response = await send_message(patient, thread, mediaId=media["id"])

    assert read_invalid_fields(response) == ["mediaId"]


async def test_cursor_continues_with_older_messages(patient, thread):
    await send_texts(patient, thread, "1", "2", "3")
    first_page = read_json(await patient.get(f"/threads/{thread['id']}/messages?limit=2"))

    assert await list_texts(patient, thread, cursor=first_page["nextCursor"]) == ["1"]


@pytest.mark.parametrize(
    ("parameters", "expected_texts"),
    [({"beforeSequence": 3}, ["2", "1"]), ({"afterSequence": 1}, ["2", "3"])],
)
async def test_list_starts_at_sequence(patient, thread, parameters, expected_texts):
    await send_texts(patient, thread, "1", "2", "3")

    assert await list_texts(patient, thread, **parameters) == expected_texts


async def test_sending_is_rate_limited(patient, thread, settings, monkeypatch):
    monkeypatch.setattr(settings, "message_rate_limit", "1/hour")
    await send_message(patient, thread)

    assert read_error(await send_message(patient, thread)) == (429, "rate_limited")


async def test_event_feed_reports_only_patient_messages(patient, clinic, thread):
    await send_message(patient, thread)
    await send_message(clinic, thread)

    [event] = read_items(await clinic.get("/events"))

    assert (event["type"], event["resourceId"]) == ("message.sent", thread["id"])
