"""A records system's misspelled optional field must not silently get its default."""

from uuid import uuid4

import pytest

from tests.support.clients import build_profile, build_slot, read_invalid_fields, read_json
from tests.support.coupons import build_coupon, put_coupon
from tests.support.treatment import TREATMENT_DATE, put_link, put_record, upload_record_photo

STAFF = {"name": "Test Practitioner", "sex": "f", "years": 10}
LINK = {"email": "chart@example.com", "birthYear": 1990}
RECORD = {"userId": str(uuid4()), "staffExternalId": "staff-1", "date": TREATMENT_DATE}


@pytest.mark.parametrize(
    ("path", "body", "field_path"),
    [
        ("/coupons/1", build_coupon(userID=str(uuid4())), "userID"),
        ("/records/1", RECORD | {"shareAt": TREATMENT_DATE}, "shareAt"),
        ("/links/1", LINK | {"progressEnable": True}, "progressEnable"),
        ("/staff/1", STAFF | {"specialities": []}, "specialities"),
        ("/slots", {"items": [build_slot("10:00", staffId="staff-1")]}, "items.0.staffId"),
        ("/profile", build_profile(timezone="Asia/Seoul"), "timezone"),
        ("/profile", build_profile(openingHours={"monday": []}), "openingHours.monday"),
    ],
)
async def test_unknown_field_is_named(clinic, path, body, field_path):
    assert read_invalid_fields(await clinic.put(path, json=body)) == [field_path]


async def test_staff_response_can_be_sent_back(clinic):
    response = await clinic.put("/staff/staff-1", json=clinic.staff)

    assert read_json(response) == clinic.staff


async def test_coupon_response_can_be_sent_back(clinic):
    coupon = await put_coupon(clinic)

    assert read_json(await clinic.put("/coupons/coupon-1", json=coupon)) == coupon


async def test_record_may_repeat_fields_of_its_response(verified_patient, clinic):
    await put_link(clinic, verified_patient.email)
    photos = [await upload_record_photo(clinic)]
    record = read_json(await put_record(clinic, verified_patient, photos=photos))
    fields = {name: record[name] for name in ("id", "clinicId", "staffId", "photos")}

    assert read_json(await put_record(clinic, verified_patient, **fields)) == record


async def test_clinic_id_in_body_is_ignored(clinic, other_clinic):
    staff = await clinic.put_staff("staff-2", clinicId=other_clinic.id)

    assert staff["clinicId"] == clinic.id
