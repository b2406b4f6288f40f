"""The rows and columns that a patient's export holds, with one JSON file for each table."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import InstrumentedAttribute

from haribiyori.accounts.models import SignIn, User
from haribiyori.bookings.models import Booking
from haribiyori.chat.models import ChatThread, Message
from haribiyori.coupons.models import Coupon
from haribiyori.database import Base
from haribiyori.favorites.models import FavoriteClinic
from haribiyori.links.models import Link
from haribiyori.media.models import Media
from haribiyori.progress.models import ProgressReport
from haribiyori.questionnaires.models import Questionnaire
from haribiyori.records.models import RecordPhoto, TreatmentRecord
from haribiyori.records.visibility import match_visible_record
from haribiyori.waitlist.models import WaitlistEntry

# Secrets, and identifiers that belong to a clinic's records system.
OMITTED_COLUMN_NAMES = {
    "hashed_password",
    "refresh_token_hash",
    "previous_refresh_token_hash",
    "idempotency_key",
    "request_hash",
    "email_hash",
    "account_email_hashes",
    "external_id",
    "link_external_id",
    "client_message_id",
}


@dataclass(frozen=True)
class ExportedTable:
    model: type[Base]
    condition: ColumnElement[bool]
    # Unique within `condition`, because it is also the cursor between batches.
    order_by: list[InstrumentedAttribute[Any]]


def match_messages(user_id: UUID) -> ColumnElement[bool]:
    return Message.thread_id.in_(select(ChatThread.id).where(ChatThread.user_id == user_id))


def match_record_photos(user_id: UUID) -> ColumnElement[bool]:
    record_ids = select(TreatmentRecord.id).where(match_visible_record(user_id))
    return RecordPhoto.record_id.in_(record_ids)


def build_media_table(user_id: UUID) -> ExportedTable:
    upload_ids = select(Media.id).where(Media.user_id == user_id)
    media_ids = upload_ids.union(
        select(Message.media_id).where(match_messages(user_id)),
        select(RecordPhoto.media_id).where(match_record_photos(user_id)),
    )
    return ExportedTable(Media, Media.id.in_(media_ids), [Media.created_at, Media.id])


def list_exported_tables(user_id: UUID) -> list[ExportedTable]:
    def build_owned_table(
        model: type[Base], *order_by: InstrumentedAttribute[Any]
    ) -> ExportedTable:
        return ExportedTable(model, model.__table__.c.user_id == user_id, list(order_by))

    return [
        ExportedTable(User, User.id == user_id, [User.id]),
        build_owned_table(SignIn, SignIn.id),
        build_owned_table(Booking, Booking.start, Booking.id),
        build_owned_table(Questionnaire, Questionnaire.sent_at, Questionnaire.id),
        build_owned_table(WaitlistEntry, WaitlistEntry.id),
        build_owned_table(FavoriteClinic, FavoriteClinic.clinic_id),
        build_owned_table(Coupon, Coupon.id),
        build_owned_table(Link, Link.id),
        build_owned_table(ProgressReport, ProgressReport.created_at, ProgressReport.id),
        build_owned_table(ChatThread, ChatThread.id),
        ExportedTable(Message, match_messages(user_id), [Message.thread_id, Message.sequence]),
        ExportedTable(
            TreatmentRecord,
            match_visible_record(user_id),
            [TreatmentRecord.date, TreatmentRecord.id],
        ),
        ExportedTable(
            RecordPhoto, match_record_photos(user_id), [RecordPhoto.record_id, RecordPhoto.position]
        ),
        build_media_table(user_id),
    ]
