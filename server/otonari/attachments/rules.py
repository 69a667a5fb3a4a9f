"""A domain accepts attachments by listing ATTACHMENT_RULES in its own attachment_rules.py."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Select, false

from otonari.attachments.models import FileKind
from otonari.cases.models import CaseRecord
from otonari.cases.queries import select_case_member_ids
from otonari.core.discovery import import_modules
from otonari.core.errors import InvalidValueError
from otonari.core.runtime import Transaction
from otonari.users.models import Role, User
from otonari.users.queries import UserIds

ParentSelector = Callable[[User], Select[Any]]


@dataclass(frozen=True, kw_only=True)
class AttachmentRule:
    parent_type: str
    # The parent records whose attachments a user may read.
    select_readable: ParentSelector
    # Those to which they may add. There, staff may delete any attachment, and other roles their own.
    select_writable: ParentSelector
    # The users whose apps refetch after a change to the given parent's attachments.
    get_audience: Callable[[Any], UserIds]
    # The case on whose timeline a change is audited. None for a private parent.
    get_worker_id: Callable[[Any], UUID] | None = None
    kinds: tuple[FileKind, ...] = (FileKind.IMAGE, FileKind.DOCUMENT)
    max_count: int = 20
    # Whether an upload deletes the parent's earlier attachments.
    replaces_previous: bool = False
    allows_staff_only: bool = False
    # Whether the files are deleted with their uploader's account. Support records are not.
    is_personal: bool = False
    # Called with (transaction, actor, parent) after an upload or a deletion has been flushed.
    handle_change: Callable[[Transaction, User, Any], Awaitable[None]] | None = None


def restrict_to_staff(select_parents: ParentSelector) -> ParentSelector:
    return lambda user: (
        select_parents(user) if user.role == Role.STAFF else select_parents(user).where(false())
    )


def select_case_audience(record: CaseRecord) -> UserIds:
    return select_case_member_ids(record.org_id, record.worker_id)


def build_case_rule(parent_type: str, select_visible: ParentSelector, **overrides: Any) -> AttachmentRule:
    """The rule of a CaseRecord: whoever sees the record reads its attachments, and staff change them."""
    defaults: dict[str, Any] = {
        "select_writable": restrict_to_staff(select_visible),
        "get_audience": select_case_audience,
        "get_worker_id": lambda record: record.worker_id,
    }
    return AttachmentRule(parent_type=parent_type, select_readable=select_visible, **(defaults | overrides))


@cache
def load_attachment_rules() -> dict[str, AttachmentRule]:
    modules = import_modules("otonari/*/attachment_rules.py")
    return {rule.parent_type: rule for module in modules for rule in module.ATTACHMENT_RULES}


def get_attachment_rule(parent_type: str) -> AttachmentRule:
    if parent_type not in load_attachment_rules():
        raise InvalidValueError("bad_request", field="parent_type")
    return load_attachment_rules()[parent_type]
