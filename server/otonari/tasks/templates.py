"""Task templates, which are the entries under taskTemplates.<category> in the locale files."""

from otonari.core.i18n import DEFAULT_LANGUAGE, load_catalog, translate
from otonari.tasks.models import SupportTask


def get_template_title_key(task: SupportTask) -> str:
    return f"taskTemplates.{task.category}.{task.template_key}.title"


def has_known_template(task: SupportTask) -> bool:
    return get_template_title_key(task) in load_catalog(DEFAULT_LANGUAGE)


def get_task_title(task: SupportTask, language: str | None = None) -> str:
    return task.title or translate(get_template_title_key(task), language)
