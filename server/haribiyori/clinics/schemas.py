from datetime import date, datetime
from typing import Annotated, Self
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field, model_validator

from haribiyori.accounts.models import Sex
from haribiyori.clinics.models import DEFAULT_TIME_ZONE, Specialty
from haribiyori.media.urls import parse_media_url
from haribiyori.pagination import PageParameters
from haribiyori.schemas import Label, Minutes, Schema, StrictSchema, Text, Yen

# PostgreSQL reads a name without a region, such as CET, as a fixed offset.
TIME_ZONE_NAMES = {name for name in available_timezones() if "/" in name} | {"UTC"}


def validate_time_zone(name: str) -> str:
    if name not in TIME_ZONE_NAMES:
        raise ValueError(f"{name} is not an IANA time zone such as {DEFAULT_TIME_ZONE}")
    return name


TimeZoneName = Annotated[Label, AfterValidator(validate_time_zone)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
WallTime = Annotated[str, Field(pattern=r"^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$")]
IgnoredField = Annotated[object, Field(exclude=True, description="Ignored.")]


class ResourceWrite(StrictSchema):
    """A body may repeat the ids of its resource. The path and the API key decide them."""

    id: IgnoredField = None
    clinic_id: IgnoredField = None
    external_id: IgnoredField = None


class OpeningPeriod(Schema):
    open: WallTime
    close: WallTime

    @model_validator(mode="after")
    def validate_order(self) -> Self:
        if self.close <= self.open:
            raise ValueError(f"close {self.close} must be later than open {self.open}")
        return self


OpeningPeriods = Annotated[list[OpeningPeriod], Field(max_length=4)]


class OpeningHours(StrictSchema):
    """Wall times in the clinic's zone. The clinic is closed on a day without periods."""

    mon: OpeningPeriods = Field(default=[])
    tue: OpeningPeriods = Field(default=[])
    wed: OpeningPeriods = Field(default=[])
    thu: OpeningPeriods = Field(default=[])
    fri: OpeningPeriods = Field(default=[])
    sat: OpeningPeriods = Field(default=[])
    sun: OpeningPeriods = Field(default=[])


class ProfileWrite(ResourceWrite):
    name: Label
    area: Label
    address: Text = Field(min_length=1, max_length=200)
    lat: Latitude
    lng: Longitude
    specialties: list[Specialty] = Field(max_length=3)
    has_private_room: bool
    auto_confirm: bool
    opening_hours: OpeningHours | None = None
    keywords: list[Label] = Field(default=[], max_length=50)
    time_zone: TimeZoneName = DEFAULT_TIME_ZONE
    photo_ids: list[UUID] = Field(default=[], max_length=20)


class MenuWrite(Schema):
    name: Label
    minutes: Minutes
    price_yen: Yen


class MenuRead(Schema):
    id: UUID
    name: str
    minutes: int
    price_yen: int


class StaffWrite(ResourceWrite):
    name: Label
    sex: Sex
    years: int = Field(ge=0, le=80)
    specialties: list[Label] = Field(default=[], max_length=20)
    bio: Text = Field(default="", max_length=2000)
    photo_id: UUID | None = None
    photo_url: str | None = Field(
        default=None,
        exclude=True,
        description="The `url` of an upload, in place of `photoId`. Any other URL gives no photo.",
    )
    thumbnail_url: IgnoredField = None

    @model_validator(mode="after")
    def resolve_photo_url(self) -> Self:
        if self.photo_url and self.photo_id is None:
            self.photo_id = parse_media_url(self.photo_url)
        return self


class StaffSummary(Schema):
    id: UUID
    name: str
    thumbnail_url: str | None


class StaffRead(StaffSummary):
    clinic_id: UUID
    sex: Sex
    years: int
    specialties: list[str]
    bio: str
    photo_url: str | None


class ClinicSummary(Schema):
    """The clinic as bookings, threads, records and coupons embed it."""

    id: UUID
    name: str
    area: str
    address: str
    lat: float
    lng: float
    time_zone: str
    thumbnail_url: str | None


class ClinicRead(ClinicSummary):
    specialties: list[Specialty]
    has_private_room: bool
    has_female_staff: bool
    auto_confirm: bool
    opening_hours: OpeningHours | None
    photos: list[str]
    menus: list[MenuRead]
    staff: list[StaffRead]


class ClinicCard(Schema):
    id: UUID
    name: str
    area: str
    time_zone: str
    thumbnail_url: str | None
    specialties: list[Specialty]
    has_private_room: bool
    has_female_staff: bool
    min_price_yen: int | None
    next_slot_start: datetime | None
    distance_meters: int | None


class SearchParameters(PageParameters):
    limit: int = Field(default=20, ge=1, le=100)
    q: Text = Field(default="", max_length=100)
    specialty: Specialty | None = None
    same_day: bool = False
    available_date: date | None = None
    female: bool = False
    private_room: bool = False
    lat: Latitude | None = None
    lng: Longitude | None = None

    @model_validator(mode="after")
    def validate_position(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("lat and lng must be given together")
        return self
