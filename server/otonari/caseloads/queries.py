from typing import Any

from sqlalchemy import Select, func, select

from otonari.legal import MAX_EMPLOYERS_PER_STAFF_MEMBER, MAX_WORKERS_PER_STAFF_MEMBER
from otonari.organisations.models import Organisation
from otonari.users.models import Role, User
from otonari.workers.models import EmploymentStatus, Worker


def select_excessive_caseloads(user: User) -> Select[*tuple[Any, ...]]:
    """Staff over either limit. An admin sees every organisation's, a support lead their own, others none."""
    by_employer = (
        select(Worker.assigned_staff_id, func.count().label("worker_count"))
        .where(Worker.employment_status != EmploymentStatus.DEPARTED)
        .group_by(Worker.org_id, Worker.assigned_staff_id, Worker.employer_name)
    )
    if user.role != Role.ADMIN:
        is_lead = select(Organisation).where(
            Organisation.id == user.org_id, Organisation.support_lead_id == user.id
        )
        by_employer = by_employer.where(Worker.org_id == user.org_id, is_lead.exists())
    groups = by_employer.subquery()
    worker_count, employer_count = func.sum(groups.c.worker_count), func.count()
    caseloads = (
        select(
            groups.c.assigned_staff_id,
            worker_count.label("worker_count"),
            employer_count.label("employer_count"),
        )
        .group_by(groups.c.assigned_staff_id)
        .having(
            (worker_count > MAX_WORKERS_PER_STAFF_MEMBER) | (employer_count > MAX_EMPLOYERS_PER_STAFF_MEMBER)
        )
        .subquery()
    )
    return (
        select(User.id, User.display_name, User.org_name, caseloads)
        .join(caseloads, caseloads.c.assigned_staff_id == User.id)
        .order_by(caseloads.c.worker_count.desc(), User.id)
    )
