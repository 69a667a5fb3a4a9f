from collections.abc import Iterable
from typing import Any

from sqlalchemy import ColumnElement, Select, Text, any_, func, literal, select, union
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import QueryableAttribute

from otonari.rosters.matching import Identity
from otonari.rosters.models import RosterFingerprint
from otonari.users.models import Role, User
from otonari.workers.models import Worker
from otonari.workers.queries import select_visible_workers


def build_any_condition(column: QueryableAttribute[Any], values: Iterable[str | None]) -> ColumnElement[bool]:
    """Like IN, with one array parameter: a statement holds at most 32,767 parameters."""
    return column == any_(literal(list(filter(None, values)), ARRAY(Text)))


def select_used_emails(identities: list[Identity]) -> Select[str | None]:
    return select(User.email).where(
        build_any_condition(User.email, (identity.email for identity in identities))
    )


def select_match_candidates(staff: User, identities: list[Identity]) -> Select[*tuple[Any, ...]]:
    """The organisation's workers who share a fingerprint, case number or name with one of `identities`."""
    fingerprints = (identity.fingerprint for identity in identities)
    search_names = (identity.search_name for identity in identities)
    case_numbers = (identity.case_number for identity in identities)
    candidate_ids = union(
        select(RosterFingerprint.worker_id).where(
            build_any_condition(RosterFingerprint.fingerprint, fingerprints)
        ),
        select(Worker.id).where(
            Worker.org_id == staff.org_id, build_any_condition(Worker.case_number, case_numbers)
        ),
        select(User.id).where(
            User.org_id == staff.org_id,
            User.role == Role.WORKER,
            build_any_condition(User.search_name, search_names),
        ),
    )
    return (
        select_visible_workers(staff)
        .join(Worker.user)
        .outerjoin(RosterFingerprint, RosterFingerprint.worker_id == Worker.id)
        .where(Worker.id.in_(candidate_ids))
        .order_by(Worker.case_number)
        .with_only_columns(
            Worker.case_number,
            Worker.nationality,
            Worker.arrival_date,
            User.display_name,
            User.search_name,
            func.coalesce(User.email, User.unconfirmed_email).label("email"),
            RosterFingerprint.fingerprint,
        )
    )
