from datetime import datetime
from uuid import UUID

from otonari.core.schemas import ResponseSchema


class ReminderResponse(ResponseSchema):
    id: str
    remind_at: datetime
    title: str
    body: str
    route: str
    params: dict[str, UUID]
