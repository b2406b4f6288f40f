"""Chat calls that are the same for a `PatientClient` and a `ClinicClient`."""

from uuid import uuid4

from tests.support.clients import read_items, read_json


async def open_thread(patient, clinic):
    return read_json(await patient.post("/threads", json={"clinicId": clinic.id}))


def build_message(**overrides):
    return {"clientMessageId": str(uuid4()), "text": "Does it hurt?", **overrides}


async def send_message(sender, thread, **overrides):
    return await sender.post(f"/threads/{thread['id']}/messages", json=build_message(**overrides))


async def send_texts(sender, thread, *texts):
    for text in texts:
        read_json(await send_message(sender, thread, text=text))


async def send_photo(sender, thread):
    """Upload an image, send it and return the message."""
    media = read_json(await sender.upload_image())
    return read_json(await send_message(sender, thread, text=None, mediaId=media["id"]))


async def list_messages(reader, thread, **parameters):
    return read_items(await reader.get(f"/threads/{thread['id']}/messages", params=parameters))


async def list_texts(reader, thread, **parameters):
    return [message["text"] for message in await list_messages(reader, thread, **parameters)]


async def mark_read(reader, thread, **body):
    return read_json(await reader.post(f"/threads/{thread['id']}/read", json=body))


async def list_threads(reader):
    return read_items(await reader.get("/threads"))
