"""Matches roster rows to the organisation's stored workers."""

from collections import defaultdict, deque
from collections.abc import Callable, Hashable
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from otonari.auth.codes import compute_keyed_hash
from otonari.core.i18n import translate
from otonari.core.schemas import resolve_display_name
from otonari.rosters.rows import RosterRow
from otonari.rosters.schemas import RosterRowStatus
from otonari.settings import Settings
from otonari.users.search import normalize_search_text
from otonari.workers.schemas import WorkerCreate


@dataclass(frozen=True, slots=True)
class Identity:
    """The values by which a row and a stored worker are compared."""

    case_number: str | None
    nationality: str
    arrival_date: date | None
    display_name: str
    search_name: str
    email: str | None
    fingerprint: str | None


IdentifiedRows = list[tuple[RosterRow, Identity]]

# Strongest first. A row and a worker match under a rule if their keys are equal and not None.
# Case numbers repeat across organisations, so one alone is not a match.
MATCH_RULES: list[tuple[RosterRowStatus, Callable[[Identity], Hashable]]] = [
    (
        RosterRowStatus.EXISTING,
        lambda identity: identity.case_number and (identity.case_number, identity.search_name),
    ),
    (RosterRowStatus.EXISTING, lambda identity: identity.fingerprint),
    (RosterRowStatus.EXISTING, lambda identity: identity.email and (identity.email, identity.search_name)),
    (RosterRowStatus.UNSURE, lambda identity: (identity.search_name, identity.arrival_date)),
    (RosterRowStatus.UNSURE, lambda identity: (identity.search_name, identity.nationality)),
    (
        RosterRowStatus.UNSURE,
        lambda identity: (
            identity.case_number and (identity.case_number, identity.nationality, identity.arrival_date)
        ),
    ),
]


def build_identity(settings: Settings, org_id: UUID | None, row: RosterRow, worker: WorkerCreate) -> Identity:
    """The fingerprint omits values that offices update, such as the last meeting date and the card."""
    search_name = normalize_search_text(worker.display_name)
    birth_date = row.residence.birth_date if row.residence else None
    parts = (
        search_name,
        worker.nationality,
        worker.arrival_date,
        birth_date,
        worker.email,
        worker.phone,
        worker.employer_name,
    )
    return Identity(
        case_number=row.case_number,
        nationality=worker.nationality,
        arrival_date=worker.arrival_date,
        display_name=worker.display_name,
        search_name=search_name,
        email=worker.email,
        fingerprint=compute_keyed_hash(settings, "roster", str(org_id), *map(str, parts)),
    )


def mark_stored_workers(identified_rows: IdentifiedRows, stored_workers: list[Identity]) -> None:
    """A worker with an EXISTING match is excluded from later rules, so a row with the same name is NEW."""
    unmatched_workers = {worker.case_number: worker for worker in stored_workers}
    for status, get_key in MATCH_RULES:
        workers_by_key: dict[Hashable, deque[Identity]] = defaultdict(deque)
        for worker in filter(get_key, unmatched_workers.values()):
            workers_by_key[get_key(worker)].append(worker)
        for row, identity in identified_rows:
            if row.status == RosterRowStatus.NEW and (matches := workers_by_key.get(get_key(identity))):
                worker = matches[0]
                if status == RosterRowStatus.EXISTING:
                    del unmatched_workers[matches.popleft().case_number]
                row.status = status
                row.match_note = translate(
                    f"rosterMatches.{status}",
                    name=resolve_display_name(worker.display_name),
                    caseNumber=worker.case_number,
                )


def mark_repeated_rows(identified_rows: IdentifiedRows) -> None:
    first_row_numbers: dict[Hashable, int] = {}
    for row, identity in identified_rows:
        key = (
            identity.fingerprint,
            identity.case_number,
            row.residence.card_number if row.residence else None,
        )
        first_row_number = first_row_numbers.setdefault(key, row.row_number)
        if row.status == RosterRowStatus.NEW and first_row_number != row.row_number:
            row.status = RosterRowStatus.UNSURE
            row.match_note = translate("rosterMatches.repeated", row=first_row_number)
