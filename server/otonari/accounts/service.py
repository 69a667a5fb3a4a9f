from otonari.accounts.schemas import AccountUpdate
from otonari.core.runtime import Transaction
from otonari.core.updates import apply_changes, check_edit_conflict
from otonari.users.models import User


async def update_account(transaction: Transaction, user: User, body: AccountUpdate) -> None:
    check_edit_conflict(user, body)
    apply_changes(user, body.get_changes())
    await transaction.flush()
