from uuid import uuid4

from otonari.interviews.items import ITEMS
from tests.support.dates import format_relative_date


def build_answers(*problem_items):
    answers = {item: {"hasProblem": False, "details": ""} for item in ITEMS}
    return answers | {item: {"hasProblem": True, "details": f"About {item}"} for item in problem_items}


def build_interview_body(*problem_items, **fields):
    return {
        "id": str(uuid4()),
        "heldOn": format_relative_date(-1),
        "format": "in_person",
        "recordingLocation": "",
        "language": "ja",
        "interpreterName": "",
        "answers": build_answers(*problem_items),
    } | fields
