"""A patient or a clinic, for the services that both sides call."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.ext.asyncio import AsyncSession

from haribiyori.accounts.tokens import authenticate_access_token
from haribiyori.chat.models import ChatRole, ChatThread
from haribiyori.clinics.administration import API_KEY_PREFIX
from haribiyori.clinics.service import authenticate_api_key
from haribiyori.media.models import Media
from haribiyori.realtime.publishing import get_clinic_room, get_patient_room


@dataclass(frozen=True)
class Participant:
    role: ChatRole
    id: UUID

    @property
    def room(self) -> str:
        is_patient = self.role is ChatRole.PATIENT
        return get_patient_room(self.id) if is_patient else get_clinic_room(self.id)

    def match_own_thread(self) -> ColumnElement[bool]:
        owner_id = ChatThread.user_id if self.role is ChatRole.PATIENT else ChatThread.clinic_id
        return owner_id == self.id

    def match_own_upload(self) -> ColumnElement[bool]:
        uploader_id = Media.user_id if self.role is ChatRole.PATIENT else Media.clinic_id
        return uploader_id == self.id


async def authenticate_participant(session: AsyncSession, token: str) -> Participant:
    """`token` is a patient's access token or a clinic's API key."""
    if token.startswith(API_KEY_PREFIX):
        clinic = await authenticate_api_key(session, token)
        return Participant(ChatRole.CLINIC, clinic.id)
    sign_in = await authenticate_access_token(session, token)
    return Participant(ChatRole.PATIENT, sign_in.user_id)
