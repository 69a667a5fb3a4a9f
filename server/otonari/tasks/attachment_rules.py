from otonari.attachments.models import FileKind
from otonari.attachments.rules import build_case_rule
from otonari.tasks.queries import select_task_reader_ids, select_visible_tasks

ATTACHMENT_RULES = [
    build_case_rule("task", select_visible_tasks, get_audience=select_task_reader_ids, kinds=tuple(FileKind))
]
