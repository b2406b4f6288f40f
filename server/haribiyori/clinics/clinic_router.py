from fastapi import APIRouter

from haribiyori.clinics import publishing
from haribiyori.clinics.dependencies import CurrentClinic, ExternalId
from haribiyori.clinics.errors import StaffHasBookingsError
from haribiyori.clinics.schemas import (
    ClinicRead,
    MenuRead,
    MenuWrite,
    ProfileWrite,
    StaffRead,
    StaffWrite,
)
from haribiyori.dependencies import Session
from haribiyori.errors import describe_errors

router = APIRouter()


@router.put("/profile")
async def put_profile(session: Session, clinic: CurrentClinic, request: ProfileWrite) -> ClinicRead:
    """The clinic is listed from its first profile on."""
    updated_clinic = await publishing.put_profile(session, clinic_id=clinic.id, profile=request)
    return ClinicRead.model_validate(updated_clinic)


@router.put("/menus/{externalId:path}")
async def put_menu(
    session: Session, clinic: CurrentClinic, external_id: ExternalId, request: MenuWrite
) -> MenuRead:
    menu = await publishing.put_menu(
        session, clinic_id=clinic.id, external_id=external_id, request=request
    )
    return MenuRead.model_validate(menu)


@router.delete("/menus/{externalId:path}", status_code=204)
async def archive_menu(session: Session, clinic: CurrentClinic, external_id: ExternalId) -> None:
    await publishing.archive_menu(session, clinic_id=clinic.id, external_id=external_id)


@router.put("/staff/{externalId:path}")
async def put_staff(
    session: Session, clinic: CurrentClinic, external_id: ExternalId, request: StaffWrite
) -> StaffRead:
    staff = await publishing.put_staff(
        session, clinic_id=clinic.id, external_id=external_id, request=request
    )
    return StaffRead.model_validate(staff)


@router.delete(
    "/staff/{externalId:path}", status_code=204, responses=describe_errors(StaffHasBookingsError)
)
async def archive_staff(session: Session, clinic: CurrentClinic, external_id: ExternalId) -> None:
    """Also withdraws the practitioner's open slots and photo."""
    await publishing.archive_staff(session, clinic_id=clinic.id, external_id=external_id)
