import pytest

from otonari.briefings.models import TOPICS_BY_KIND
from otonari.core.i18n import load_catalog
from tests.support.briefings import SITTING, create_briefing, prepare_briefing_body
from tests.support.clients import get_invalid_fields, get_rejection
from tests.support.dates import format_relative_date
from tests.support.notifications import list_notifications


def test_catalog_has_the_topics_in_form_order():
    keys = [key for key in load_catalog("en") if key.startswith("briefingTopics.")]

    assert keys == [
        f"briefingTopics.{kind}.{topic}" for kind, topics in TOPICS_BY_KIND.items() for topic in topics
    ]


async def test_guidance_task_gets_a_guidance_briefing(factory, staff):
    worker = await factory.create_worker(staff, arrivalDate=format_relative_date(60))

    briefing = await create_briefing(staff, worker.id, category="guidance", topics=["no_deposit"])

    assert briefing["kind"] == "guidance"


async def test_adjacent_sittings_are_stored_earliest_first(staff, worker):
    later_sitting = SITTING | {"start": "12:00", "end": "17:00"}

    briefing = await create_briefing(staff, worker.id, sittings=[later_sitting, SITTING])

    assert briefing["sittings"] == [SITTING, later_sitting]


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"category": "procedures"}, "taskId"),
        ({"topics": []}, "topics"),
        ({"topics": ["no_deposit"]}, "topics"),
        ({"topics": ["filings", "filings"]}, "topics"),
        ({"sittings": []}, "sittings"),
        ({"sittings": [SITTING | {"end": "09:00"}]}, "sittings"),
        ({"sittings": [SITTING | {"end": "24:00"}]}, "sittings.0.end"),
        ({"sittings": [SITTING, SITTING | {"start": "11:00"}]}, "sittings"),
        ({"sittings": [SITTING | {"date": format_relative_date(2)}]}, "sittings"),
    ],
)
async def test_invalid_briefing_is_rejected(staff, worker, fields, expected_field):
    body = await prepare_briefing_body(staff, worker.id, **fields)

    assert get_invalid_fields(await staff.post("/briefings", body)) == [expected_field]


async def test_explainer_must_be_staff_of_the_organisation(staff, worker):
    body = await prepare_briefing_body(staff, worker.id, explainerId=worker.id)

    assert get_invalid_fields(await staff.post("/briefings", body)) == ["explainerId"]


async def test_task_has_at_most_one_briefing(staff, worker):
    body = await prepare_briefing_body(staff, worker.id)
    await staff.post_json("/briefings", body)

    assert get_rejection(await staff.post("/briefings", body)) == (409, "duplicate_record")


async def test_unsigned_briefing_accepts_another_sitting(staff, worker):
    briefing = await create_briefing(staff, worker.id)
    sittings = [SITTING, SITTING | {"date": format_relative_date(-1)}]

    updated = await staff.patch_json(
        f"/briefings/{briefing['id']}", {"sittings": sittings, "baseValues": {"sittings": [SITTING]}}
    )

    assert updated["sittings"] == sittings


async def test_new_briefing_notifies_the_worker(staff, worker):
    briefing = await create_briefing(staff, worker.id)

    [notification] = await list_notifications(worker, "briefing_created")

    assert notification["params"] == {"taskId": briefing["taskId"]}
