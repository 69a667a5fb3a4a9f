from uuid import UUID

from pydantic_core import to_jsonable_python

from otonari.audit.models import AuditEvent
from otonari.core.runtime import Transaction
from otonari.users.models import User


def record_audit_event(
    transaction: Transaction,
    actor: User | None,
    action: str,
    record_id: UUID,
    worker_id: UUID | None = None,
    **details: object,
) -> None:
    """Append an event. `details` outlive account deletion, so they hold no name or contact detail."""
    transaction.add(
        AuditEvent(
            actor_id=actor.id if actor else None,
            action=action,
            record_id=record_id,
            worker_id=worker_id,
            details=to_jsonable_python(details),
        )
    )
