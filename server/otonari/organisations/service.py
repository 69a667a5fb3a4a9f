from uuid import UUID

from otonari.audit.service import record_audit_event
from otonari.core.lookup import lock_record
from otonari.core.runtime import Transaction
from otonari.core.updates import apply_changes, check_edit_conflict
from otonari.organisations.models import Organisation
from otonari.organisations.queries import select_visible_organisations
from otonari.organisations.schemas import OrganisationCreate, OrganisationUpdate
from otonari.users.models import User
from otonari.users.service import check_active_staff


async def create_organisation(
    transaction: Transaction, admin: User, body: OrganisationCreate
) -> Organisation:
    organisation = Organisation(**body.get_values())
    transaction.add(organisation)
    await transaction.flush()
    record_audit_event(transaction, admin, "organisation_created", organisation.id)
    return organisation


async def update_organisation(
    transaction: Transaction, admin: User, org_id: UUID, body: OrganisationUpdate
) -> None:
    organisation = await lock_record(transaction, select_visible_organisations(admin), org_id)
    check_edit_conflict(organisation, body)
    if body.support_lead_id:
        await check_active_staff(transaction, org_id, body.support_lead_id, field="support_lead_id")
    changed_fields = apply_changes(organisation, body.get_changes())
    record_audit_event(transaction, admin, "organisation_updated", org_id, fields=changed_fields)
