import pytest

from tests.support.clients import get_invalid_fields

LINK_BODY = {"kind": "link", "title": "A textbook", "url": "https://example.com/study"}


@pytest.fixture
async def link_path(staff):
    return f"/study-resources/{(await staff.post_json('/study-resources', LINK_BODY))['id']}"


async def test_worker_pages_through_classes_and_then_links(staff, worker, link_path):
    await staff.post_json("/study-resources", {"kind": "class", "title": "Saturday class"})

    first_page = await worker.get_json("/study-resources", limit=1)
    other_items = await worker.get_items("/study-resources", cursor=first_page["nextCursor"])

    assert [item["kind"] for item in first_page["items"] + other_items] == ["class", "link"]


@pytest.mark.parametrize("url", [None, "example.com", "javascript:alert(1)", "tel:110", "https://"])
async def test_link_requires_a_web_address(staff, url):
    response = await staff.post("/study-resources", LINK_BODY | {"url": url})

    assert get_invalid_fields(response) == ["url"]


async def test_update_cannot_remove_the_url_of_a_link(staff, link_path):
    response = await staff.patch(link_path, {"url": None})

    assert get_invalid_fields(response) == ["url"]


async def test_update_changes_the_url(staff, link_path):
    resource = await staff.patch_json(link_path, {"url": "https://example.com/new"})

    assert resource["url"] == "https://example.com/new"


async def test_deleted_resource_is_not_listed(staff, worker, link_path):
    await staff.delete(link_path)

    assert await worker.get_items("/study-resources") == []
