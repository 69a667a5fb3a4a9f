from collections.abc import Collection

from fastapi.concurrency import run_in_threadpool

from otonari.core.runtime import Transaction
from otonari.rosters.headers import RosterField
from otonari.rosters.matching import Identity, build_identity, mark_repeated_rows, mark_stored_workers
from otonari.rosters.parser import build_row_error
from otonari.rosters.queries import select_match_candidates, select_used_emails
from otonari.rosters.rows import Roster
from otonari.rosters.schemas import RosterRowStatus
from otonari.users.models import User


def reject_unavailable_emails(roster: Roster, used_emails: Collection[str | None]) -> None:
    earlier_emails: set[str] = set()
    for row in roster.rows:
        if not (row.worker and row.worker.email) or row.status == RosterRowStatus.EXISTING:
            continue
        email = row.worker.email
        if email in used_emails or email in earlier_emails:
            code = "email_in_use" if email in used_emails else "cell_duplicate_email"
            row.errors.append(build_row_error(roster.columns, row.row_number, RosterField.EMAIL, code))
            row.status, row.worker, row.residence = RosterRowStatus.INVALID, None, None
        earlier_emails.add(email)


async def classify_rows(transaction: Transaction, staff: User, roster: Roster) -> None:
    """Set the status of each valid row by comparing it with the stored workers and the earlier rows."""
    settings = transaction.runtime.settings
    identified_rows = await run_in_threadpool(
        lambda: [
            (row, build_identity(settings, staff.org_id, row, row.worker))
            for row in roster.rows
            if row.worker
        ]
    )
    for row, identity in identified_rows:
        row.fingerprint = identity.fingerprint
    identities = [identity for _row, identity in identified_rows]
    candidates = await transaction.execute(select_match_candidates(staff, identities))
    mark_stored_workers(identified_rows, [Identity(**candidate) for candidate in candidates.mappings()])
    mark_repeated_rows(identified_rows)
    reject_unavailable_emails(roster, set(await transaction.scalars(select_used_emails(identities))))
