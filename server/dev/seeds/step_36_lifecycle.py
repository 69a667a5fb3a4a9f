from sqlalchemy import update

from dev.seeding import DevLogin, get_relative_date, get_relative_time, get_user_by_name
from dev.seeds.step_20_workers import WorkerSeed, build_worker_body, seed_meetings
from otonari.auth.models import Invite
from otonari.core.runtime import Transaction
from otonari.invites.schemas import InviteCreate
from otonari.invites.service import create_invited_user
from otonari.organisations.models import Organisation
from otonari.users.models import Role, User
from otonari.workers.lifecycle import end_support
from otonari.workers.models import EmploymentStatus, SupportEndReason, Worker
from otonari.workers.schemas import SupportEnd
from otonari.workers.service import create_worker

DEV_LOGINS = [
    DevLogin("admin@example.com", "Find Hnin Wai, whose last meeting was 93 days ago", 2),
    DevLogin("kyaw@example.com", "Delete the account from Profile; staff then see “Deleted user”", 11),
]


async def seed_worker(transaction: Transaction, staff: User, seed: WorkerSeed) -> Worker:
    worker = await create_worker(transaction, staff, build_worker_body(seed))
    await seed_meetings(transaction, staff, worker, seed)
    return worker


async def seed_workers(transaction: Transaction, staff: User) -> None:
    signed_in_worker = await seed_worker(
        transaction, staff, WorkerSeed("Kyaw Zin", "MM", -260, -35, "kyaw@example.com")
    )
    signed_in_worker.user.first_signed_in_at = get_relative_time(-255, 19)

    unconfirmed_worker = await seed_worker(transaction, staff, WorkerSeed("Nabin Shrestha", "NP", -1))
    unconfirmed_worker.employment_status = EmploymentStatus.PRE_ENTRY

    departed_worker = await seed_worker(transaction, staff, WorkerSeed("Phan Văn Tùng", "VN", -380, -60))
    body = SupportEnd(support_ended_on=get_relative_date(-6), support_end_reason=SupportEndReason.WENT_HOME)
    await end_support(transaction, staff, departed_worker.id, body)


async def seed_invites(transaction: Transaction) -> None:
    admin = await get_user_by_name(transaction, "Yuki Hayashi")
    org_id = (await get_user_by_name(transaction, "Naoko Ochi")).org_id
    staff_body = InviteCreate(
        role=Role.STAFF, display_name="Ryo Shiraishi", email="shiraishi@example.com", org_id=org_id
    )
    await create_invited_user(transaction, admin, staff_body)

    expired_invite = await create_invited_user(
        transaction, admin, InviteCreate(role=Role.ADMIN, display_name="Keiko Yano")
    )
    await transaction.execute(
        update(Invite)
        .where(Invite.user_id == expired_invite.user_id)
        .values(created_at=get_relative_time(-33, 10), expires_at=get_relative_time(-3, 10))
    )


async def seed_records(transaction: Transaction) -> None:
    await seed_workers(transaction, await get_user_by_name(transaction, "Emi Sato"))
    await seed_invites(transaction)
    transaction.add(Organisation(name="Imabari Shipworks"))
