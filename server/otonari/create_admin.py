"""Creates an administrator: python -m otonari.create_admin --name NAME --email EMAIL"""

import argparse
import asyncio

from pydantic import ValidationError

from otonari.core.errors import ApiError
from otonari.core.runtime import open_transaction
from otonari.invites.schemas import InviteCreate
from otonari.invites.service import create_invited_user
from otonari.main import app
from otonari.users.models import Role


async def create_admin(display_name: str, email: str) -> None:
    body = InviteCreate(role=Role.ADMIN, display_name=display_name, email=email)
    try:
        async with open_transaction(app.state.runtime) as transaction:
            invite = await create_invited_user(transaction, None, body)
    finally:
        await app.state.runtime.close()
    print(f"Administrator created. Sign in with {body.email} or the invite code {invite.invite_code}")


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description="Create an Otonari administrator.")
    parser.add_argument("--name", required=True)
    parser.add_argument("--email", required=True)
    arguments = parser.parse_args()
    try:
        asyncio.run(create_admin(arguments.name, arguments.email))
    except ValidationError as error:
        parser.error(str(error))
    except ApiError as error:
        parser.error(error.body.message)
