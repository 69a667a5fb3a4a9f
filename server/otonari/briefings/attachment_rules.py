from otonari.attachments.rules import build_case_rule, restrict_to_staff
from otonari.briefings.queries import (
    ATTACHMENT_PARENT_TYPE,
    select_unsigned_briefings,
    select_visible_briefings,
)

ATTACHMENT_RULES = [
    build_case_rule(
        ATTACHMENT_PARENT_TYPE,
        select_visible_briefings,
        select_writable=restrict_to_staff(select_unsigned_briefings),
    )
]
