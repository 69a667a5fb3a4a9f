from uuid import UUID

from otonari.cases.service import publish_case_change
from otonari.core.lookup import lock_record
from otonari.core.runtime import Transaction
from otonari.core.updates import apply_changes, check_edit_conflict
from otonari.deadlines.models import DeadlineKind
from otonari.deadlines.service import sync_deadline
from otonari.housing.models import HousingRecord
from otonari.housing.schemas import HousingResponse, HousingUpdate
from otonari.housing.standards import list_housing_warnings
from otonari.users.models import User
from otonari.workers.models import Worker
from otonari.workers.queries import select_visible_workers


async def load_housing(transaction: Transaction, worker: Worker) -> HousingRecord:
    """Return the stored record, or an unsaved blank one."""
    return await transaction.get(HousingRecord, worker.id) or HousingRecord(
        id=worker.id,
        worker_id=worker.id,
        org_id=worker.org_id,
        address="",
        bank_done=False,
        phone_done=False,
        utilities_done=False,
        is_former_intern_housing=False,
    )


def build_housing_response(housing: HousingRecord) -> HousingResponse:
    response = HousingResponse.model_validate(housing)
    response.warnings = list_housing_warnings(housing)
    return response


async def update_housing(transaction: Transaction, staff: User, worker_id: UUID, body: HousingUpdate) -> None:
    # The worker's row lock also covers a housing row that does not exist yet.
    worker = await lock_record(transaction, select_visible_workers(staff), worker_id)
    housing = await load_housing(transaction, worker)
    check_edit_conflict(housing, body)
    changed_fields = apply_changes(housing, body.get_changes())
    if not changed_fields:
        return
    transaction.add(housing)
    if "moved_in_on" in changed_fields:
        await sync_deadline(
            transaction, staff, DeadlineKind.ADDRESS_REGISTRATION, worker, worker.id, housing.moved_in_on
        )
    publish_case_change(transaction, staff, housing, "housing_updated", ["housing"], fields=changed_fields)
