"""One resource of every kind that a patient and a clinic have together."""

from tests.support.chat import open_thread, send_photo, send_texts
from tests.support.clients import build_tokyo_time, read_json
from tests.support.coupons import put_coupon
from tests.support.questionnaires import send_questionnaire
from tests.support.treatment import put_link, put_record, send_report, upload_record_photo


async def create_sample_data(verified_patient, clinic):
    """Return the value of the path parameter that follows each collection's path."""
    patient = verified_patient
    await clinic.put_menu("sample-menu")
    await clinic.put_staff("sample-staff")
    link = await put_link(clinic, patient.email)
    coupon = await put_coupon(clinic, userId=patient.id)
    slot, _ = await clinic.put_slots("10:00", "10:30")
    booking = read_json(await patient.book_slot(slot, clinic.menu, couponId=coupon["id"]))
    read_json(await send_questionnaire(patient, booking))
    thread = await open_thread(patient, clinic)
    photo_message = await send_photo(patient, thread)
    await send_texts(clinic, thread, "お大事に 🌿")
    record = read_json(
        await put_record(clinic, patient, photos=[await upload_record_photo(clinic)])
    )
    report = read_json(await send_report(patient, clinic))
    (await patient.put(f"/favorites/{clinic.id}")).raise_for_status()
    waitlist_request = {
        "clinicId": clinic.id,
        "menuId": clinic.menu["id"],
        "date": build_tokyo_time("00:00", day_offset=2).date().isoformat(),
    }
    waitlist_entry = read_json(await patient.post("/waitlist", json=waitlist_request))
    return {
        "/bookings": booking["id"],
        "/clinics": clinic.id,
        "/favorites": clinic.id,
        "/media": photo_message["imageUrl"].rpartition("/")[2],
        "/records": record["id"],
        "/threads": thread["id"],
        "/waitlist": waitlist_entry["id"],
        "/clinic/v1/bookings": booking["id"],
        "/clinic/v1/coupons": coupon["externalId"],
        "/clinic/v1/links": link["externalId"],
        "/clinic/v1/menus": "sample-menu",
        "/clinic/v1/progress-reports": report["id"],
        "/clinic/v1/records": record["externalId"],
        "/clinic/v1/slots": slot["externalId"],
        "/clinic/v1/staff": "sample-staff",
        "/clinic/v1/threads": thread["id"],
    }
