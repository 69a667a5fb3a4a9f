from datetime import timedelta
from uuid import UUID

import pytest
from sqlalchemy import func, select, update

from otonari.auth.jobs import delete_expired_credentials
from otonari.auth.models import AuthSession, EmailCode
from otonari.core.clock import get_now
from otonari.core.runtime import open_transaction
from tests.support.jobs import run_job_to_completion


@pytest.mark.parametrize("model", [AuthSession, EmailCode])
@pytest.mark.parametrize(("remaining_minutes", "expected_count"), [(-1, 0), (5, 1)])
async def test_job_deletes_only_expired_rows(
    runtime, anonymous, staff, model, remaining_minutes, expected_count
):
    await anonymous.post_json("/auth/email-code", {"email": staff.user["email"]})
    belongs_to_staff = model.user_id == UUID(staff.id)
    expires_at = get_now() + timedelta(minutes=remaining_minutes)
    async with open_transaction(runtime) as transaction:
        await transaction.execute(update(model).where(belongs_to_staff).values(expires_at=expires_at))

    await run_job_to_completion(runtime, delete_expired_credentials)

    async with open_transaction(runtime) as transaction:
        assert await transaction.scalar(select(func.count()).where(belongs_to_staff)) == expected_count
