"""Fixed-window rate limits, stored in PostgreSQL so that all server processes share them."""

from dataclasses import dataclass
from datetime import timedelta
from math import ceil

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from otonari.auth.codes import compute_keyed_hash
from otonari.auth.models import RateLimitCounter
from otonari.core.clock import get_now
from otonari.core.errors import RateLimitError
from otonari.core.runtime import Runtime, Transaction, open_transaction


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempts: int
    window: timedelta


CODE_REQUESTS_PER_EMAIL = RateLimit("code_request", 5, timedelta(minutes=15))
CODE_GUESSES_PER_EMAIL = RateLimit("code_guess", 5, timedelta(minutes=30))
EMAIL_CHANGES_PER_USER = RateLimit("email_change", 10, timedelta(hours=1))
# Sized for 100 workers who sign in together behind one dormitory router.
SIGN_IN_REQUESTS_PER_ADDRESS = RateLimit("client_address", 1000, timedelta(minutes=15))


async def consume_rate_limit(runtime: Runtime, limit: RateLimit, subject: str) -> None:
    """Count one attempt in a separate transaction, so that it persists when the request is rejected."""
    now = get_now()
    key_hash = compute_keyed_hash(runtime.settings, limit.name, subject)
    expired_keys = (
        select(RateLimitCounter.key_hash)
        .where(RateLimitCounter.expires_at <= now)
        .with_for_update(skip_locked=True)
    )
    async with open_transaction(runtime) as transaction:
        await transaction.execute(delete(RateLimitCounter).where(RateLimitCounter.key_hash.in_(expired_keys)))
    async with open_transaction(runtime) as transaction:
        result = await transaction.scalars(
            insert(RateLimitCounter)
            .values(key_hash=key_hash, attempt_count=1, expires_at=now + limit.window)
            .on_conflict_do_update(
                index_elements=["key_hash"], set_={"attempt_count": RateLimitCounter.attempt_count + 1}
            )
            .returning(RateLimitCounter)
        )
        counter = result.one()
    if counter.attempt_count > limit.max_attempts:
        raise RateLimitError("rate_limited", minutes=ceil((counter.expires_at - now) / timedelta(minutes=1)))


async def reset_rate_limit(transaction: Transaction, limit: RateLimit, subject: str) -> None:
    key_hash = compute_keyed_hash(transaction.runtime.settings, limit.name, subject)
    await transaction.execute(delete(RateLimitCounter).where(RateLimitCounter.key_hash == key_hash))
