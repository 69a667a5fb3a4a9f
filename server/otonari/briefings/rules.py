from datetime import datetime

from otonari.briefings.models import TOPICS_BY_KIND, Briefing, SignatureMethod
from otonari.briefings.schemas import SignatureCreate
from otonari.core.clock import JAPAN_TIME_ZONE
from otonari.core.errors import ConflictError, InvalidValueError
from otonari.core.validation import check_not_in_future


def parse_sitting_time(sitting: dict[str, str], key: str) -> datetime:
    return datetime.fromisoformat(f"{sitting['date']}T{sitting[key]}").replace(tzinfo=JAPAN_TIME_ZONE)


def check_sittings(sittings: list[dict[str, str]]) -> None:
    """`sittings` are sorted by start. The last may be in progress, because the worker signs at its end."""
    previous_end = None
    for sitting in sittings:
        start, end = parse_sitting_time(sitting, "start"), parse_sitting_time(sitting, "end")
        if end <= start:
            raise InvalidValueError("sitting_ends_before_start", field="sittings")
        if previous_end and start < previous_end:
            raise InvalidValueError("sittings_overlap", field="sittings")
        check_not_in_future(start, field="sittings")
        previous_end = end


def check_briefing_fields(briefing: Briefing) -> None:
    known_topics = set(briefing.topics) & set(TOPICS_BY_KIND[briefing.kind])
    if len(known_topics) != len(briefing.topics):
        raise InvalidValueError("bad_request", field="topics")
    check_sittings(briefing.sittings)


def check_signature(briefing: Briefing, body: SignatureCreate) -> None:
    if set(body.topics) != set(briefing.topics) or body.get_values()["sittings"] != briefing.sittings:
        raise ConflictError("briefing_changed")
    if (body.signature_method == SignatureMethod.ON_SCREEN) != bool(body.signature_path):
        raise InvalidValueError(
            "bad_request" if body.signature_path else "value_required", field="signature_path"
        )
    check_not_in_future(body.signed_on, field="signed_on")
    if body.signed_on < body.sittings[-1].date:
        raise InvalidValueError("signed_before_sitting", field="signed_on")
