"""Gives one patient every kind of data, for the export and deletion tests."""

from dataclasses import dataclass

from haribiyori.accounts.models import User
from haribiyori.models import metadata
from tests.support.chat import open_thread, send_photo, send_texts
from tests.support.clients import build_tokyo_time, read_json
from tests.support.coupons import put_coupon
from tests.support.questionnaires import send_questionnaire
from tests.support.treatment import put_link, put_record, send_report, upload_record_photo

PATIENT_MESSAGE = "右肩が痛みます"
CLINIC_MESSAGE = "Please rest the arm tonight"
BOOKING_NOTE = "This is my first visit"
REPORT_COMMENT = "I sleep better now"
UNSHARED_NOTES = "For the practitioner only"


@dataclass(frozen=True)
class PatientMediaIds:
    chat_photos: list[str]
    unsent_upload: str
    shared_record_photo: str
    unshared_record_photo: str


def list_patient_tables():
    """List the tables with a user key, and those that cascade from one of them."""
    tables = [User.__table__]
    for table in metadata.sorted_tables:
        if any(
            key.references(User.__table__)
            or (key.ondelete == "CASCADE" and key.column.table in tables)
            for key in table.foreign_keys
        ):
            tables.append(table)
    return tables


async def create_booking_data(patient, clinic):
    coupon = await put_coupon(clinic, userId=patient.id)
    slot = await clinic.put_slot("10:00")
    booking = read_json(
        await patient.book_slot(slot, clinic.menu, note=BOOKING_NOTE, couponId=coupon["id"])
    )
    read_json(await send_questionnaire(patient, booking))
    (await patient.put(f"/favorites/{clinic.id}")).raise_for_status()
    date = build_tokyo_time("10:00", day_offset=5).date().isoformat()
    entry = {"clinicId": clinic.id, "menuId": clinic.menu["id"], "date": date}
    read_json(await patient.post("/waitlist", json=entry))


async def create_chat_data(patient, clinic):
    """Return the media ids of the photo that each side sent."""
    thread = await open_thread(patient, clinic)
    await send_texts(patient, thread, PATIENT_MESSAGE)
    await send_texts(clinic, thread, CLINIC_MESSAGE)
    return [(await send_photo(sender, thread))["media"]["id"] for sender in (patient, clinic)]


async def create_record_with_photo(patient, clinic, external_id, **overrides):
    """Return the media id of the photo."""
    photo = await upload_record_photo(clinic)
    read_json(await put_record(clinic, patient, external_id, photos=[photo], **overrides))
    return photo["mediaId"]


async def create_patient_data(patient, clinic):
    """`patient` must have a verified e-mail."""
    await put_link(clinic, patient.email)
    await create_booking_data(patient, clinic)
    read_json(await send_report(patient, clinic, comment=REPORT_COMMENT))
    return PatientMediaIds(
        chat_photos=await create_chat_data(patient, clinic),
        unsent_upload=read_json(await patient.upload_image())["id"],
        shared_record_photo=await create_record_with_photo(patient, clinic, "shared"),
        unshared_record_photo=await create_record_with_photo(
            patient, clinic, "unshared", sharedAt=None, notes=UNSHARED_NOTES
        ),
    )
