import pytest

from tests.support.clients import build_profile, read_error, read_invalid_fields, read_json


async def test_repeated_put_updates_the_same_menu(client, clinic):
    await clinic.put_menu(priceYen=4400)

    details = read_json(await client.get(f"/clinics/{clinic.id}"))
    assert details["menus"] == [clinic.menu | {"priceYen": 4400}]


@pytest.mark.parametrize(("collection", "external_id"), [("menus", "menu-1"), ("staff", "staff-1")])
async def test_deleted_item_leaves_clinic_detail(client, clinic, collection, external_id):
    await clinic.delete(f"/{collection}/{external_id}")

    assert read_json(await client.get(f"/clinics/{clinic.id}"))[collection] == []


async def test_deleting_practitioner_withdraws_open_slots(clinic, slot):
    await clinic.delete("/staff/staff-1")

    assert await clinic.list_slot_states() == []


async def test_practitioner_with_upcoming_booking_cannot_be_deleted(clinic, confirmed_booking):
    assert read_error(await clinic.delete("/staff/staff-1")) == (409, "staff_has_bookings")


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"timeZone": "Tokyo"}, "timeZone"),
        ({"lat": 91}, "lat"),
        ({"openingHours": {"mon": [{"open": "18:00", "close": "09:00"}]}}, "openingHours.mon.0"),
    ],
)
async def test_invalid_profile_field_is_named(clinic, overrides, expected_field):
    response = await clinic.put("/profile", json=build_profile(**overrides))

    assert read_invalid_fields(response) == [expected_field]


async def test_profile_photo_is_public(client, clinic):
    photo = read_json(await clinic.upload_image())
    profile = await clinic.put_profile(photoIds=[photo["id"]])

    response = await client.get(profile["photos"][0])

    assert response.headers["content-type"] == "image/jpeg"


async def test_photo_removed_from_profile_is_no_longer_public(client, clinic):
    photo = read_json(await clinic.upload_image())
    await clinic.put_profile(photoIds=[photo["id"]])

    await clinic.put_profile(photoIds=[])

    assert (await client.get(photo["url"])).is_client_error


async def test_photo_of_other_clinic_is_refused(clinic, other_clinic):
    photo = read_json(await other_clinic.upload_image())

    response = await clinic.put("/profile", json=build_profile(photoIds=[photo["id"]]))

    assert read_invalid_fields(response) == ["photoIds"]


async def test_url_of_upload_sets_practitioner_photo(clinic):
    media = read_json(await clinic.upload_image())

    staff = await clinic.put_staff(photoUrl=media["url"])

    assert staff["photoUrl"] == media["url"]


async def test_url_of_other_host_gives_no_practitioner_photo(clinic):
    staff = await clinic.put_staff(photoUrl="https://example.com/staff.jpg")

    assert staff["photoUrl"] is None
