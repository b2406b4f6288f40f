from datetime import datetime
from uuid import UUID

from pydantic import Field, ValidationInfo, ValidatorFunctionWrapHandler, field_validator

from haribiyori.choices import OpenChoices
from haribiyori.questionnaires.answers import ANSWER_SCHEMAS, Answers
from haribiyori.questionnaires.body_areas import BodyArea
from haribiyori.questionnaires.models import VisitPurpose
from haribiyori.schemas import PainScore, Schema


class QuestionnaireWrite(Schema):
    purpose: VisitPurpose
    answers: Answers = Field(description="The variant that belongs to `purpose`.")
    pain: PainScore
    body_areas: OpenChoices[BodyArea] = Field(default=[])

    @field_validator("answers", mode="wrap")
    @classmethod
    def validate_answers(
        cls, answers: object, _validate_union: ValidatorFunctionWrapHandler, info: ValidationInfo
    ) -> object:
        """Validate against the schema of `purpose` only, so an error names `answers.<field>`."""
        if "purpose" not in info.data:
            # The error of `purpose` already fails the request.
            return answers
        return ANSWER_SCHEMAS[info.data["purpose"]].model_validate(answers)


class QuestionnaireRead(QuestionnaireWrite):
    id: UUID
    booking_id: UUID
    user_id: UUID
    sent_at: datetime
