import pytest

from tests.support.clients import read_invalid_fields, read_items


def put_slot(clinic, start):
    slot = {"externalId": "slot-1", "start": start, "minutes": 30}
    return clinic.put("/slots", json={"items": [slot]})


@pytest.mark.parametrize("start", ["2090-01-09T10:00:00+09:00", "2090-01-09T01:00:00.000Z"])
async def test_timestamp_is_returned_in_utc(clinic, start):
    [slot] = read_items(await put_slot(clinic, start))

    assert slot["start"] == "2090-01-09T01:00:00Z"


@pytest.mark.parametrize("start", ["2090-01-09T10:00:00", "2090-01-09", "20900109", 209001091000])
async def test_timestamp_without_offset_is_refused(clinic, start):
    assert read_invalid_fields(await put_slot(clinic, start)) == ["items.0.start"]
