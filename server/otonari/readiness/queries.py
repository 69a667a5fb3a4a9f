from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, select, true
from sqlalchemy.orm import joinedload, load_only

from otonari.readiness.gaps import WORKER_GAPS
from otonari.readiness.schemas import ReadinessListQuery
from otonari.users.models import User
from otonari.workers.models import Worker
from otonari.workers.queries import select_visible_workers

HAS_GAP = WORKER_GAPS.exists()
LATERAL_GAPS = WORKER_GAPS.lateral()


def select_unready_workers(user: User, query: ReadinessListQuery) -> Select[Worker]:
    statement = (
        select_visible_workers(user)
        .where(HAS_GAP)
        .options(
            load_only(Worker.case_number, Worker.employer_name),
            joinedload(Worker.user).load_only(User.display_name),
        )
    )
    return statement.where(Worker.id == query.worker_id) if query.worker_id else statement


def select_gaps(worker_ids: Collection[UUID]) -> Select[*tuple[Any, ...]]:
    return (
        select(Worker.id.label("worker_id"), LATERAL_GAPS)
        .join_from(Worker, LATERAL_GAPS, true())
        .where(Worker.id.in_(worker_ids))
    )


def select_readiness_counts(user: User) -> Select[int, int]:
    return select_visible_workers(user).with_only_columns(
        func.count(Worker.id).label("worker_count"), func.count().filter(~HAS_GAP).label("ready_count")
    )
