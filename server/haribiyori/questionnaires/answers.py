"""The questions of each visit purpose."""

from datetime import date
from enum import StrEnum, auto

from pydantic import Field

from haribiyori.choices import Choices
from haribiyori.questionnaires.models import VisitPurpose
from haribiyori.schemas import StrictSchema, Text


class SafetyAnswer(StrEnum):
    YES = auto()
    NO = auto()
    NOT_SURE = auto()


class Onset(StrEnum):
    WITHIN_WEEK = auto()
    WITHIN_MONTH = auto()
    WITHIN_SIX_MONTHS = auto()
    EARLIER = auto()
    UNKNOWN = auto()
    NO_SYMPTOMS = auto()
    EXACT_DATE = auto()


class MedicalCare(StrEnum):
    ONGOING = auto()
    PAST = auto()
    NEVER = auto()


class BeautyConcern(StrEnum):
    SAGGING = auto()
    WRINKLES = auto()
    DULLNESS = auto()
    PUFFINESS = auto()
    DARK_CIRCLES = auto()
    SKIN_TROUBLE = auto()


class CommonAnswers(StrictSchema):
    """Only `complaint` is required. Null or empty means not answered, never "no"."""

    complaint: Text = Field(min_length=1, max_length=1000)
    onset: Onset | None = None
    onset_date: date | None = Field(
        default=None,
        ge=date(1900, 1, 1),
        description="Required when `onset` is `exact_date`, and refused with any other `onset`.",
    )
    history: Text = Field(default="", max_length=1000)
    medications: Text = Field(default="", max_length=1000)
    pregnancy: SafetyAnswer | None = None
    pacemaker: SafetyAnswer | None = None
    blood_thinners: SafetyAnswer | None = None
    metal_allergy: SafetyAnswer | None = None
    fainting: SafetyAnswer | None = None


class IllnessAnswers(CommonAnswers):
    medical_care: MedicalCare | None = Field(
        default=None, description="Whether a doctor has seen this complaint."
    )


class UpkeepBeautyAnswers(CommonAnswers):
    beauty_concerns: Choices[BeautyConcern] = Field(default=[])


class SportsAnswers(CommonAnswers):
    sport: Text = Field(default="", max_length=100)
    position: Text = Field(default="", max_length=100)


Answers = IllnessAnswers | UpkeepBeautyAnswers | SportsAnswers

ANSWER_SCHEMAS: dict[VisitPurpose, type[Answers]] = {
    VisitPurpose.ILLNESS: IllnessAnswers,
    VisitPurpose.UPKEEP_BEAUTY: UpkeepBeautyAnswers,
    VisitPurpose.SPORTS: SportsAnswers,
}
