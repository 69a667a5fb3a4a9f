"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "organisations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("support_lead_id", sa.Uuid(), nullable=True),
        sa.Column("last_case_sequence", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_organisations")),
    )
    op.create_index(op.f("ix_organisations_name_id"), "organisations", ["name", "id"], unique=False)
    op.create_table(
        "rate_limit_counters",
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_rate_limit_counters")),
    )
    op.create_index(
        op.f("ix_rate_limit_counters_expires_at"), "rate_limit_counters", ["expires_at"], unique=False
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("worker", "staff", "supporter", "admin", name="role", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("search_name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=True),
        sa.Column("approved", sa.Boolean(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("first_signed_in_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("access_reset_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(org_id IS NOT NULL) = (role IN ('worker', 'staff'))", name=op.f("ck_users_organisation_by_role")
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_users_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(
        op.f("ix_users_org_id_role_search_name_id"),
        "users",
        ["org_id", "role", "search_name", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_users_role_search_name_id"), "users", ["role", "search_name", "id"], unique=False
    )
    op.create_table(
        "audit_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("worker_id", sa.Uuid(), nullable=True),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_audit_events_actor_id")),
        sa.ForeignKeyConstraint(["worker_id"], ["users.id"], name=op.f("fk_audit_events_worker_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_events")),
    )
    op.create_index(
        op.f("ix_audit_events_worker_id_created_at_id"),
        "audit_events",
        ["worker_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("device_name", sa.Text(), nullable=False),
        sa.Column("refreshed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("socket_id", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "email_codes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_email_codes_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_email_codes")),
    )
    op.create_index(op.f("ix_email_codes_code_hash"), "email_codes", ["code_hash"], unique=False)
    op.create_table(
        "idempotency_keys",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_idempotency_keys_user_id")),
        sa.PrimaryKeyConstraint("user_id", "key", name=op.f("pk_idempotency_keys")),
    )
    op.create_table(
        "invites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_invites_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invites")),
        sa.UniqueConstraint("code_hash", name=op.f("uq_invites_code_hash")),
        sa.UniqueConstraint("user_id", name=op.f("uq_invites_user_id")),
    )
    op.create_table(
        "workers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("case_number", sa.Text(), nullable=False),
        sa.Column("nationality", sa.Text(), nullable=False),
        sa.Column("employer_name", sa.Text(), nullable=False),
        sa.Column("supervisor_name", sa.Text(), nullable=False),
        sa.Column("assigned_staff_id", sa.Uuid(), nullable=True),
        sa.Column(
            "employment_status",
            sa.Enum(
                "pre_entry",
                "employed",
                "job_change",
                "departed",
                name="employmentstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("arrival_date", sa.Date(), nullable=True),
        sa.Column("residence_app_date", sa.Date(), nullable=True),
        sa.Column("imported_last_meeting_date", sa.Date(), nullable=True),
        sa.Column("last_meeting_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("meeting_due_date", sa.Date(), nullable=True),
        sa.Column("pending_report_count", sa.Integer(), nullable=False),
        sa.Column(
            "due_sort_date",
            sa.Date(),
            sa.Computed("COALESCE(meeting_due_date, '9999-01-01'::date)", persisted=True),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["assigned_staff_id"], ["users.id"], name=op.f("fk_workers_assigned_staff_id")
        ),
        sa.ForeignKeyConstraint(["id"], ["users.id"], name=op.f("fk_workers_id")),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_workers_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_workers")),
        sa.UniqueConstraint("org_id", "case_number", name=op.f("uq_workers_org_id_case_number")),
    )
    op.create_index(op.f("ix_workers_assigned_staff_id"), "workers", ["assigned_staff_id"], unique=False)
    op.create_index(
        op.f("ix_workers_org_id_due_sort_date_id"), "workers", ["org_id", "due_sort_date", "id"], unique=False
    )
    op.create_table(
        "duty_overrides",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "guidance",
                "transport",
                "housing",
                "orientation",
                "procedures",
                "japanese",
                "exchange",
                "job_change",
                "meeting",
                name="dutycategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "kind",
            sa.Enum(
                "completed_earlier", "not_applicable", name="dutyoverridekind", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("completed_on", sa.Date(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("recorded_by_id", sa.Uuid(), nullable=False),
        sa.Column("worker_id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "kind <> 'completed_earlier' OR completed_on IS NOT NULL", name=op.f("ck_duty_overrides_has_date")
        ),
        sa.CheckConstraint(
            "kind <> 'not_applicable' OR reason <> ''", name=op.f("ck_duty_overrides_has_reason")
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_duty_overrides_org_id")),
        sa.ForeignKeyConstraint(
            ["recorded_by_id"], ["users.id"], name=op.f("fk_duty_overrides_recorded_by_id")
        ),
        sa.ForeignKeyConstraint(["worker_id"], ["workers.id"], name=op.f("fk_duty_overrides_worker_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_duty_overrides")),
        sa.UniqueConstraint("worker_id", "category", name=op.f("uq_duty_overrides_worker_id_category")),
    )
    op.create_table(
        "tasks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "guidance",
                "transport",
                "housing",
                "orientation",
                "procedures",
                "japanese",
                "exchange",
                "job_change",
                "meeting",
                name="dutycategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("template_key", sa.Text(), nullable=True),
        sa.Column("title", sa.Text(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("place", sa.Text(), nullable=True),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column(
            "guidance_format",
            sa.Enum("in_person", "video", name="guidanceformat", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("video_room_id", sa.Uuid(), nullable=True),
        sa.Column(
            "transport_direction",
            sa.Enum("arrival", "departure", name="transportdirection", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("security_gate_confirmed", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "planned", "confirmed", "done", "cancelled", name="taskstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("outcome", sa.Text(), nullable=True),
        sa.Column("closed_by_id", sa.Uuid(), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("worker_id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "category <> 'transport' OR place IS NOT NULL", name=op.f("ck_tasks_transport_has_place")
        ),
        sa.CheckConstraint("title IS NOT NULL OR template_key IS NOT NULL", name=op.f("ck_tasks_has_title")),
        sa.ForeignKeyConstraint(["assignee_id"], ["users.id"], name=op.f("fk_tasks_assignee_id")),
        sa.ForeignKeyConstraint(["closed_by_id"], ["users.id"], name=op.f("fk_tasks_closed_by_id")),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_tasks_org_id")),
        sa.ForeignKeyConstraint(["worker_id"], ["workers.id"], name=op.f("fk_tasks_worker_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tasks")),
        sa.UniqueConstraint("video_room_id", name=op.f("uq_tasks_video_room_id")),
    )
    op.create_index(
        op.f("ix_tasks_assignee_id_scheduled_at_id"),
        "tasks",
        ["assignee_id", "scheduled_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_tasks_booked_meetings",
        "tasks",
        ["worker_id", "scheduled_at"],
        unique=False,
        postgresql_where=sa.text("category = 'meeting' AND status IN ('planned', 'confirmed')"),
    )
    op.create_index(
        op.f("ix_tasks_org_id_scheduled_at_id"), "tasks", ["org_id", "scheduled_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_tasks_worker_id_scheduled_at_id"), "tasks", ["worker_id", "scheduled_at", "id"], unique=False
    )
    op.create_table(
        "meetings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("held_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attendees", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column("issues_found", sa.Boolean(), nullable=False),
        sa.Column("report_needed", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("open", "closed", "voided", name="meetingstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("correction_reason", sa.Text(), nullable=True),
        sa.Column("task_id", sa.Uuid(), nullable=True),
        sa.Column("recorded_by_id", sa.Uuid(), nullable=False),
        sa.Column("worker_id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "issues_found OR NOT report_needed", name=op.f("ck_meetings_report_implies_issues")
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_meetings_org_id")),
        sa.ForeignKeyConstraint(["recorded_by_id"], ["users.id"], name=op.f("fk_meetings_recorded_by_id")),
        sa.ForeignKeyConstraint(["task_id"], ["tasks.id"], name=op.f("fk_meetings_task_id")),
        sa.ForeignKeyConstraint(["worker_id"], ["workers.id"], name=op.f("fk_meetings_worker_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_meetings")),
    )
    op.create_index(
        op.f("ix_meetings_org_id_held_at_id"), "meetings", ["org_id", "held_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_meetings_worker_id_held_at_id"), "meetings", ["worker_id", "held_at", "id"], unique=False
    )
    op.create_table(
        "violation_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("meeting_id", sa.Uuid(), nullable=False),
        sa.Column("authority", sa.Text(), nullable=False),
        sa.Column("filed_at", sa.Date(), nullable=True),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("draft", "filed", name="reportstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("no_report_reason", sa.Text(), nullable=False),
        sa.Column("worker_id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "status <> 'filed' OR filed_at IS NOT NULL", name=op.f("ck_violation_reports_filed_has_date")
        ),
        sa.ForeignKeyConstraint(
            ["meeting_id"], ["meetings.id"], name=op.f("fk_violation_reports_meeting_id")
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_violation_reports_org_id")),
        sa.ForeignKeyConstraint(["worker_id"], ["workers.id"], name=op.f("fk_violation_reports_worker_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_violation_reports")),
        sa.UniqueConstraint("meeting_id", name=op.f("uq_violation_reports_meeting_id")),
    )
    op.create_index(
        op.f("ix_violation_reports_org_id_created_at_id"),
        "violation_reports",
        ["org_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_violation_reports_worker_id"), "violation_reports", ["worker_id"], unique=False)
    op.create_foreign_key(
        "fk_organisations_support_lead_id", "organisations", "users", ["support_lead_id"], ["id"]
    )


def downgrade() -> None:
    op.drop_constraint("fk_organisations_support_lead_id", "organisations")
    op.drop_index(op.f("ix_violation_reports_worker_id"), table_name="violation_reports")
    op.drop_index(op.f("ix_violation_reports_org_id_created_at_id"), table_name="violation_reports")
    op.drop_table("violation_reports")
    op.drop_index(op.f("ix_meetings_worker_id_held_at_id"), table_name="meetings")
    op.drop_index(op.f("ix_meetings_org_id_held_at_id"), table_name="meetings")
    op.drop_table("meetings")
    op.drop_index(op.f("ix_tasks_worker_id_scheduled_at_id"), table_name="tasks")
    op.drop_index(op.f("ix_tasks_org_id_scheduled_at_id"), table_name="tasks")
    op.drop_index(
        "ix_tasks_booked_meetings",
        table_name="tasks",
        postgresql_where=sa.text("category = 'meeting' AND status IN ('planned', 'confirmed')"),
    )
    op.drop_index(op.f("ix_tasks_assignee_id_scheduled_at_id"), table_name="tasks")
    op.drop_table("tasks")
    op.drop_table("duty_overrides")
    op.drop_index(op.f("ix_workers_org_id_due_sort_date_id"), table_name="workers")
    op.drop_index(op.f("ix_workers_assigned_staff_id"), table_name="workers")
    op.drop_table("workers")
    op.drop_table("invites")
    op.drop_table("idempotency_keys")
    op.drop_index(op.f("ix_email_codes_code_hash"), table_name="email_codes")
    op.drop_table("email_codes")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(op.f("ix_audit_events_worker_id_created_at_id"), table_name="audit_events")
    op.drop_table("audit_events")
    op.drop_index(op.f("ix_users_role_search_name_id"), table_name="users")
    op.drop_index(op.f("ix_users_org_id_role_search_name_id"), table_name="users")
    op.drop_table("users")
    op.drop_index(op.f("ix_rate_limit_counters_expires_at"), table_name="rate_limit_counters")
    op.drop_table("rate_limit_counters")
    op.drop_index(op.f("ix_organisations_name_id"), table_name="organisations")
    op.drop_table("organisations")
