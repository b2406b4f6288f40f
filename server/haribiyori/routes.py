"""The routers of the patient API and of the records-system API."""

from fastapi import FastAPI

from haribiyori import errors
from haribiyori.accounts.router import router as accounts_router
from haribiyori.bookings.clinic_router import router as bookings_clinic_router
from haribiyori.bookings.router import router as bookings_router
from haribiyori.clinics.clinic_router import router as clinics_clinic_router
from haribiyori.clinics.router import router as clinics_router
from haribiyori.events.clinic_router import router as events_clinic_router
from haribiyori.health.router import router as health_router
from haribiyori.media.clinic_router import router as media_clinic_router
from haribiyori.media.router import router as media_router
from haribiyori.slots.clinic_router import router as slots_clinic_router
from haribiyori.slots.router import router as slots_router

# Routes are matched in order, so the most requested come first.
PATIENT_ROUTERS = (
    clinics_router,
    slots_router,
    bookings_router,
    media_router,
    accounts_router,
    health_router,
)
CLINIC_ROUTERS = (
    events_clinic_router,
    clinics_clinic_router,
    slots_clinic_router,
    bookings_clinic_router,
    media_clinic_router,
)
COMMON_ERRORS = errors.describe_errors(
    errors.InvalidRequestError,
    errors.UnauthorizedError,
    errors.NotFoundError,
    errors.PayloadTooLargeError,
    errors.ServiceUnavailableError,
)


def register_routes(app: FastAPI) -> None:
    for router in PATIENT_ROUTERS:
        app.include_router(router, tags=["patient"], responses=COMMON_ERRORS)
    for router in CLINIC_ROUTERS:
        app.include_router(router, prefix="/clinic/v1", tags=["clinic"], responses=COMMON_ERRORS)
