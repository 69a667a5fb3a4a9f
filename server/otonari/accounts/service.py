from otonari.accounts.closure import check_not_last_admin
from otonari.accounts.queries import select_visible_sessions
from otonari.accounts.schemas import AccountExportResponse, AccountUpdate, EmailChange, SessionResponse
from otonari.audit.service import record_audit_event
from otonari.auth.rate_limits import CODE_REQUESTS_PER_EMAIL, EMAIL_CHANGES_PER_USER, consume_rate_limit
from otonari.auth.service import redeem_email_code, send_email_code
from otonari.core.clock import get_now
from otonari.core.errors import InvalidValueError
from otonari.core.runtime import Transaction
from otonari.core.updates import apply_changes, check_edit_conflict
from otonari.users.hooks import export_records, run_account_hooks
from otonari.users.models import User
from otonari.users.schemas import UserResponse
from otonari.users.service import check_email_available, emit_user_changed, lock_active_user


async def update_account(transaction: Transaction, user: User, body: AccountUpdate) -> None:
    changes = body.get_changes()
    if "email" in changes:
        await check_not_last_admin(transaction, user)
        changes["unconfirmed_email"] = None
    await lock_active_user(transaction, user)
    check_edit_conflict(user, body)
    if changed_fields := apply_changes(user, changes):
        record_audit_event(transaction, user, "account_updated", user.id, fields=changed_fields)
        emit_user_changed(transaction, user)


async def request_email_change(transaction: Transaction, user: User, email: str) -> None:
    """Mail a code even if `email` is in use, so that the response does not reveal who has an account."""
    await consume_rate_limit(transaction.runtime, EMAIL_CHANGES_PER_USER, str(user.id))
    await consume_rate_limit(transaction.runtime, CODE_REQUESTS_PER_EMAIL, email)
    await send_email_code(transaction, user, email)


async def change_email(transaction: Transaction, user: User, body: EmailChange) -> None:
    if await redeem_email_code(transaction, body.email, body.code) != user.id:
        raise InvalidValueError("invalid_email_code", field="code")
    await lock_active_user(transaction, user)
    if body.email != user.email:
        await check_email_available(transaction, body.email)
        user.email = body.email
        user.unconfirmed_email = None
        record_audit_event(transaction, user, "account_updated", user.id, fields=["email"])
        emit_user_changed(transaction, user)


async def export_account(transaction: Transaction, user: User) -> AccountExportResponse:
    records = {"devices": await export_records(transaction, select_visible_sessions(user), SessionResponse)}
    for sections in await run_account_hooks("export_user_data", transaction, user):
        records.update(sections)
    return AccountExportResponse(
        exported_at=get_now(), account=UserResponse.model_validate(user), records=records
    )
