"""Emits socket events to a worker and to the staff of their organisation."""

from uuid import UUID

from sqlalchemy import bindparam

from otonari.auth.models import AuthSession
from otonari.cases.queries import select_case_member_ids
from otonari.core.runtime import Transaction
from otonari.realtime.service import RESOURCE_CHANGED_EVENT, VALID_SESSION_IDS, emit_to_selected_sessions

CASE_SESSION_IDS = VALID_SESSION_IDS.where(
    AuthSession.user_id.in_(select_case_member_ids(bindparam("org_id"), bindparam("worker_id")))
)


def emit_to_case(
    transaction: Transaction, org_id: UUID, worker_id: UUID, event: str, payload: object
) -> None:
    transaction.register_after_commit(
        lambda: emit_to_selected_sessions(
            transaction.runtime, CASE_SESSION_IDS, event, payload, org_id=org_id, worker_id=worker_id
        )
    )


def emit_case_changed(transaction: Transaction, org_id: UUID, worker_id: UUID, *resources: str) -> None:
    emit_to_case(transaction, org_id, worker_id, RESOURCE_CHANGED_EVENT, {"resources": resources})
