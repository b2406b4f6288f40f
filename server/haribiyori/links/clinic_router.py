from typing import Annotated

from fastapi import APIRouter, Query

from haribiyori.clinics.dependencies import CurrentClinic, ExternalId
from haribiyori.dependencies import Session
from haribiyori.links import queries, service
from haribiyori.links.schemas import ClinicLinkListParameters, ClinicLinkRead, LinkWrite
from haribiyori.pagination import Page

router = APIRouter(prefix="/links")


@router.get("")
async def list_clinic_links(
    session: Session, clinic: CurrentClinic, query: Annotated[ClinicLinkListParameters, Query()]
) -> Page[ClinicLinkRead]:
    return await queries.list_clinic_links(session, clinic_id=clinic.id, query=query)


@router.put("/{externalId:path}")
async def put_link(
    session: Session, clinic: CurrentClinic, external_id: ExternalId, request: LinkWrite
) -> ClinicLinkRead:
    """`pending` until an account has verified `email` and has the same `birthYear`."""
    link = await service.put_link(
        session, clinic_id=clinic.id, external_id=external_id, request=request
    )
    return ClinicLinkRead.model_validate(link)


@router.delete("/{externalId:path}", status_code=204)
async def delete_link(session: Session, clinic: CurrentClinic, external_id: ExternalId) -> None:
    """Hides the chart's records from the patient. The clinic keeps them."""
    await service.delete_link(session, clinic_id=clinic.id, external_id=external_id)
