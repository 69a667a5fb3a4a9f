import pytest

from tests.support.job_change import create_job_change_case


@pytest.fixture
async def case_path(staff, worker):
    return f"/job-change-cases/{(await create_job_change_case(staff, worker.id))['id']}"
