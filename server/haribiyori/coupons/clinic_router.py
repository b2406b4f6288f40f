from fastapi import APIRouter

from haribiyori.clinics.dependencies import CurrentClinic, ExternalId
from haribiyori.coupons import publishing
from haribiyori.coupons.schemas import ClinicCouponRead, CouponWrite
from haribiyori.dependencies import Session
from haribiyori.pagination import Page, PageQuery

router = APIRouter(prefix="/coupons")


@router.get("")
async def list_clinic_coupons(
    session: Session, clinic: CurrentClinic, page: PageQuery
) -> Page[ClinicCouponRead]:
    return await publishing.list_coupons(session, clinic_id=clinic.id, page=page)


@router.get("/{externalId:path}")
async def get_clinic_coupon(
    session: Session, clinic: CurrentClinic, external_id: ExternalId
) -> ClinicCouponRead:
    coupon = await publishing.get_coupon(session, clinic_id=clinic.id, external_id=external_id)
    return ClinicCouponRead.model_validate(coupon)


@router.put("/{externalId:path}")
async def put_coupon(
    session: Session, clinic: CurrentClinic, external_id: ExternalId, request: CouponWrite
) -> ClinicCouponRead:
    coupon = await publishing.put_coupon(
        session, clinic_id=clinic.id, external_id=external_id, request=request
    )
    return ClinicCouponRead.model_validate(coupon)


@router.delete("/{externalId:path}", status_code=204)
async def archive_coupon(session: Session, clinic: CurrentClinic, external_id: ExternalId) -> None:
    """Bookings that already use the coupon keep their discount."""
    await publishing.archive_coupon(session, clinic_id=clinic.id, external_id=external_id)
