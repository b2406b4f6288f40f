import pytest

from tests.support.clients import read_error, read_invalid_fields, read_json
from tests.support.coupons import build_coupon, list_coupon_ids, put_coupon


async def test_repeated_put_updates_one_coupon(clinic, coupon):
    await put_coupon(clinic, title="Spring offer")

    assert read_json(await clinic.get("/coupons/coupon-1")) == {**coupon, "title": "Spring offer"}


async def test_withdrawn_coupon_leaves_list(clinic, coupon):
    await clinic.delete("/coupons/coupon-1")

    assert await list_coupon_ids(clinic) == []


@pytest.mark.parametrize("method", ["GET", "DELETE"])
async def test_coupon_of_another_clinic_is_not_found(other_clinic, coupon, method):
    response = await other_clinic.request(method, "/coupons/coupon-1")

    assert read_error(response) == (404, "not_found")


@pytest.mark.parametrize(
    "overrides",
    [
        {"discountPct": 10},
        {"discountYen": None},
        {"discountYen": 0},
        {"discountYen": None, "discountPct": 101},
        {"validUntil": "2030-01-01T00:00:00"},
        {"title": " "},
    ],
)
async def test_invalid_coupon_is_refused(clinic, overrides):
    response = await clinic.put("/coupons/coupon-1", json=build_coupon(**overrides))

    assert read_error(response) == (400, "invalid_request")


async def test_personal_coupon_for_unknown_patient_is_refused(
    patient, other_clinic, confirmed_booking
):
    response = await other_clinic.put("/coupons/coupon-1", json=build_coupon(userId=patient.id))

    assert read_error(response) == (404, "not_found")


async def test_patient_who_asked_a_question_can_get_personal_coupon(patient, clinic):
    read_json(await patient.post("/threads", json={"clinicId": clinic.id}))

    coupon = await put_coupon(clinic, userId=patient.id)

    assert await list_coupon_ids(patient) == [coupon["id"]]


async def test_owner_cannot_be_changed(clinic, personal_coupon):
    response = await clinic.put("/coupons/personal-1", json=build_coupon(userId=None))

    assert read_invalid_fields(response) == ["userId"]


async def test_used_at_is_time_of_booking(patient, clinic, later_slot, personal_coupon):
    response = await patient.book_slot(later_slot, clinic.menu, couponId=personal_coupon["id"])

    used_at = read_json(await clinic.get("/coupons/personal-1"))["usedAt"]
    assert used_at == read_json(response)["createdAt"]


async def test_cancel_clears_used_at(patient, clinic, later_slot, personal_coupon):
    response = await patient.book_slot(later_slot, clinic.menu, couponId=personal_coupon["id"])

    await patient.cancel_booking(read_json(response))

    assert read_json(await clinic.get("/coupons/personal-1"))["usedAt"] is None
