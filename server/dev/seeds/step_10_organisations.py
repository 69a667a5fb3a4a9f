from uuid import UUID

from dev.seeding import DevLogin
from otonari.core.clock import get_now
from otonari.core.runtime import Transaction
from otonari.organisations.models import Organisation
from otonari.users.models import Role, User

# The presence of this user identifies a database that holds dev data.
SEEDED_ADMIN_ID = UUID("00000000-0000-4000-8000-000000000001")

# Each organisation's staff as (display_name, email, language). The first is the support lead.
STAFF_BY_ORGANISATION = {
    "Sakura Foods": [("Emi Sato", "staff@example.com", "en"), ("森 健太", "staff.mori@example.com", "ja")],
    "Setouchi Support Cooperative": [("Naoko Ochi", "staff.setouchi@example.com", "en")],
    "Dogo Hotel": [("Haruka Kono", "staff.new@example.com", "en")],
}

DEV_LOGINS = [
    DevLogin("staff@example.com", "Staff: support lead of Sakura Foods"),
    DevLogin("staff.mori@example.com", "Staff: a colleague, in Japanese"),
    DevLogin("worker@example.com", "Worker: arrived five days ago"),
    DevLogin("supporter@example.com", "Supporter"),
    DevLogin("admin@example.com", "Admin"),
    DevLogin("staff.new@example.com", "Add the first worker of an empty organisation", 1),
]


def build_user(role: Role, display_name: str, email: str, language: str = "en", **values: object) -> User:
    return User(
        role=role,
        display_name=display_name,
        email=email,
        language=language,
        first_signed_in_at=get_now(),
        **values,
    )


async def seed_records(transaction: Transaction) -> None:
    transaction.add(build_user(Role.ADMIN, "Yuki Hayashi", "admin@example.com", id=SEEDED_ADMIN_ID))
    transaction.add(
        build_user(Role.SUPPORTER, "Kazuko Tanaka", "supporter@example.com", phone="090-0000-0101")
    )
    for name, staff_rows in STAFF_BY_ORGANISATION.items():
        organisation = Organisation(name=name)
        transaction.add(organisation)
        await transaction.flush()
        staff = [
            build_user(Role.STAFF, *row, org_id=organisation.id, phone="089-000-0100") for row in staff_rows
        ]
        transaction.add_all(staff)
        await transaction.flush()
        organisation.support_lead_id = staff[0].id
