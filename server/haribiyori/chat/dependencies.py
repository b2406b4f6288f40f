from typing import Annotated

from fastapi import Depends, Query

from haribiyori.accounts.dependencies import CurrentUser
from haribiyori.chat.models import ChatRole
from haribiyori.chat.participants import Participant
from haribiyori.chat.schemas import MessageListParameters
from haribiyori.clinics.dependencies import CurrentClinic


async def get_patient_participant(user: CurrentUser) -> Participant:
    return Participant(ChatRole.PATIENT, user.id)


async def get_clinic_participant(clinic: CurrentClinic) -> Participant:
    return Participant(ChatRole.CLINIC, clinic.id)


PatientParticipant = Annotated[Participant, Depends(get_patient_participant)]
ClinicParticipant = Annotated[Participant, Depends(get_clinic_participant)]
MessageListQuery = Annotated[MessageListParameters, Query()]
