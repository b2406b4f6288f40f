from datetime import datetime
from typing import Any
from uuid import UUID

from haribiyori.questionnaires.models import VisitPurpose
from haribiyori.schemas import Schema


class QuestionnaireRead(Schema):
    id: UUID
    booking_id: UUID
    purpose: VisitPurpose
    answers: dict[str, Any]
    pain: int
    body_areas: list[str]
    sent_at: datetime
