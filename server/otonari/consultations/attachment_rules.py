from otonari.attachments.rules import AttachmentRule
from otonari.consultations.queries import select_participant_ids, select_visible_consultations

ATTACHMENT_RULES = [
    AttachmentRule(
        parent_type="consultation",
        select_readable=select_visible_consultations,
        select_writable=select_visible_consultations,
        get_audience=select_participant_ids,
    )
]
