"""A parsed roster."""

import dataclasses
from dataclasses import dataclass
from datetime import date

from otonari.residence.schemas import ResidenceRecordUpdate
from otonari.rosters.headers import RosterField
from otonari.rosters.schemas import RosterColumn, RosterRowError, RosterRowStatus
from otonari.workers.meeting_status import calculate_meeting_due_date
from otonari.workers.models import Worker
from otonari.workers.schemas import WorkerCreate


@dataclass(slots=True)
class RosterRow:
    row_number: int
    display_name: str
    status: RosterRowStatus
    # None if the row has errors.
    worker: WorkerCreate | None = None
    residence: ResidenceRecordUpdate | None = None
    # The file's value, which is used for matching only.
    case_number: str | None = None
    # classify_rows sets these two.
    fingerprint: str | None = None
    match_note: str | None = None
    errors: list[RosterRowError] = dataclasses.field(default_factory=list)

    @property
    def meeting_due_date(self) -> date | None:
        if self.worker is None:
            return None
        return calculate_meeting_due_date(
            Worker(
                arrival_date=self.worker.arrival_date,
                imported_last_meeting_date=self.worker.imported_last_meeting_date,
            )
        )


@dataclass
class Roster:
    sheet_names: list[str]
    sheet_index: int
    columns: list[RosterColumn]
    missing_fields: list[RosterField]
    rows: list[RosterRow]
