import pytest

from tests.support.chat import open_case_thread, open_direct_thread


@pytest.fixture
async def thread_id(worker, staff):
    """The direct thread of `worker` and `staff`."""
    return await open_direct_thread(worker, staff)


@pytest.fixture
async def case_thread_id(worker):
    return await open_case_thread(worker)


@pytest.fixture
async def buddy_thread_id(worker, supporter, pair_id):
    return await open_direct_thread(worker, supporter)
