import pytest

from tests.support.clients import build_tokyo_time, read_invalid_fields, read_json
from tests.support.questionnaires import (
    PURPOSE_ANSWERS,
    build_questionnaire,
    send_questionnaire,
)


@pytest.fixture
def send_body(patient, confirmed_booking):
    return lambda body: send_questionnaire(patient, confirmed_booking, body)


def build_dated_questionnaire(day_offset):
    onset_date = build_tokyo_time("00:00", day_offset).date().isoformat()
    return build_questionnaire(onset="exact_date", onsetDate=onset_date)


@pytest.mark.parametrize("purpose", PURPOSE_ANSWERS)
async def test_purpose_accepts_its_answers(send_body, purpose):
    body = build_questionnaire(purpose)

    response = await send_body(body)

    assert read_json(response)["answers"].items() >= body["answers"].items()


@pytest.mark.parametrize(
    ("purpose", "name", "value"),
    [
        ("illness", "sport", "Judo"),
        ("upkeep_beauty", "medicalCare", "never"),
        ("sports", "beautyConcerns", []),
    ],
)
async def test_answer_of_other_purpose_is_named(send_body, purpose, name, value):
    response = await send_body(build_questionnaire(purpose, **{name: value}))

    assert read_invalid_fields(response) == [f"answers.{name}"]


async def test_complaint_is_required(send_body):
    response = await send_body(build_questionnaire() | {"answers": {}})

    assert read_invalid_fields(response) == ["answers.complaint"]


@pytest.mark.parametrize("purpose", PURPOSE_ANSWERS)
async def test_complaint_and_pain_are_enough(send_body, purpose):
    response = await send_body({"purpose": purpose, "answers": {"complaint": "肩こり"}, "pain": 3})

    assert response.status_code == 200


@pytest.mark.parametrize(
    "name", ["pregnancy", "pacemaker", "bloodThinners", "metalAllergy", "fainting"]
)
async def test_omitted_safety_answer_stays_unanswered(send_body, name):
    body = build_questionnaire()
    del body["answers"][name]

    assert read_json(await send_body(body))["answers"][name] is None


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("complaint", " \u3000\n"),
        ("complaint", "痛" * 1001),
        ("history", "a\x00b"),
        ("pacemaker", True),
        ("onsetDate", "2020-01-01"),
    ],
    ids=["blank", "too long", "NUL", "boolean", "date with approximate onset"],
)
async def test_invalid_answer_is_named(send_body, name, value):
    response = await send_body(build_questionnaire(**{name: value}))

    assert read_invalid_fields(response) == [f"answers.{name}"]


@pytest.mark.parametrize(
    ("overrides", "field_path"),
    [
        ({"purpose": "other"}, "purpose"),
        ({"answers": None}, "answers"),
        ({"pain": 11}, "pain"),
        ({"pain": 2.5}, "pain"),
        ({"bodyAreas": ["a\x00b"]}, "bodyAreas.0"),
    ],
)
async def test_invalid_field_is_named(send_body, overrides, field_path):
    response = await send_body(build_questionnaire() | overrides)

    assert read_invalid_fields(response) == [field_path]


async def test_complaint_of_1000_emoji_is_accepted(send_body):
    response = await send_body(build_questionnaire(complaint="😣" * 1000))

    assert response.status_code == 200


async def test_exact_onset_requires_date(send_body):
    response = await send_body(build_questionnaire(onset="exact_date"))

    assert read_invalid_fields(response) == ["answers.onsetDate"]


async def test_onset_date_needs_no_onset(send_body):
    response = await send_body(build_questionnaire(onset=None, onsetDate="2020-01-01"))

    assert read_json(response)["answers"]["onsetDate"] == "2020-01-01"


async def test_onset_today_is_accepted(send_body):
    response = await send_body(build_dated_questionnaire(day_offset=0))

    assert response.status_code == 200


async def test_onset_tomorrow_is_refused(send_body):
    response = await send_body(build_dated_questionnaire(day_offset=1))

    assert read_invalid_fields(response) == ["answers.onsetDate"]


async def test_body_areas_are_deduplicated_and_ordered(send_body):
    body = build_questionnaire() | {"bodyAreas": ["foot_left", "head", "foot_left"]}

    assert read_json(await send_body(body))["bodyAreas"] == ["head", "foot_left"]


async def test_body_area_in_free_text_follows_those_of_diagram(send_body):
    body = build_questionnaire() | {"bodyAreas": ["あご", "head"]}

    assert read_json(await send_body(body))["bodyAreas"] == ["head", "あご"]
