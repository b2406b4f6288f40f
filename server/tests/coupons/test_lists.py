from tests.support.clients import build_tokyo_time
from tests.support.coupons import list_coupon_ids, put_coupon
from tests.support.treatment import put_link


async def test_list_has_personal_coupon(patient, personal_coupon):
    assert await list_coupon_ids(patient) == [personal_coupon["id"]]


async def test_list_has_public_coupon_of_booked_clinic(patient, coupon, confirmed_booking):
    assert await list_coupon_ids(patient) == [coupon["id"]]


async def test_list_has_public_coupon_of_linked_clinic(verified_patient, clinic, coupon):
    await put_link(clinic, verified_patient.email)

    assert await list_coupon_ids(verified_patient) == [coupon["id"]]


async def test_list_omits_public_coupon_of_unknown_clinic(patient, coupon):
    assert await list_coupon_ids(patient) == []


async def test_list_omits_used_coupon(patient, discounted_booking):
    assert await list_coupon_ids(patient) == []


async def test_list_omits_expired_coupon(patient, clinic, confirmed_booking):
    await put_coupon(clinic, validUntil=build_tokyo_time("10:00", day_offset=-1).isoformat())

    assert await list_coupon_ids(patient) == []


async def test_list_starts_with_first_to_expire(patient, clinic, coupon, confirmed_booking):
    expiring = await put_coupon(clinic, "soon", validUntil=build_tokyo_time("23:00").isoformat())

    assert await list_coupon_ids(patient) == [expiring["id"], coupon["id"]]


async def test_clinic_filter_has_public_coupon_before_first_booking(patient, clinic, coupon):
    assert await list_coupon_ids(patient, clinicId=clinic.id) == [coupon["id"]]


async def test_clinic_filter_omits_coupon_of_another_patient(
    other_patient, clinic, personal_coupon
):
    assert await list_coupon_ids(other_patient, clinicId=clinic.id) == []


async def test_coupon_of_excluded_booking_counts_as_unused(patient, coupon, discounted_booking):
    coupon_ids = await list_coupon_ids(patient, excludeBookingId=discounted_booking["id"])

    assert coupon_ids == [coupon["id"]]


async def test_guest_sees_only_public_coupons(client, clinic, coupon, personal_coupon):
    assert await list_coupon_ids(client, f"/clinics/{clinic.id}/coupons") == [coupon["id"]]


async def test_guest_does_not_see_withdrawn_coupon(client, clinic, coupon):
    await clinic.delete("/coupons/coupon-1")

    assert await list_coupon_ids(client, f"/clinics/{clinic.id}/coupons") == []
