import pytest

from tests.support.clients import build_tokyo_time, read_json


@pytest.fixture
def join_waitlist(verified_patient, clinic):
    """Post an entry of `patient` for `clinic`, by default for tomorrow."""

    async def post_entry(day_offset=1, **overrides):
        request = {
            "clinicId": clinic.id,
            "date": build_tokyo_time("00:00", day_offset).date().isoformat(),
            "menuId": clinic.menu["id"],
            **overrides,
        }
        return await verified_patient.post("/waitlist", json=request)

    return post_entry


@pytest.fixture
async def entry(join_waitlist):
    return read_json(await join_waitlist())
