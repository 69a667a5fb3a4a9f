from uuid import UUID

from otonari.audit.service import record_audit_event
from otonari.core.lookup import lock_record
from otonari.core.runtime import Transaction
from otonari.core.updates import apply_changes, check_edit_conflict
from otonari.deadlines.service import open_plan_change_deadline
from otonari.organisations.models import Organisation
from otonari.organisations.queries import select_visible_organisations
from otonari.organisations.schemas import OrganisationCreate, OrganisationUpdate
from otonari.realtime.service import emit_resource_changed
from otonari.users.models import User
from otonari.users.queries import select_active_staff_ids, select_admin_ids
from otonari.users.service import check_active_staff
from otonari.workers.assignments import RESTRICTED_RESOURCES, transfer_cases


def publish_organisation_change(
    transaction: Transaction, admin: User, organisation: Organisation, action: str, **details: object
) -> None:
    record_audit_event(transaction, admin, action, organisation.id, None, **details)
    emit_resource_changed(transaction, select_admin_ids(), "organisations", "compliance")
    staff_ids = select_active_staff_ids(organisation.id)
    emit_resource_changed(transaction, staff_ids, "me", "organisations", *RESTRICTED_RESOURCES)


async def set_support_lead(
    transaction: Transaction, admin: User | None, organisation: Organisation, staff_id: UUID
) -> None:
    """The new lead also takes the cases that have no assigned staff member."""
    await check_active_staff(transaction, organisation.id, staff_id, field="support_lead_id")
    if organisation.support_lead_id not in (None, staff_id):
        await open_plan_change_deadline(transaction, admin, organisation)
    organisation.support_lead_id = staff_id
    await transfer_cases(transaction, admin, organisation.id, from_staff_id=None, to_staff_id=staff_id)


async def create_organisation(
    transaction: Transaction, admin: User, body: OrganisationCreate
) -> Organisation:
    organisation = Organisation(**body.get_values())
    transaction.add(organisation)
    await transaction.flush()
    publish_organisation_change(transaction, admin, organisation, "organisation_created")
    return organisation


async def update_organisation(
    transaction: Transaction, admin: User, org_id: UUID, body: OrganisationUpdate
) -> None:
    organisation = await lock_record(transaction, select_visible_organisations(admin), org_id)
    check_edit_conflict(organisation, body)
    if body.support_lead_id:
        await set_support_lead(transaction, admin, organisation, body.support_lead_id)
    apply_changes(organisation, body.get_changes("support_lead_id"))
    publish_organisation_change(
        transaction, admin, organisation, "organisation_updated", fields=list(body.get_changes())
    )
