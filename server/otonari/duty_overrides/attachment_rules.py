from otonari.attachments.rules import build_case_rule
from otonari.duty_overrides.queries import select_visible_duty_overrides

ATTACHMENT_RULES = [build_case_rule("duty_override", select_visible_duty_overrides)]
