from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import func

from otonari.auth.dependencies import StaffOrWorkerUser, StaffUser
from otonari.cases.confidential import select_responsible_staff
from otonari.consultations import queries, service
from otonari.consultations.models import Consultation, ConsultationReply, ConsultationStatus
from otonari.consultations.schemas import (
    ConsultationCountsResponse,
    ConsultationCreate,
    ConsultationListQuery,
    ConsultationReplyCreate,
    ConsultationReplyResponse,
    ConsultationResponse,
    ConsultationUpdate,
    ReaderListQuery,
    ReaderResponse,
    ReplyListQuery,
)
from otonari.core.dependencies import RequestTransaction
from otonari.core.lookup import get_record
from otonari.core.pagination import Page, fetch_page
from otonari.idempotency.dependencies import Idempotency
from otonari.users.models import User
from otonari.workers.queries import select_visible_workers

router = APIRouter(tags=["consultations"])


@router.get("/consultations")
async def list_consultations(
    query: Annotated[ConsultationListQuery, Query()], user: StaffOrWorkerUser, transaction: RequestTransaction
) -> Page[ConsultationResponse]:
    """Oldest first when filtered by an unresolved `status`, and newest first otherwise."""
    statement = queries.select_matching_consultations(user, query)
    sort_columns = (Consultation.received_at, Consultation.id)
    descending = query.status in (None, ConsultationStatus.RESOLVED)
    return await fetch_page(
        transaction, statement, query, ConsultationResponse, sort_columns, descending=descending
    )


@router.get("/consultations/counts")
async def count_consultations(user: StaffUser, transaction: RequestTransaction) -> ConsultationCountsResponse:
    statement = queries.select_visible_consultations(user).where(
        Consultation.status == ConsultationStatus.OPEN
    )
    return ConsultationCountsResponse(
        open=await transaction.scalar(statement.with_only_columns(func.count()))
    )


@router.get("/consultations/readers")
async def list_readers(
    query: Annotated[ReaderListQuery, Query()], user: StaffOrWorkerUser, transaction: RequestTransaction
) -> Page[ReaderResponse]:
    """The staff who read the worker's consultations unless the worker chooses one of them."""
    worker = await get_record(transaction, select_visible_workers(user), query.worker_id)
    statement = select_responsible_staff(worker.id)
    return await fetch_page(transaction, statement, query, ReaderResponse, [User.search_name, User.id])


@router.get("/consultations/{consultation_id}")
async def get_consultation(
    consultation_id: UUID, user: StaffOrWorkerUser, transaction: RequestTransaction
) -> ConsultationResponse:
    consultation = await get_record(transaction, queries.select_visible_consultations(user), consultation_id)
    return ConsultationResponse.model_validate(consultation)


@router.post("/consultations", status_code=201)
async def create_consultation(
    body: ConsultationCreate,
    user: StaffOrWorkerUser,
    transaction: RequestTransaction,
    idempotency: Idempotency,
) -> ConsultationResponse:
    consultation_id = await idempotency.run_once(
        body.id, lambda: service.create_consultation(transaction, user, body)
    )
    return await get_consultation(consultation_id, user, transaction)


@router.patch("/consultations/{consultation_id}")
async def update_consultation(
    consultation_id: UUID,
    body: ConsultationUpdate,
    user: StaffOrWorkerUser,
    transaction: RequestTransaction,
    idempotency: Idempotency,
) -> ConsultationResponse:
    await idempotency.run_once(
        consultation_id, lambda: service.update_consultation(transaction, user, consultation_id, body)
    )
    return await get_consultation(consultation_id, user, transaction)


@router.get("/consultation-replies")
async def list_replies(
    query: Annotated[ReplyListQuery, Query()], user: StaffOrWorkerUser, transaction: RequestTransaction
) -> Page[ConsultationReplyResponse]:
    statement = queries.select_visible_replies(user).filter_by(consultation_id=query.consultation_id)
    sort_columns = (ConsultationReply.created_at, ConsultationReply.id)
    return await fetch_page(transaction, statement, query, ConsultationReplyResponse, sort_columns)


@router.post("/consultation-replies", status_code=201)
async def create_reply(
    body: ConsultationReplyCreate,
    user: StaffOrWorkerUser,
    transaction: RequestTransaction,
    idempotency: Idempotency,
) -> ConsultationReplyResponse:
    """A staff reply marks an open consultation answered. A worker's reply opens it again."""
    reply_id = await idempotency.run_once(body.id, lambda: service.create_reply(transaction, user, body))
    reply = await get_record(transaction, queries.select_visible_replies(user), reply_id)
    return ConsultationReplyResponse.model_validate(reply)
