"""Writes the demo patient's rows that the API refuses to backdate.

Usage: python seed_history.py HISTORY_JSON, with the server's settings in the environment.
"""

import sys
from datetime import timedelta
from functools import partial
from uuid import UUID, uuid4

from pydantic import AwareDatetime
from sqlalchemy.ext.asyncio import AsyncSession

import haribiyori.models  # noqa: F401
from haribiyori.accounts.models import User
from haribiyori.bookings.models import Booking, BookingStatus, StaffPreference
from haribiyori.clinics.external_ids import get_by_external_id
from haribiyori.clinics.models import Menu, Staff
from haribiyori.jobs import run_transaction
from haribiyori.progress.models import ProgressReport, Symptom
from haribiyori.schemas import PainScore, Schema


class PastVisit(Schema):
    start: AwareDatetime
    staff_external_id: str
    menu_external_id: str


class PastReport(Schema):
    # With the clinic's offset, which decides the report's day.
    created_at: AwareDatetime
    pain: PainScore
    symptoms: list[Symptom]
    comment: str


class History(Schema):
    user_id: UUID
    clinic_id: UUID
    visits: list[PastVisit]
    reports: list[PastReport]


async def build_booking(session: AsyncSession, history: History, visit: PastVisit) -> Booking:
    staff = await get_by_external_id(
        session, Staff, clinic_id=history.clinic_id, external_id=visit.staff_external_id
    )
    menu = await get_by_external_id(
        session, Menu, clinic_id=history.clinic_id, external_id=visit.menu_external_id
    )
    end = visit.start + timedelta(minutes=menu.minutes)
    return Booking(
        user_id=history.user_id,
        clinic_id=history.clinic_id,
        staff_id=staff.id,
        staff_preference=StaffPreference.NAMED,
        slot_id=uuid4(),
        start=visit.start,
        end=end,
        note="",
        status=BookingStatus.COMPLETED,
        menu_id=menu.id,
        menu_name=menu.name,
        price_yen=menu.price_yen,
        visit_id=uuid4(),
        idempotency_key=uuid4(),
        request_hash="",
        created_at=visit.start - timedelta(days=7),
        updated_at=end,
    )


def build_report(history: History, report: PastReport) -> ProgressReport:
    return ProgressReport(
        user_id=history.user_id,
        clinic_id=history.clinic_id,
        report_date=report.created_at.date(),
        **report.model_dump(),
    )


async def seed_history(session: AsyncSession, *, history: History) -> None:
    user = await session.get_one(User, history.user_id)
    user.is_verified = True
    session.add_all([await build_booking(session, history, visit) for visit in history.visits])
    session.add_all(build_report(history, report) for report in history.reports)


if __name__ == "__main__":
    run_transaction(partial(seed_history, history=History.model_validate_json(sys.argv[1])))
