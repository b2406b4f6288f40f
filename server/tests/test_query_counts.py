"""Walks every paged list. A new list fails here until `fetch_list` gives it enough items."""

import pytest
from sqlalchemy import Engine, event, insert, update

from haribiyori.accounts.models import User
from haribiyori.articles.models import Article
from haribiyori.main import create_api
from tests.support.chat import open_thread, send_photo
from tests.support.clients import build_tokyo_time, read_items, read_json
from tests.support.coupons import put_coupon
from tests.support.questionnaires import send_questionnaire
from tests.support.treatment import put_link, put_record, send_report, upload_record_photo

ITEM_COUNT = 3
CLINIC_PREFIX = "/clinic/v1"
LIST_PATHS = [
    path
    for path, operations in create_api().openapi()["paths"].items()
    for parameter in operations.get("get", {}).get("parameters", [])
    if parameter["name"] == "limit"
]


async def create_visit(patient, clinic, day_offset):
    """Add one item to each list that `patient` and `clinic` share."""
    external_id = f"visit-{day_offset}"
    await put_link(clinic, patient.email, external_id)
    await put_coupon(clinic, external_id)
    slot = await clinic.put_slot("10:00", day_offset=day_offset)
    booking = read_json(await patient.book_slot(slot, clinic.menu))
    read_json(await send_questionnaire(patient, booking))
    photos = [await upload_record_photo(clinic)]
    read_json(await put_record(clinic, patient, external_id, photos=photos))
    read_json(await send_report(patient, clinic))
    await send_photo(patient, await open_thread(patient, clinic))
    (await patient.put(f"/favorites/{clinic.id}")).raise_for_status()
    date = build_tokyo_time("00:00").date().isoformat()
    entry = {"clinicId": clinic.id, "menuId": clinic.menu["id"], "date": date}
    read_json(await patient.post("/waitlist", json=entry))


def build_article(slug):
    return {
        "slug": slug,
        "language": "ja",
        "title": "肩こり",
        "category": "relief",
        "body_markdown": "肩を回します。",
        "step_count": 0,
    }


@pytest.fixture
async def fetch_list(patient, clinic, create_patient, create_clinic, execute_sql):
    """Give every list more than ITEM_COUNT items, and return a function that fetches one."""
    other_patients = [await create_patient() for _ in range(ITEM_COUNT + 1)]
    await execute_sql(update(User).values(is_verified=True))
    thread = await open_thread(patient, clinic)
    for day_offset, other_patient in enumerate(other_patients, start=1):
        await create_visit(other_patient, clinic, day_offset)
        await create_visit(patient, await create_clinic(), day_offset)
        await send_photo(patient, thread)
        await execute_sql(insert(Article).values(build_article(f"article-{day_offset}")))

    async def fetch_items(path, limit):
        caller = clinic if path.startswith(CLINIC_PREFIX) else patient
        parent_id = thread["id"] if "/threads/" in path else clinic.id
        url = path.removeprefix(CLINIC_PREFIX).format(id=parent_id)
        return read_items(await caller.get(url, params={"limit": limit}))

    return fetch_items


@pytest.fixture
def executed_statements():
    statements = []

    def record_statement(connection, cursor, statement, *details):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement)
    yield statements
    event.remove(Engine, "before_cursor_execute", record_statement)


@pytest.fixture
def count_queries_by_path(fetch_list, executed_statements):
    async def count_queries(page_size):
        query_counts = {}
        for path in LIST_PATHS:
            executed_statements.clear()
            assert len(await fetch_list(path, page_size)) == page_size, f"{path} has too few items"
            assert executed_statements, f"No query of {path} was recorded"
            query_counts[path] = len(executed_statements)
        return query_counts

    return count_queries


async def test_query_count_does_not_grow_with_page_size(count_queries_by_path):
    assert await count_queries_by_path(ITEM_COUNT) == await count_queries_by_path(1)
