from fastapi import APIRouter

from otonari.auth.dependencies import StaffOrAdminUser
from otonari.caseloads.queries import select_excessive_caseloads
from otonari.caseloads.schemas import CaseloadWarningsResponse
from otonari.core.dependencies import RequestTransaction
from otonari.legal import MAX_EMPLOYERS_PER_STAFF_MEMBER, MAX_WORKERS_PER_STAFF_MEMBER

router = APIRouter(prefix="/caseload-warnings", tags=["caseloads"])


@router.get("")
async def list_caseload_warnings(
    user: StaffOrAdminUser, transaction: RequestTransaction
) -> CaseloadWarningsResponse:
    rows = await transaction.execute(select_excessive_caseloads(user))
    return CaseloadWarningsResponse(
        max_worker_count=MAX_WORKERS_PER_STAFF_MEMBER,
        max_employer_count=MAX_EMPLOYERS_PER_STAFF_MEMBER,
        staff=rows.all(),
    )
