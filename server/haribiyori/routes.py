"""The routers of the patient API and of the records-system API."""

from fastapi import FastAPI

from haribiyori import errors
from haribiyori.accounts.router import router as accounts_router
from haribiyori.articles.router import router as articles_router
from haribiyori.bookings.clinic_router import router as bookings_clinic_router
from haribiyori.bookings.router import router as bookings_router
from haribiyori.calendar_files.router import router as calendar_files_router
from haribiyori.chat.clinic_router import router as chat_clinic_router
from haribiyori.chat.router import router as chat_router
from haribiyori.clinics.clinic_router import router as clinics_clinic_router
from haribiyori.clinics.router import router as clinics_router
from haribiyori.coupons.clinic_router import router as coupons_clinic_router
from haribiyori.coupons.router import router as coupons_router
from haribiyori.data_export.router import router as data_export_router
from haribiyori.deletion.page_router import router as deletion_page_router
from haribiyori.deletion.router import router as deletion_router
from haribiyori.events.clinic_router import router as events_clinic_router
from haribiyori.favorites.router import router as favorites_router
from haribiyori.health.router import router as health_router
from haribiyori.links.clinic_router import router as links_clinic_router
from haribiyori.links.router import router as links_router
from haribiyori.media.clinic_router import router as media_clinic_router
from haribiyori.media.router import router as media_router
from haribiyori.profiles.router import router as profiles_router
from haribiyori.progress.clinic_router import router as progress_clinic_router
from haribiyori.progress.router import router as progress_router
from haribiyori.questionnaires.router import router as questionnaires_router
from haribiyori.records.clinic_router import router as records_clinic_router
from haribiyori.records.router import router as records_router
from haribiyori.slots.clinic_router import router as slots_clinic_router
from haribiyori.slots.router import router as slots_router
from haribiyori.waitlist.router import router as waitlist_router

# Routes are matched in order, so the most requested come first.
PATIENT_ROUTERS = (
    clinics_router,
    slots_router,
    bookings_router,
    media_router,
    accounts_router,
    chat_router,
    questionnaires_router,
    links_router,
    records_router,
    progress_router,
    articles_router,
    coupons_router,
    favorites_router,
    waitlist_router,
    calendar_files_router,
    profiles_router,
    deletion_router,
    deletion_page_router,
    data_export_router,
    health_router,
)
CLINIC_ROUTERS = (
    events_clinic_router,
    clinics_clinic_router,
    slots_clinic_router,
    bookings_clinic_router,
    media_clinic_router,
    chat_clinic_router,
    links_clinic_router,
    records_clinic_router,
    progress_clinic_router,
    coupons_clinic_router,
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
