from otonari.core.runtime import Transaction
from otonari.job_change_cases.queries import select_visible_job_change_cases
from otonari.job_change_cases.schemas import JobChangeCaseResponse
from otonari.users.hooks import UserDataExport, export_records
from otonari.users.models import Role, User


async def export_user_data(transaction: Transaction, user: User) -> UserDataExport:
    if user.role != Role.WORKER:
        return {}
    statement = select_visible_job_change_cases(user)
    return {"jobChangeCases": await export_records(transaction, statement, JobChangeCaseResponse)}
