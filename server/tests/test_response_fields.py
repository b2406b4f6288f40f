"""Fields that clients rely on. A response may gain fields, but must keep these."""

import pytest

from tests.support.clients import read_items, read_json
from tests.support.coupons import put_coupon
from tests.support.sample_data import create_sample_data

ITEM_FIELDS_BY_PATH = {
    "/bookings": (
        "id userId clinicId staffId slotId menuId note couponId status createdAt updatedAt"
    ),
    "/questionnaires": "id bookingId userId purpose answers pain bodyAreas sentAt",
    "/links": "userId clinicId linkedAt progressEnabled progressIntervalDays",
    "/records": (
        "id clinicId userId staffId date methods points notes photos painBefore painAfter sharedAt"
    ),
    "/progress-reports": "id userId clinicId pain symptoms comment createdAt",
    "/threads": "id userId clinicId lastMessageAt unreadCount",
    "/coupons": "id clinicId userId title discountYen discountPct validUntil usedAt",
}
USER_FIELDS = "id email displayName birthYear sex createdAt deletionRequestedAt"
SLOT_FIELDS = "id clinicId staffId start minutes state"


def list_missing_fields(resource, field_names):
    return [name for name in field_names.split() if name not in resource]


@pytest.mark.parametrize("path", ITEM_FIELDS_BY_PATH)
async def test_list_item_has_its_fields(verified_patient, clinic, path):
    await create_sample_data(verified_patient, clinic)
    await put_coupon(clinic, "unused-coupon")

    [item] = read_items(await verified_patient.get(path))

    assert list_missing_fields(item, ITEM_FIELDS_BY_PATH[path]) == []


async def test_user_has_its_fields(patient):
    assert list_missing_fields(read_json(await patient.get("/me")), USER_FIELDS) == []


def test_published_slot_has_its_fields(slot):
    assert list_missing_fields(slot, SLOT_FIELDS) == []
