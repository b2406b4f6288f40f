"""Resolves the path parameter `id` to a booking of the caller."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends

from haribiyori.accounts.dependencies import CurrentUser
from haribiyori.bookings.models import Booking
from haribiyori.bookings.queries import get_clinic_booking, get_patient_booking
from haribiyori.clinics.dependencies import CurrentClinic
from haribiyori.dependencies import Session


async def resolve_patient_booking(session: Session, user: CurrentUser, id: UUID) -> Booking:
    return await get_patient_booking(session, user_id=user.id, booking_id=id)


async def resolve_clinic_booking(session: Session, clinic: CurrentClinic, id: UUID) -> Booking:
    return await get_clinic_booking(session, clinic_id=clinic.id, booking_id=id)


PatientBooking = Annotated[Booking, Depends(resolve_patient_booking)]
ClinicBooking = Annotated[Booking, Depends(resolve_clinic_booking)]
