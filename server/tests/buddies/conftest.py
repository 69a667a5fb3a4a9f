import pytest

from tests.support.buddies import pair_users, request_accompaniment


@pytest.fixture
async def pair_path(factory, worker, supporter):
    """The active pair of `worker` and `supporter`."""
    return f"/buddy-pairs/{await pair_users(factory, worker, supporter)}"


@pytest.fixture
async def request_path(pair_path, worker):
    """A pending request from `worker` to `supporter`."""
    return await request_accompaniment(worker)


@pytest.fixture
async def other_supporter(factory):
    return await factory.create_user("supporter")
