"""HTTP clients that act as one patient or as one clinic's records system."""

from datetime import datetime, time, timedelta
from io import BytesIO
from uuid import uuid4
from zoneinfo import ZoneInfo

import httpx
from PIL import Image

from tests.support.environment import PUBLIC_URL

TOKYO = ZoneInfo("Asia/Tokyo")
PASSWORD = "correct-password"
REQUEST_TIMEOUT_SECONDS = 60


def read_json(response):
    assert response.is_success, response.text
    return response.json()


def read_items(response):
    return read_json(response)["items"]


def read_error(response):
    return response.status_code, response.json().get("code")


def read_invalid_fields(response):
    assert response.status_code == 400, response.text
    return list(response.json()["fieldErrors"])


def build_tokyo_time(wall_time, day_offset=1):
    day = datetime.now(TOKYO).date() + timedelta(days=day_offset)
    return datetime.combine(day, time.fromisoformat(wall_time), TOKYO)


def format_wall_time(timestamp):
    return datetime.fromisoformat(timestamp).astimezone(TOKYO).strftime("%H:%M")


def build_image(image_format="JPEG", size=(64, 48), **save_options):
    output = BytesIO()
    Image.new("RGB", size, "teal").save(output, image_format, **save_options)
    return output.getvalue()


def build_sign_up_request(**overrides):
    return {
        "email": f"patient-{uuid4().hex}@example.com",
        "password": PASSWORD,
        "displayName": "Test Patient",
        "birthYear": 1990,
        "sex": "f",
        "healthDataConsent": True,
        "locale": "en",
        **overrides,
    }


def build_profile(**overrides):
    return {
        "name": "Test Clinic",
        "area": "Ebisu",
        "address": "2-4-1 Ebisu",
        "lat": 35.6467,
        "lng": 139.7101,
        "specialties": ["treatment"],
        "hasPrivateRoom": False,
        "autoConfirm": True,
        **overrides,
    }


def build_slot(wall_time, *, day_offset=1, staff_external_id="staff-1", **overrides):
    return {
        "externalId": f"{staff_external_id}-{day_offset}-{wall_time}",
        "staffExternalId": staff_external_id,
        "start": build_tokyo_time(wall_time, day_offset).isoformat(),
        "minutes": 30,
        **overrides,
    }


class BearerClient(httpx.AsyncClient):
    def __init__(self, token, transport, base_url):
        headers = {"Authorization": f"Bearer {token}"}
        super().__init__(
            transport=transport, base_url=base_url, headers=headers, timeout=REQUEST_TIMEOUT_SECONDS
        )
        self.token = token

    async def upload_image(self, content=None):
        files = {"file": ("photo.jpg", content or build_image(), "image/jpeg")}
        return await self.post("/media", files=files)


class PatientClient(BearerClient):
    def __init__(self, auth_response, transport, server_url=PUBLIC_URL):
        super().__init__(auth_response["accessToken"], transport, server_url)
        self.id = auth_response["user"]["id"]
        self.email = auth_response["user"]["email"]
        self.refresh_token = auth_response["refreshToken"]

    async def book_slot(self, slot, menu, *, url="/bookings", idempotency_key=None, **fields):
        return await self.post(
            url,
            json={"slotId": slot["id"], "menuId": menu["id"], **fields},
            headers={"Idempotency-Key": str(idempotency_key or uuid4())},
        )

    async def change_booking(self, booking, slot, menu, **options):
        return await self.book_slot(slot, menu, url=f"/bookings/{booking['id']}/change", **options)

    async def cancel_booking(self, booking):
        return await self.post(f"/bookings/{booking['id']}/cancel")

    async def reload_booking(self, booking):
        return read_json(await self.get(f"/bookings/{booking['id']}"))


class ClinicClient(BearerClient):
    def __init__(self, credentials, transport, server_url=PUBLIC_URL):
        super().__init__(credentials.api_key, transport, f"{server_url}/clinic/v1")
        self.id = str(credentials.clinic_id)

    async def put_profile(self, **overrides):
        return read_json(await self.put("/profile", json=build_profile(**overrides)))

    async def put_staff(self, external_id="staff-1", **overrides):
        staff = {"name": "Test Practitioner", "sex": "m", "years": 10, **overrides}
        return read_json(await self.put(f"/staff/{external_id}", json=staff))

    async def put_menu(self, external_id="menu-1", **overrides):
        menu = {"name": "Shoulder care", "minutes": 30, "priceYen": 3300, **overrides}
        return read_json(await self.put(f"/menus/{external_id}", json=menu))

    async def publish_defaults(self, **profile_overrides):
        await self.put_profile(**profile_overrides)
        self.staff = await self.put_staff()
        self.menu = await self.put_menu()

    async def put_slots(self, *wall_times, **options):
        items = [build_slot(wall_time, **options) for wall_time in wall_times]
        return read_items(await self.put("/slots", json={"items": items}))

    async def put_slot(self, wall_time, **options):
        return (await self.put_slots(wall_time, **options))[0]

    async def list_slot_states(self):
        return [slot["state"] for slot in read_items(await self.get("/slots"))]

    async def decide_booking(self, booking, decision):
        return await self.post(f"/bookings/{booking['id']}/{decision}")
