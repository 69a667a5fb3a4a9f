import pytest

from tests.support.lessons import create_open_lesson
from tests.support.records import create_task


@pytest.fixture
async def lesson(staff, worker):
    """A lesson that starts in 5 minutes and lasts 45. `staff` teaches it and `worker` is enrolled."""
    return await create_open_lesson(staff, worker)


@pytest.fixture
async def task(staff, worker):
    return await create_task(staff, worker.id, category="orientation", guidanceFormat="video")
