from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from otonari.core.dependencies import RequestTransaction
from otonari.core.schemas import ResponseSchema

router = APIRouter(tags=["health"])


class HealthResponse(ResponseSchema):
    status: Literal["ok"]


@router.get("/health")
async def check_health(transaction: RequestTransaction) -> HealthResponse:
    await transaction.execute(select(1))
    return HealthResponse(status="ok")
