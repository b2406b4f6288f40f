from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, query_expression, relationship

from haribiyori.clinics.models import Clinic, ClinicResource


class Coupon(ClinicResource):
    """A discount for one patient, or, without `user_id`, once for each patient.

    In the app, a coupon is used while a booking that is not cancelled refers to it.
    """

    __tablename__ = "coupon"
    __table_args__ = (
        UniqueConstraint("clinic_id", "external_id"),
        CheckConstraint("num_nonnulls(discount_yen, discount_pct) = 1", name="one_discount"),
    )

    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("user_account.id", ondelete="CASCADE"), index=True
    )
    title: Mapped[str]
    discount_yen: Mapped[int | None]
    discount_pct: Mapped[int | None]
    valid_until: Mapped[datetime]
    used_outside_app_at: Mapped[datetime | None]
    is_archived: Mapped[bool] = mapped_column(default=False)
    # Not a column: `publishing.select_issued_coupons` derives it.
    used_at: Mapped[datetime | None] = query_expression()

    clinic: Mapped[Clinic] = relationship(lazy="raise")
