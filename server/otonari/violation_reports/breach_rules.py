from otonari.core.errors import InvalidValueError
from otonari.core.validation import check_not_in_future
from otonari.violation_reports.models import BreachActionStatus, ViolationReport

# The fields that each action requires once it is done.
DONE_FIELDS_BY_ACTION = {
    "referral": ["referral_agency"],
    "employer_notice": ["employer_notice_recipient", "employer_notice_date"],
    "isa_direction": [],
}


def list_required_fields(report: ViolationReport) -> list[str]:
    fields = ["breach_date", "summary"]
    for action, done_fields in DONE_FIELDS_BY_ACTION.items():
        status = getattr(report, f"{action}_status")
        if status:
            fields += done_fields if status == BreachActionStatus.DONE else [f"{action}_reason"]
    return fields


def check_breach_fields(report: ViolationReport) -> None:
    if not report.is_breach:
        return
    for field in list_required_fields(report):
        if not getattr(report, field):
            raise InvalidValueError("value_required", field=field)
    for field in ("breach_date", "employer_notice_date"):
        day = getattr(report, field)
        check_not_in_future(day, field=field)
