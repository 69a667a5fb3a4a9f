from uuid import UUID, uuid4

from otonari.auth.sessions import start_session
from otonari.core.runtime import open_transaction
from otonari.organisations.models import Organisation
from otonari.supporters.models import ApprovalStatus, SupporterProfile
from otonari.users.models import Role, User
from tests.support.clients import ApiClient
from tests.support.records import create_worker_record


def generate_email():
    return f"{uuid4().hex}@example.com"


class Factory:
    """Creates users and returns their signed-in API clients."""

    def __init__(self, runtime, http_client):
        self.runtime = runtime
        self.http_client = http_client

    async def sign_in(self, user_id):
        async with open_transaction(self.runtime) as transaction:
            user = await transaction.get_one(User, UUID(str(user_id)))
            session = await start_session(transaction, user, "Test device")
        return ApiClient(self.http_client, **session.model_dump(mode="json"))

    async def create_user(self, role, **columns):
        defaults = {"display_name": f"Test {role}", "email": generate_email(), "language": "en"}
        user = User(role=Role(role), **(defaults | columns))
        async with open_transaction(self.runtime) as transaction:
            transaction.add(user)
            if user.role == Role.SUPPORTER:
                status = ApprovalStatus.APPROVED if columns.get("approved", True) else ApprovalStatus.PENDING
                transaction.add(
                    SupporterProfile(user=user, area="Matsuyama", languages=["ja"], approval_status=status)
                )
        return await self.sign_in(user.id)

    async def create_staff(self, **columns):
        """Create an organisation and return its support lead."""
        async with open_transaction(self.runtime) as transaction:
            organisation = Organisation(name="Test Foods")
            transaction.add(organisation)
        staff = await self.create_user("staff", org_id=organisation.id, **columns)
        async with open_transaction(self.runtime) as transaction:
            (await transaction.get_one(Organisation, organisation.id)).support_lead_id = UUID(staff.id)
        return staff

    async def create_colleague(self, staff, **columns):
        return await self.create_user("staff", org_id=UUID(staff.user["orgId"]), **columns)

    async def create_worker(self, staff, **fields):
        return await self.sign_in((await create_worker_record(staff, **fields))["id"])
