"""Patients who book and chat without pause, and retry as the app does."""

import asyncio
from collections import defaultdict
from contextlib import suppress
from functools import partial
from uuid import uuid4

import httpx

from tests.support.chat import open_thread, send_message
from tests.support.clients import read_json
from tests.support.processes import STARTUP_TIMEOUT_SECONDS, wait_until

SELECT_STORED_IDS = {
    "booking": "SELECT id FROM booking WHERE clinic_id = $1",
    "booking_event": """
        SELECT resource_id FROM clinic_event WHERE clinic_id = $1 AND type = 'booking.created'
    """,
    "cancellation": "SELECT id FROM booking WHERE clinic_id = $1 AND status = 'cancelled'",
    "message": """
        SELECT message.id FROM message JOIN chat_thread ON chat_thread.id = thread_id
        WHERE chat_thread.clinic_id = $1
    """,
}


async def retry_until_acknowledged(send_request):
    """Repeat the request after a lost connection or a 503. Any other error fails the test."""

    async def attempt_request():
        with suppress(httpx.NetworkError, httpx.RemoteProtocolError):
            response = await send_request()
            return response.status_code != 503 and response

    return read_json(await wait_until(attempt_request, STARTUP_TIMEOUT_SECONDS))


class WriteLoad:
    """Writes for the duration of an `async with` block, and at least once before and after it."""

    def __init__(self, postgres, clinic, slots_by_patient):
        self.postgres = postgres
        self.clinic = clinic
        self.slots_by_patient = slots_by_patient
        self.acknowledged_ids = defaultdict(set)
        self.is_stopping = False

    async def write_once(self, patient, slot, thread):
        booking = await retry_until_acknowledged(
            partial(patient.book_slot, slot, self.clinic.menu, idempotency_key=uuid4())
        )
        self.acknowledged_ids["booking"].add(booking["id"])
        self.acknowledged_ids["booking_event"].add(booking["id"])

        await retry_until_acknowledged(partial(patient.cancel_booking, booking))
        self.acknowledged_ids["cancellation"].add(booking["id"])

        message = await retry_until_acknowledged(
            partial(send_message, patient, thread, clientMessageId=str(uuid4()))
        )
        self.acknowledged_ids["message"].add(message["id"])

    async def run_writer(self, patient, slot):
        thread = await open_thread(patient, self.clinic)
        while not self.is_stopping:
            await self.write_once(patient, slot, thread)

    async def wait_for_writes(self):
        """Return once a round of writes that started after this call is acknowledged."""
        expected_count = len(self.acknowledged_ids["message"]) + len(self.slots_by_patient) + 1

        async def has_written_or_failed():
            return len(self.acknowledged_ids["message"]) >= expected_count or self.writers.done()

        await wait_until(has_written_or_failed, STARTUP_TIMEOUT_SECONDS)

    async def read_stored_ids(self):
        return {
            kind: set(map(str, await self.postgres.fetch_column(sql, self.clinic.id)))
            for kind, sql in SELECT_STORED_IDS.items()
        }

    async def __aenter__(self):
        self.writers = asyncio.gather(
            *(self.run_writer(patient, slot) for patient, slot in self.slots_by_patient.items())
        )
        await self.wait_for_writes()

    async def __aexit__(self, *exception_info):
        try:
            await self.wait_for_writes()
        finally:
            self.is_stopping = True
            await self.writers
