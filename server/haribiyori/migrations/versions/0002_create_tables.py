"""Create tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

from haribiyori.clinics.models import Cube

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "article",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("slug", sa.Text(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("ja", "en", name="locale", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum("relief", "prevention", name="articlecategory", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("supervisor", sa.Text(), nullable=True),
        sa.Column("minutes", sa.Integer(), nullable=True),
        sa.Column("body_markdown", sa.Text(), nullable=False),
        sa.Column("step_count", sa.Integer(), nullable=False),
        sa.Column("cover_source", sa.Text(), nullable=True),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_article")),
        sa.UniqueConstraint("slug", "language", name=op.f("uq_article_slug_language")),
    )
    op.create_index(
        op.f("ix_article_language_published_at_id"),
        "article",
        ["language", "published_at", "id"],
        unique=False,
    )
    op.create_table(
        "attempt_counter",
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_attempt_counter")),
    )
    op.create_table(
        "clinic",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("api_key_hash", sa.Text(), nullable=False),
        sa.Column("has_profile", sa.Boolean(), nullable=False),
        sa.Column("is_unlisted_by_operator", sa.Boolean(), nullable=False),
        sa.Column(
            "is_listed",
            sa.Boolean(),
            sa.Computed("has_profile AND NOT is_unlisted_by_operator", persisted=True),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("area", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column(
            "location",
            Cube(),
            sa.Computed(
                "cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)])",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("specialties", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("keywords", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("has_private_room", sa.Boolean(), nullable=False),
        sa.Column("auto_confirm", sa.Boolean(), nullable=False),
        sa.Column("opening_hours", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("photo_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("female_staff_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("min_menu_minutes", sa.Integer(), nullable=True),
        sa.Column("min_price_yen", sa.Integer(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_clinic")),
        sa.UniqueConstraint("api_key_hash", name=op.f("uq_clinic_api_key_hash")),
    )
    op.create_index(
        op.f("ix_clinic_area_id"),
        "clinic",
        ["area", "id"],
        unique=False,
        postgresql_where=sa.text("is_listed"),
    )
    op.create_index(
        op.f("ix_clinic_location"),
        "clinic",
        ["location"],
        unique=False,
        postgresql_using="gist",
        postgresql_where=sa.text("is_listed"),
    )
    op.create_index(
        "ix_clinic_search_ngrams",
        "clinic",
        [
            sa.literal_column(
                "string_to_array(regexp_replace(search_text, '.', '\\& \\& \\&', 'g'), ' ')"
            )
        ],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(op.f("ix_clinic_time_zone"), "clinic", ["time_zone"], unique=False)
    op.create_table(
        "user_account",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("pending_email", sa.Text(), nullable=True),
        sa.Column("hashed_password", sa.Text(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("is_verified", sa.Boolean(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("birth_year", sa.Integer(), nullable=False),
        sa.Column(
            "can_change_birth_year", sa.Boolean(), server_default=sa.text("true"), nullable=False
        ),
        sa.Column(
            "sex",
            sa.Enum("f", "m", "other", "unspecified", name="sex", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "locale",
            sa.Enum("ja", "en", name="locale", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("consent_version", sa.Text(), nullable=False),
        sa.Column("consented_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deletion_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_account")),
    )
    op.create_index(
        op.f("ix_user_account_deletion_requested_at"),
        "user_account",
        ["deletion_requested_at"],
        unique=False,
        postgresql_where=sa.text("NOT is_active"),
    )
    op.create_index(
        "uq_user_account_email",
        "user_account",
        ["email"],
        unique=True,
        postgresql_where=sa.text("is_active"),
    )
    op.create_table(
        "chat_thread",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("clinic_id", sa.Uuid(), nullable=False),
        sa.Column("last_sequence", sa.Integer(), nullable=False),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("patient_read_sequence", sa.Integer(), nullable=False),
        sa.Column("patient_unread_count", sa.Integer(), nullable=False),
        sa.Column("clinic_read_sequence", sa.Integer(), nullable=False),
        sa.Column("clinic_unread_count", sa.Integer(), nullable=False),
        sa.Column("unread_mail_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["clinic_id"], ["clinic.id"], name=op.f("fk_chat_thread_clinic_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["user_account.id"],
            name=op.f("fk_chat_thread_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chat_thread")),
        sa.UniqueConstraint("user_id", "clinic_id", name=op.f("uq_chat_thread_user_id_clinic_id")),
    )
    op.create_index(
        op.f("ix_chat_thread_clinic_id_last_message_at_id"),
        "chat_thread",
        ["clinic_id", "last_message_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_chat_thread_unread_mail_due_at"),
        "chat_thread",
        ["unread_mail_due_at"],
        unique=False,
        postgresql_where=sa.text("unread_mail_due_at IS NOT NULL"),
    )
    op.create_table(
        "clinic_event",
        sa.Column("clinic_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "booking.created",
                "booking.cancelled",
                "questionnaire.sent",
                "message.sent",
                "progress_report.sent",
                "link.activated",
                "patient.deleted",
                name="eventtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("resource_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["clinic_id"], ["clinic.id"], name=op.f("fk_clinic_event_clinic_id")
        ),
        sa.PrimaryKeyConstraint("clinic_id", "sequence", name=op.f("pk_clinic_event")),
    )
    op.create_table(
        "coupon",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("discount_yen", sa.Integer(), nullable=True),
        sa.Column("discount_pct", sa.Integer(), nullable=True),
        sa.Column("valid_until", sa.DateTime(timezone=True), nullable=False),
        sa.Column("used_outside_app_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_archived", sa.Boolean(), nullable=False),
        sa.Column("clinic_id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(discount_yen, discount_pct) = 1", name=op.f("ck_coupon_one_discount")
        ),
        sa.ForeignKeyConstraint(["clinic_id"], ["clinic.id"], name=op.f("fk_coupon_clinic_id")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["user_account.id"], name=op.f("fk_coupon_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_coupon")),
        sa.UniqueConstraint(
            "clinic_id", "external_id", name=op.f("uq_coupon_clinic_id_external_id")
        ),
    )
    op.create_index(op.f("ix_coupon_user_id"), "coupon", ["user_id"], unique=False)
    op.create_table(
        "event_counter",
        sa.Column("clinic_id", sa.Uuid(), nullable=False),
        sa.Column("last_sequence", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["clinic_id"], ["clinic.id"], name=op.f("fk_event_counter_clinic_id")
        ),
        sa.PrimaryKeyConstraint("clinic_id", name=op.f("pk_event_counter")),
    )
    op.create_table(
        "favorite_clinic",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("clinic_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["clinic_id"], ["clinic.id"], name=op.f("fk_favorite_clinic_clinic_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["user_account.id"],
            name=op.f("fk_favorite_clinic_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "clinic_id", name=op.f("pk_favorite_clinic")),
    )
    op.create_table(
        "link",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email_hash", sa.Text(), nullable=False),
        sa.Column("birth_year", sa.Integer(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("linked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("account_email_hashes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("progress_enabled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("progress_interval_days", sa.Integer(), nullable=False),
        sa.Column("clinic_id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.CheckConstraint(
            "(user_id IS NULL) = (linked_at IS NULL)", name=op.f("ck_link_linked_at")
        ),
        sa.ForeignKeyConstraint(["clinic_id"], ["clinic.id"], name=op.f("fk_link_clinic_id")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["user_account.id"], name=op.f("fk_link_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_link")),
        sa.UniqueConstraint("clinic_id", "external_id", name=op.f("uq_link_clinic_id_external_id")),
        sa.UniqueConstraint("user_id", "clinic_id", name=op.f("uq_link_user_id_clinic_id")),
    )
    op.create_index(op.f("ix_link_email_hash"), "link", ["email_hash"], unique=False)
    op.create_table(
        "mailed_code",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "verify_email",
                "reset_password",
                "delete_account",
                name="codepurpose",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["user_account.id"],
            name=op.f("fk_mailed_code_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "purpose", name=op.f("pk_mailed_code")),
    )
    op.create_table(
        "media",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("clinic_id", sa.Uuid(), nullable=True),
        sa.Column("is_public", sa.Boolean(), nullable=False),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("unattached_since", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["clinic_id"], ["clinic.id"], name=op.f("fk_media_clinic_id")),
        sa.ForeignKeyConstraint(["user_id"], ["user_account.id"], name=op.f("fk_media_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media")),
    )
    op.create_index(op.f("ix_media_clinic_id"), "media", ["clinic_id"], unique=False)
    op.create_index(
        op.f("ix_media_unattached_since"),
        "media",
        ["unattached_since"],
        unique=False,
        postgresql_where=sa.text("unattached_since IS NOT NULL"),
    )
    op.create_index(op.f("ix_media_user_id"), "media", ["user_id"], unique=False)
    op.create_table(
        "menu",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("minutes", sa.Integer(), nullable=False),
        sa.Column("price_yen", sa.Integer(), nullable=False),
        sa.Column("is_archived", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("clinic_id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["clinic_id"], ["clinic.id"], name=op.f("fk_menu_clinic_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_menu")),
        sa.UniqueConstraint("clinic_id", "external_id", name=op.f("uq_menu_clinic_id_external_id")),
    )
    op.create_table(
        "outbox_mail",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["user_account.id"],
            name=op.f("fk_outbox_mail_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_mail")),
    )
    op.create_index(
        op.f("ix_outbox_mail_next_attempt_at"), "outbox_mail", ["next_attempt_at"], unique=False
    )
    op.create_index(op.f("ix_outbox_mail_user_id"), "outbox_mail", ["user_id"], unique=False)
    op.create_table(
        "progress_report",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("clinic_id", sa.Uuid(), nullable=False),
        sa.Column("report_date", sa.Date(), nullable=False),
        sa.Column("pain", sa.Integer(), nullable=False),
        sa.Column("symptoms", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("comment", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["clinic_id"], ["clinic.id"], name=op.f("fk_progress_report_clinic_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["user_account.id"],
            name=op.f("fk_progress_report_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_progress_report")),
        sa.UniqueConstraint(
            "user_id",
            "clinic_id",
            "report_date",
            name=op.f("uq_progress_report_user_id_clinic_id_report_date"),
        ),
    )
    op.create_index(
        op.f("ix_progress_report_clinic_id_created_at"),
        "progress_report",
        ["clinic_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "sign_in",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("refresh_token_hash", sa.Text(), nullable=False),
        sa.Column("previous_refresh_token_hash", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["user_account.id"], name=op.f("fk_sign_in_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in")),
        sa.UniqueConstraint(
            "previous_refresh_token_hash", name=op.f("uq_sign_in_previous_refresh_token_hash")
        ),
        sa.UniqueConstraint("refresh_token_hash", name=op.f("uq_sign_in_refresh_token_hash")),
    )
    op.create_index(op.f("ix_sign_in_user_id"), "sign_in", ["user_id"], unique=False)
    op.create_table(
        "article_image",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("article_id", sa.Uuid(), nullable=False),
        sa.Column("media_id", sa.Uuid(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("content_hash", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["article_id"],
            ["article.id"],
            name=op.f("fk_article_image_article_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["media_id"], ["media.id"], name=op.f("fk_article_image_media_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_article_image")),
    )
    op.create_index(
        op.f("ix_article_image_article_id"), "article_image", ["article_id"], unique=False
    )
    op.create_index(op.f("ix_article_image_media_id"), "article_image", ["media_id"], unique=False)
    op.create_table(
        "message",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column(
            "sender_role",
            sa.Enum("patient", "clinic", name="chatrole", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("client_message_id", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column("media_id", sa.Uuid(), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "text IS NOT NULL OR media_id IS NOT NULL", name=op.f("ck_message_has_content")
        ),
        sa.ForeignKeyConstraint(["media_id"], ["media.id"], name=op.f("fk_message_media_id")),
        sa.ForeignKeyConstraint(
            ["thread_id"], ["chat_thread.id"], name=op.f("fk_message_thread_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_message")),
        sa.UniqueConstraint(
            "thread_id",
            "sender_role",
            "client_message_id",
            name=op.f("uq_message_thread_id_sender_role_client_message_id"),
        ),
        sa.UniqueConstraint("thread_id", "sequence", name=op.f("uq_message_thread_id_sequence")),
    )
    op.create_index(
        op.f("ix_message_media_id"),
        "message",
        ["media_id"],
        unique=False,
        postgresql_where=sa.text("media_id IS NOT NULL"),
    )
    op.create_table(
        "staff",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "sex",
            sa.Enum("f", "m", "other", "unspecified", name="sex", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("years", sa.Integer(), nullable=False),
        sa.Column("specialties", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("bio", sa.Text(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("is_archived", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("clinic_id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["clinic_id"], ["clinic.id"], name=op.f("fk_staff_clinic_id")),
        sa.ForeignKeyConstraint(["photo_id"], ["media.id"], name=op.f("fk_staff_photo_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_staff")),
        sa.UniqueConstraint(
            "clinic_id", "external_id", name=op.f("uq_staff_clinic_id_external_id")
        ),
    )
    op.create_index(op.f("ix_staff_photo_id"), "staff", ["photo_id"], unique=False)
    op.create_table(
        "booking",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("clinic_id", sa.Uuid(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=True),
        sa.Column(
            "staff_preference",
            sa.Enum("named", "any", "female", name="staffpreference", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("slot_id", sa.Uuid(), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "requested",
                "confirmed",
                "cancelled",
                "completed",
                "no_show",
                name="bookingstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "cancel_reason",
            sa.Enum(
                "patient",
                "clinic",
                "changed",
                "expired",
                name="cancelreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("menu_id", sa.Uuid(), nullable=False),
        sa.Column("menu_name", sa.Text(), nullable=False),
        sa.Column("price_yen", sa.Integer(), nullable=False),
        sa.Column("coupon_id", sa.Uuid(), nullable=True),
        sa.Column("coupon_title", sa.Text(), nullable=True),
        sa.Column("discount_yen", sa.Integer(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("idempotency_key", sa.Uuid(), nullable=False),
        sa.Column("request_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        postgresql.ExcludeConstraint(
            (sa.column("staff_id"), "="),
            (sa.text('tstzrange(start, "end")'), "&&"),
            where=sa.text("status IN ('requested', 'confirmed')"),
            using="gist",
            name="ex_booking_staff_time",
        ),
        sa.CheckConstraint(
            "(status = 'cancelled') = (cancel_reason IS NOT NULL)",
            name=op.f("ck_booking_cancel_reason"),
        ),
        sa.CheckConstraint(
            "discount_yen BETWEEN 0 AND price_yen", name=op.f("ck_booking_discount_within_price")
        ),
        sa.ForeignKeyConstraint(["clinic_id"], ["clinic.id"], name=op.f("fk_booking_clinic_id")),
        sa.ForeignKeyConstraint(["coupon_id"], ["coupon.id"], name=op.f("fk_booking_coupon_id")),
        sa.ForeignKeyConstraint(["menu_id"], ["menu.id"], name=op.f("fk_booking_menu_id")),
        sa.ForeignKeyConstraint(["staff_id"], ["staff.id"], name=op.f("fk_booking_staff_id")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["user_account.id"], name=op.f("fk_booking_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_booking")),
        sa.UniqueConstraint(
            "user_id", "idempotency_key", name=op.f("uq_booking_user_id_idempotency_key")
        ),
    )
    op.create_index(
        op.f("ix_booking_clinic_id_start"), "booking", ["clinic_id", "start"], unique=False
    )
    op.create_index(
        "ix_booking_requested",
        "booking",
        ["start"],
        unique=False,
        postgresql_where=sa.text("status = 'requested'"),
    )
    op.create_index(op.f("ix_booking_user_id_start"), "booking", ["user_id", "start"], unique=False)
    op.create_index(
        "uq_booking_coupon",
        "booking",
        ["coupon_id", "user_id"],
        unique=True,
        postgresql_where=sa.text("coupon_id IS NOT NULL AND status <> 'cancelled'"),
    )
    op.create_table(
        "slot",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=True),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "open",
                "held",
                "booked",
                "withdrawn",
                name="slotstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("clinic_id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.CheckConstraint('start < "end"', name=op.f("ck_slot_start_before_end")),
        sa.ForeignKeyConstraint(["clinic_id"], ["clinic.id"], name=op.f("fk_slot_clinic_id")),
        sa.ForeignKeyConstraint(["staff_id"], ["staff.id"], name=op.f("fk_slot_staff_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_slot")),
        sa.UniqueConstraint("clinic_id", "external_id", name=op.f("uq_slot_clinic_id_external_id")),
    )
    op.create_index(op.f("ix_slot_clinic_id_start"), "slot", ["clinic_id", "start"], unique=False)
    op.create_index(
        "ix_slot_open",
        "slot",
        ["clinic_id", "start"],
        unique=False,
        postgresql_include=["end", "staff_id", "id"],
        postgresql_where=sa.text("state = 'open'"),
    )
    op.create_index(op.f("ix_slot_start_clinic_id"), "slot", ["start", "clinic_id"], unique=False)
    op.create_table(
        "treatment_record",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("link_external_id", sa.Text(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.DateTime(timezone=True), nullable=False),
        sa.Column("methods", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("points", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("pain_before", sa.Integer(), nullable=True),
        sa.Column("pain_after", sa.Integer(), nullable=True),
        sa.Column("shared_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("clinic_id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["clinic_id"], ["clinic.id"], name=op.f("fk_treatment_record_clinic_id")
        ),
        sa.ForeignKeyConstraint(
            ["staff_id"], ["staff.id"], name=op.f("fk_treatment_record_staff_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["user_account.id"],
            name=op.f("fk_treatment_record_user_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_treatment_record")),
        sa.UniqueConstraint(
            "clinic_id", "external_id", name=op.f("uq_treatment_record_clinic_id_external_id")
        ),
    )
    op.create_index(
        op.f("ix_treatment_record_clinic_id_date"),
        "treatment_record",
        ["clinic_id", "date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_treatment_record_user_id_date"),
        "treatment_record",
        ["user_id", "date"],
        unique=False,
    )
    op.create_table(
        "waitlist_entry",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("clinic_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("menu_id", sa.Uuid(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=True),
        sa.Column("female", sa.Boolean(), nullable=False),
        sa.Column("offered_starts", postgresql.ARRAY(sa.DateTime(timezone=True)), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("notified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_acknowledged", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["clinic_id"], ["clinic.id"], name=op.f("fk_waitlist_entry_clinic_id")
        ),
        sa.ForeignKeyConstraint(["menu_id"], ["menu.id"], name=op.f("fk_waitlist_entry_menu_id")),
        sa.ForeignKeyConstraint(
            ["staff_id"], ["staff.id"], name=op.f("fk_waitlist_entry_staff_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["user_account.id"],
            name=op.f("fk_waitlist_entry_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_waitlist_entry")),
    )
    op.create_index(op.f("ix_waitlist_entry_date"), "waitlist_entry", ["date"], unique=False)
    op.create_index(op.f("ix_waitlist_entry_user_id"), "waitlist_entry", ["user_id"], unique=False)
    op.create_table(
        "booking_slot",
        sa.Column("slot_id", sa.Uuid(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"],
            ["booking.id"],
            name=op.f("fk_booking_slot_booking_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["slot_id"], ["slot.id"], name=op.f("fk_booking_slot_slot_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("slot_id", name=op.f("pk_booking_slot")),
    )
    op.create_index(
        op.f("ix_booking_slot_booking_id"), "booking_slot", ["booking_id"], unique=False
    )
    op.create_table(
        "questionnaire",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "illness",
                "upkeep_beauty",
                "sports",
                name="visitpurpose",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("answers", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("pain", sa.Integer(), nullable=False),
        sa.Column("body_areas", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("pain BETWEEN 0 AND 10", name=op.f("ck_questionnaire_pain_range")),
        sa.ForeignKeyConstraint(
            ["booking_id"],
            ["booking.id"],
            name=op.f("fk_questionnaire_booking_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["user_account.id"],
            name=op.f("fk_questionnaire_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_questionnaire")),
        sa.UniqueConstraint("booking_id", name=op.f("uq_questionnaire_booking_id")),
    )
    op.create_index(op.f("ix_questionnaire_user_id"), "questionnaire", ["user_id"], unique=False)
    op.create_table(
        "record_photo",
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("media_id", sa.Uuid(), nullable=False),
        sa.Column(
            "label",
            sa.Enum("before", "after", name="photolabel", native_enum=False, length=32),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["media_id"], ["media.id"], name=op.f("fk_record_photo_media_id")),
        sa.ForeignKeyConstraint(
            ["record_id"],
            ["treatment_record.id"],
            name=op.f("fk_record_photo_record_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("record_id", "position", name=op.f("pk_record_photo")),
    )
    op.create_index(op.f("ix_record_photo_media_id"), "record_photo", ["media_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_record_photo_media_id"), table_name="record_photo")
    op.drop_table("record_photo")
    op.drop_index(op.f("ix_questionnaire_user_id"), table_name="questionnaire")
    op.drop_table("questionnaire")
    op.drop_index(op.f("ix_booking_slot_booking_id"), table_name="booking_slot")
    op.drop_table("booking_slot")
    op.drop_index(op.f("ix_waitlist_entry_user_id"), table_name="waitlist_entry")
    op.drop_index(op.f("ix_waitlist_entry_date"), table_name="waitlist_entry")
    op.drop_table("waitlist_entry")
    op.drop_index(op.f("ix_treatment_record_user_id_date"), table_name="treatment_record")
    op.drop_index(op.f("ix_treatment_record_clinic_id_date"), table_name="treatment_record")
    op.drop_table("treatment_record")
    op.drop_index(op.f("ix_slot_start_clinic_id"), table_name="slot")
    op.drop_index(
        "ix_slot_open",
        table_name="slot",
        postgresql_include=["end", "staff_id", "id"],
        postgresql_where=sa.text("state = 'open'"),
    )
    op.drop_index(op.f("ix_slot_clinic_id_start"), table_name="slot")
    op.drop_table("slot")
    op.drop_index(
        "uq_booking_coupon",
        table_name="booking",
        postgresql_where=sa.text("coupon_id IS NOT NULL AND status <> 'cancelled'"),
    )
    op.drop_index(op.f("ix_booking_user_id_start"), table_name="booking")
    op.drop_index(
        "ix_booking_requested",
        table_name="booking",
        postgresql_where=sa.text("status = 'requested'"),
    )
    op.drop_index(op.f("ix_booking_clinic_id_start"), table_name="booking")
    op.drop_table("booking")
    op.drop_index(op.f("ix_staff_photo_id"), table_name="staff")
    op.drop_table("staff")
    op.drop_index(
        op.f("ix_message_media_id"),
        table_name="message",
        postgresql_where=sa.text("media_id IS NOT NULL"),
    )
    op.drop_table("message")
    op.drop_index(op.f("ix_article_image_media_id"), table_name="article_image")
    op.drop_index(op.f("ix_article_image_article_id"), table_name="article_image")
    op.drop_table("article_image")
    op.drop_index(op.f("ix_sign_in_user_id"), table_name="sign_in")
    op.drop_table("sign_in")
    op.drop_index(op.f("ix_progress_report_clinic_id_created_at"), table_name="progress_report")
    op.drop_table("progress_report")
    op.drop_index(op.f("ix_outbox_mail_user_id"), table_name="outbox_mail")
    op.drop_index(op.f("ix_outbox_mail_next_attempt_at"), table_name="outbox_mail")
    op.drop_table("outbox_mail")
    op.drop_table("menu")
    op.drop_index(op.f("ix_media_user_id"), table_name="media")
    op.drop_index(
        op.f("ix_media_unattached_since"),
        table_name="media",
        postgresql_where=sa.text("unattached_since IS NOT NULL"),
    )
    op.drop_index(op.f("ix_media_clinic_id"), table_name="media")
    op.drop_table("media")
    op.drop_table("mailed_code")
    op.drop_index(op.f("ix_link_email_hash"), table_name="link")
    op.drop_table("link")
    op.drop_table("favorite_clinic")
    op.drop_table("event_counter")
    op.drop_index(op.f("ix_coupon_user_id"), table_name="coupon")
    op.drop_table("coupon")
    op.drop_table("clinic_event")
    op.drop_index(
        op.f("ix_chat_thread_unread_mail_due_at"),
        table_name="chat_thread",
        postgresql_where=sa.text("unread_mail_due_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_chat_thread_clinic_id_last_message_at_id"), table_name="chat_thread")
    op.drop_table("chat_thread")
    op.drop_index(
        "uq_user_account_email", table_name="user_account", postgresql_where=sa.text("is_active")
    )
    op.drop_index(
        op.f("ix_user_account_deletion_requested_at"),
        table_name="user_account",
        postgresql_where=sa.text("NOT is_active"),
    )
    op.drop_table("user_account")
    op.drop_index(op.f("ix_clinic_time_zone"), table_name="clinic")
    op.drop_index("ix_clinic_search_ngrams", table_name="clinic", postgresql_using="gin")
    op.drop_index(
        op.f("ix_clinic_location"),
        table_name="clinic",
        postgresql_using="gist",
        postgresql_where=sa.text("is_listed"),
    )
    op.drop_index(
        op.f("ix_clinic_area_id"), table_name="clinic", postgresql_where=sa.text("is_listed")
    )
    op.drop_table("clinic")
    op.drop_table("attempt_counter")
    op.drop_index(op.f("ix_article_language_published_at_id"), table_name="article")
    op.drop_table("article")
