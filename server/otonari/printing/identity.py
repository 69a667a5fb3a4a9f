from collections.abc import Collection
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from otonari.core.errors import NotFoundError
from otonari.core.runtime import Transaction
from otonari.organisations.models import Organisation
from otonari.residence.card_numbers import decrypt_card_number
from otonari.residence.models import ResidenceRecord, Sex
from otonari.settings import Settings
from otonari.users.models import User
from otonari.workers.models import Worker
from otonari.workers.queries import select_visible_workers


@dataclass(frozen=True)
class WorkerIdentity:
    """How a statutory document identifies a worker."""

    worker: Worker
    name: str
    birth_date: date | None = None
    sex: Sex | None = None
    card_number: str | None = None
    card_expiry_date: date | None = None


def build_identity(settings: Settings, worker: Worker, record: ResidenceRecord | None) -> WorkerIdentity:
    if record is None:
        return WorkerIdentity(worker, worker.user.display_name)
    return WorkerIdentity(
        worker,
        name=record.card_name or worker.user.display_name,
        birth_date=record.birth_date,
        sex=record.sex,
        card_number=decrypt_card_number(settings, record.encrypted_card_number),
        card_expiry_date=record.card_expiry_date,
    )


async def load_identities(
    transaction: Transaction, staff: User, worker_ids: Collection[UUID]
) -> dict[UUID, WorkerIdentity]:
    """The residence record of a deleted account is included only if `staff` is the support lead."""
    rows = await transaction.execute(
        select_visible_workers(staff)
        .add_columns(ResidenceRecord, Organisation.support_lead_id)
        .join(Organisation, Organisation.id == Worker.org_id)
        .outerjoin(ResidenceRecord, ResidenceRecord.worker_id == Worker.id)
        .where(Worker.id.in_(worker_ids))
    )
    identities = {}
    for worker, record, support_lead_id in rows:
        is_restricted = worker.user.deleted_at is not None and staff.id != support_lead_id
        identities[worker.id] = build_identity(
            transaction.runtime.settings, worker, None if is_restricted else record
        )
    return identities


async def load_identity(transaction: Transaction, staff: User, worker_id: UUID) -> WorkerIdentity:
    identities = await load_identities(transaction, staff, [worker_id])
    if worker_id not in identities:
        raise NotFoundError("not_found")
    return identities[worker_id]
