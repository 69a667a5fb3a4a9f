from otonari.attachments.models import FileKind
from otonari.attachments.rules import build_case_rule
from otonari.tasks.queries import select_visible_tasks

ATTACHMENT_RULES = [build_case_rule("task", select_visible_tasks, kinds=tuple(FileKind))]
