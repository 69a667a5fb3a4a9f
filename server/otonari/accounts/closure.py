"""Deactivation, which is reversible, and account deletion, which is not."""

from sqlalchemy import delete, select

from otonari.audit.service import record_audit_event
from otonari.auth.models import AuthSession, EmailCode, Invite
from otonari.auth.sessions import revoke_sessions
from otonari.core.clock import get_now
from otonari.core.errors import ConflictError
from otonari.core.lookup import lock_record
from otonari.core.runtime import Transaction
from otonari.deadlines.service import open_plan_change_deadline
from otonari.idempotency.models import IdempotencyKey
from otonari.organisations.models import Organisation
from otonari.users.hooks import run_account_hooks
from otonari.users.models import Role, User
from otonari.users.service import emit_user_changed, lock_active_user
from otonari.workers.assignments import transfer_cases


async def check_not_last_admin(transaction: Transaction, user: User) -> None:
    """Require another admin who can sign in by email. The row locks serialise concurrent checks."""
    if user.role != Role.ADMIN:
        return
    admin_ids = await transaction.scalars(
        select(User.id)
        .where(User.role == Role.ADMIN, User.is_active, User.email.is_not(None))
        .where(User.first_signed_in_at.is_not(None))
        .order_by(User.id)
        .with_for_update(key_share=True)
    )
    if not set(admin_ids) - {user.id}:
        raise ConflictError("last_admin")


async def transfer_cases_to_lead(transaction: Transaction, actor: User, staff: User) -> None:
    assert staff.org_id is not None
    organisation = await lock_record(transaction, select(Organisation), staff.org_id)
    if organisation.support_lead_id == staff.id:
        organisation.support_lead_id = None
        await open_plan_change_deadline(transaction, actor, organisation)
    await transfer_cases(
        transaction, actor, organisation.id, from_staff_id=staff.id, to_staff_id=organisation.support_lead_id
    )


async def close_account(transaction: Transaction, actor: User, user: User, *, is_deletion: bool) -> None:
    await check_not_last_admin(transaction, user)
    await lock_active_user(transaction, user)
    user.is_active = False
    user.deleted_at = get_now() if is_deletion else None
    await revoke_sessions(transaction, AuthSession.user_id == user.id)
    await transaction.execute(delete(Invite).where(Invite.user_id == user.id))
    await transaction.execute(delete(EmailCode).where(EmailCode.user_id == user.id))
    if user.role == Role.STAFF:
        await transfer_cases_to_lead(transaction, actor, user)
    await run_account_hooks("release_user", transaction, actor, user)
    emit_user_changed(transaction, user)


async def deactivate_user(transaction: Transaction, admin: User, user: User) -> None:
    await close_account(transaction, admin, user, is_deletion=False)
    record_audit_event(transaction, admin, "user_deactivated", user.id)


def reactivate_user(transaction: Transaction, admin: User, user: User) -> None:
    user.is_active = True
    record_audit_event(transaction, admin, "user_reactivated", user.id)
    emit_user_changed(transaction, user)


async def delete_account(transaction: Transaction, actor: User, user: User) -> None:
    await close_account(transaction, actor, user, is_deletion=True)
    await run_account_hooks("erase_user_data", transaction, user)
    await transaction.execute(delete(IdempotencyKey).where(IdempotencyKey.user_id == user.id))
    user.display_name = ""
    user.email = None
    user.unconfirmed_email = None
    user.phone = None
    record_audit_event(transaction, actor, "account_deleted", user.id, user.worker_id)


async def revoke_invite(transaction: Transaction, admin: User, invite: Invite) -> None:
    """An account that was never used is deleted too, because its email address could still sign in."""
    user = await transaction.get_one(User, invite.user_id)
    record_audit_event(transaction, admin, "invite_revoked", user.id)
    if user.first_signed_in_at:
        await transaction.delete(invite)
        emit_user_changed(transaction, user)
    else:
        await delete_account(transaction, admin, user)
