from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from haribiyori.clock import get_now
from haribiyori.database import Base, CreationTime, PrimaryKey
from haribiyori.media.urls import build_media_url, build_thumbnail_url


class Media(Base):
    """An image uploaded by a patient (`user_id`), a clinic (`clinic_id`) or the operator."""

    __tablename__ = "media"
    __table_args__ = (
        Index(None, "unattached_since", postgresql_where=text("unattached_since IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    # No cascade: the stored files must be deleted before the row that names them.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("user_account.id"), index=True)
    clinic_id: Mapped[UUID | None] = mapped_column(ForeignKey("clinic.id"), index=True)
    is_public: Mapped[bool] = mapped_column(default=False)
    content_type: Mapped[str]
    width: Mapped[int]
    height: Mapped[int]
    created_at: Mapped[CreationTime]
    # Maintained by `cleanup.mark_unattached_media`.
    unattached_since: Mapped[datetime | None] = mapped_column(default=get_now)

    @property
    def url(self) -> str:
        return build_media_url(self.id)

    @property
    def thumbnail_url(self) -> str:
        return build_thumbnail_url(self.id)
