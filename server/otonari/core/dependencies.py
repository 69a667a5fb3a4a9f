from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request

from otonari.core.runtime import Transaction, open_transaction


async def provide_transaction(request: Request) -> AsyncIterator[Transaction]:
    async with open_transaction(request.app.state.runtime) as transaction:
        yield transaction


# scope="function" commits before the response is sent, so a failed commit cannot return 200.
RequestTransaction = Annotated[Transaction, Depends(provide_transaction, scope="function")]
