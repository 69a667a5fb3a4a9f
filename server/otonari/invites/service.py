from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import delete, select

from otonari.audit.service import record_audit_event
from otonari.auth.codes import generate_invite_code, hash_invite_code
from otonari.auth.models import AuthSession, Invite
from otonari.auth.sessions import revoke_sessions
from otonari.core.clock import get_now
from otonari.core.errors import ConflictError, InvalidValueError
from otonari.core.i18n import translate
from otonari.core.lookup import lock_record
from otonari.core.runtime import Transaction
from otonari.invites.schemas import InviteCodeResponse, InviteCreate
from otonari.organisations.models import Organisation
from otonari.organisations.service import set_support_lead
from otonari.supporters.models import SupporterProfile
from otonari.users.hooks import run_account_hooks
from otonari.users.models import Role, User
from otonari.users.service import check_email_available, emit_user_changed, lock_active_user
from otonari.workers.queries import select_visible_workers

INVITE_LIFETIME = timedelta(days=30)


def add_invite(transaction: Transaction, actor: User | None, user: User) -> InviteCodeResponse:
    """The caller has deleted the user's earlier invite."""
    code = generate_invite_code()
    expires_at = get_now() + INVITE_LIFETIME
    code_hash = hash_invite_code(transaction.runtime.settings, code)
    transaction.add(Invite(user_id=user.id, code_hash=code_hash, expires_at=expires_at))
    record_audit_event(transaction, actor, "invite_issued", user.id, user.worker_id)
    return InviteCodeResponse(user_id=user.id, invite_code=code, expires_at=expires_at)


async def issue_invite(transaction: Transaction, actor: User | None, user: User) -> InviteCodeResponse:
    """Replace the user's invite code. For a user who has signed in before, this resets their access."""
    await transaction.execute(delete(Invite).where(Invite.user_id == user.id))
    # The reload makes a concurrent first sign-in visible. Without it, the new code would skip the reset.
    await lock_active_user(transaction, user)
    if user.first_signed_in_at:
        if user.email:
            raise ConflictError("recover_by_email")
        user.access_reset_at = get_now()
        await revoke_sessions(transaction, AuthSession.user_id == user.id)
        record_audit_event(transaction, actor, "access_reset", user.id, user.worker_id)
        await run_account_hooks("handle_access_reset", transaction, actor, user)

    return add_invite(transaction, actor, user)


async def send_invite(transaction: Transaction, admin: User | None, user: User) -> InviteCodeResponse:
    """Issue an invite, and mail it if the user has an address."""
    invite = await issue_invite(transaction, admin, user)
    if user.email:
        subject = translate("emails.invite.subject", user.language)
        body = translate("emails.invite.body", user.language, code=invite.invite_code)
        transaction.register_after_commit(
            partial(transaction.runtime.gateways.mail.send, user.email, subject, body)
        )
    emit_user_changed(transaction, user)
    return invite


async def create_invited_user(
    transaction: Transaction, admin: User | None, body: InviteCreate
) -> InviteCodeResponse:
    await check_email_available(transaction, body.email)
    organisation = None
    if body.role == Role.STAFF:
        if body.org_id is None:
            raise InvalidValueError("value_required", field="org_id")
        organisation = await lock_record(transaction, select(Organisation), body.org_id)
    user = User(
        **body.get_values("org_id"),
        org_id=organisation.id if organisation else None,
        approved=body.role != Role.SUPPORTER,
    )
    transaction.add(user)
    if user.role == Role.SUPPORTER:
        transaction.add(SupporterProfile(user=user))
    await transaction.flush()
    if organisation and organisation.support_lead_id is None:
        await set_support_lead(transaction, admin, organisation, user.id)
    return await send_invite(transaction, admin, user)


async def invite_worker(transaction: Transaction, staff: User, worker_id: UUID) -> InviteCodeResponse:
    worker = await lock_record(transaction, select_visible_workers(staff), worker_id)
    return await issue_invite(transaction, staff, worker.user)
