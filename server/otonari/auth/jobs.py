from sqlalchemy import delete

from otonari.auth.models import AuthSession, EmailCode
from otonari.auth.sessions import revoke_sessions
from otonari.core.clock import get_now
from otonari.core.runtime import Transaction
from otonari.scheduler.service import DAILY, ScheduledJob


async def delete_expired_credentials(transaction: Transaction) -> None:
    """Delete expired sessions and email codes. An expired invite stays, because staff see and renew it."""
    await revoke_sessions(transaction, AuthSession.expires_at <= get_now())
    await transaction.execute(delete(EmailCode).where(EmailCode.expires_at <= get_now()))


JOBS = [ScheduledJob(delete_expired_credentials, DAILY)]
