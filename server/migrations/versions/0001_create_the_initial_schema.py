"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "hotlines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "topic",
            sa.Enum(
                "daily_life",
                "residence",
                "work",
                "wellbeing",
                name="hotlinetopic",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("checked_on", sa.Date(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_hotlines")),
    )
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
        "study_resources",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("class", "link", name="studyresourcekind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("place", sa.Text(), nullable=False),
        sa.Column("schedule", sa.Text(), nullable=False),
        sa.Column("url", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("kind <> 'link' OR url IS NOT NULL", name=op.f("ck_study_resources_link_has_url")),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_study_resources_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_study_resources")),
    )
    op.create_index(
        op.f("ix_study_resources_org_id_kind_title_id"),
        "study_resources",
        ["org_id", "kind", "title", "id"],
        unique=False,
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
        sa.Column("unconfirmed_email", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=True),
        sa.Column("approved", sa.Boolean(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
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
        "ix_users_not_signed_in",
        "users",
        ["org_id"],
        unique=False,
        postgresql_where=sa.text("first_signed_in_at IS NULL"),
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
        "announcements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("template_key", sa.Text(), nullable=True),
        sa.Column("body", sa.Text(), nullable=True),
        sa.Column("recipient_count", sa.Integer(), nullable=False),
        sa.Column("read_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "body IS NOT NULL OR template_key IS NOT NULL", name=op.f("ck_announcements_has_content")
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_announcements_org_id")),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_announcements_sender_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_announcements")),
    )
    op.create_index(
        op.f("ix_announcements_org_id_created_at_id"),
        "announcements",
        ["org_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "attachments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("parent_type", sa.Text(), nullable=False),
        sa.Column("parent_id", sa.Uuid(), nullable=False),
        sa.Column("uploaded_by_id", sa.Uuid(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("image", "document", "video", name="filekind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("storage_key", sa.Uuid(), nullable=False),
        sa.Column("is_staff_only", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["uploaded_by_id"], ["users.id"], name=op.f("fk_attachments_uploaded_by_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_attachments")),
    )
    op.create_index(
        op.f("ix_attachments_parent_id_parent_type_created_at_id"),
        "attachments",
        ["parent_id", "parent_type", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_attachments_uploaded_by_id"), "attachments", ["uploaded_by_id"], unique=False)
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
        op.f("ix_audit_events_record_id_created_at_id"),
        "audit_events",
        ["record_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("worker_id IS NULL"),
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
        "events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("date", sa.DateTime(timezone=True), nullable=False),
        sa.Column("place", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("association", "festival", "other", name="eventkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("is_cancelled", sa.Boolean(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_events_created_by")),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_events_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_events")),
    )
    op.create_index(
        op.f("ix_events_created_by_date_id"), "events", ["created_by", "date", "id"], unique=False
    )
    op.create_index(op.f("ix_events_org_id_date_id"), "events", ["org_id", "date", "id"], unique=False)
    op.create_table(
        "idempotency_keys",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_idempotency_keys_user_id")),
        sa.PrimaryKeyConstraint("user_id", "key", name=op.f("pk_idempotency_keys")),
    )
    op.create_table(
        "interviews",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("worker", "supervisor", name="interviewkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("employer_name", sa.Text(), nullable=False),
        sa.Column("held_on", sa.Date(), nullable=False),
        sa.Column(
            "format",
            sa.Enum("in_person", "online", name="interviewformat", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("recording_location", sa.Text(), nullable=False),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("interpreter_name", sa.Text(), nullable=False),
        sa.Column("interviewer_id", sa.Uuid(), nullable=False),
        sa.Column(
            "interviewer_role",
            sa.Enum("support_lead", "support_staff", name="interviewerrole", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("supervisor_name", sa.Text(), nullable=False),
        sa.Column("supervisor_title", sa.Text(), nullable=False),
        sa.Column("supervisor_department", sa.Text(), nullable=False),
        sa.Column("is_shared", sa.Boolean(), nullable=False),
        sa.Column("answers", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["interviewer_id"], ["users.id"], name=op.f("fk_interviews_interviewer_id")),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_interviews_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_interviews")),
    )
    op.create_index(
        op.f("ix_interviews_org_id_kind_employer_name_held_on_id"),
        "interviews",
        ["org_id", "kind", "employer_name", "held_on", "id"],
        unique=False,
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
    op.create_index(op.f("ix_invites_created_at_id"), "invites", ["created_at", "id"], unique=False)
    op.create_table(
        "lessons",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("series_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("teacher_id", sa.Uuid(), nullable=True),
        sa.Column("video_room_id", sa.Uuid(), nullable=False),
        sa.Column("capacity", sa.Integer(), nullable=False),
        sa.Column("enrollment_count", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("scheduled", "cancelled", name="lessonstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "enrollment_count BETWEEN 0 AND capacity", name=op.f("ck_lessons_within_capacity")
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_lessons_org_id")),
        sa.ForeignKeyConstraint(["teacher_id"], ["users.id"], name=op.f("fk_lessons_teacher_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_lessons")),
        sa.UniqueConstraint("video_room_id", name=op.f("uq_lessons_video_room_id")),
    )
    op.create_index(
        op.f("ix_lessons_org_id_starts_at_id"), "lessons", ["org_id", "starts_at", "id"], unique=False
    )
    op.create_index(op.f("ix_lessons_starts_at"), "lessons", ["starts_at"], unique=False)
    op.create_index(
        op.f("ix_lessons_teacher_id_starts_at_id"), "lessons", ["teacher_id", "starts_at", "id"], unique=False
    )
    op.create_table(
        "notification_settings",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("muted_categories", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("email_enabled", sa.Boolean(), nullable=False),
        sa.Column("reminders_enabled", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notification_settings_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_notification_settings")),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "messages",
                "announcements",
                "tasks",
                "meetings",
                "requests",
                "community",
                name="notificationcategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("text_values", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("worker_id", sa.Uuid(), nullable=True),
        sa.Column("route", sa.Text(), nullable=False),
        sa.Column("params", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("deduplication_key", sa.Text(), nullable=True),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_email_pending", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_notifications_actor_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.ForeignKeyConstraint(["worker_id"], ["users.id"], name=op.f("fk_notifications_worker_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
        sa.UniqueConstraint(
            "user_id",
            "kind",
            "deduplication_key",
            name=op.f("uq_notifications_user_id_kind_deduplication_key"),
        ),
    )
    op.create_index(
        "ix_notifications_email_pending",
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("is_email_pending"),
    )
    op.create_index(
        "ix_notifications_unread",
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
        "supporter_profiles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("area", sa.Text(), nullable=False),
        sa.Column("languages", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "approval_status",
            sa.Enum(
                "pending",
                "approved",
                "rejected",
                "revoked",
                name="approvalstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("review_note", sa.Text(), nullable=False),
        sa.Column("reviewed_by_id", sa.Uuid(), nullable=True),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["id"], ["users.id"], name=op.f("fk_supporter_profiles_id")),
        sa.ForeignKeyConstraint(
            ["reviewed_by_id"], ["users.id"], name=op.f("fk_supporter_profiles_reviewed_by_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_supporter_profiles")),
    )
    op.create_index(
        op.f("ix_supporter_profiles_approval_status"), "supporter_profiles", ["approval_status"], unique=False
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
        sa.Column("support_ended_on", sa.Date(), nullable=True),
        sa.Column(
            "support_end_reason",
            sa.Enum(
                "went_home",
                "placed_elsewhere",
                "resigned",
                "missing",
                "changed_status",
                name="supportendreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("reminded_at", sa.DateTime(timezone=True), nullable=True),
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
    op.create_index(
        op.f("ix_workers_assigned_staff_id_due_sort_date_id"),
        "workers",
        ["assigned_staff_id", "due_sort_date", "id"],
        unique=False,
    )
    op.create_index(
        "ix_workers_caseloads",
        "workers",
        ["org_id", "assigned_staff_id", "employer_name"],
        unique=False,
        postgresql_where=sa.text("employment_status <> 'departed'"),
    )
    op.create_index(op.f("ix_workers_due_sort_date_id"), "workers", ["due_sort_date", "id"], unique=False)
    op.create_index(
        op.f("ix_workers_org_id_due_sort_date_id"), "workers", ["org_id", "due_sort_date", "id"], unique=False
    )
    op.create_index(
        op.f("ix_workers_org_id_employer_name_due_sort_date_id"),
        "workers",
        ["org_id", "employer_name", "due_sort_date", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_workers_org_id_employment_status_due_sort_date_id"),
        "workers",
        ["org_id", "employment_status", "due_sort_date", "id"],
        unique=False,
    )
    op.create_index(
        "ix_workers_pending_reports",
        "workers",
        ["org_id", "due_sort_date", "id"],
        unique=False,
        postgresql_where=sa.text("pending_report_count > 0"),
        postgresql_include=["pending_report_count"],
    )
    op.create_table(
        "accompany_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose_key",
            sa.Enum(
                "hospital",
                "dentist",
                "city_hall",
                "bank",
                "shopping",
                "conversation",
                name="purposekey",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("event_id", sa.Uuid(), nullable=True),
        sa.Column("purpose", sa.Text(), nullable=False),
        sa.Column("date", sa.DateTime(timezone=True), nullable=False),
        sa.Column("meeting_point", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "accepted",
                "declined",
                "cancelled",
                "done",
                name="accompanystatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("escalated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("supporter_id", sa.Uuid(), nullable=False),
        sa.Column("worker_id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "purpose_key IS NOT NULL OR event_id IS NOT NULL OR purpose <> ''",
            name=op.f("ck_accompany_requests_has_purpose"),
        ),
        sa.ForeignKeyConstraint(["event_id"], ["events.id"], name=op.f("fk_accompany_requests_event_id")),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_accompany_requests_org_id")),
        sa.ForeignKeyConstraint(
            ["supporter_id"], ["users.id"], name=op.f("fk_accompany_requests_supporter_id")
        ),
        sa.ForeignKeyConstraint(["worker_id"], ["workers.id"], name=op.f("fk_accompany_requests_worker_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_accompany_requests")),
    )
    op.create_index(op.f("ix_accompany_requests_event_id"), "accompany_requests", ["event_id"], unique=False)
    op.create_index(
        op.f("ix_accompany_requests_org_id_date_id"),
        "accompany_requests",
        ["org_id", "date", "id"],
        unique=False,
    )
    op.create_index(
        "ix_accompany_requests_pending",
        "accompany_requests",
        ["org_id", "date", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(
        op.f("ix_accompany_requests_supporter_id_date_id"),
        "accompany_requests",
        ["supporter_id", "date", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_accompany_requests_worker_id_date_id"),
        "accompany_requests",
        ["worker_id", "date", "id"],
        unique=False,
    )
    op.create_index(
        "uq_accompany_requests_open_event",
        "accompany_requests",
        ["event_id", "worker_id"],
        unique=True,
        postgresql_where=sa.text("status IN ('pending', 'accepted')"),
    )
    op.create_table(
        "announcement_recipients",
        sa.Column("announcement_id", sa.Uuid(), nullable=False),
        sa.Column("worker_id", sa.Uuid(), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["announcement_id"], ["announcements.id"], name=op.f("fk_announcement_recipients_announcement_id")
        ),
        sa.ForeignKeyConstraint(
            ["worker_id"], ["workers.id"], name=op.f("fk_announcement_recipients_worker_id")
        ),
        sa.PrimaryKeyConstraint("announcement_id", "worker_id", name=op.f("pk_announcement_recipients")),
    )
    op.create_index(
        op.f("ix_announcement_recipients_worker_id"), "announcement_recipients", ["worker_id"], unique=False
    )
    op.create_table(
        "buddy_pairs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("requested", "active", "ended", name="pairstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("supporter_id", sa.Uuid(), nullable=False),
        sa.Column("worker_id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_buddy_pairs_org_id")),
        sa.ForeignKeyConstraint(["supporter_id"], ["users.id"], name=op.f("fk_buddy_pairs_supporter_id")),
        sa.ForeignKeyConstraint(["worker_id"], ["workers.id"], name=op.f("fk_buddy_pairs_worker_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_buddy_pairs")),
    )
    op.create_index(
        op.f("ix_buddy_pairs_org_id_status_created_at_id"),
        "buddy_pairs",
        ["org_id", "status", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_buddy_pairs_org_id_supporter_id"),
        "buddy_pairs",
        ["org_id", "supporter_id"],
        unique=False,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        op.f("ix_buddy_pairs_supporter_id_status_org_id"),
        "buddy_pairs",
        ["supporter_id", "status", "org_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_buddy_pairs_worker_id_created_at_id"),
        "buddy_pairs",
        ["worker_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_buddy_pairs_active",
        "buddy_pairs",
        ["worker_id"],
        unique=True,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_table(
        "consultations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "topic",
            sa.Enum(
                "pay",
                "work",
                "health",
                "housing",
                "documents",
                "safety",
                "buddy",
                "other",
                name="consultationtopic",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("statement_keys", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("message", sa.Text(), nullable=False),
        sa.Column(
            "channel",
            sa.Enum("app", "phone", "in_person", name="consultationchannel", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum("open", "answered", "resolved", name="consultationstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("result", sa.Text(), nullable=False),
        sa.Column("referred_to", sa.Text(), nullable=False),
        sa.Column("handled_by_id", sa.Uuid(), nullable=True),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sole_reader_id", sa.Uuid(), nullable=True),
        sa.Column("worker_id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "status <> 'resolved' OR result <> ''", name=op.f("ck_consultations_resolved_has_result")
        ),
        sa.ForeignKeyConstraint(["handled_by_id"], ["users.id"], name=op.f("fk_consultations_handled_by_id")),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_consultations_org_id")),
        sa.ForeignKeyConstraint(
            ["sole_reader_id"], ["users.id"], name=op.f("fk_consultations_sole_reader_id")
        ),
        sa.ForeignKeyConstraint(["worker_id"], ["workers.id"], name=op.f("fk_consultations_worker_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_consultations")),
    )
    op.create_index(
        op.f("ix_consultations_org_id_received_at_id"),
        "consultations",
        ["org_id", "received_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_consultations_org_id_status_received_at_id"),
        "consultations",
        ["org_id", "status", "received_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_consultations_worker_id_received_at_id"),
        "consultations",
        ["worker_id", "received_at", "id"],
        unique=False,
    )
    op.create_table(
        "deadlines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("worker_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "breach",
                "contract_end",
                "employment_difficulty",
                "support_plan_change",
                "address_registration",
                "residence_renewal",
                "annual_notification",
                name="deadlinekind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("source_id", sa.Uuid(), nullable=False),
        sa.Column("trigger_date", sa.Date(), nullable=False),
        sa.Column("opens_on", sa.Date(), nullable=False),
        sa.Column("due_on", sa.Date(), nullable=False),
        sa.Column("next_reminder_on", sa.Date(), nullable=False),
        sa.Column("closed_on", sa.Date(), nullable=True),
        sa.Column("closed_by_id", sa.Uuid(), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["closed_by_id"], ["users.id"], name=op.f("fk_deadlines_closed_by_id")),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_deadlines_org_id")),
        sa.ForeignKeyConstraint(["worker_id"], ["workers.id"], name=op.f("fk_deadlines_worker_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deadlines")),
    )
    op.create_index(
        "ix_deadlines_actionable",
        "deadlines",
        ["org_id", "opens_on"],
        unique=False,
        postgresql_where=sa.text("closed_on IS NULL"),
    )
    op.create_index(
        "ix_deadlines_next_reminder",
        "deadlines",
        ["next_reminder_on"],
        unique=False,
        postgresql_where=sa.text("closed_on IS NULL"),
    )
    op.create_index(
        "ix_deadlines_open",
        "deadlines",
        ["org_id", "due_on", "id"],
        unique=False,
        postgresql_where=sa.text("closed_on IS NULL"),
    )
    op.create_index(
        op.f("ix_deadlines_org_id_due_on_id"), "deadlines", ["org_id", "due_on", "id"], unique=False
    )
    op.create_index(op.f("ix_deadlines_source_id_kind"), "deadlines", ["source_id", "kind"], unique=False)
    op.create_index(
        op.f("ix_deadlines_worker_id_due_on_id"), "deadlines", ["worker_id", "due_on", "id"], unique=False
    )
    op.create_index(
        "uq_deadlines_open_source",
        "deadlines",
        ["source_id", "kind"],
        unique=True,
        postgresql_where=sa.text("closed_on IS NULL"),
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
        "housing_records",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("company", "rented_guarantor", "other", name="housingtype", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("moved_in_on", sa.Date(), nullable=True),
        sa.Column("bank_done", sa.Boolean(), nullable=False),
        sa.Column("phone_done", sa.Boolean(), nullable=False),
        sa.Column("utilities_done", sa.Boolean(), nullable=False),
        sa.Column("living_area_m2", sa.Double(), nullable=True),
        sa.Column("bedroom_area_m2", sa.Double(), nullable=True),
        sa.Column("occupant_count", sa.Integer(), nullable=True),
        sa.Column("monthly_rent_yen", sa.Integer(), nullable=True),
        sa.Column("monthly_charge_yen", sa.Integer(), nullable=True),
        sa.Column("is_former_intern_housing", sa.Boolean(), nullable=False),
        sa.Column("worker_id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("id = worker_id", name=op.f("ck_housing_records_one_per_worker")),
        sa.CheckConstraint("occupant_count >= 1", name=op.f("ck_housing_records_has_occupants")),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_housing_records_org_id")),
        sa.ForeignKeyConstraint(["worker_id"], ["workers.id"], name=op.f("fk_housing_records_worker_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_housing_records")),
    )
    op.create_index(op.f("ix_housing_records_worker_id"), "housing_records", ["worker_id"], unique=False)
    op.create_table(
        "job_change_cases",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "downsizing",
                "closure",
                "bankruptcy",
                "contract_not_renewed",
                "other_employer_side",
                name="jobchangereason",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("reason_details", sa.Text(), nullable=False),
        sa.Column("candidates", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("reference_letter_html", sa.Text(), nullable=False),
        sa.Column("leave_days_granted", sa.Integer(), nullable=False),
        sa.Column("completed_procedures", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "status",
            sa.Enum("open", "placed", "closed", name="jobchangestatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "previous_employment_status",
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
        sa.Column("worker_id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "leave_days_granted >= 0", name=op.f("ck_job_change_cases_leave_days_not_negative")
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_job_change_cases_org_id")),
        sa.ForeignKeyConstraint(["worker_id"], ["workers.id"], name=op.f("fk_job_change_cases_worker_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_job_change_cases")),
    )
    op.create_index(
        op.f("ix_job_change_cases_org_id_created_at_id"),
        "job_change_cases",
        ["org_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_job_change_cases_worker_id_created_at_id"),
        "job_change_cases",
        ["worker_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_job_change_cases_open",
        "job_change_cases",
        ["worker_id"],
        unique=True,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_table(
        "lesson_enrollments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("lesson_id", sa.Uuid(), nullable=False),
        sa.Column("worker_id", sa.Uuid(), nullable=False),
        sa.Column("attended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["lesson_id"], ["lessons.id"], name=op.f("fk_lesson_enrollments_lesson_id")),
        sa.ForeignKeyConstraint(["worker_id"], ["workers.id"], name=op.f("fk_lesson_enrollments_worker_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_lesson_enrollments")),
        sa.UniqueConstraint("lesson_id", "worker_id", name=op.f("uq_lesson_enrollments_lesson_id_worker_id")),
    )
    op.create_index(
        op.f("ix_lesson_enrollments_worker_id"), "lesson_enrollments", ["worker_id"], unique=False
    )
    op.create_table(
        "push_tokens",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"], ["auth_sessions.id"], name=op.f("fk_push_tokens_session_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("session_id", name=op.f("pk_push_tokens")),
    )
    op.create_table(
        "residence_records",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("card_name", sa.Text(), nullable=True),
        sa.Column("birth_date", sa.Date(), nullable=True),
        sa.Column("sex", sa.Enum("male", "female", name="sex", native_enum=False, length=40), nullable=True),
        sa.Column("encrypted_card_number", sa.Text(), nullable=True),
        sa.Column("card_expiry_date", sa.Date(), nullable=True),
        sa.Column("worker_id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_residence_records_org_id")),
        sa.ForeignKeyConstraint(["worker_id"], ["workers.id"], name=op.f("fk_residence_records_worker_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_residence_records")),
        sa.UniqueConstraint("worker_id", name=op.f("uq_residence_records_worker_id")),
    )
    op.create_table(
        "room_participants",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("room_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("last_heartbeat_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_microphone_on", sa.Boolean(), nullable=False),
        sa.Column("is_camera_on", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_room_participants_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_room_participants_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_room_participants")),
        sa.UniqueConstraint("user_id", name=op.f("uq_room_participants_user_id")),
    )
    op.create_index(op.f("ix_room_participants_room_id"), "room_participants", ["room_id"], unique=False)
    op.create_index(
        op.f("ix_room_participants_session_id"), "room_participants", ["session_id"], unique=False
    )
    op.create_table(
        "roster_fingerprints",
        sa.Column("worker_id", sa.Uuid(), nullable=False),
        sa.Column("fingerprint", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["worker_id"], ["workers.id"], name=op.f("fk_roster_fingerprints_worker_id")),
        sa.PrimaryKeyConstraint("worker_id", name=op.f("pk_roster_fingerprints")),
    )
    op.create_index(
        op.f("ix_roster_fingerprints_fingerprint"), "roster_fingerprints", ["fingerprint"], unique=False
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
        "threads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind", sa.Enum("direct", "case", name="threadkind", native_enum=False, length=40), nullable=False
        ),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("worker_id", sa.Uuid(), nullable=True),
        sa.Column("staff_id", sa.Uuid(), nullable=True),
        sa.Column("supporter_id", sa.Uuid(), nullable=True),
        sa.Column("last_sequence_number", sa.Integer(), nullable=False),
        sa.Column("history_version", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(worker_id, staff_id, supporter_id) = CASE kind WHEN 'direct' THEN 2 ELSE 1 END",
            name=op.f("ck_threads_participants_by_kind"),
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_threads_org_id")),
        sa.ForeignKeyConstraint(["staff_id"], ["users.id"], name=op.f("fk_threads_staff_id")),
        sa.ForeignKeyConstraint(["supporter_id"], ["users.id"], name=op.f("fk_threads_supporter_id")),
        sa.ForeignKeyConstraint(["worker_id"], ["workers.id"], name=op.f("fk_threads_worker_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_threads")),
    )
    op.create_table(
        "briefings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("task_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("guidance", "orientation", name="briefingkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("topics", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("sittings", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("interpreter_name", sa.Text(), nullable=False),
        sa.Column("explainer_id", sa.Uuid(), nullable=False),
        sa.Column(
            "signature_method",
            sa.Enum("on_screen", "paper", name="signaturemethod", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("signature_path", sa.Text(), nullable=True),
        sa.Column("signed_on", sa.Date(), nullable=True),
        sa.Column("signature_recorded_by_id", sa.Uuid(), nullable=True),
        sa.Column("access_reset_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("no_deposit_declared", sa.Boolean(), nullable=False),
        sa.Column("worker_id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(signature_method IS NULL) = (signed_on IS NULL)", name=op.f("ck_briefings_signature_has_date")
        ),
        sa.ForeignKeyConstraint(["explainer_id"], ["users.id"], name=op.f("fk_briefings_explainer_id")),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_briefings_org_id")),
        sa.ForeignKeyConstraint(
            ["signature_recorded_by_id"], ["users.id"], name=op.f("fk_briefings_signature_recorded_by_id")
        ),
        sa.ForeignKeyConstraint(["task_id"], ["tasks.id"], name=op.f("fk_briefings_task_id")),
        sa.ForeignKeyConstraint(["worker_id"], ["workers.id"], name=op.f("fk_briefings_worker_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_briefings")),
        sa.UniqueConstraint("task_id", name=op.f("uq_briefings_task_id")),
    )
    op.create_index(
        op.f("ix_briefings_worker_id_created_at_id"),
        "briefings",
        ["worker_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "buddy_complaints",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("consultation_id", sa.Uuid(), nullable=False),
        sa.Column("supporter_id", sa.Uuid(), nullable=False),
        sa.Column("review_note", sa.Text(), nullable=False),
        sa.Column("reviewed_by_id", sa.Uuid(), nullable=True),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["consultation_id"], ["consultations.id"], name=op.f("fk_buddy_complaints_consultation_id")
        ),
        sa.ForeignKeyConstraint(
            ["reviewed_by_id"], ["users.id"], name=op.f("fk_buddy_complaints_reviewed_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["supporter_id"], ["users.id"], name=op.f("fk_buddy_complaints_supporter_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_buddy_complaints")),
        sa.UniqueConstraint("consultation_id", name=op.f("uq_buddy_complaints_consultation_id")),
    )
    op.create_index(
        op.f("ix_buddy_complaints_created_at_id"), "buddy_complaints", ["created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_buddy_complaints_supporter_id"), "buddy_complaints", ["supporter_id"], unique=False
    )
    op.create_table(
        "consultation_replies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("consultation_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("message", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_consultation_replies_author_id")),
        sa.ForeignKeyConstraint(
            ["consultation_id"], ["consultations.id"], name=op.f("fk_consultation_replies_consultation_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_consultation_replies")),
    )
    op.create_index(
        op.f("ix_consultation_replies_consultation_id_created_at_id"),
        "consultation_replies",
        ["consultation_id", "created_at", "id"],
        unique=False,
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
        sa.Column("worker_interview_id", sa.Uuid(), nullable=True),
        sa.Column("supervisor_interview_id", sa.Uuid(), nullable=True),
        sa.Column("worker_id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "issues_found OR NOT report_needed", name=op.f("ck_meetings_report_implies_issues")
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_meetings_org_id")),
        sa.ForeignKeyConstraint(["recorded_by_id"], ["users.id"], name=op.f("fk_meetings_recorded_by_id")),
        sa.ForeignKeyConstraint(
            ["supervisor_interview_id"], ["interviews.id"], name=op.f("fk_meetings_supervisor_interview_id")
        ),
        sa.ForeignKeyConstraint(["task_id"], ["tasks.id"], name=op.f("fk_meetings_task_id")),
        sa.ForeignKeyConstraint(["worker_id"], ["workers.id"], name=op.f("fk_meetings_worker_id")),
        sa.ForeignKeyConstraint(
            ["worker_interview_id"], ["interviews.id"], name=op.f("fk_meetings_worker_interview_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_meetings")),
        sa.UniqueConstraint("worker_interview_id", name=op.f("uq_meetings_worker_interview_id")),
    )
    op.create_index(
        "ix_meetings_missing_interview",
        "meetings",
        ["worker_id"],
        unique=False,
        postgresql_where=sa.text("worker_interview_id IS NULL OR supervisor_interview_id IS NULL"),
    )
    op.create_index(
        op.f("ix_meetings_org_id_held_at_id"), "meetings", ["org_id", "held_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_meetings_supervisor_interview_id"), "meetings", ["supervisor_interview_id"], unique=False
    )
    op.create_index(
        op.f("ix_meetings_worker_id_held_at_id"), "meetings", ["worker_id", "held_at", "id"], unique=False
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "text", "phrase", "photo", "access_reset", name="messagekind", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("body", sa.Text(), nullable=True),
        sa.Column("phrase_key", sa.Text(), nullable=True),
        sa.Column("attachment_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id")),
        sa.ForeignKeyConstraint(["thread_id"], ["threads.id"], name=op.f("fk_messages_thread_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "thread_id", "sequence_number", name=op.f("uq_messages_thread_id_sequence_number")
        ),
    )
    op.create_table(
        "thread_members",
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_received_sequence_number", sa.Integer(), nullable=False),
        sa.Column("last_read_sequence_number", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["thread_id"], ["threads.id"], name=op.f("fk_thread_members_thread_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_thread_members_user_id")),
        sa.PrimaryKeyConstraint("thread_id", "user_id", name=op.f("pk_thread_members")),
    )
    op.create_index(
        "ix_thread_members_unread",
        "thread_members",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("last_read_sequence_number < last_received_sequence_number"),
    )
    op.create_index(
        op.f("ix_thread_members_user_id_last_message_at_thread_id"),
        "thread_members",
        ["user_id", "last_message_at", "thread_id"],
        unique=False,
    )
    op.create_table(
        "visit_logs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=True),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("supporter_id", sa.Uuid(), nullable=False),
        sa.Column("worker_id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_visit_logs_org_id")),
        sa.ForeignKeyConstraint(
            ["request_id"], ["accompany_requests.id"], name=op.f("fk_visit_logs_request_id")
        ),
        sa.ForeignKeyConstraint(["supporter_id"], ["users.id"], name=op.f("fk_visit_logs_supporter_id")),
        sa.ForeignKeyConstraint(["worker_id"], ["workers.id"], name=op.f("fk_visit_logs_worker_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_visit_logs")),
        sa.UniqueConstraint("request_id", name=op.f("uq_visit_logs_request_id")),
    )
    op.create_index(
        op.f("ix_visit_logs_org_id_date_id"), "visit_logs", ["org_id", "date", "id"], unique=False
    )
    op.create_index(
        op.f("ix_visit_logs_supporter_id_date_id"), "visit_logs", ["supporter_id", "date", "id"], unique=False
    )
    op.create_index(
        op.f("ix_visit_logs_worker_id_date_id"), "visit_logs", ["worker_id", "date", "id"], unique=False
    )
    op.create_table(
        "self_checks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("answers", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("meeting_id", sa.Uuid(), nullable=True),
        sa.Column("sole_reader_id", sa.Uuid(), nullable=True),
        sa.Column("worker_id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["meeting_id"], ["meetings.id"], name=op.f("fk_self_checks_meeting_id")),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_self_checks_org_id")),
        sa.ForeignKeyConstraint(["sole_reader_id"], ["users.id"], name=op.f("fk_self_checks_sole_reader_id")),
        sa.ForeignKeyConstraint(["worker_id"], ["workers.id"], name=op.f("fk_self_checks_worker_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_self_checks")),
    )
    op.create_index(
        op.f("ix_self_checks_worker_id_created_at_id"),
        "self_checks",
        ["worker_id", "created_at", "id"],
        unique=False,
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
        sa.Column("is_breach", sa.Boolean(), nullable=False),
        sa.Column("breach_date", sa.Date(), nullable=True),
        sa.Column(
            "referral_status",
            sa.Enum(
                "done", "not_done", "unnecessary", name="breachactionstatus", native_enum=False, length=40
            ),
            nullable=True,
        ),
        sa.Column("referral_agency", sa.Text(), nullable=False),
        sa.Column("referral_reason", sa.Text(), nullable=False),
        sa.Column(
            "employer_notice_status",
            sa.Enum(
                "done", "not_done", "unnecessary", name="breachactionstatus", native_enum=False, length=40
            ),
            nullable=True,
        ),
        sa.Column("employer_notice_recipient", sa.Text(), nullable=False),
        sa.Column("employer_notice_date", sa.Date(), nullable=True),
        sa.Column("employer_notice_reason", sa.Text(), nullable=False),
        sa.Column(
            "isa_direction_status",
            sa.Enum(
                "done", "not_done", "unnecessary", name="breachactionstatus", native_enum=False, length=40
            ),
            nullable=True,
        ),
        sa.Column("isa_direction_reason", sa.Text(), nullable=False),
        sa.Column("worker_id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "status <> 'filed' OR filed_at IS NOT NULL", name=op.f("ck_violation_reports_filed_has_date")
        ),
        sa.CheckConstraint(
            "NOT is_breach OR breach_date IS NOT NULL", name=op.f("ck_violation_reports_breach_has_date")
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
    op.drop_index(op.f("ix_self_checks_worker_id_created_at_id"), table_name="self_checks")
    op.drop_table("self_checks")
    op.drop_index(op.f("ix_visit_logs_worker_id_date_id"), table_name="visit_logs")
    op.drop_index(op.f("ix_visit_logs_supporter_id_date_id"), table_name="visit_logs")
    op.drop_index(op.f("ix_visit_logs_org_id_date_id"), table_name="visit_logs")
    op.drop_table("visit_logs")
    op.drop_index(op.f("ix_thread_members_user_id_last_message_at_thread_id"), table_name="thread_members")
    op.drop_index(
        "ix_thread_members_unread",
        table_name="thread_members",
        postgresql_where=sa.text("last_read_sequence_number < last_received_sequence_number"),
    )
    op.drop_table("thread_members")
    op.drop_table("messages")
    op.drop_index(op.f("ix_meetings_worker_id_held_at_id"), table_name="meetings")
    op.drop_index(op.f("ix_meetings_supervisor_interview_id"), table_name="meetings")
    op.drop_index(op.f("ix_meetings_org_id_held_at_id"), table_name="meetings")
    op.drop_index(
        "ix_meetings_missing_interview",
        table_name="meetings",
        postgresql_where=sa.text("worker_interview_id IS NULL OR supervisor_interview_id IS NULL"),
    )
    op.drop_table("meetings")
    op.drop_index(
        op.f("ix_consultation_replies_consultation_id_created_at_id"), table_name="consultation_replies"
    )
    op.drop_table("consultation_replies")
    op.drop_index(op.f("ix_buddy_complaints_supporter_id"), table_name="buddy_complaints")
    op.drop_index(op.f("ix_buddy_complaints_created_at_id"), table_name="buddy_complaints")
    op.drop_table("buddy_complaints")
    op.drop_index(op.f("ix_briefings_worker_id_created_at_id"), table_name="briefings")
    op.drop_table("briefings")
    op.drop_table("threads")
    op.drop_index(op.f("ix_tasks_worker_id_scheduled_at_id"), table_name="tasks")
    op.drop_index(op.f("ix_tasks_org_id_scheduled_at_id"), table_name="tasks")
    op.drop_index(
        "ix_tasks_booked_meetings",
        table_name="tasks",
        postgresql_where=sa.text("category = 'meeting' AND status IN ('planned', 'confirmed')"),
    )
    op.drop_index(op.f("ix_tasks_assignee_id_scheduled_at_id"), table_name="tasks")
    op.drop_table("tasks")
    op.drop_index(op.f("ix_roster_fingerprints_fingerprint"), table_name="roster_fingerprints")
    op.drop_table("roster_fingerprints")
    op.drop_index(op.f("ix_room_participants_session_id"), table_name="room_participants")
    op.drop_index(op.f("ix_room_participants_room_id"), table_name="room_participants")
    op.drop_table("room_participants")
    op.drop_table("residence_records")
    op.drop_table("push_tokens")
    op.drop_index(op.f("ix_lesson_enrollments_worker_id"), table_name="lesson_enrollments")
    op.drop_table("lesson_enrollments")
    op.drop_index(
        "uq_job_change_cases_open", table_name="job_change_cases", postgresql_where=sa.text("status = 'open'")
    )
    op.drop_index(op.f("ix_job_change_cases_worker_id_created_at_id"), table_name="job_change_cases")
    op.drop_index(op.f("ix_job_change_cases_org_id_created_at_id"), table_name="job_change_cases")
    op.drop_table("job_change_cases")
    op.drop_index(op.f("ix_housing_records_worker_id"), table_name="housing_records")
    op.drop_table("housing_records")
    op.drop_table("duty_overrides")
    op.drop_index(
        "uq_deadlines_open_source", table_name="deadlines", postgresql_where=sa.text("closed_on IS NULL")
    )
    op.drop_index(op.f("ix_deadlines_worker_id_due_on_id"), table_name="deadlines")
    op.drop_index(op.f("ix_deadlines_source_id_kind"), table_name="deadlines")
    op.drop_index(op.f("ix_deadlines_org_id_due_on_id"), table_name="deadlines")
    op.drop_index("ix_deadlines_open", table_name="deadlines", postgresql_where=sa.text("closed_on IS NULL"))
    op.drop_index(
        "ix_deadlines_next_reminder", table_name="deadlines", postgresql_where=sa.text("closed_on IS NULL")
    )
    op.drop_index(
        "ix_deadlines_actionable", table_name="deadlines", postgresql_where=sa.text("closed_on IS NULL")
    )
    op.drop_table("deadlines")
    op.drop_index(op.f("ix_consultations_worker_id_received_at_id"), table_name="consultations")
    op.drop_index(op.f("ix_consultations_org_id_status_received_at_id"), table_name="consultations")
    op.drop_index(op.f("ix_consultations_org_id_received_at_id"), table_name="consultations")
    op.drop_table("consultations")
    op.drop_index(
        "uq_buddy_pairs_active", table_name="buddy_pairs", postgresql_where=sa.text("status = 'active'")
    )
    op.drop_index(op.f("ix_buddy_pairs_worker_id_created_at_id"), table_name="buddy_pairs")
    op.drop_index(op.f("ix_buddy_pairs_supporter_id_status_org_id"), table_name="buddy_pairs")
    op.drop_index(
        op.f("ix_buddy_pairs_org_id_supporter_id"),
        table_name="buddy_pairs",
        postgresql_where=sa.text("status = 'active'"),
    )
    op.drop_index(op.f("ix_buddy_pairs_org_id_status_created_at_id"), table_name="buddy_pairs")
    op.drop_table("buddy_pairs")
    op.drop_index(op.f("ix_announcement_recipients_worker_id"), table_name="announcement_recipients")
    op.drop_table("announcement_recipients")
    op.drop_index(
        "uq_accompany_requests_open_event",
        table_name="accompany_requests",
        postgresql_where=sa.text("status IN ('pending', 'accepted')"),
    )
    op.drop_index(op.f("ix_accompany_requests_worker_id_date_id"), table_name="accompany_requests")
    op.drop_index(op.f("ix_accompany_requests_supporter_id_date_id"), table_name="accompany_requests")
    op.drop_index(
        "ix_accompany_requests_pending",
        table_name="accompany_requests",
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.drop_index(op.f("ix_accompany_requests_org_id_date_id"), table_name="accompany_requests")
    op.drop_index(op.f("ix_accompany_requests_event_id"), table_name="accompany_requests")
    op.drop_table("accompany_requests")
    op.drop_index(
        "ix_workers_pending_reports",
        table_name="workers",
        postgresql_where=sa.text("pending_report_count > 0"),
        postgresql_include=["pending_report_count"],
    )
    op.drop_index(op.f("ix_workers_org_id_employment_status_due_sort_date_id"), table_name="workers")
    op.drop_index(op.f("ix_workers_org_id_employer_name_due_sort_date_id"), table_name="workers")
    op.drop_index(op.f("ix_workers_org_id_due_sort_date_id"), table_name="workers")
    op.drop_index(op.f("ix_workers_due_sort_date_id"), table_name="workers")
    op.drop_index(
        "ix_workers_caseloads",
        table_name="workers",
        postgresql_where=sa.text("employment_status <> 'departed'"),
    )
    op.drop_index(op.f("ix_workers_assigned_staff_id_due_sort_date_id"), table_name="workers")
    op.drop_table("workers")
    op.drop_index(op.f("ix_supporter_profiles_approval_status"), table_name="supporter_profiles")
    op.drop_table("supporter_profiles")
    op.drop_index(op.f("ix_notifications_user_id_created_at_id"), table_name="notifications")
    op.drop_index(
        "ix_notifications_unread", table_name="notifications", postgresql_where=sa.text("read_at IS NULL")
    )
    op.drop_index(
        "ix_notifications_email_pending",
        table_name="notifications",
        postgresql_where=sa.text("is_email_pending"),
    )
    op.drop_table("notifications")
    op.drop_table("notification_settings")
    op.drop_index(op.f("ix_lessons_teacher_id_starts_at_id"), table_name="lessons")
    op.drop_index(op.f("ix_lessons_starts_at"), table_name="lessons")
    op.drop_index(op.f("ix_lessons_org_id_starts_at_id"), table_name="lessons")
    op.drop_table("lessons")
    op.drop_index(op.f("ix_invites_created_at_id"), table_name="invites")
    op.drop_table("invites")
    op.drop_index(op.f("ix_interviews_org_id_kind_employer_name_held_on_id"), table_name="interviews")
    op.drop_table("interviews")
    op.drop_table("idempotency_keys")
    op.drop_index(op.f("ix_events_org_id_date_id"), table_name="events")
    op.drop_index(op.f("ix_events_created_by_date_id"), table_name="events")
    op.drop_table("events")
    op.drop_index(op.f("ix_email_codes_code_hash"), table_name="email_codes")
    op.drop_table("email_codes")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(op.f("ix_audit_events_worker_id_created_at_id"), table_name="audit_events")
    op.drop_index(
        op.f("ix_audit_events_record_id_created_at_id"),
        table_name="audit_events",
        postgresql_where=sa.text("worker_id IS NULL"),
    )
    op.drop_table("audit_events")
    op.drop_index(op.f("ix_attachments_uploaded_by_id"), table_name="attachments")
    op.drop_index(op.f("ix_attachments_parent_id_parent_type_created_at_id"), table_name="attachments")
    op.drop_table("attachments")
    op.drop_index(op.f("ix_announcements_org_id_created_at_id"), table_name="announcements")
    op.drop_table("announcements")
    op.drop_index(op.f("ix_users_role_search_name_id"), table_name="users")
    op.drop_index(op.f("ix_users_org_id_role_search_name_id"), table_name="users")
    op.drop_index(
        "ix_users_not_signed_in", table_name="users", postgresql_where=sa.text("first_signed_in_at IS NULL")
    )
    op.drop_table("users")
    op.drop_index(op.f("ix_study_resources_org_id_kind_title_id"), table_name="study_resources")
    op.drop_table("study_resources")
    op.drop_index(op.f("ix_rate_limit_counters_expires_at"), table_name="rate_limit_counters")
    op.drop_table("rate_limit_counters")
    op.drop_index(op.f("ix_organisations_name_id"), table_name="organisations")
    op.drop_table("organisations")
    op.drop_table("hotlines")
