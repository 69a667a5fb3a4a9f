from typing import Any
from uuid import UUID

from pydantic_core import to_jsonable_python

from otonari.audit.models import AuditEvent
from otonari.core.i18n import DEFAULT_LANGUAGE, load_catalog
from otonari.core.runtime import Transaction
from otonari.users.models import User


def check_action_label(action: str) -> None:
    if f"auditActions.{action}" not in load_catalog(DEFAULT_LANGUAGE):
        raise LookupError(f"action {action!r} has no label under auditActions in locales/*/audit_office.json")


def build_audit_values(
    actor: User | None, action: str, record_id: UUID, worker_id: UUID | None = None, **details: object
) -> dict[str, Any]:
    """Return an event's columns. `details` persist after account deletion, so they contain no personal data.

    All staff see an event with a `worker_id` on that case's timeline, with the exceptions in
    select_case_events. An event whose `record_id` is an organisation's appears on its timeline.
    """
    if worker_id or (actor and record_id == actor.org_id):
        check_action_label(action)
    return {
        "actor_id": actor.id if actor else None,
        "action": action,
        "record_id": record_id,
        "worker_id": worker_id,
        "details": to_jsonable_python(details),
    }


def record_audit_event(
    transaction: Transaction,
    actor: User | None,
    action: str,
    record_id: UUID,
    worker_id: UUID | None = None,
    **details: object,
) -> None:
    transaction.add(AuditEvent(**build_audit_values(actor, action, record_id, worker_id, **details)))
