from otonari.attachments.rules import AttachmentRule
from otonari.cases.queries import select_case_member_ids
from otonari.workers.queries import select_visible_workers

ATTACHMENT_RULES = [
    # A document belongs to the case as a whole, so its parent is the worker.
    AttachmentRule(
        parent_type="document",
        select_readable=select_visible_workers,
        select_writable=select_visible_workers,
        get_audience=lambda worker: select_case_member_ids(worker.org_id, worker.id),
        get_worker_id=lambda worker: worker.id,
        max_count=500,
        allows_staff_only=True,
    )
]
