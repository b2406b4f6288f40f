"""Seeded requests by patients and a clinic that compete for a few slots, bookings and coupons."""

from itertools import product
from random import Random

from tests.support.clients import (
    build_profile,
    build_slot,
    read_items,
    read_json,
)
from tests.support.coupons import build_coupon

STAFF_EXTERNAL_IDS = ("staff-1", "staff-2")
WALL_TIMES = ("10:00", "10:30", "11:00", "11:30", "12:00", "12:30")
COUPON_DISCOUNTS = {
    "yen": {"discountYen": 500},
    "percent": {"discountYen": None, "discountPct": 15},
}


def put_coupon(clinic, external_id):
    coupon = build_coupon(**COUPON_DISCOUNTS[external_id])
    return clinic.put(f"/coupons/{external_id}", json=coupon)


class RandomOperations:
    """Each operation draws its arguments at once and returns its request, not yet awaited."""

    def __init__(self, seed, clinic, patients):
        self.random = Random(seed)
        self.clinic = clinic
        self.patients = patients
        self.slot_items = [
            build_slot(wall_time, staff_external_id=staff_external_id)
            for staff_external_id, wall_time in product(STAFF_EXTERNAL_IDS, WALL_TIMES)
        ]

    async def publish_clinic(self):
        clinic = self.clinic
        await clinic.put_staff("staff-2", sex="f")
        self.menus = [clinic.menu, await clinic.put_menu("menu-60", minutes=60)]
        self.slots = read_items(await clinic.put("/slots", json={"items": self.slot_items}))
        self.coupon_ids = [
            read_json(await put_coupon(clinic, external_id))["id"]
            for external_id in COUPON_DISCOUNTS
        ]

    def choose_owner(self, booking):
        return self.random.choice(
            [patient for patient in self.patients if patient.id == booking["patient"]["id"]]
        )

    def choose_booking_arguments(self):
        coupon_fields = [{"couponId": coupon_id} for coupon_id in [*self.coupon_ids, None]]
        return {
            "slot": self.random.choice(self.slots),
            "menu": self.random.choice(self.menus),
            "staffPreference": self.random.choice(["named", "any", "female"]),
            **self.random.choice([{}, *coupon_fields]),
        }

    def book_slot(self):
        return self.random.choice(self.patients).book_slot(**self.choose_booking_arguments())

    def change_booking(self, booking):
        return self.choose_owner(booking).change_booking(booking, **self.choose_booking_arguments())

    def cancel_booking(self, booking):
        return self.choose_owner(booking).cancel_booking(booking)

    def confirm_booking(self, booking):
        return self.clinic.decide_booking(booking, "confirm")

    def decline_booking(self, booking):
        return self.clinic.decide_booking(booking, "decline")

    def republish_slots(self):
        items = self.random.sample(self.slot_items, len(self.slot_items))
        return self.clinic.put("/slots", json={"items": items})

    def swap_slots(self):
        first, second = self.random.sample(self.slot_items, 2)
        items = [
            first | {"externalId": second["externalId"]},
            second | {"externalId": first["externalId"]},
        ]
        return self.clinic.put("/slots", json={"items": items})

    def withdraw_slot(self):
        return self.clinic.delete(f"/slots/{self.random.choice(self.slots)['externalId']}")

    def republish_profile(self):
        profile = build_profile(autoConfirm=self.random.choice([True, False, False]))
        return self.clinic.put("/profile", json=profile)

    def republish_coupon(self):
        return put_coupon(self.clinic, self.random.choice(list(COUPON_DISCOUNTS)))

    async def list_active_bookings(self):
        bookings = read_items(await self.clinic.get("/bookings", params={"period": "upcoming"}))
        # The server breaks ties by random ids, which would change what the seed chooses.
        first_staff_id = self.clinic.staff["id"]
        return sorted(bookings, key=lambda item: (item["start"], item["staffId"] == first_staff_id))

    async def build_round(self):
        """Return `(operation name, request)` pairs to send concurrently."""
        publications = [
            self.republish_slots,
            self.swap_slots,
            self.withdraw_slot,
            self.republish_profile,
            self.republish_coupon,
        ]
        transitions = [
            self.change_booking,
            self.confirm_booking,
            self.cancel_booking,
            self.decline_booking,
        ]
        requests = [
            (operation.__name__, operation())
            for operation in [self.book_slot] * 4 + self.random.sample(publications, 2)
        ] + [
            (operation.__name__, operation(booking))
            for booking in await self.list_active_bookings()
            for operation in self.random.choices(transitions, weights=[4, 2, 1, 1], k=2)
        ]
        return self.random.sample(requests, len(requests))
