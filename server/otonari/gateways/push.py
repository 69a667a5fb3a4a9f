from collections.abc import Sequence
from dataclasses import dataclass
from typing import TYPE_CHECKING, Any, Protocol
from uuid import UUID

if TYPE_CHECKING:
    from otonari.core.runtime import Runtime


@dataclass(frozen=True)
class DeviceToken:
    """The address of a device that may show notifications. It is valid as long as its session."""

    value: str
    session_id: UUID


class PushGateway(Protocol):
    def attach(self, runtime: "Runtime") -> None:
        """Receive the database and the socket server, which are created after the gateways."""

    async def register(self, token: DeviceToken) -> None: ...

    async def send(
        self, user_id: UUID, title: str, body: str, *, data: dict[str, Any], tokens: Sequence[DeviceToken]
    ) -> None:
        """Show a notification on the user's devices, whose valid `tokens` the caller has read in bulk.

        `data` names the record that a tap opens.
        """
