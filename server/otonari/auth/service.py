from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from otonari.auth.codes import generate_email_code, hash_email_code, hash_invite_code
from otonari.auth.models import EmailCode, Invite
from otonari.auth.rate_limits import (
    CODE_GUESSES_PER_EMAIL,
    CODE_REQUESTS_PER_EMAIL,
    consume_rate_limit,
    reset_rate_limit,
)
from otonari.auth.schemas import EmailSignInRequest, InviteSignInRequest, SignInResponse
from otonari.auth.sessions import start_session
from otonari.core.clock import get_now
from otonari.core.errors import InvalidValueError
from otonari.core.i18n import translate
from otonari.core.runtime import Transaction
from otonari.users.models import Role, User

EMAIL_CODE_LIFETIME = timedelta(minutes=10)


async def send_email_code(transaction: Transaction, user: User, email: str) -> None:
    """Replace the user's pending code with a new one, mailed to `email`."""
    code = generate_email_code()
    values = {
        "code_hash": hash_email_code(transaction.runtime.settings, email, code),
        "expires_at": get_now() + EMAIL_CODE_LIFETIME,
    }
    await transaction.execute(
        insert(EmailCode)
        .values(user_id=user.id, **values)
        .on_conflict_do_update(index_elements=["user_id"], set_=values)
    )
    subject, body = translate("emails.code.subject"), translate("emails.code.body", code=code)
    transaction.register_after_commit(partial(transaction.runtime.gateways.mail.send, email, subject, body))


async def redeem_email_code(transaction: Transaction, email: str, code: str) -> UUID:
    """Consume the code that was mailed to `email` and return the id of the user who requested it."""
    await consume_rate_limit(transaction.runtime, CODE_GUESSES_PER_EMAIL, email)
    code_hash = hash_email_code(transaction.runtime.settings, email, code)
    user_id = await transaction.scalar(
        delete(EmailCode)
        .where(EmailCode.code_hash == code_hash, EmailCode.expires_at > get_now())
        .returning(EmailCode.user_id)
    )
    if user_id is None:
        raise InvalidValueError("invalid_email_code", field="code")
    await reset_rate_limit(transaction, CODE_GUESSES_PER_EMAIL, email)
    await reset_rate_limit(transaction, CODE_REQUESTS_PER_EMAIL, email)
    return user_id


async def request_sign_in_code(transaction: Transaction, email: str) -> None:
    await consume_rate_limit(transaction.runtime, CODE_REQUESTS_PER_EMAIL, email)
    user = await transaction.scalar(select(User).where(User.email == email, User.is_active))
    if user:
        await send_email_code(transaction, user, email)


async def sign_in_with_email(transaction: Transaction, body: EmailSignInRequest) -> SignInResponse:
    user_id = await redeem_email_code(transaction, body.email, body.code)
    user = await transaction.get_one(User, user_id)
    if not user.is_active or user.email != body.email:
        raise InvalidValueError("invalid_email_code", field="code")
    return await start_session(transaction, user, body.device_name)


async def sign_in_with_invite(transaction: Transaction, body: InviteSignInRequest) -> SignInResponse:
    code_hash = hash_invite_code(transaction.runtime.settings, body.code)
    user_id = await transaction.scalar(
        delete(Invite)
        .where(Invite.code_hash == code_hash, Invite.expires_at > get_now())
        .returning(Invite.user_id)
    )
    user = await transaction.scalar(select(User).where(User.id == user_id, User.is_active))
    if user is None:
        raise InvalidValueError("invalid_invite_code", field="code")
    if user.role == Role.WORKER and user.first_signed_in_at is None:
        # Staff entered the address and may control its mailbox, so the worker has to confirm it by code.
        user.unconfirmed_email, user.email = user.email, None
    return await start_session(transaction, user, body.device_name)
