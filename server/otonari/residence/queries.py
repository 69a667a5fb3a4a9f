from uuid import UUID

from sqlalchemy import Select, select

from otonari.residence.models import ResidenceRecord


def select_residence_record(worker_id: UUID) -> Select[ResidenceRecord]:
    """The caller has loaded the worker through select_visible_workers."""
    return select(ResidenceRecord).where(ResidenceRecord.worker_id == worker_id)
