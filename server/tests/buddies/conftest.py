import pytest

from tests.support.buddies import request_accompaniment


@pytest.fixture
def pair_path(pair_id):
    return f"/buddy-pairs/{pair_id}"


@pytest.fixture
async def request_path(pair_path, worker):
    """A pending request from `worker` to `supporter`."""
    return await request_accompaniment(worker)


@pytest.fixture
async def other_supporter(factory):
    return await factory.create_user("supporter")
