from sqlalchemy.orm import Mapped, mapped_column

from haribiyori.database import Base, ClinicForeignKey, CreationTime, UserForeignKey


class FavoriteClinic(Base):
    __tablename__ = "favorite_clinic"

    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    clinic_id: Mapped[ClinicForeignKey] = mapped_column(primary_key=True)
    created_at: Mapped[CreationTime]
