import pytest

from haribiyori.clinics import administration
from haribiyori.clinics.schemas import ClinicCard
from haribiyori.pagination import Page
from tests.support.clients import (
    build_tokyo_time,
    format_wall_time,
    read_invalid_fields,
    read_items,
    read_json,
)

UMEDA = {"lat": 34.7025, "lng": 135.4959}


@pytest.fixture
def search_cards(client):
    async def fetch_cards(**parameters):
        return read_items(await client.get("/clinics", params=parameters))

    return fetch_cards


@pytest.fixture
def search_ids(search_cards):
    async def fetch_ids(**parameters):
        return [card["id"] for card in await search_cards(**parameters)]

    return fetch_ids


@pytest.mark.parametrize(
    ("profile", "query"),
    [
        ({"name": "あおば鍼灸院"}, "針灸"),
        ({"name": "あおば鍼灸院"}, "アオバ"),
        ({"name": "あおば鍼灸院"}, "ｱｵﾊﾞ"),
        ({"name": "Aoba"}, "ＡＯＢＡ"),
        ({"name": "Aoba", "area": "渋谷区"}, " 渋谷　aoba "),
        ({"address": "代官山町1-2"}, "代官山"),
        ({"keywords": ["中目黒駅"]}, "目黒"),
        ({"name": "青葉堂"}, "青葉"),
        ({"name": "青葉堂"}, "葉堂"),
        ({"name": "青葉堂"}, "葉"),
        ({"name": "100% Care"}, "100%"),
        ({"name": "100% Care"}, "%"),
        ({"name": "a_b"}, "_"),
        ({"name": "a\\b"}, "\\"),
    ],
)
async def test_text_finds_only_matching_clinic(create_clinic, clinic, search_ids, profile, query):
    expected = await create_clinic(**profile)

    assert await search_ids(q=query) == [expected.id]


async def test_text_must_match_every_word(clinic, search_ids):
    assert await search_ids(q="Ebisu Osaka") == []


async def test_text_matches_practitioner_specialty(clinic, other_clinic, search_ids):
    await clinic.put_staff(specialties=["肩こり"])

    assert await search_ids(q="肩コリ") == [clinic.id]


@pytest.mark.parametrize(
    ("profile", "parameters"),
    [
        ({"hasPrivateRoom": True}, {"privateRoom": True}),
        ({"specialties": ["beauty", "sports"]}, {"specialty": "beauty"}),
    ],
)
async def test_profile_filter(create_clinic, clinic, search_ids, profile, parameters):
    expected = await create_clinic(**profile)

    assert await search_ids(**parameters) == [expected.id]


async def test_female_filter_follows_staff_list(clinic, other_clinic, search_ids):
    await clinic.put_staff("staff-2", sex="f")

    assert await search_ids(female=True) == [clinic.id]


async def test_female_filter_shows_next_slot_of_female_practitioner(clinic, slot, search_cards):
    await clinic.put_staff("staff-2", sex="f")
    await clinic.put_slot("15:00", staff_external_id="staff-2")

    [card] = await search_cards(female=True)

    assert format_wall_time(card["nextSlotStart"]) == "15:00"


async def test_same_day_uses_clinic_time_zone(clinic, other_clinic, search_ids, time_machine):
    time_machine.move_to(build_tokyo_time("01:00").timestamp())
    await clinic.put_slot("23:30", day_offset=0)
    await other_clinic.put_slot("00:00", day_offset=1)

    assert await search_ids(sameDay=True) == [clinic.id]


async def test_date_filter_finds_clinic_open_on_that_date(clinic, other_clinic, slot, search_ids):
    await other_clinic.put_slot("10:00", day_offset=2)

    assert await search_ids(availableDate=build_tokyo_time("10:00").date()) == [clinic.id]


async def test_date_filter_skips_slot_that_fits_no_menu(clinic, slot, search_ids):
    await clinic.put_menu(minutes=60)

    assert await search_ids(availableDate=build_tokyo_time("10:00").date()) == []


async def test_default_order_is_by_area(create_clinic, search_ids):
    umeda = await create_clinic(area="Umeda")
    asakusa = await create_clinic(area="Asakusa")

    assert await search_ids() == [asakusa.id, umeda.id]


async def test_position_orders_by_distance(create_clinic, clinic, search_ids):
    umeda = await create_clinic(area="Umeda", **UMEDA)

    assert await search_ids(**UMEDA) == [umeda.id, clinic.id]


async def test_card_has_great_circle_distance(clinic, search_cards):
    [card] = await search_cards(**UMEDA)

    assert card["distanceMeters"] == pytest.approx(397_000, abs=1000)


async def test_card_has_thumbnail_of_first_photo(clinic, search_cards):
    photos = [read_json(await clinic.upload_image()) for _ in range(2)]
    await clinic.put_profile(photoIds=[photo["id"] for photo in photos])

    [card] = await search_cards()

    assert card["thumbnailUrl"] == f"{photos[0]['url']}?variant=thumbnail"


@pytest.mark.parametrize("position", [{}, UMEDA])
async def test_response_equals_serialized_schema(client, slot, other_clinic, position):
    body = read_json(await client.get("/clinics", params=position))

    assert body == Page[ClinicCard].model_validate(body).model_dump(mode="json", by_alias=True)


@pytest.mark.parametrize("position", [{}, UMEDA])
async def test_pages_list_tied_clinics_once(client, create_clinic, position):
    clinics = [await create_clinic() for _ in range(4)]
    parameters = {"limit": 2, **position}

    first_page = read_json(await client.get("/clinics", params=parameters))
    parameters["cursor"] = first_page["nextCursor"]
    second_page = read_json(await client.get("/clinics", params=parameters))

    listed_ids = [card["id"] for card in first_page["items"] + second_page["items"]]
    assert listed_ids == sorted(clinic.id for clinic in clinics)


async def test_clinic_without_profile_is_not_listed(run_transaction, search_ids):
    await run_transaction(administration.create_clinic, name="New Clinic")

    assert await search_ids() == []


@pytest.mark.parametrize(
    ("name", "value"),
    [("q", "a\x00b"), ("q", "a" * 101), ("cursor", "invalid"), ("specialty", "massage")],
)
async def test_invalid_parameter_is_named(client, name, value):
    response = await client.get("/clinics", params={name: value})

    assert read_invalid_fields(response) == [name]
