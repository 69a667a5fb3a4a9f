from typing import Annotated

from fastapi import APIRouter, Query, Request

from dev.fakes.push import FakePushGateway, SentPush

router = APIRouter()


@router.get("/push-notifications")
async def list_push_notifications(
    request: Request, user_id: Annotated[str | None, Query(alias="userId")] = None
) -> list[SentPush]:
    gateway: FakePushGateway = request.app.state.runtime.gateways.push
    return gateway.list_pushes(user_id)
