from collections.abc import Mapping
from uuid import UUID, uuid4

from otonari.audit.models import AuditEvent
from otonari.audit.service import build_audit_values
from otonari.cases.service import publish_case_change
from otonari.core.bulk import insert_rows
from otonari.core.errors import ConflictError
from otonari.core.lookup import lock_record
from otonari.core.runtime import Transaction
from otonari.core.updates import apply_changes, check_edit_conflict
from otonari.core.validation import check_not_in_future
from otonari.deadlines.models import Deadline, DeadlineKind
from otonari.deadlines.service import build_deadline_values, sync_deadline
from otonari.residence.card_numbers import decrypt_card_number, encrypt_card_number, mask_card_number
from otonari.residence.models import ResidenceRecord
from otonari.residence.queries import select_residence_record
from otonari.residence.schemas import ResidenceRecordResponse, ResidenceRecordUpdate
from otonari.settings import Settings
from otonari.users.models import User
from otonari.workers.models import EmploymentStatus, Worker
from otonari.workers.queries import select_visible_workers


async def get_residence_record(transaction: Transaction, worker: Worker) -> ResidenceRecord:
    """Return the stored record, or an unsaved empty one. After account deletion no screen may show it."""
    if worker.user.deleted_at:
        raise ConflictError("residence_record_restricted")
    record = await transaction.scalar(select_residence_record(worker.id))
    return record or ResidenceRecord(id=uuid4(), worker_id=worker.id, org_id=worker.org_id)


def build_residence_response(settings: Settings, record: ResidenceRecord) -> ResidenceRecordResponse:
    return ResidenceRecordResponse(
        worker_id=record.worker_id,
        card_name=record.card_name,
        birth_date=record.birth_date,
        sex=record.sex,
        masked_card_number=mask_card_number(decrypt_card_number(settings, record.encrypted_card_number)),
        card_expiry_date=record.card_expiry_date,
    )


def apply_residence_changes(
    settings: Settings, record: ResidenceRecord, body: ResidenceRecordUpdate
) -> list[str]:
    """Return the names of the changed fields."""
    check_not_in_future(body.birth_date, field="birth_date")
    changed_fields = apply_changes(record, body.get_changes("card_number"))
    if "card_number" in body.model_fields_set and (body.card_number or record.encrypted_card_number):
        record.encrypted_card_number = encrypt_card_number(settings, body.card_number)
        changed_fields.append("card_number")
    return changed_fields


async def insert_residence_records(
    transaction: Transaction, staff: User, bodies_by_worker: Mapping[Worker, ResidenceRecordUpdate]
) -> None:
    """Insert the first record of each flushed worker, with its audit event and its renewal deadline."""
    records, audit_events, deadlines = [], [], []
    for worker, body in bodies_by_worker.items():
        record_id = uuid4()
        records.append(
            {
                **body.get_values("base_values", "card_number"),
                "id": record_id,
                "worker_id": worker.id,
                "org_id": worker.org_id,
                "encrypted_card_number": encrypt_card_number(transaction.runtime.settings, body.card_number),
            }
        )
        fields = list(body.get_changes())
        audit_events.append(
            build_audit_values(staff, "residence_updated", record_id, worker.id, fields=fields)
        )
        if body.card_expiry_date:
            deadlines.append(
                build_deadline_values(
                    DeadlineKind.RESIDENCE_RENEWAL, worker, worker.id, body.card_expiry_date
                )
            )
    await insert_rows(transaction, ResidenceRecord, records)
    await insert_rows(transaction, AuditEvent, audit_events)
    await insert_rows(transaction, Deadline, deadlines)


async def update_residence_record(
    transaction: Transaction, staff: User, worker_id: UUID, body: ResidenceRecordUpdate
) -> ResidenceRecord:
    worker = await lock_record(transaction, select_visible_workers(staff), worker_id)
    record = await get_residence_record(transaction, worker)
    check_edit_conflict(record, body)
    changed_fields = apply_residence_changes(transaction.runtime.settings, record, body)
    if not changed_fields:
        return record
    transaction.add(record)
    publish_case_change(
        transaction, staff, record, "residence_updated", ["residence", "readiness"], fields=changed_fields
    )
    if worker.employment_status != EmploymentStatus.DEPARTED:
        await sync_deadline(
            transaction, staff, DeadlineKind.RESIDENCE_RENEWAL, worker, worker.id, record.card_expiry_date
        )
    return record
