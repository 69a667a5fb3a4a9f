"""The 18 items of reference forms 5-5 and 5-6, in form order."""

from enum import StrEnum


class InterviewItem(StrEnum):
    JOB_DUTIES = "job_duties"
    OTHER_EMPLOYER = "other_employer"
    WORKPLACE_SAFETY = "workplace_safety"
    PAY = "pay"
    WORKING_HOURS = "working_hours"
    LEAVE = "leave"
    HOUSING = "housing"
    LIVING_CHARGES = "living_charges"
    SUPPORT = "support"
    VIOLENCE = "violence"
    DEPOSIT = "deposit"
    PROPERTY_CONTROL = "property_control"
    PASSPORT = "passport"
    PRIVATE_LIFE = "private_life"
    DAILY_LIFE = "daily_life"
    HEALTH = "health"
    UNAUTHORISED_WORKERS = "unauthorised_workers"
    OTHER = "other"


ITEMS = list(InterviewItem)
ITEM_NUMBERS = {item: number for number, item in enumerate(ITEMS, start=1)}
ITEMS_BY_GROUP = {
    "work": ITEMS[0:3],
    "treatment": ITEMS[3:9],
    "protection": ITEMS[9:14],
    "life": ITEMS[14:16],
    "other": ITEMS[16:18],
}
# A problem in one of these sets the meeting's issues_found.
COMPLIANCE_ITEMS = (*ITEMS[:14], InterviewItem.UNAUTHORISED_WORKERS)
