from collections.abc import Sequence

from otonari.audit.service import record_audit_event
from otonari.cases.events import emit_case_changed
from otonari.cases.models import CaseRecord
from otonari.core.runtime import Transaction
from otonari.users.models import User


def publish_case_change(
    transaction: Transaction,
    actor: User | None,
    record: CaseRecord,
    action: str,
    resources: Sequence[str],
    **details: object,
) -> None:
    """Audit `action`, and make the apps of the worker and their staff refetch `resources`."""
    record_audit_event(transaction, actor, action, record.id, record.worker_id, **details)
    emit_case_changed(transaction, record.org_id, record.worker_id, *resources)
