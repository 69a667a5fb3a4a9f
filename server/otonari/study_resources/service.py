from uuid import UUID

from otonari.audit.service import record_audit_event
from otonari.core.errors import InvalidValueError
from otonari.core.lookup import lock_record
from otonari.core.runtime import Transaction
from otonari.core.updates import apply_changes, check_edit_conflict
from otonari.realtime.service import emit_resource_changed
from otonari.study_resources.models import StudyResource, StudyResourceKind
from otonari.study_resources.queries import select_visible_study_resources
from otonari.study_resources.schemas import StudyResourceCreate, StudyResourceUpdate
from otonari.users.models import User
from otonari.users.queries import select_active_staff_ids


def check_study_resource(resource: StudyResource) -> None:
    if resource.kind == StudyResourceKind.LINK and not resource.url:
        raise InvalidValueError("value_required", field="url")


def publish_resource_change(transaction: Transaction, staff: User, resource_id: UUID, action: str) -> None:
    record_audit_event(transaction, staff, action, resource_id)
    staff_ids = select_active_staff_ids(staff.org_id)
    emit_resource_changed(transaction, staff_ids, "study-resources")


async def create_study_resource(transaction: Transaction, staff: User, body: StudyResourceCreate) -> None:
    resource = StudyResource(**body.get_values(), org_id=staff.org_id)
    check_study_resource(resource)
    transaction.add(resource)
    publish_resource_change(transaction, staff, resource.id, "study_resource_created")


async def update_study_resource(
    transaction: Transaction, staff: User, resource_id: UUID, body: StudyResourceUpdate
) -> None:
    resource = await lock_record(transaction, select_visible_study_resources(staff), resource_id)
    check_edit_conflict(resource, body)
    apply_changes(resource, body.get_changes())
    check_study_resource(resource)
    publish_resource_change(transaction, staff, resource.id, "study_resource_updated")


async def delete_study_resource(transaction: Transaction, staff: User, resource_id: UUID) -> None:
    resource = await lock_record(transaction, select_visible_study_resources(staff), resource_id)
    await transaction.delete(resource)
    publish_resource_change(transaction, staff, resource.id, "study_resource_deleted")
