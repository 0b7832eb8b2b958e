"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "file_deletions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("relative_path", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_file_deletions")),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_rate_limit_counters")),
    )
    op.create_table(
        "store_refunds",
        sa.Column(
            "store",
            sa.Enum("app_store", "google_play", name="store", native_enum=False, length=64),
            nullable=False,
        ),
        sa.Column("transaction_id", sa.Text(), nullable=False),
        sa.Column("is_reversed", sa.Boolean(), nullable=False),
        sa.Column("reported_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("store", "transaction_id", name=op.f("pk_store_refunds")),
    )
    op.create_table(
        "type_codes",
        sa.Column("hsn", sa.Text(), nullable=False),
        sa.Column("tsn", sa.Text(), nullable=False),
        sa.Column("manufacturer", sa.Text(), nullable=False),
        sa.Column("trade_name", sa.Text(), nullable=True),
        sa.Column("edition_year", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("hsn", "tsn", name=op.f("pk_type_codes")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "plan",
            sa.Enum(
                "free",
                "personal_pro",
                "business",
                "business_pro",
                name="plan",
                native_enum=False,
                length=64,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "sync_epoch", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "checklist_entries",
        sa.Column(
            "kind",
            sa.Enum(
                "test_drive",
                "inspection",
                "holiday",
                name="checklistkind",
                native_enum=False,
                length=64,
            ),
            nullable=False,
        ),
        sa.Column("vehicle_id", sa.Uuid(), nullable=True),
        sa.Column("item_id", sa.Text(), nullable=False),
        sa.Column("is_checked", sa.Boolean(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("installation_id", sa.Uuid(), nullable=True),
        sa.Column(
            "change_numbers",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["created_by"],
            ["users.id"],
            name=op.f("fk_checklist_entries_created_by"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_checklist_entries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_checklist_entries")),
    )
    op.create_index(
        op.f("ix_checklist_entries_created_by"), "checklist_entries", ["created_by"], unique=False
    )
    op.create_index(
        op.f("ix_checklist_entries_user_id_version"),
        "checklist_entries",
        ["user_id", "version"],
        unique=False,
    )
    op.create_table(
        "credit_ledger",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("delta", sa.Integer(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "signup",
                "pack",
                "plan_monthly",
                "analysis",
                "refund",
                name="ledgerreason",
                native_enum=False,
                length=64,
            ),
            nullable=False,
        ),
        sa.Column("reference_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_credit_ledger_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_credit_ledger")),
    )
    op.create_index(op.f("ix_credit_ledger_user_id"), "credit_ledger", ["user_id"], unique=False)
    op.create_table(
        "notification_settings",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "inspection",
                "insurance",
                "recall",
                name="notificationkind",
                native_enum=False,
                length=64,
            ),
            nullable=False,
        ),
        sa.Column("is_enabled", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_notification_settings_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "kind", name=op.f("pk_notification_settings")),
    )
    op.create_table(
        "organizations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_organizations_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_organizations")),
        sa.UniqueConstraint("owner_id", name=op.f("uq_organizations_owner_id")),
    )
    op.create_table(
        "parking_spots",
        sa.Column("vehicle_id", sa.Uuid(), nullable=True),
        sa.Column("latitude", sa.Double(), nullable=True),
        sa.Column("longitude", sa.Double(), nullable=True),
        sa.Column("is_approximate", sa.Boolean(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("saved_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("installation_id", sa.Uuid(), nullable=True),
        sa.Column(
            "change_numbers",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["created_by"],
            ["users.id"],
            name=op.f("fk_parking_spots_created_by"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_parking_spots_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_parking_spots")),
    )
    op.create_index(
        op.f("ix_parking_spots_created_by"), "parking_spots", ["created_by"], unique=False
    )
    op.create_index(
        op.f("ix_parking_spots_user_id_version"),
        "parking_spots",
        ["user_id", "version"],
        unique=False,
    )
    op.create_table(
        "research",
        sa.Column("vehicle_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "scan",
                "price",
                "invoice",
                "warning_light",
                "common_issues",
                "holiday",
                name="researchkind",
                native_enum=False,
                length=64,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "succeeded",
                "failed",
                name="researchstatus",
                native_enum=False,
                length=64,
            ),
            nullable=False,
        ),
        sa.Column("input", sa.Text(), nullable=False),
        sa.Column(
            "result", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "error_code",
            sa.Enum(
                "invalid_request",
                "not_found",
                "payload_too_large",
                "unexpected",
                "rate_limited",
                "database_unavailable",
                "insufficient_credits",
                "invalid_receipt",
                "purchase_of_other_account",
                "purchase_pending",
                "purchase_refunded",
                "already_subscribed",
                "store_unavailable",
                "import_file_too_large",
                "import_file_unreadable",
                "import_header_not_found",
                "image_unreadable",
                "image_too_large",
                "ai_unavailable",
                "ai_refused",
                "ai_reply_invalid",
                "ai_reply_truncated",
                "analysis_timeout",
                "analysis_interrupted",
                "vehicle_not_recognized",
                "vehicle_limit_reached",
                "invoice_not_recognized",
                "invoice_incomplete",
                "model_not_recognized",
                "warning_light_not_recognized",
                "listing_unreadable",
                "market_price_unavailable",
                "invalid_token",
                "invalid_code",
                "mail_not_sent",
                "email_unchanged",
                "email_in_use",
                "recall_sources_unavailable",
                "type_codes_unavailable",
                "photo_limit_reached",
                "admin_required",
                "owner_required",
                "owner_is_permanent",
                "business_required",
                "business_pro_required",
                "already_in_fleet",
                "already_invited",
                "checklist_changed",
                name="errorcode",
                native_enum=False,
                length=64,
            ),
            nullable=True,
        ),
        sa.Column("credits_spent", sa.Integer(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("installation_id", sa.Uuid(), nullable=True),
        sa.Column(
            "change_numbers",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_research_created_by"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_research_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_research")),
    )
    op.create_index(op.f("ix_research_created_by"), "research", ["created_by"], unique=False)
    op.create_index(
        op.f("ix_research_status_created_at"), "research", ["status", "created_at"], unique=False
    )
    op.create_index(
        op.f("ix_research_user_id_version"), "research", ["user_id", "version"], unique=False
    )
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("renewed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sessions")),
    )
    op.create_index(op.f("ix_sessions_user_id"), "sessions", ["user_id"], unique=False)
    op.create_table(
        "store_transactions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "store",
            sa.Enum("app_store", "google_play", name="store", native_enum=False, length=64),
            nullable=False,
        ),
        sa.Column("transaction_id", sa.Text(), nullable=False),
        sa.Column("product_id", sa.Text(), nullable=False),
        sa.Column("credit_count", sa.Integer(), nullable=False),
        sa.Column("purchased_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("was_credited", sa.Boolean(), nullable=False),
        sa.Column("needs_acknowledgement", sa.Boolean(), nullable=False),
        sa.Column("subscription_id", sa.Text(), nullable=True),
        sa.Column("replaced_subscription_id", sa.Text(), nullable=True),
        sa.Column(
            "plan",
            sa.Enum(
                "free",
                "personal_pro",
                "business",
                "business_pro",
                name="plan",
                native_enum=False,
                length=64,
            ),
            nullable=True,
        ),
        sa.Column(
            "renewal_plan",
            sa.Enum(
                "free",
                "personal_pro",
                "business",
                "business_pro",
                name="plan",
                native_enum=False,
                length=64,
            ),
            nullable=True,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("access_ends_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("state_reported_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_store_transactions_user_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_store_transactions")),
        sa.UniqueConstraint(
            "store", "transaction_id", name=op.f("uq_store_transactions_store_transaction_id")
        ),
    )
    op.create_index(
        op.f("ix_store_transactions_replaced_subscription_id"),
        "store_transactions",
        ["replaced_subscription_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_store_transactions_subscription_id"),
        "store_transactions",
        ["subscription_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_store_transactions_user_id"), "store_transactions", ["user_id"], unique=False
    )
    op.create_table(
        "verification_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum("sign_in", "email_change", name="codepurpose", native_enum=False, length=64),
            nullable=False,
        ),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_verification_codes_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("email", "purpose", name=op.f("pk_verification_codes")),
    )
    op.create_table(
        "devices",
        sa.Column("push_token", sa.Text(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="deviceplatform", native_enum=False, length=64),
            nullable=False,
        ),
        sa.Column(
            "language",
            sa.Enum("de", "en", name="language", native_enum=False, length=64),
            nullable=False,
        ),
        sa.Column("registered_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"], ["sessions.id"], name=op.f("fk_devices_session_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("push_token", name=op.f("pk_devices")),
        sa.UniqueConstraint("session_id", name=op.f("uq_devices_session_id")),
    )
    op.create_table(
        "memberships",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organization_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "role",
            sa.Enum("admin", "driver", name="memberrole", native_enum=False, length=64),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "invited", "active", "removed", name="memberstatus", native_enum=False, length=64
            ),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("invite_email", sa.Text(), nullable=False),
        sa.Column("invited_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["organization_id"],
            ["organizations.id"],
            name=op.f("fk_memberships_organization_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_memberships_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_memberships")),
        sa.UniqueConstraint(
            "user_id", "organization_id", name=op.f("uq_memberships_user_id_organization_id")
        ),
    )
    op.create_index(
        op.f("ix_memberships_invite_email"), "memberships", ["invite_email"], unique=False
    )
    op.create_index(
        op.f("ix_memberships_organization_id"), "memberships", ["organization_id"], unique=False
    )
    op.create_index(
        op.f("ix_memberships_user_id"),
        "memberships",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_table(
        "vehicles",
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("organization_id", sa.Uuid(), nullable=True),
        sa.Column("nickname", sa.Text(), nullable=True),
        sa.Column("make", sa.Text(), nullable=False),
        sa.Column("model", sa.Text(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column("engine", sa.Text(), nullable=True),
        sa.Column("hsn", sa.Text(), nullable=True),
        sa.Column("tsn", sa.Text(), nullable=True),
        sa.Column("vin", sa.Text(), nullable=True),
        sa.Column("plate", sa.Text(), nullable=True),
        sa.Column("mileage_km", sa.Integer(), nullable=True),
        sa.Column("inspection_due", sa.Date(), nullable=True),
        sa.Column("insurance_due", sa.Date(), nullable=True),
        sa.Column(
            "fuel_type",
            sa.Enum(
                "petrol",
                "diesel",
                "electric",
                "hybrid",
                "plug_in_hybrid",
                "lpg",
                "cng",
                "hydrogen",
                name="fueltype",
                native_enum=False,
                length=64,
            ),
            nullable=True,
        ),
        sa.Column("power_kw", sa.Integer(), nullable=True),
        sa.Column(
            "body_type",
            sa.Enum(
                "coupe",
                "estate",
                "hatchback",
                "sedan",
                "suv",
                "van",
                name="bodytype",
                native_enum=False,
                length=64,
            ),
            nullable=True,
        ),
        sa.Column(
            "paint_color",
            sa.Enum(
                "black",
                "gray",
                "silver",
                "white",
                "blue",
                "red",
                "green",
                "yellow",
                "orange",
                "brown",
                "beige",
                "purple",
                name="paintcolor",
                native_enum=False,
                length=64,
            ),
            nullable=True,
        ),
        sa.Column("cover_photo_id", sa.Uuid(), nullable=True),
        sa.Column("is_sold", sa.Boolean(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("installation_id", sa.Uuid(), nullable=True),
        sa.Column(
            "change_numbers",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.CheckConstraint(
            "num_nonnulls(owner_id, organization_id) = 1", name=op.f("ck_vehicles_one_owner")
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_vehicles_created_by"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["organization_id"],
            ["organizations.id"],
            name=op.f("fk_vehicles_organization_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_vehicles_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_vehicles")),
    )
    op.create_index(op.f("ix_vehicles_created_by"), "vehicles", ["created_by"], unique=False)
    op.create_index(
        op.f("ix_vehicles_organization_id"), "vehicles", ["organization_id"], unique=False
    )
    op.create_index(op.f("ix_vehicles_owner_id"), "vehicles", ["owner_id"], unique=False)
    op.create_table(
        "assignments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["membership_id"],
            ["memberships.id"],
            name=op.f("fk_assignments_membership_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["vehicle_id"],
            ["vehicles.id"],
            name=op.f("fk_assignments_vehicle_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_assignments")),
    )
    op.create_index(
        op.f("ix_assignments_membership_id"), "assignments", ["membership_id"], unique=False
    )
    op.create_index(
        op.f("ix_assignments_membership_id_vehicle_id"),
        "assignments",
        ["membership_id", "vehicle_id"],
        unique=True,
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.create_index(op.f("ix_assignments_vehicle_id"), "assignments", ["vehicle_id"], unique=False)
    op.create_table(
        "audit_plans",
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "template",
            sa.Enum(
                "safety_check",
                "driver_check",
                "licence_check",
                "driver_instruction",
                "tyre_change",
                "charging_cable",
                name="audittemplate",
                native_enum=False,
                length=64,
            ),
            nullable=True,
        ),
        sa.Column("checklist", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("interval_days", sa.Integer(), nullable=False),
        sa.Column("next_due", sa.Date(), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("installation_id", sa.Uuid(), nullable=True),
        sa.Column(
            "change_numbers",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["created_by"],
            ["users.id"],
            name=op.f("fk_audit_plans_created_by"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["vehicle_id"],
            ["vehicles.id"],
            name=op.f("fk_audit_plans_vehicle_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_plans")),
    )
    op.create_index(op.f("ix_audit_plans_created_by"), "audit_plans", ["created_by"], unique=False)
    op.create_index(
        op.f("ix_audit_plans_vehicle_id_version"),
        "audit_plans",
        ["vehicle_id", "version"],
        unique=False,
    )
    op.create_table(
        "audit_results",
        sa.Column("plan_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("inspector", sa.Text(), nullable=True),
        sa.Column("items", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("is_passed", sa.Boolean(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("installation_id", sa.Uuid(), nullable=True),
        sa.Column(
            "change_numbers",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["created_by"],
            ["users.id"],
            name=op.f("fk_audit_results_created_by"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["vehicle_id"],
            ["vehicles.id"],
            name=op.f("fk_audit_results_vehicle_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_results")),
    )
    op.create_index(
        op.f("ix_audit_results_created_by"), "audit_results", ["created_by"], unique=False
    )
    op.create_index(op.f("ix_audit_results_plan_id"), "audit_results", ["plan_id"], unique=False)
    op.create_index(
        op.f("ix_audit_results_vehicle_id_version"),
        "audit_results",
        ["vehicle_id", "version"],
        unique=False,
    )
    op.create_table(
        "custom_fields",
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("text", "number", "date", name="customfieldtype", native_enum=False, length=64),
            nullable=False,
        ),
        sa.Column("value", sa.Text(), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("installation_id", sa.Uuid(), nullable=True),
        sa.Column(
            "change_numbers",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["created_by"],
            ["users.id"],
            name=op.f("fk_custom_fields_created_by"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["vehicle_id"],
            ["vehicles.id"],
            name=op.f("fk_custom_fields_vehicle_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_custom_fields")),
    )
    op.create_index(
        op.f("ix_custom_fields_created_by"), "custom_fields", ["created_by"], unique=False
    )
    op.create_index(
        op.f("ix_custom_fields_vehicle_id_version"),
        "custom_fields",
        ["vehicle_id", "version"],
        unique=False,
    )
    op.create_table(
        "damages",
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "area",
            sa.Enum(
                "front",
                "rear",
                "left",
                "right",
                "glass",
                "wheels",
                "interior",
                "other",
                name="damagearea",
                native_enum=False,
                length=64,
            ),
            nullable=False,
        ),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("photo_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("cost_cents", sa.Integer(), nullable=True),
        sa.Column("is_repaired", sa.Boolean(), nullable=False),
        sa.Column("unassigned_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("installation_id", sa.Uuid(), nullable=True),
        sa.Column(
            "change_numbers",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_damages_created_by"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["vehicle_id"], ["vehicles.id"], name=op.f("fk_damages_vehicle_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_damages")),
    )
    op.create_index(op.f("ix_damages_created_by"), "damages", ["created_by"], unique=False)
    op.create_index(
        op.f("ix_damages_vehicle_id_version"), "damages", ["vehicle_id", "version"], unique=False
    )
    op.create_table(
        "diary_entries",
        sa.Column(
            "category",
            sa.Enum(
                "fuel",
                "service",
                "repair",
                "tyres",
                "inspection",
                "insurance",
                "tax",
                "purchase",
                "other",
                name="diarycategory",
                native_enum=False,
                length=64,
            ),
            nullable=False,
        ),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("mileage_km", sa.Integer(), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column(
            "fuel_unit",
            sa.Enum("litre", "kwh", name="fuelunit", native_enum=False, length=64),
            nullable=True,
        ),
        sa.Column("fuel_quantity", sa.Double(), nullable=True),
        sa.Column("is_full_fill_up", sa.Boolean(), nullable=False),
        sa.Column("is_previous_fill_up_missed", sa.Boolean(), nullable=False),
        sa.Column("import_id", sa.Uuid(), nullable=True),
        sa.Column("import_file_name", sa.Text(), nullable=True),
        sa.Column("import_key", sa.Text(), nullable=True),
        sa.Column("unassigned_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("installation_id", sa.Uuid(), nullable=True),
        sa.Column(
            "change_numbers",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["created_by"],
            ["users.id"],
            name=op.f("fk_diary_entries_created_by"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["vehicle_id"],
            ["vehicles.id"],
            name=op.f("fk_diary_entries_vehicle_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_diary_entries")),
    )
    op.create_index(
        op.f("ix_diary_entries_created_by"), "diary_entries", ["created_by"], unique=False
    )
    op.create_index(
        op.f("ix_diary_entries_vehicle_id_mileage_km"),
        "diary_entries",
        ["vehicle_id", "mileage_km"],
        unique=False,
    )
    op.create_index(
        op.f("ix_diary_entries_vehicle_id_version"),
        "diary_entries",
        ["vehicle_id", "version"],
        unique=False,
    )
    op.create_table(
        "maintenance_items",
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "template",
            sa.Enum(
                "oil",
                "service",
                "brake_fluid",
                "tyres",
                "cabin_filter",
                "air_conditioning",
                "spark_plugs",
                "timing_belt",
                name="maintenancetemplate",
                native_enum=False,
                length=64,
            ),
            nullable=True,
        ),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column("due_km", sa.Integer(), nullable=True),
        sa.Column("interval_months", sa.Integer(), nullable=True),
        sa.Column("interval_km", sa.Integer(), nullable=True),
        sa.Column("has_fixed_schedule", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open", "planned", "done", name="maintenancestatus", native_enum=False, length=64
            ),
            nullable=False,
        ),
        sa.Column("visit_id", sa.Uuid(), nullable=True),
        sa.Column("completed_date", sa.Date(), nullable=True),
        sa.Column("completed_km", sa.Integer(), nullable=True),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("installation_id", sa.Uuid(), nullable=True),
        sa.Column(
            "change_numbers",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["created_by"],
            ["users.id"],
            name=op.f("fk_maintenance_items_created_by"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["vehicle_id"],
            ["vehicles.id"],
            name=op.f("fk_maintenance_items_vehicle_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_maintenance_items")),
    )
    op.create_index(
        op.f("ix_maintenance_items_created_by"), "maintenance_items", ["created_by"], unique=False
    )
    op.create_index(
        op.f("ix_maintenance_items_vehicle_id_version"),
        "maintenance_items",
        ["vehicle_id", "version"],
        unique=False,
    )
    op.create_table(
        "photos",
        sa.Column(
            "kind",
            sa.Enum("vehicle", "damage", "reg_doc", name="photokind", native_enum=False, length=64),
            nullable=False,
        ),
        sa.Column("is_uploaded", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("installation_id", sa.Uuid(), nullable=True),
        sa.Column(
            "change_numbers",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_photos_created_by"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["vehicle_id"], ["vehicles.id"], name=op.f("fk_photos_vehicle_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
    )
    op.create_index(op.f("ix_photos_created_by"), "photos", ["created_by"], unique=False)
    op.create_index(
        op.f("ix_photos_vehicle_id_version"), "photos", ["vehicle_id", "version"], unique=False
    )
    op.create_table(
        "push_deliveries",
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "inspection",
                "insurance",
                "recall",
                name="notificationkind",
                native_enum=False,
                length=64,
            ),
            nullable=False,
        ),
        sa.Column("event_key", sa.Text(), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ticket_id", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_push_deliveries_user_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["vehicle_id"],
            ["vehicles.id"],
            name=op.f("fk_push_deliveries_vehicle_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "vehicle_id", "kind", "event_key", "push_token", name=op.f("pk_push_deliveries")
        ),
    )
    op.create_index(
        op.f("ix_push_deliveries_ticket_id"), "push_deliveries", ["ticket_id"], unique=False
    )
    op.create_index(
        op.f("ix_push_deliveries_user_id"), "push_deliveries", ["user_id"], unique=False
    )
    op.create_table(
        "recall_monitors",
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("make", sa.Text(), nullable=False),
        sa.Column("model", sa.Text(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("baseline_sources", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("attempted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("results_digest", sa.Text(), nullable=True),
        sa.Column("checked_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["vehicle_id"],
            ["vehicles.id"],
            name=op.f("fk_recall_monitors_vehicle_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("vehicle_id", name=op.f("pk_recall_monitors")),
    )
    op.create_table(
        "recall_repairs",
        sa.Column("campaign_id", sa.Text(), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("installation_id", sa.Uuid(), nullable=True),
        sa.Column(
            "change_numbers",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["created_by"],
            ["users.id"],
            name=op.f("fk_recall_repairs_created_by"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["vehicle_id"],
            ["vehicles.id"],
            name=op.f("fk_recall_repairs_vehicle_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_recall_repairs")),
    )
    op.create_index(
        op.f("ix_recall_repairs_created_by"), "recall_repairs", ["created_by"], unique=False
    )
    op.create_index(
        op.f("ix_recall_repairs_vehicle_id_version"),
        "recall_repairs",
        ["vehicle_id", "version"],
        unique=False,
    )
    op.create_table(
        "trips",
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=True),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("start_km", sa.Integer(), nullable=False),
        sa.Column("end_km", sa.Integer(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "business", "commute", "private", name="trippurpose", native_enum=False, length=64
            ),
            nullable=False,
        ),
        sa.Column("destination", sa.Text(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("partner", sa.Text(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("original_id", sa.Uuid(), nullable=True),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("revision_reason", sa.Text(), nullable=True),
        sa.Column("is_cancellation", sa.Boolean(), nullable=False),
        sa.Column("is_current", sa.Boolean(), nullable=False),
        sa.Column(
            "received_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "lower(coalesce(destination, '') || ' ' || coalesce(reason, '') || ' ' || coalesce(partner, '') || ' ' || coalesce(note, ''))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("unassigned_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("installation_id", sa.Uuid(), nullable=True),
        sa.Column(
            "change_numbers",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_trips_created_by"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["driver_id"], ["users.id"], name=op.f("fk_trips_driver_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["vehicle_id"],
            ["vehicles.id"],
            name=op.f("fk_trips_vehicle_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_trips")),
    )
    op.create_index(op.f("ix_trips_created_by"), "trips", ["created_by"], unique=False)
    op.create_index(op.f("ix_trips_date"), "trips", ["date"], unique=False)
    op.create_index(op.f("ix_trips_driver_id"), "trips", ["driver_id"], unique=False)
    op.create_index(
        op.f("ix_trips_driver_id_date"),
        "trips",
        ["driver_id", "date"],
        unique=False,
        postgresql_include=["vehicle_id", "start_km", "end_km"],
        postgresql_where="is_current",
    )
    op.create_index(op.f("ix_trips_original_id"), "trips", ["original_id"], unique=False)
    op.create_index(
        op.f("ix_trips_vehicle_id_date"),
        "trips",
        ["vehicle_id", "date"],
        unique=False,
        postgresql_include=["purpose", "start_km", "end_km"],
        postgresql_where="is_current",
    )
    op.create_index(
        op.f("ix_trips_vehicle_id_end_km"),
        "trips",
        ["vehicle_id", "end_km"],
        unique=False,
        postgresql_where="is_current",
    )
    op.create_index(
        op.f("ix_trips_vehicle_id_version"), "trips", ["vehicle_id", "version"], unique=False
    )
    op.create_table(
        "version_counters",
        sa.Column("space_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("vehicle_id", sa.Uuid(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_version_counters_user_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["vehicle_id"],
            ["vehicles.id"],
            name=op.f("fk_version_counters_vehicle_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("space_id", name=op.f("pk_version_counters")),
    )
    op.create_index(
        op.f("ix_version_counters_user_id"), "version_counters", ["user_id"], unique=False
    )
    op.create_index(
        op.f("ix_version_counters_vehicle_id"), "version_counters", ["vehicle_id"], unique=False
    )
    op.create_table(
        "workshop_visits",
        sa.Column(
            "status",
            sa.Enum("booked", "done", name="visitstatus", native_enum=False, length=64),
            nullable=False,
        ),
        sa.Column("planned_date", sa.Date(), nullable=False),
        sa.Column("workshop_name", sa.Text(), nullable=True),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("installation_id", sa.Uuid(), nullable=True),
        sa.Column(
            "change_numbers",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["created_by"],
            ["users.id"],
            name=op.f("fk_workshop_visits_created_by"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["vehicle_id"],
            ["vehicles.id"],
            name=op.f("fk_workshop_visits_vehicle_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_workshop_visits")),
    )
    op.create_index(
        op.f("ix_workshop_visits_created_by"), "workshop_visits", ["created_by"], unique=False
    )
    op.create_index(
        op.f("ix_workshop_visits_vehicle_id_version"),
        "workshop_visits",
        ["vehicle_id", "version"],
        unique=False,
    )
    op.create_table(
        "tombstones",
        sa.Column("table_name", sa.Text(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("space_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["space_id"],
            ["version_counters.space_id"],
            name=op.f("fk_tombstones_space_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("table_name", "record_id", name=op.f("pk_tombstones")),
    )
    op.create_index(
        op.f("ix_tombstones_space_id_version"), "tombstones", ["space_id", "version"], unique=False
    )
    op.create_table(
        "vehicle_campaigns",
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("campaign_id", sa.Text(), nullable=False),
        sa.Column(
            "source",
            sa.Enum("de", "us", name="recallsource", native_enum=False, length=64),
            nullable=False,
        ),
        sa.Column(
            "category",
            sa.Enum(
                "airbags",
                "seat_belts",
                "seats",
                "traction_battery",
                "emergency_call",
                "tow_bar",
                "fuel_system",
                "brakes",
                "steering",
                "drivetrain",
                "suspension",
                "wheels",
                "exhaust",
                "lights",
                "driver_assistance",
                "visibility",
                "locks",
                "engine",
                "electrical_system",
                "body",
                "labels",
                "fire_risk",
                "other",
                name="recallcategory",
                native_enum=False,
                length=64,
            ),
            nullable=False,
        ),
        sa.Column("do_not_drive", sa.Boolean(), nullable=False),
        sa.Column("is_listed", sa.Boolean(), nullable=False),
        sa.Column("is_new", sa.Boolean(), nullable=False),
        sa.Column("found_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["vehicle_id"],
            ["recall_monitors.vehicle_id"],
            name=op.f("fk_vehicle_campaigns_vehicle_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("vehicle_id", "campaign_id", name=op.f("pk_vehicle_campaigns")),
    )


def downgrade() -> None:
    op.drop_table("vehicle_campaigns")
    op.drop_index(op.f("ix_tombstones_space_id_version"), table_name="tombstones")
    op.drop_table("tombstones")
    op.drop_index(op.f("ix_workshop_visits_vehicle_id_version"), table_name="workshop_visits")
    op.drop_index(op.f("ix_workshop_visits_created_by"), table_name="workshop_visits")
    op.drop_table("workshop_visits")
    op.drop_index(op.f("ix_version_counters_vehicle_id"), table_name="version_counters")
    op.drop_index(op.f("ix_version_counters_user_id"), table_name="version_counters")
    op.drop_table("version_counters")
    op.drop_index(op.f("ix_trips_vehicle_id_version"), table_name="trips")
    op.drop_index(
        op.f("ix_trips_vehicle_id_end_km"), table_name="trips", postgresql_where="is_current"
    )
    op.drop_index(
        op.f("ix_trips_vehicle_id_date"),
        table_name="trips",
        postgresql_include=["purpose", "start_km", "end_km"],
        postgresql_where="is_current",
    )
    op.drop_index(op.f("ix_trips_original_id"), table_name="trips")
    op.drop_index(
        op.f("ix_trips_driver_id_date"),
        table_name="trips",
        postgresql_include=["vehicle_id", "start_km", "end_km"],
        postgresql_where="is_current",
    )
    op.drop_index(op.f("ix_trips_driver_id"), table_name="trips")
    op.drop_index(op.f("ix_trips_date"), table_name="trips")
    op.drop_index(op.f("ix_trips_created_by"), table_name="trips")
    op.drop_table("trips")
    op.drop_index(op.f("ix_recall_repairs_vehicle_id_version"), table_name="recall_repairs")
    op.drop_index(op.f("ix_recall_repairs_created_by"), table_name="recall_repairs")
    op.drop_table("recall_repairs")
    op.drop_table("recall_monitors")
    op.drop_index(op.f("ix_push_deliveries_user_id"), table_name="push_deliveries")
    op.drop_index(op.f("ix_push_deliveries_ticket_id"), table_name="push_deliveries")
    op.drop_table("push_deliveries")
    op.drop_index(op.f("ix_photos_vehicle_id_version"), table_name="photos")
    op.drop_index(op.f("ix_photos_created_by"), table_name="photos")
    op.drop_table("photos")
    op.drop_index(op.f("ix_maintenance_items_vehicle_id_version"), table_name="maintenance_items")
    op.drop_index(op.f("ix_maintenance_items_created_by"), table_name="maintenance_items")
    op.drop_table("maintenance_items")
    op.drop_index(op.f("ix_diary_entries_vehicle_id_version"), table_name="diary_entries")
    op.drop_index(op.f("ix_diary_entries_vehicle_id_mileage_km"), table_name="diary_entries")
    op.drop_index(op.f("ix_diary_entries_created_by"), table_name="diary_entries")
    op.drop_table("diary_entries")
    op.drop_index(op.f("ix_damages_vehicle_id_version"), table_name="damages")
    op.drop_index(op.f("ix_damages_created_by"), table_name="damages")
    op.drop_table("damages")
    op.drop_index(op.f("ix_custom_fields_vehicle_id_version"), table_name="custom_fields")
    op.drop_index(op.f("ix_custom_fields_created_by"), table_name="custom_fields")
    op.drop_table("custom_fields")
    op.drop_index(op.f("ix_audit_results_vehicle_id_version"), table_name="audit_results")
    op.drop_index(op.f("ix_audit_results_plan_id"), table_name="audit_results")
    op.drop_index(op.f("ix_audit_results_created_by"), table_name="audit_results")
    op.drop_table("audit_results")
    op.drop_index(op.f("ix_audit_plans_vehicle_id_version"), table_name="audit_plans")
    op.drop_index(op.f("ix_audit_plans_created_by"), table_name="audit_plans")
    op.drop_table("audit_plans")
    op.drop_index(op.f("ix_assignments_vehicle_id"), table_name="assignments")
    op.drop_index(
        op.f("ix_assignments_membership_id_vehicle_id"),
        table_name="assignments",
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.drop_index(op.f("ix_assignments_membership_id"), table_name="assignments")
    op.drop_table("assignments")
    op.drop_index(op.f("ix_vehicles_owner_id"), table_name="vehicles")
    op.drop_index(op.f("ix_vehicles_organization_id"), table_name="vehicles")
    op.drop_index(op.f("ix_vehicles_created_by"), table_name="vehicles")
    op.drop_table("vehicles")
    op.drop_index(
        op.f("ix_memberships_user_id"),
        table_name="memberships",
        postgresql_where=sa.text("status = 'active'"),
    )
    op.drop_index(op.f("ix_memberships_organization_id"), table_name="memberships")
    op.drop_index(op.f("ix_memberships_invite_email"), table_name="memberships")
    op.drop_table("memberships")
    op.drop_table("devices")
    op.drop_table("verification_codes")
    op.drop_index(op.f("ix_store_transactions_user_id"), table_name="store_transactions")
    op.drop_index(op.f("ix_store_transactions_subscription_id"), table_name="store_transactions")
    op.drop_index(
        op.f("ix_store_transactions_replaced_subscription_id"), table_name="store_transactions"
    )
    op.drop_table("store_transactions")
    op.drop_index(op.f("ix_sessions_user_id"), table_name="sessions")
    op.drop_table("sessions")
    op.drop_index(op.f("ix_research_user_id_version"), table_name="research")
    op.drop_index(op.f("ix_research_status_created_at"), table_name="research")
    op.drop_index(op.f("ix_research_created_by"), table_name="research")
    op.drop_table("research")
    op.drop_index(op.f("ix_parking_spots_user_id_version"), table_name="parking_spots")
    op.drop_index(op.f("ix_parking_spots_created_by"), table_name="parking_spots")
    op.drop_table("parking_spots")
    op.drop_table("organizations")
    op.drop_table("notification_settings")
    op.drop_index(op.f("ix_credit_ledger_user_id"), table_name="credit_ledger")
    op.drop_table("credit_ledger")
    op.drop_index(op.f("ix_checklist_entries_user_id_version"), table_name="checklist_entries")
    op.drop_index(op.f("ix_checklist_entries_created_by"), table_name="checklist_entries")
    op.drop_table("checklist_entries")
    op.drop_table("users")
    op.drop_table("type_codes")
    op.drop_table("store_refunds")
    op.drop_table("rate_limit_counters")
    op.drop_table("file_deletions")
