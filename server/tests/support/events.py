from tests.support.dates import format_relative_time


def build_event_body(**fields):
    return {
        "title": "Lantern festival",
        "date": format_relative_time(days=7),
        "place": "Castle",
        "kind": "festival",
    } | fields


async def create_event(author, **fields):
    return await author.post_json("/events", build_event_body(**fields))
