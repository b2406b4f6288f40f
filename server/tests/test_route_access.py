"""Walks every route. A new route is held to the strictest rule until it is listed here."""

import re
from typing import NamedTuple
from uuid import uuid4

import pytest
from fastapi.routing import iter_route_contexts

from haribiyori.main import create_api
from tests.support.chat import build_message
from tests.support.clients import read_error, read_items, read_json
from tests.support.coupons import build_coupon
from tests.support.questionnaires import build_questionnaire
from tests.support.sample_data import create_sample_data
from tests.support.treatment import TREATMENT_DATE, put_link

PUBLIC_ROUTE_NAMES = {
    "openapi",
    "check_liveness",
    "check_readiness",
    "search_clinics",
    "get_clinic",
    "list_open_slots",
    "list_public_coupons",
    "list_articles",
    "get_article",
    "sign_up",
    "log_in",
    "refresh_tokens",
    "log_out",
    "request_password_reset",
    "confirm_password_reset",
    "show_deletion_page",
    "request_deletion_code",
    "confirm_deletion",
}
# The image decides which token it needs, if any.
MEDIA_ROUTE_NAMES = {"get_media"}
# The path holds a clinic's public id, and the token selects the list.
FAVORITE_ROUTE_NAMES = {"add_favorite", "remove_favorite"}
# An external id is unique within its clinic, so another clinic creates a resource of its own.
UPSERT_ROUTE_NAMES = {"put_menu", "put_staff", "put_link", "put_record", "put_coupon"}


class Route(NamedTuple):
    name: str
    method: str
    path: str

    @property
    def is_for_clinic(self):
        return self.path.startswith("/clinic/v1/")

    @property
    def collection_path(self):
        return self.path.partition("/{")[0]


ROUTES = [
    Route(route.name, method, route.path_format)
    for route in iter_route_contexts(create_api().routes)
    for method in sorted(route.methods - {"HEAD"})
]
PUBLIC_ROUTES = [route for route in ROUTES if route.name in PUBLIC_ROUTE_NAMES]
UPSERT_ROUTES = [route for route in ROUTES if route.name in UPSERT_ROUTE_NAMES]
PROTECTED_ROUTES = [
    route for route in ROUTES if route.name not in PUBLIC_ROUTE_NAMES | MEDIA_ROUTE_NAMES
]
OWNED_ROUTES = [
    route
    for route in ROUTES
    if "{" in route.path
    and route.name not in PUBLIC_ROUTE_NAMES | FAVORITE_ROUTE_NAMES | UPSERT_ROUTE_NAMES
]


def parametrize_routes(routes):
    return pytest.mark.parametrize("route", routes, ids=lambda route: route.name)


async def call_route(client, route, *, token=None, path_value=None, body=None):
    headers = {"Idempotency-Key": str(uuid4())}
    if token:
        headers["Authorization"] = f"Bearer {token}"
    path = re.sub(r"\{\w+\}", path_value or str(uuid4()), route.path)
    return await client.request(route.method, path, headers=headers, json=body or {})


@pytest.fixture
async def sample_ids(verified_patient, clinic):
    return await create_sample_data(verified_patient, clinic)


@pytest.fixture
async def call_on_sample(client, patient, clinic, sample_ids):
    """Send a valid request about a resource of `patient` and `clinic`."""
    open_slot = await clinic.put_slot("15:00")
    bodies = {
        "change_booking": {"slotId": open_slot["id"], "menuId": clinic.menu["id"]},
        "send_questionnaire": build_questionnaire(),
        "send_message": build_message(),
        "send_clinic_message": build_message(),
        "put_menu": {"name": "Menu", "minutes": 30, "priceYen": 1000},
        "put_staff": {"name": "Practitioner", "sex": "f", "years": 1},
        "put_link": {"email": "chart@example.com", "birthYear": 1990},
        "put_record": {"userId": patient.id, "staffExternalId": "staff-1", "date": TREATMENT_DATE},
        "put_coupon": build_coupon(userId=patient.id),
    }

    async def send_request(route, calling_patient, calling_clinic):
        return await call_route(
            client,
            route,
            token=calling_clinic.token if route.is_for_clinic else calling_patient.token,
            path_value=sample_ids[route.collection_path],
            body=bodies.get(route.name),
        )

    return send_request


@pytest.fixture
def wrong_kind_of_token(route, patient, clinic):
    return patient.token if route.is_for_clinic else clinic.token


def test_every_listed_route_exists():
    listed_names = (
        PUBLIC_ROUTE_NAMES | MEDIA_ROUTE_NAMES | FAVORITE_ROUTE_NAMES | UPSERT_ROUTE_NAMES
    )

    assert listed_names <= {route.name for route in ROUTES}


@parametrize_routes(PUBLIC_ROUTES)
async def test_public_route_needs_no_token(client, route):
    assert (await call_route(client, route)).status_code != 401


@parametrize_routes(PROTECTED_ROUTES)
async def test_route_refuses_missing_token(client, route):
    assert read_error(await call_route(client, route)) == (401, "unauthorized")


@parametrize_routes(PROTECTED_ROUTES)
async def test_route_refuses_wrong_kind_of_token(client, route, wrong_kind_of_token):
    response = await call_route(client, route, token=wrong_kind_of_token)

    assert read_error(response) == (401, "unauthorized")


@parametrize_routes(OWNED_ROUTES)
async def test_resource_is_found_by_its_owner_only(
    route, call_on_sample, patient, clinic, other_patient, other_clinic
):
    other_response = await call_on_sample(route, other_patient, other_clinic)
    owner_response = await call_on_sample(route, patient, clinic)

    assert read_error(other_response) == (404, "not_found")
    assert owner_response.status_code in {200, 201, 204, 409}


@parametrize_routes(UPSERT_ROUTES)
async def test_upsert_by_other_clinic_creates_separate_resource(
    route, call_on_sample, patient, clinic, other_clinic
):
    await put_link(other_clinic, patient.email, "other-chart")

    other_resource = read_json(await call_on_sample(route, patient, other_clinic))
    own_resource = read_json(await call_on_sample(route, patient, clinic))

    assert other_resource["id"] != own_resource["id"]


async def test_private_image_refuses_missing_token(client, sample_ids):
    response = await client.get(f"/media/{sample_ids['/media']}")

    assert read_error(response) == (401, "unauthorized")


async def test_private_image_refuses_other_clinic(client, sample_ids, other_clinic):
    response = await client.get(f"/media/{sample_ids['/media']}", headers=other_clinic.headers)

    assert read_error(response) == (404, "not_found")


async def test_other_patient_cannot_remove_favorite(patient, other_patient, sample_ids):
    await other_patient.delete(f"/favorites/{sample_ids['/favorites']}")

    assert len(read_items(await patient.get("/favorites"))) == 1
