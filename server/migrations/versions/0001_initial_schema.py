"""Initial schema"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("identifier_hash", sa.LargeBinary(), nullable=False),
        sa.Column("code_hash", sa.LargeBinary(), nullable=True),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("is_used", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(
        op.f("ix_sign_in_codes_created_at"), "sign_in_codes", ["created_at"], unique=False
    )
    op.create_index(
        op.f("ix_sign_in_codes_identifier_hash"), "sign_in_codes", ["identifier_hash"], unique=False
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_uid", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("candidate", "guardian", "staff", name="role", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("phone_or_email", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "active", "blocked", "deleting", name="accountstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column(
            "language",
            sa.Enum("en", "ar", "ur", name="language", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("premium_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("consent_version", sa.Text(), nullable=True),
        sa.Column("consented_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deletion_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
    )
    op.create_index(
        op.f("ix_users_deletion_requested_at"),
        "users",
        ["deletion_requested_at"],
        unique=False,
        postgresql_where=sa.text("status = 'deleting'"),
    )
    op.create_index(
        op.f("ix_users_phone_or_email"),
        "users",
        ["phone_or_email"],
        unique=True,
        postgresql_where=sa.text("phone_or_email IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_users_push_token"),
        "users",
        ["push_token"],
        unique=True,
        postgresql_where=sa.text("push_token IS NOT NULL"),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(
        op.f("ix_auth_sessions_last_used_at"), "auth_sessions", ["last_used_at"], unique=False
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "invite_code_attempts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("guardian_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["guardian_id"],
            ["users.id"],
            name=op.f("fk_invite_code_attempts_guardian_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invite_code_attempts")),
    )
    op.create_index(
        op.f("ix_invite_code_attempts_guardian_id"),
        "invite_code_attempts",
        ["guardian_id"],
        unique=False,
    )
    op.create_table(
        "notification_preferences",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "interests",
                "messages",
                "photo_requests",
                "verification",
                "guardians",
                name="notificationcategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("is_enabled", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_notification_preferences_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notification_preferences")),
        sa.UniqueConstraint(
            "user_id", "category", name=op.f("uq_notification_preferences_user_id_category")
        ),
    )
    op.create_table(
        "profiles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column(
            "gender",
            sa.Enum("male", "female", name="gender", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("dob", sa.Date(), nullable=False),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column(
            "sect",
            sa.Enum(
                "sunni",
                "shia",
                "ibadi",
                "just_muslim",
                "other",
                "undisclosed",
                name="sect",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "prayer",
            sa.Enum(
                "always",
                "usually",
                "sometimes",
                "rarely",
                name="prayer",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "hijab",
            sa.Enum(
                "hijab",
                "niqab",
                "dupatta_or_chador",
                "sometimes",
                "none",
                "undisclosed",
                name="hijab",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "beard",
            sa.Enum(
                "full",
                "trimmed",
                "stubble_or_moustache",
                "none",
                "undisclosed",
                name="beard",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "marital_history",
            sa.Enum(
                "never", "divorced", "widowed", name="maritalhistory", native_enum=False, length=40
            ),
            nullable=True,
        ),
        sa.Column("value_mask", sa.BigInteger(), nullable=False),
        sa.Column("value_count", sa.Integer(), nullable=False),
        sa.Column("education", sa.Text(), nullable=True),
        sa.Column("occupation", sa.Text(), nullable=True),
        sa.Column("about", sa.Text(), nullable=True),
        sa.Column("pref_age_min", sa.Integer(), nullable=True),
        sa.Column("pref_age_max", sa.Integer(), nullable=True),
        sa.Column("pref_countries", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("completed_steps", sa.Integer(), nullable=False),
        sa.Column(
            "verification",
            sa.Enum(
                "none",
                "pending",
                "verified",
                "rejected",
                name="verificationstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "reject_reason",
            sa.Enum(
                "image_unreadable",
                "document_expired",
                "face_mismatch",
                "name_mismatch",
                "birth_date_mismatch",
                "underage",
                "photo_guidelines",
                name="rejectreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("first_verified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_verified_name", sa.Text(), nullable=True),
        sa.Column(
            "photo_visibility",
            sa.Enum(
                "all", "accepted", "request", name="photovisibility", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("locked", sa.Boolean(), nullable=False),
        sa.Column("guardian_chat_access", sa.Boolean(), nullable=False),
        sa.Column(
            "account_status",
            sa.Enum(
                "active", "blocked", "deleting", name="accountstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column(
            "is_discoverable",
            sa.Boolean(),
            sa.Computed(
                "verification = 'verified' AND account_status = 'active' AND NOT locked",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("last_active_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_by", sa.Uuid(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["updated_by"], ["users.id"], name=op.f("fk_profiles_updated_by"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_profiles_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_profiles")),
        sa.UniqueConstraint("user_id", name=op.f("uq_profiles_user_id")),
        postgresql_with={"autovacuum_vacuum_scale_factor": 0.01},
    )
    op.create_index(
        "ix_profiles_discover_by_activity",
        "profiles",
        [
            "gender",
            sa.literal_column("last_active_at DESC"),
            sa.literal_column("id DESC"),
            "marital_history",
            "sect",
            "country",
            "dob",
        ],
        unique=False,
        postgresql_include=["value_mask", "value_count"],
        postgresql_where=sa.text("is_discoverable"),
    )
    op.create_index(
        "ix_profiles_discover_by_filter",
        "profiles",
        ["gender", "marital_history", "sect", "country", "dob"],
        unique=False,
        postgresql_include=["value_mask", "value_count", "last_active_at", "id"],
        postgresql_where=sa.text("is_discoverable"),
    )
    op.create_index(op.f("ix_profiles_updated_by"), "profiles", ["updated_by"], unique=False)
    op.create_table(
        "purchases",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "store",
            sa.Enum("app_store", "google_play", name="store", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "paid", "failed", name="purchasestatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("provider_ref", sa.Text(), nullable=True),
        sa.Column("amount_minor", sa.BigInteger(), nullable=True),
        sa.Column("currency", sa.Text(), nullable=True),
        sa.Column("period_end", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_check_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_purchases_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_purchases")),
        sa.UniqueConstraint("store", "provider_ref", name=op.f("uq_purchases_store_provider_ref")),
    )
    op.create_index(
        op.f("ix_purchases_next_check_at"),
        "purchases",
        ["next_check_at"],
        unique=False,
        postgresql_where=sa.text("next_check_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_purchases_user_id"), "purchases", ["user_id"], unique=False)
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reporter_user_id", sa.Uuid(), nullable=True),
        sa.Column("target_profile_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=True),
        sa.Column(
            "reason",
            sa.Enum(
                "fake",
                "abusive",
                "not_serious",
                "other",
                name="reportreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "open", "actioned", "dismissed", name="reportstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["reporter_user_id"],
            ["users.id"],
            name=op.f("fk_reports_reporter_user_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    op.create_index(
        op.f("ix_reports_reporter_user_id_client_id"),
        "reports",
        ["reporter_user_id", "client_id"],
        unique=True,
    )
    op.create_index(
        op.f("ix_reports_status_created_at_id"),
        "reports",
        ["status", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_reports_target_profile_id"), "reports", ["target_profile_id"], unique=False
    )
    op.create_table(
        "blocks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("blocker_profile_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_profile_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_name", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["blocked_profile_id"],
            ["profiles.id"],
            name=op.f("fk_blocks_blocked_profile_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["blocker_profile_id"],
            ["profiles.id"],
            name=op.f("fk_blocks_blocker_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_blocks")),
        sa.UniqueConstraint(
            "blocker_profile_id",
            "blocked_profile_id",
            name=op.f("uq_blocks_blocker_profile_id_blocked_profile_id"),
        ),
    )
    op.create_index(
        op.f("ix_blocks_blocked_profile_id_blocker_profile_id"),
        "blocks",
        ["blocked_profile_id", "blocker_profile_id"],
        unique=False,
    )
    op.create_table(
        "guardian_activities",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("guardian_id", sa.Uuid(), nullable=True),
        sa.Column(
            "action",
            sa.Enum(
                "profile_edited",
                "photo_added",
                "photo_removed",
                "main_photo_changed",
                "interest_sent",
                "interest_accepted",
                "interest_declined",
                "interest_withdrawn",
                "shortlist_entry_added",
                "shortlist_entry_removed",
                "chat_viewed",
                "chat_list_viewed",
                name="guardianaction",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("other_profile_id", sa.Uuid(), nullable=True),
        sa.Column("changed_fields", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["guardian_id"],
            ["users.id"],
            name=op.f("fk_guardian_activities_guardian_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["other_profile_id"],
            ["profiles.id"],
            name=op.f("fk_guardian_activities_other_profile_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["profiles.id"],
            name=op.f("fk_guardian_activities_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_guardian_activities")),
    )
    op.create_index(
        op.f("ix_guardian_activities_guardian_id"),
        "guardian_activities",
        ["guardian_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_guardian_activities_other_profile_id"),
        "guardian_activities",
        ["other_profile_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_guardian_activities_profile_id_created_at_id"),
        "guardian_activities",
        ["profile_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "guardian_links",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("candidate_id", sa.Uuid(), nullable=False),
        sa.Column("guardian_id", sa.Uuid(), nullable=True),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open", "active", "revoked", name="guardianlinkstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column(
            "relationship",
            sa.Enum(
                "father",
                "mother",
                "brother",
                "sister",
                "grandparent",
                "uncle",
                "aunt",
                "other_relative",
                "appointed_wali",
                name="guardianrelationship",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("linked_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["candidate_id"],
            ["profiles.id"],
            name=op.f("fk_guardian_links_candidate_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["guardian_id"],
            ["users.id"],
            name=op.f("fk_guardian_links_guardian_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_guardian_links")),
        sa.UniqueConstraint("code", name=op.f("uq_guardian_links_code")),
    )
    op.create_index(
        op.f("ix_guardian_links_candidate_id"),
        "guardian_links",
        ["candidate_id"],
        unique=True,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_index(
        op.f("ix_guardian_links_candidate_id_guardian_id"),
        "guardian_links",
        ["candidate_id", "guardian_id"],
        unique=True,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        op.f("ix_guardian_links_candidate_id_status"),
        "guardian_links",
        ["candidate_id", "status"],
        unique=False,
    )
    op.create_index(
        op.f("ix_guardian_links_guardian_id"), "guardian_links", ["guardian_id"], unique=False
    )
    op.create_table(
        "interests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("from_profile_id", sa.Uuid(), nullable=False),
        sa.Column("to_profile_id", sa.Uuid(), nullable=False),
        sa.Column("sent_by_user_id", sa.Uuid(), nullable=True),
        sa.Column("is_sent_by_guardian", sa.Boolean(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "accepted",
                "declined",
                "withdrawn",
                "expired",
                name="intereststatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("responded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["from_profile_id"],
            ["profiles.id"],
            name=op.f("fk_interests_from_profile_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["sent_by_user_id"],
            ["users.id"],
            name=op.f("fk_interests_sent_by_user_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["to_profile_id"],
            ["profiles.id"],
            name=op.f("fk_interests_to_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_interests")),
        sa.UniqueConstraint(
            "sent_by_user_id", "client_id", name=op.f("uq_interests_sent_by_user_id_client_id")
        ),
    )
    op.create_index(
        op.f("ix_interests_expires_at"),
        "interests",
        ["expires_at"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(
        op.f("ix_interests_from_profile_id_created_at_id"),
        "interests",
        ["from_profile_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_interests_from_profile_id_to_profile_id"),
        "interests",
        ["from_profile_id", "to_profile_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_interests_to_profile_id_status_created_at_id"),
        "interests",
        ["to_profile_id", "status", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_interests_active_pair",
        "interests",
        [
            sa.literal_column("LEAST(from_profile_id, to_profile_id)"),
            sa.literal_column("GREATEST(from_profile_id, to_profile_id)"),
        ],
        unique=True,
        postgresql_where=sa.text("status IN ('pending', 'accepted')"),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "interest_received",
                "interest_accepted",
                "photo_request_received",
                "photo_request_granted",
                "verification_approved",
                "verification_rejected",
                "photo_removed_by_staff",
                "guardian_linked",
                "guardian_left",
                "guardian_edited_profile",
                "guardian_changed_identity",
                "guardian_managed_interest",
                name="notificationkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("other_profile_id", sa.Uuid(), nullable=True),
        sa.Column("guardian_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["guardian_id"],
            ["users.id"],
            name=op.f("fk_notifications_guardian_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["other_profile_id"],
            ["profiles.id"],
            name=op.f("fk_notifications_other_profile_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["profiles.id"],
            name=op.f("fk_notifications_profile_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_guardian_id"), "notifications", ["guardian_id"], unique=False
    )
    op.create_index(
        op.f("ix_notifications_other_profile_id"),
        "notifications",
        ["other_profile_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notifications_profile_id"), "notifications", ["profile_id"], unique=False
    )
    op.create_index(
        op.f("ix_notifications_user_id"),
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"),
        "notifications",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "photo_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("from_profile_id", sa.Uuid(), nullable=False),
        sa.Column("to_profile_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "granted",
                "denied",
                name="photorequeststatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("responded_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["from_profile_id"],
            ["profiles.id"],
            name=op.f("fk_photo_requests_from_profile_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["to_profile_id"],
            ["profiles.id"],
            name=op.f("fk_photo_requests_to_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photo_requests")),
        sa.UniqueConstraint(
            "from_profile_id",
            "to_profile_id",
            name=op.f("uq_photo_requests_from_profile_id_to_profile_id"),
        ),
    )
    op.create_index(
        op.f("ix_photo_requests_to_profile_id_status_created_at"),
        "photo_requests",
        ["to_profile_id", "status", "created_at"],
        unique=False,
    )
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.Column("card_storage_key", sa.Text(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=True),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint('"order" BETWEEN 0 AND 5', name=op.f("ck_photos_order_range")),
        sa.ForeignKeyConstraint(
            ["profile_id"], ["profiles.id"], name=op.f("fk_photos_profile_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
        sa.UniqueConstraint("card_storage_key", name=op.f("uq_photos_card_storage_key")),
        sa.UniqueConstraint(
            "profile_id",
            "order",
            deferrable=True,
            initially="DEFERRED",
            name=op.f("uq_photos_profile_id_order"),
        ),
        sa.UniqueConstraint("storage_key", name=op.f("uq_photos_storage_key")),
    )
    op.create_table(
        "shortlist_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("listed_profile_id", sa.Uuid(), nullable=False),
        sa.Column("added_by_user_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["added_by_user_id"],
            ["users.id"],
            name=op.f("fk_shortlist_entries_added_by_user_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["listed_profile_id"],
            ["profiles.id"],
            name=op.f("fk_shortlist_entries_listed_profile_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["profiles.id"],
            name=op.f("fk_shortlist_entries_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shortlist_entries")),
        sa.UniqueConstraint(
            "profile_id",
            "listed_profile_id",
            name=op.f("uq_shortlist_entries_profile_id_listed_profile_id"),
        ),
    )
    op.create_index(
        op.f("ix_shortlist_entries_added_by_user_id"),
        "shortlist_entries",
        ["added_by_user_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_shortlist_entries_listed_profile_id"),
        "shortlist_entries",
        ["listed_profile_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_shortlist_entries_profile_id_created_at_id"),
        "shortlist_entries",
        ["profile_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "socket_connections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("socket_id", sa.Text(), nullable=False),
        sa.Column("auth_session_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_socket_connections_auth_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_socket_connections")),
        sa.UniqueConstraint("socket_id", name=op.f("uq_socket_connections_socket_id")),
    )
    op.create_index(
        op.f("ix_socket_connections_auth_session_id"),
        "socket_connections",
        ["auth_session_id"],
        unique=False,
    )
    op.create_table(
        "verification_submissions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("id_image_key", sa.Text(), nullable=True),
        sa.Column("selfie_key", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "rejected",
                name="submissionstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("reviewer_id", sa.Uuid(), nullable=True),
        sa.Column(
            "reason",
            sa.Enum(
                "image_unreadable",
                "document_expired",
                "face_mismatch",
                "name_mismatch",
                "birth_date_mismatch",
                "underage",
                "photo_guidelines",
                name="rejectreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["profiles.id"],
            name=op.f("fk_verification_submissions_profile_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["reviewer_id"],
            ["users.id"],
            name=op.f("fk_verification_submissions_reviewer_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_verification_submissions")),
        sa.UniqueConstraint("id_image_key", name=op.f("uq_verification_submissions_id_image_key")),
        sa.UniqueConstraint("selfie_key", name=op.f("uq_verification_submissions_selfie_key")),
    )
    op.create_index(
        op.f("ix_verification_submissions_profile_id"),
        "verification_submissions",
        ["profile_id"],
        unique=True,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(
        op.f("ix_verification_submissions_profile_id_submitted_at"),
        "verification_submissions",
        ["profile_id", "submitted_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_verification_submissions_reviewer_id"),
        "verification_submissions",
        ["reviewer_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_verification_submissions_submitted_at_id"),
        "verification_submissions",
        ["submitted_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "audit_records",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "submission_viewed",
                "id_image_viewed",
                "selfie_viewed",
                "submission_approved",
                "submission_rejected",
                "report_viewed",
                "report_dismissed",
                "photo_removed",
                "account_viewed",
                "account_not_found",
                "account_blocked",
                "account_unblocked",
                name="auditaction",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("staff_user_id", sa.Uuid(), nullable=True),
        sa.Column("member_user_id", sa.Uuid(), nullable=True),
        sa.Column("submission_id", sa.Uuid(), nullable=True),
        sa.Column("report_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_user_id"],
            ["users.id"],
            name=op.f("fk_audit_records_member_user_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["report_id"],
            ["reports.id"],
            name=op.f("fk_audit_records_report_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["staff_user_id"],
            ["users.id"],
            name=op.f("fk_audit_records_staff_user_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["submission_id"],
            ["verification_submissions.id"],
            name=op.f("fk_audit_records_submission_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_records")),
        sa.UniqueConstraint("sequence_number", name=op.f("uq_audit_records_sequence_number")),
    )
    op.create_index(
        op.f("ix_audit_records_created_at"), "audit_records", ["created_at"], unique=False
    )
    op.create_index(
        op.f("ix_audit_records_member_user_id"), "audit_records", ["member_user_id"], unique=False
    )
    op.create_index(
        op.f("ix_audit_records_report_id"), "audit_records", ["report_id"], unique=False
    )
    op.create_index(
        op.f("ix_audit_records_staff_user_id"), "audit_records", ["staff_user_id"], unique=False
    )
    op.create_index(
        op.f("ix_audit_records_submission_id"), "audit_records", ["submission_id"], unique=False
    )
    op.create_table(
        "conversations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("interest_id", sa.Uuid(), nullable=False),
        sa.Column("profile_a_id", sa.Uuid(), nullable=False),
        sa.Column("profile_b_id", sa.Uuid(), nullable=False),
        sa.Column("closed", sa.Boolean(), nullable=False),
        sa.Column("last_sequence_number", sa.Integer(), nullable=False),
        sa.Column("last_activity_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["interest_id"],
            ["interests.id"],
            name=op.f("fk_conversations_interest_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["profile_a_id"],
            ["profiles.id"],
            name=op.f("fk_conversations_profile_a_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["profile_b_id"],
            ["profiles.id"],
            name=op.f("fk_conversations_profile_b_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversations")),
        sa.UniqueConstraint("interest_id", name=op.f("uq_conversations_interest_id")),
    )
    op.create_index(
        op.f("ix_conversations_profile_a_id"), "conversations", ["profile_a_id"], unique=False
    )
    op.create_index(
        op.f("ix_conversations_profile_b_id"), "conversations", ["profile_b_id"], unique=False
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("sender_user_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "text",
                "guardian_access_started",
                "guardian_access_ended",
                name="messagekind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("client_id", sa.Text(), nullable=True),
        sa.Column("body", sa.Text(), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("delivered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_messages_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["sender_user_id"],
            ["users.id"],
            name=op.f("fk_messages_sender_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "conversation_id",
            "sequence_number",
            name=op.f("uq_messages_conversation_id_sequence_number"),
        ),
        sa.UniqueConstraint(
            "sender_user_id", "client_id", name=op.f("uq_messages_sender_user_id_client_id")
        ),
    )
    op.create_index(
        "ix_messages_undelivered",
        "messages",
        ["conversation_id", "sender_user_id", "sequence_number"],
        unique=False,
        postgresql_where=sa.text("delivered_at IS NULL AND body IS NOT NULL"),
    )
    op.create_index(
        "ix_messages_unread",
        "messages",
        ["conversation_id", "sender_user_id", "sequence_number"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL AND body IS NOT NULL"),
    )
    op.create_table(
        "reported_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("report_id", sa.Uuid(), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["message_id"],
            ["messages.id"],
            name=op.f("fk_reported_messages_message_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["report_id"],
            ["reports.id"],
            name=op.f("fk_reported_messages_report_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reported_messages")),
    )
    op.create_index(
        op.f("ix_reported_messages_message_id"), "reported_messages", ["message_id"], unique=False
    )
    op.create_index(
        op.f("ix_reported_messages_report_id"), "reported_messages", ["report_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_reported_messages_report_id"), table_name="reported_messages")
    op.drop_index(op.f("ix_reported_messages_message_id"), table_name="reported_messages")
    op.drop_table("reported_messages")
    op.drop_index(
        "ix_messages_unread",
        table_name="messages",
        postgresql_where=sa.text("read_at IS NULL AND body IS NOT NULL"),
    )
    op.drop_index(
        "ix_messages_undelivered",
        table_name="messages",
        postgresql_where=sa.text("delivered_at IS NULL AND body IS NOT NULL"),
    )
    op.drop_table("messages")
    op.drop_index(op.f("ix_conversations_profile_b_id"), table_name="conversations")
    op.drop_index(op.f("ix_conversations_profile_a_id"), table_name="conversations")
    op.drop_table("conversations")
    op.drop_index(op.f("ix_audit_records_submission_id"), table_name="audit_records")
    op.drop_index(op.f("ix_audit_records_staff_user_id"), table_name="audit_records")
    op.drop_index(op.f("ix_audit_records_report_id"), table_name="audit_records")
    op.drop_index(op.f("ix_audit_records_member_user_id"), table_name="audit_records")
    op.drop_index(op.f("ix_audit_records_created_at"), table_name="audit_records")
    op.drop_table("audit_records")
    op.drop_index(
        op.f("ix_verification_submissions_submitted_at_id"),
        table_name="verification_submissions",
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.drop_index(
        op.f("ix_verification_submissions_reviewer_id"), table_name="verification_submissions"
    )
    op.drop_index(
        op.f("ix_verification_submissions_profile_id_submitted_at"),
        table_name="verification_submissions",
    )
    op.drop_index(
        op.f("ix_verification_submissions_profile_id"),
        table_name="verification_submissions",
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.drop_table("verification_submissions")
    op.drop_index(op.f("ix_socket_connections_auth_session_id"), table_name="socket_connections")
    op.drop_table("socket_connections")
    op.drop_index(
        op.f("ix_shortlist_entries_profile_id_created_at_id"), table_name="shortlist_entries"
    )
    op.drop_index(op.f("ix_shortlist_entries_listed_profile_id"), table_name="shortlist_entries")
    op.drop_index(op.f("ix_shortlist_entries_added_by_user_id"), table_name="shortlist_entries")
    op.drop_table("shortlist_entries")
    op.drop_table("photos")
    op.drop_index(
        op.f("ix_photo_requests_to_profile_id_status_created_at"), table_name="photo_requests"
    )
    op.drop_table("photo_requests")
    op.drop_index(op.f("ix_notifications_user_id_created_at_id"), table_name="notifications")
    op.drop_index(
        op.f("ix_notifications_user_id"),
        table_name="notifications",
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.drop_index(op.f("ix_notifications_profile_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_other_profile_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_guardian_id"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index(
        "uq_interests_active_pair",
        table_name="interests",
        postgresql_where=sa.text("status IN ('pending', 'accepted')"),
    )
    op.drop_index(op.f("ix_interests_to_profile_id_status_created_at_id"), table_name="interests")
    op.drop_index(op.f("ix_interests_from_profile_id_to_profile_id"), table_name="interests")
    op.drop_index(op.f("ix_interests_from_profile_id_created_at_id"), table_name="interests")
    op.drop_index(
        op.f("ix_interests_expires_at"),
        table_name="interests",
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.drop_table("interests")
    op.drop_index(op.f("ix_guardian_links_guardian_id"), table_name="guardian_links")
    op.drop_index(op.f("ix_guardian_links_candidate_id_status"), table_name="guardian_links")
    op.drop_index(
        op.f("ix_guardian_links_candidate_id_guardian_id"),
        table_name="guardian_links",
        postgresql_where=sa.text("status = 'active'"),
    )
    op.drop_index(
        op.f("ix_guardian_links_candidate_id"),
        table_name="guardian_links",
        postgresql_where=sa.text("status = 'open'"),
    )
    op.drop_table("guardian_links")
    op.drop_index(
        op.f("ix_guardian_activities_profile_id_created_at_id"), table_name="guardian_activities"
    )
    op.drop_index(op.f("ix_guardian_activities_other_profile_id"), table_name="guardian_activities")
    op.drop_index(op.f("ix_guardian_activities_guardian_id"), table_name="guardian_activities")
    op.drop_table("guardian_activities")
    op.drop_index(op.f("ix_blocks_blocked_profile_id_blocker_profile_id"), table_name="blocks")
    op.drop_table("blocks")
    op.drop_index(op.f("ix_reports_target_profile_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_status_created_at_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_reporter_user_id_client_id"), table_name="reports")
    op.drop_table("reports")
    op.drop_index(op.f("ix_purchases_user_id"), table_name="purchases")
    op.drop_index(
        op.f("ix_purchases_next_check_at"),
        table_name="purchases",
        postgresql_where=sa.text("next_check_at IS NOT NULL"),
    )
    op.drop_table("purchases")
    op.drop_index(op.f("ix_profiles_updated_by"), table_name="profiles")
    op.drop_index(
        "ix_profiles_discover_by_filter",
        table_name="profiles",
        postgresql_include=["value_mask", "value_count", "last_active_at", "id"],
        postgresql_where=sa.text("is_discoverable"),
    )
    op.drop_index(
        "ix_profiles_discover_by_activity",
        table_name="profiles",
        postgresql_include=["value_mask", "value_count"],
        postgresql_where=sa.text("is_discoverable"),
    )
    op.drop_table("profiles")
    op.drop_table("notification_preferences")
    op.drop_index(op.f("ix_invite_code_attempts_guardian_id"), table_name="invite_code_attempts")
    op.drop_table("invite_code_attempts")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_index(op.f("ix_auth_sessions_last_used_at"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(
        op.f("ix_users_push_token"),
        table_name="users",
        postgresql_where=sa.text("push_token IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_users_phone_or_email"),
        table_name="users",
        postgresql_where=sa.text("phone_or_email IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_users_deletion_requested_at"),
        table_name="users",
        postgresql_where=sa.text("status = 'deleting'"),
    )
    op.drop_table("users")
    op.drop_index(op.f("ix_sign_in_codes_identifier_hash"), table_name="sign_in_codes")
    op.drop_index(op.f("ix_sign_in_codes_created_at"), table_name="sign_in_codes")
    op.drop_table("sign_in_codes")
