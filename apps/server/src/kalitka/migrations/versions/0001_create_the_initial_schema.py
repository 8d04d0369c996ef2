"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "call_webhook_states",
        sa.Column(
            "operator",
            sa.Enum("opA", "opB", name="operatorid", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "end_reason",
            sa.Enum(
                "hung_up",
                "timed_out",
                "answered_on_handset",
                name="callendreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("operator", "external_id", name=op.f("pk_call_webhook_states")),
    )
    op.create_index(
        op.f("ix_call_webhook_states_updated_at"),
        "call_webhook_states",
        ["updated_at"],
        unique=False,
    )
    op.create_table(
        "credentials",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "operator",
            sa.Enum("opA", "opB", name="operatorid", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("address_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum("code", "plate", "face", name="credentialkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("value", sa.Text(), nullable=True),
        sa.Column("external_door_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("valid_from", sa.DateTime(timezone=True), nullable=True),
        sa.Column("valid_to", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "reserved",
                "granted",
                "revoked",
                name="credentialstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("confirmed_version", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("confirmed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("failed_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_credentials")),
    )
    op.create_index(op.f("ix_credentials_address_id"), "credentials", ["address_id"], unique=False)
    op.create_index(
        op.f("ix_credentials_state_confirmed_at"),
        "credentials",
        ["state", "confirmed_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_credentials_state_valid_to"), "credentials", ["state", "valid_to"], unique=False
    )
    op.create_index(
        "ix_credentials_unconfirmed",
        "credentials",
        ["operator"],
        unique=False,
        postgresql_where=sa.text("confirmed_version < version"),
    )
    op.create_index(op.f("ix_credentials_value"), "credentials", ["value"], unique=False)
    op.create_table(
        "doors",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "operator",
            sa.Enum("opA", "opB", name="operatorid", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("entrance", "gate", name="doorkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("is_barrier", sa.Boolean(), nullable=False),
        sa.Column("online", sa.Boolean(), nullable=False),
        sa.Column("status_changed_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_doors")),
        sa.UniqueConstraint("operator", "external_id", name=op.f("uq_doors_operator_external_id")),
    )
    op.create_table(
        "panel_commands",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "operator",
            sa.Enum("opA", "opB", name="operatorid", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("external_call_id", sa.Text(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failed_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_panel_commands")),
    )
    op.create_table(
        "sign_in_challenges",
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("attempts_reset_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("phone", name=op.f("pk_sign_in_challenges")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column(
            "language",
            sa.Enum("ru", "en", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("notify_calls", sa.Boolean(), nullable=False),
        sa.Column("notify_events", sa.Boolean(), nullable=False),
        sa.Column("notify_barrier", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("phone", name=op.f("uq_users_phone")),
    )
    op.create_table(
        "webhook_receipts",
        sa.Column(
            "operator",
            sa.Enum("opA", "opB", name="operatorid", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("webhook_id", sa.Text(), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("operator", "webhook_id", name=op.f("pk_webhook_receipts")),
    )
    op.create_index(
        op.f("ix_webhook_receipts_received_at"), "webhook_receipts", ["received_at"], unique=False
    )
    op.create_table(
        "cameras",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "operator",
            sa.Enum("opA", "opB", name="operatorid", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "group",
            sa.Enum("yard", "floor", "personal", name="cameragroup", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("stream_path", sa.Text(), nullable=False),
        sa.Column("retention_days", sa.Integer(), nullable=False),
        sa.Column("door_id", sa.Uuid(), nullable=True),
        sa.Column("online", sa.Boolean(), nullable=False),
        sa.Column("status_changed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("alerted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["door_id"], ["doors.id"], name=op.f("fk_cameras_door_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cameras")),
        sa.UniqueConstraint(
            "operator", "external_id", name=op.f("uq_cameras_operator_external_id")
        ),
    )
    op.create_index(op.f("ix_cameras_door_id"), "cameras", ["door_id"], unique=False)
    op.create_table(
        "device_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("device_name", sa.Text(), nullable=True),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="deviceplatform", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_device_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_device_sessions")),
    )
    op.create_index(
        op.f("ix_device_sessions_user_id"), "device_sessions", ["user_id"], unique=False
    )
    op.create_table(
        "operator_accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "operator",
            sa.Enum("opA", "opB", name="operatorid", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("contract_no", sa.Text(), nullable=False),
        sa.Column("owner_since", sa.DateTime(timezone=True), nullable=False),
        sa.Column("linked_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_operator_accounts_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_operator_accounts")),
        sa.UniqueConstraint(
            "operator", "contract_no", name=op.f("uq_operator_accounts_operator_contract_no")
        ),
    )
    op.create_index(
        op.f("ix_operator_accounts_user_id"), "operator_accounts", ["user_id"], unique=False
    )
    op.create_table(
        "addresses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("street", sa.Text(), nullable=False),
        sa.Column("flat", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["operator_accounts.id"],
            name=op.f("fk_addresses_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_addresses")),
        sa.UniqueConstraint(
            "account_id", "external_id", name=op.f("uq_addresses_account_id_external_id")
        ),
    )
    op.create_table(
        "camera_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("camera_id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "motion", "person", "vehicle", name="cameraeventtype", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("has_thumbnail", sa.Boolean(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["camera_id"], ["cameras.id"], name=op.f("fk_camera_events_camera_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_camera_events")),
        sa.UniqueConstraint(
            "camera_id", "external_id", name=op.f("uq_camera_events_camera_id_external_id")
        ),
    )
    op.create_index(
        op.f("ix_camera_events_camera_id_at_id"),
        "camera_events",
        ["camera_id", "at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_camera_events_camera_id_type_at_id"),
        "camera_events",
        ["camera_id", "type", "at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_camera_events_expires_at"), "camera_events", ["expires_at"], unique=False
    )
    op.create_table(
        "camera_preferences",
        sa.Column("camera_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("event_notifications_enabled", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["camera_id"],
            ["cameras.id"],
            name=op.f("fk_camera_preferences_camera_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_camera_preferences_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("camera_id", "user_id", name=op.f("pk_camera_preferences")),
    )
    op.create_index(
        op.f("ix_camera_preferences_user_id"), "camera_preferences", ["user_id"], unique=False
    )
    op.create_table(
        "contract_changes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("attempted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["operator_accounts.id"],
            name=op.f("fk_contract_changes_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_contract_changes")),
        sa.UniqueConstraint("account_id", name=op.f("uq_contract_changes_account_id")),
    )
    op.create_table(
        "device_tokens",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="pushplatform", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("call_token", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["device_sessions.id"],
            name=op.f("fk_device_tokens_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("session_id", name=op.f("pk_device_tokens")),
    )
    op.create_index(
        op.f("ix_device_tokens_call_token"), "device_tokens", ["call_token"], unique=False
    )
    op.create_index(
        op.f("ix_device_tokens_push_token"), "device_tokens", ["push_token"], unique=False
    )
    op.create_table(
        "family_members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "invited",
                "active",
                "revoked",
                name="familymemberstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("invited_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["operator_accounts.id"],
            name=op.f("fk_family_members_account_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_family_members_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_family_members")),
        sa.UniqueConstraint("account_id", "phone", name=op.f("uq_family_members_account_id_phone")),
    )
    op.create_index(op.f("ix_family_members_phone"), "family_members", ["phone"], unique=False)
    op.create_index(
        op.f("ix_family_members_revoked_at"), "family_members", ["revoked_at"], unique=False
    )
    op.create_index(op.f("ix_family_members_user_id"), "family_members", ["user_id"], unique=False)
    op.create_table(
        "address_cameras",
        sa.Column("address_id", sa.Uuid(), nullable=False),
        sa.Column("camera_id", sa.Uuid(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["address_id"],
            ["addresses.id"],
            name=op.f("fk_address_cameras_address_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["camera_id"], ["cameras.id"], name=op.f("fk_address_cameras_camera_id")
        ),
        sa.PrimaryKeyConstraint("address_id", "camera_id", name=op.f("pk_address_cameras")),
    )
    op.create_index(
        op.f("ix_address_cameras_camera_id"), "address_cameras", ["camera_id"], unique=False
    )
    op.create_table(
        "address_doors",
        sa.Column("address_id", sa.Uuid(), nullable=False),
        sa.Column("door_id", sa.Uuid(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["address_id"],
            ["addresses.id"],
            name=op.f("fk_address_doors_address_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["door_id"], ["doors.id"], name=op.f("fk_address_doors_door_id")),
        sa.PrimaryKeyConstraint("address_id", "door_id", name=op.f("pk_address_doors")),
    )
    op.create_index(op.f("ix_address_doors_door_id"), "address_doors", ["door_id"], unique=False)
    op.create_table(
        "address_preferences",
        sa.Column("address_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("label", sa.Text(), nullable=True),
        sa.Column("calls_muted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["address_id"],
            ["addresses.id"],
            name=op.f("fk_address_preferences_address_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_address_preferences_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("address_id", "user_id", name=op.f("pk_address_preferences")),
    )
    op.create_index(
        op.f("ix_address_preferences_user_id"), "address_preferences", ["user_id"], unique=False
    )
    op.create_table(
        "calls",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "operator",
            sa.Enum("opA", "opB", name="operatorid", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.Column("address_id", sa.Uuid(), nullable=False),
        sa.Column("door_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "ringing",
                "answered",
                "missed",
                "opened",
                name="callstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ringing_user_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("answered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("answered_by_user_id", sa.Uuid(), nullable=True),
        sa.Column("answered_by_session_id", sa.Uuid(), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "end_reason",
            sa.Enum(
                "timeout",
                "declined",
                "panel_hung_up",
                "answered_on_handset",
                "hung_up",
                "door_opened",
                "connection_lost",
                "talk_limit",
                name="callendreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("ice_servers", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("has_snapshot", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["address_id"], ["addresses.id"], name=op.f("fk_calls_address_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["answered_by_user_id"],
            ["users.id"],
            name=op.f("fk_calls_answered_by_user_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(["door_id"], ["doors.id"], name=op.f("fk_calls_door_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_calls")),
        sa.UniqueConstraint("operator", "external_id", name=op.f("uq_calls_operator_external_id")),
    )
    op.create_index(
        op.f("ix_calls_address_id_started_at_id"),
        "calls",
        ["address_id", "started_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_calls_address_id_state_started_at_id"),
        "calls",
        ["address_id", "state", "started_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_calls_answered_by_user_id"), "calls", ["answered_by_user_id"], unique=False
    )
    op.create_index(
        "ix_calls_in_progress",
        "calls",
        ["address_id"],
        unique=False,
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.create_index(op.f("ix_calls_started_at"), "calls", ["started_at"], unique=False)
    op.create_table(
        "clip_exports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("address_id", sa.Uuid(), nullable=True),
        sa.Column("camera_id", sa.Uuid(), nullable=False),
        sa.Column("range_start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("range_end", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "queued",
                "ready",
                "failed",
                "expired",
                name="exportstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "failure_reason",
            sa.Enum(
                "no_recording",
                "archive_unavailable",
                "processing_failed",
                "timed_out",
                name="exportfailurereason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("size_bytes", sa.BigInteger(), nullable=True),
        sa.Column("missing_seconds", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deadline_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["address_id"],
            ["addresses.id"],
            name=op.f("fk_clip_exports_address_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["camera_id"], ["cameras.id"], name=op.f("fk_clip_exports_camera_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_clip_exports_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_clip_exports")),
    )
    op.create_index(
        op.f("ix_clip_exports_address_id"), "clip_exports", ["address_id"], unique=False
    )
    op.create_index(
        op.f("ix_clip_exports_created_at"), "clip_exports", ["created_at"], unique=False
    )
    op.create_index(
        op.f("ix_clip_exports_state_deadline_at"),
        "clip_exports",
        ["state", "deadline_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_clip_exports_user_id_created_at_id"),
        "clip_exports",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "face_profiles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("address_id", sa.Uuid(), nullable=False),
        sa.Column("door_id", sa.Uuid(), nullable=False),
        sa.Column("credential_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "none",
                "pending",
                "active",
                "failed",
                name="facestate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "failure_reason",
            sa.Enum(
                "no_face",
                "poor_quality",
                "timed_out",
                name="facefailurereason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("consented_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["address_id"],
            ["addresses.id"],
            name=op.f("fk_face_profiles_address_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["credential_id"],
            ["credentials.id"],
            name=op.f("fk_face_profiles_credential_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["door_id"], ["doors.id"], name=op.f("fk_face_profiles_door_id")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_face_profiles_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_face_profiles")),
        sa.UniqueConstraint("credential_id", name=op.f("uq_face_profiles_credential_id")),
    )
    op.create_index(
        op.f("ix_face_profiles_address_id"), "face_profiles", ["address_id"], unique=False
    )
    op.create_index(
        "ix_face_profiles_pending",
        "face_profiles",
        ["door_id"],
        unique=True,
        postgresql_where=sa.text("state = 'pending'"),
    )
    op.create_index(op.f("ix_face_profiles_user_id"), "face_profiles", ["user_id"], unique=False)
    op.create_table(
        "guest_passes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("address_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column(
            "type",
            sa.Enum("door", "barrier", "both", name="passtype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("guest_name", sa.Text(), nullable=False),
        sa.Column("code", sa.Text(), nullable=True),
        sa.Column("code_credential_id", sa.Uuid(), nullable=True),
        sa.Column("plate", sa.Text(), nullable=True),
        sa.Column("plate_credential_id", sa.Uuid(), nullable=True),
        sa.Column("link_token", sa.Text(), nullable=False),
        sa.Column("valid_from", sa.DateTime(timezone=True), nullable=False),
        sa.Column("valid_to", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "state",
            sa.Enum("active", "expired", "revoked", name="passstate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("alerted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["address_id"],
            ["addresses.id"],
            name=op.f("fk_guest_passes_address_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["code_credential_id"],
            ["credentials.id"],
            name=op.f("fk_guest_passes_code_credential_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["plate_credential_id"],
            ["credentials.id"],
            name=op.f("fk_guest_passes_plate_credential_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_guest_passes")),
        sa.UniqueConstraint(
            "address_id", "idempotency_key", name=op.f("uq_guest_passes_address_id_idempotency_key")
        ),
        sa.UniqueConstraint("code_credential_id", name=op.f("uq_guest_passes_code_credential_id")),
        sa.UniqueConstraint("link_token", name=op.f("uq_guest_passes_link_token")),
        sa.UniqueConstraint(
            "plate_credential_id", name=op.f("uq_guest_passes_plate_credential_id")
        ),
    )
    op.create_index(
        op.f("ix_guest_passes_address_id_created_at_id"),
        "guest_passes",
        ["address_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_guest_passes_address_id_state_created_at_id"),
        "guest_passes",
        ["address_id", "state", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_guest_passes_state_valid_to"), "guest_passes", ["state", "valid_to"], unique=False
    )
    op.create_table(
        "shared_cameras",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("camera_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["camera_id"], ["cameras.id"], name=op.f("fk_shared_cameras_camera_id")
        ),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["family_members.id"],
            name=op.f("fk_shared_cameras_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("member_id", "camera_id", name=op.f("pk_shared_cameras")),
    )
    op.create_table(
        "vehicles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("address_id", sa.Uuid(), nullable=False),
        sa.Column("credential_id", sa.Uuid(), nullable=False),
        sa.Column("plate", sa.Text(), nullable=False),
        sa.Column("label", sa.Text(), nullable=True),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["address_id"],
            ["addresses.id"],
            name=op.f("fk_vehicles_address_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["credential_id"],
            ["credentials.id"],
            name=op.f("fk_vehicles_credential_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_vehicles")),
        sa.UniqueConstraint("credential_id", name=op.f("uq_vehicles_credential_id")),
    )
    op.create_index(op.f("ix_vehicles_address_id"), "vehicles", ["address_id"], unique=False)
    op.create_table(
        "barrier_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("door_id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.Column("address_id", sa.Uuid(), nullable=True),
        sa.Column("pass_id", sa.Uuid(), nullable=True),
        sa.Column("plate", sa.Text(), nullable=True),
        sa.Column("label", sa.Text(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "direction",
            sa.Enum("in", "out", name="barrierdirection", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "source",
            sa.Enum(
                "resident",
                "guest",
                "emergency",
                "denied",
                name="barriersource",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "denial_reason",
            sa.Enum(
                "pass_not_started",
                "pass_expired",
                "pass_revoked",
                "not_activated",
                "barrier_refused",
                name="denialreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["address_id"],
            ["addresses.id"],
            name=op.f("fk_barrier_events_address_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["door_id"], ["doors.id"], name=op.f("fk_barrier_events_door_id")),
        sa.ForeignKeyConstraint(
            ["pass_id"],
            ["guest_passes.id"],
            name=op.f("fk_barrier_events_pass_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_barrier_events")),
    )
    op.create_index(
        op.f("ix_barrier_events_address_id_at_id"),
        "barrier_events",
        ["address_id", "at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_barrier_events_address_id_source_at_id"),
        "barrier_events",
        ["address_id", "source", "at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_barrier_events_at"), "barrier_events", ["at"], unique=False)
    op.create_index(
        op.f("ix_barrier_events_door_id_at_id"),
        "barrier_events",
        ["door_id", "at", "id"],
        unique=False,
        postgresql_where=sa.text("address_id IS NULL"),
    )
    op.create_index(
        op.f("ix_barrier_events_door_id_external_id"),
        "barrier_events",
        ["door_id", "external_id"],
        unique=False,
    )
    op.create_index(op.f("ix_barrier_events_pass_id"), "barrier_events", ["pass_id"], unique=False)
    op.create_table(
        "call_snapshots",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("call_id", sa.Uuid(), nullable=True),
        sa.Column("pending_jpeg", sa.LargeBinary(), nullable=True),
        sa.ForeignKeyConstraint(
            ["call_id"], ["calls.id"], name=op.f("fk_call_snapshots_call_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_call_snapshots")),
        sa.UniqueConstraint("call_id", name=op.f("uq_call_snapshots_call_id")),
    )
    op.create_index(
        "ix_call_snapshots_pending",
        "call_snapshots",
        ["id"],
        unique=False,
        postgresql_where=sa.text("pending_jpeg IS NOT NULL"),
    )
    op.create_table(
        "door_openings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("address_id", sa.Uuid(), nullable=False),
        sa.Column("door_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("pass_id", sa.Uuid(), nullable=True),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column(
            "method",
            sa.Enum(
                "app", "call", "face", "guest", name="openingmethod", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "result",
            sa.Enum(
                "opened",
                "unreachable",
                "unknown",
                name="openingresult",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["address_id"],
            ["addresses.id"],
            name=op.f("fk_door_openings_address_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["door_id"], ["doors.id"], name=op.f("fk_door_openings_door_id")),
        sa.ForeignKeyConstraint(
            ["pass_id"],
            ["guest_passes.id"],
            name=op.f("fk_door_openings_pass_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_door_openings_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_door_openings")),
        sa.UniqueConstraint(
            "address_id",
            "door_id",
            "idempotency_key",
            name=op.f("uq_door_openings_address_id_door_id_idempotency_key"),
        ),
    )
    op.create_index(
        op.f("ix_door_openings_address_id_at_id"),
        "door_openings",
        ["address_id", "at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_door_openings_at"), "door_openings", ["at"], unique=False)
    op.create_index(op.f("ix_door_openings_pass_id"), "door_openings", ["pass_id"], unique=False)
    op.create_index(
        op.f("ix_door_openings_user_id_address_id_at_id"),
        "door_openings",
        ["user_id", "address_id", "at", "id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_door_openings_user_id_address_id_at_id"), table_name="door_openings")
    op.drop_index(op.f("ix_door_openings_pass_id"), table_name="door_openings")
    op.drop_index(op.f("ix_door_openings_at"), table_name="door_openings")
    op.drop_index(op.f("ix_door_openings_address_id_at_id"), table_name="door_openings")
    op.drop_table("door_openings")
    op.drop_index(
        "ix_call_snapshots_pending",
        table_name="call_snapshots",
        postgresql_where=sa.text("pending_jpeg IS NOT NULL"),
    )
    op.drop_table("call_snapshots")
    op.drop_index(op.f("ix_barrier_events_pass_id"), table_name="barrier_events")
    op.drop_index(op.f("ix_barrier_events_door_id_external_id"), table_name="barrier_events")
    op.drop_index(
        op.f("ix_barrier_events_door_id_at_id"),
        table_name="barrier_events",
        postgresql_where=sa.text("address_id IS NULL"),
    )
    op.drop_index(op.f("ix_barrier_events_at"), table_name="barrier_events")
    op.drop_index(op.f("ix_barrier_events_address_id_source_at_id"), table_name="barrier_events")
    op.drop_index(op.f("ix_barrier_events_address_id_at_id"), table_name="barrier_events")
    op.drop_table("barrier_events")
    op.drop_index(op.f("ix_vehicles_address_id"), table_name="vehicles")
    op.drop_table("vehicles")
    op.drop_table("shared_cameras")
    op.drop_index(op.f("ix_guest_passes_state_valid_to"), table_name="guest_passes")
    op.drop_index(op.f("ix_guest_passes_address_id_state_created_at_id"), table_name="guest_passes")
    op.drop_index(op.f("ix_guest_passes_address_id_created_at_id"), table_name="guest_passes")
    op.drop_table("guest_passes")
    op.drop_index(op.f("ix_face_profiles_user_id"), table_name="face_profiles")
    op.drop_index(
        "ix_face_profiles_pending",
        table_name="face_profiles",
        postgresql_where=sa.text("state = 'pending'"),
    )
    op.drop_index(op.f("ix_face_profiles_address_id"), table_name="face_profiles")
    op.drop_table("face_profiles")
    op.drop_index(op.f("ix_clip_exports_user_id_created_at_id"), table_name="clip_exports")
    op.drop_index(op.f("ix_clip_exports_state_deadline_at"), table_name="clip_exports")
    op.drop_index(op.f("ix_clip_exports_created_at"), table_name="clip_exports")
    op.drop_index(op.f("ix_clip_exports_address_id"), table_name="clip_exports")
    op.drop_table("clip_exports")
    op.drop_index(op.f("ix_calls_started_at"), table_name="calls")
    op.drop_index(
        "ix_calls_in_progress", table_name="calls", postgresql_where=sa.text("ended_at IS NULL")
    )
    op.drop_index(op.f("ix_calls_answered_by_user_id"), table_name="calls")
    op.drop_index(op.f("ix_calls_address_id_state_started_at_id"), table_name="calls")
    op.drop_index(op.f("ix_calls_address_id_started_at_id"), table_name="calls")
    op.drop_table("calls")
    op.drop_index(op.f("ix_address_preferences_user_id"), table_name="address_preferences")
    op.drop_table("address_preferences")
    op.drop_index(op.f("ix_address_doors_door_id"), table_name="address_doors")
    op.drop_table("address_doors")
    op.drop_index(op.f("ix_address_cameras_camera_id"), table_name="address_cameras")
    op.drop_table("address_cameras")
    op.drop_index(op.f("ix_family_members_user_id"), table_name="family_members")
    op.drop_index(op.f("ix_family_members_revoked_at"), table_name="family_members")
    op.drop_index(op.f("ix_family_members_phone"), table_name="family_members")
    op.drop_table("family_members")
    op.drop_index(op.f("ix_device_tokens_push_token"), table_name="device_tokens")
    op.drop_index(op.f("ix_device_tokens_call_token"), table_name="device_tokens")
    op.drop_table("device_tokens")
    op.drop_table("contract_changes")
    op.drop_index(op.f("ix_camera_preferences_user_id"), table_name="camera_preferences")
    op.drop_table("camera_preferences")
    op.drop_index(op.f("ix_camera_events_expires_at"), table_name="camera_events")
    op.drop_index(op.f("ix_camera_events_camera_id_type_at_id"), table_name="camera_events")
    op.drop_index(op.f("ix_camera_events_camera_id_at_id"), table_name="camera_events")
    op.drop_table("camera_events")
    op.drop_table("addresses")
    op.drop_index(op.f("ix_operator_accounts_user_id"), table_name="operator_accounts")
    op.drop_table("operator_accounts")
    op.drop_index(op.f("ix_device_sessions_user_id"), table_name="device_sessions")
    op.drop_table("device_sessions")
    op.drop_index(op.f("ix_cameras_door_id"), table_name="cameras")
    op.drop_table("cameras")
    op.drop_index(op.f("ix_webhook_receipts_received_at"), table_name="webhook_receipts")
    op.drop_table("webhook_receipts")
    op.drop_table("users")
    op.drop_table("sign_in_challenges")
    op.drop_table("panel_commands")
    op.drop_table("doors")
    op.drop_index(op.f("ix_credentials_value"), table_name="credentials")
    op.drop_index(
        "ix_credentials_unconfirmed",
        table_name="credentials",
        postgresql_where=sa.text("confirmed_version < version"),
    )
    op.drop_index(op.f("ix_credentials_state_valid_to"), table_name="credentials")
    op.drop_index(op.f("ix_credentials_state_confirmed_at"), table_name="credentials")
    op.drop_index(op.f("ix_credentials_address_id"), table_name="credentials")
    op.drop_table("credentials")
    op.drop_index(op.f("ix_call_webhook_states_updated_at"), table_name="call_webhook_states")
    op.drop_table("call_webhook_states")
