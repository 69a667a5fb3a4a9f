from collections.abc import Sequence

from otonari.audit.service import record_audit_event
from otonari.cases.models import CaseRecord
from otonari.cases.queries import select_case_member_ids
from otonari.core.runtime import Transaction
from otonari.realtime.service import emit_resource_changed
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
    emit_resource_changed(transaction, select_case_member_ids(record.org_id, record.worker_id), *resources)
