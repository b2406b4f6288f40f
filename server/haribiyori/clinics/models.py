from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, UniqueConstraint, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship
from sqlalchemy.types import UserDefinedType

from haribiyori.accounts.models import Sex
from haribiyori.database import Base, ClinicForeignKey, CreationTime, PrimaryKey
from haribiyori.media.urls import build_media_url, build_thumbnail_url

DEFAULT_TIME_ZONE = "Asia/Tokyo"
UNIT_VECTOR_SQL = "cube(ARRAY[cosd({lat}) * cosd({lng}), cosd({lat}) * sind({lng}), sind({lat})])"
# Japanese words are often one or two characters long, which a trigram index cannot find.
# Tripling each character turns "abc" into "a a ab b bc c c": its characters and adjacent pairs.
SEARCH_NGRAMS_SQL = r"string_to_array(regexp_replace(search_text, '.', '\& \& \&', 'g'), ' ')"


class Specialty(StrEnum):
    BEAUTY = "beauty"
    TREATMENT = "treatment"
    SPORTS = "sports"


class Cube(UserDefinedType[str]):
    """The point type of PostgreSQL's `cube` extension."""

    cache_ok = True

    def get_col_spec(self, **options: object) -> str:
        return "cube"


class ClinicResource(Base):
    """A row that a records system writes and addresses by its own `external_id`."""

    __abstract__ = True

    id: Mapped[PrimaryKey]
    clinic_id: Mapped[ClinicForeignKey]
    external_id: Mapped[str]


class Menu(ClinicResource):
    __tablename__ = "menu"
    __table_args__ = (UniqueConstraint("clinic_id", "external_id"),)

    name: Mapped[str]
    minutes: Mapped[int]
    price_yen: Mapped[int]
    is_archived: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]


class Staff(ClinicResource):
    __tablename__ = "staff"
    __table_args__ = (UniqueConstraint("clinic_id", "external_id"),)

    name: Mapped[str]
    sex: Mapped[Sex]
    years: Mapped[int]
    specialties: Mapped[list[str]]
    bio: Mapped[str]
    photo_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id"), index=True)
    is_archived: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]

    @property
    def photo_url(self) -> str | None:
        return build_media_url(self.photo_id) if self.photo_id else None

    @property
    def thumbnail_url(self) -> str | None:
        return build_thumbnail_url(self.photo_id) if self.photo_id else None


class Clinic(Base):
    __tablename__ = "clinic"
    __table_args__ = (
        Index(None, "area", "id", postgresql_where=text("is_listed")),
        Index(None, "location", postgresql_using="gist", postgresql_where=text("is_listed")),
        Index(None, "time_zone"),
        Index("ix_clinic_search_ngrams", text(SEARCH_NGRAMS_SQL), postgresql_using="gin"),
    )

    id: Mapped[PrimaryKey]
    api_key_hash: Mapped[str] = mapped_column(unique=True)
    has_profile: Mapped[bool] = mapped_column(default=False)
    is_unlisted_by_operator: Mapped[bool] = mapped_column(default=False)
    is_listed: Mapped[bool] = mapped_column(
        Computed("has_profile AND NOT is_unlisted_by_operator", persisted=True)
    )

    name: Mapped[str]
    area: Mapped[str] = mapped_column(default="")
    address: Mapped[str] = mapped_column(default="")
    lat: Mapped[float] = mapped_column(default=0)
    lng: Mapped[float] = mapped_column(default=0)
    # A point on the unit sphere: straight-line order equals great-circle order, and GiST has it.
    location: Mapped[str] = mapped_column(
        Cube, Computed(UNIT_VECTOR_SQL.format(lat="lat", lng="lng"), persisted=True), deferred=True
    )
    specialties: Mapped[list[str]] = mapped_column(default=list)
    keywords: Mapped[list[str]] = mapped_column(default=list)
    has_private_room: Mapped[bool] = mapped_column(default=False)
    auto_confirm: Mapped[bool] = mapped_column(default=False)
    opening_hours: Mapped[dict[str, Any] | None]
    time_zone: Mapped[str] = mapped_column(default=DEFAULT_TIME_ZONE)
    photo_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)

    # Derived from the profile, menus and staff by `publishing.update_derived_columns`.
    search_text: Mapped[str] = mapped_column(default="", deferred=True)
    female_staff_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    min_menu_minutes: Mapped[int | None]
    min_price_yen: Mapped[int | None]

    menus: Mapped[list[Menu]] = relationship(lazy="raise", order_by=Menu.created_at)
    staff: Mapped[list[Staff]] = relationship(lazy="raise", order_by=Staff.created_at)

    @property
    def has_female_staff(self) -> bool:
        return bool(self.female_staff_ids)

    @property
    def photos(self) -> list[str]:
        return [build_media_url(photo_id) for photo_id in self.photo_ids]

    @property
    def thumbnail_url(self) -> str | None:
        return build_thumbnail_url(self.photo_ids[0]) if self.photo_ids else None
