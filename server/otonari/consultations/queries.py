from uuid import UUID

from sqlalchemy import CompoundSelect, Select, literal, select

from otonari.cases.confidential import select_confidential_records, select_readers
from otonari.consultations.models import Consultation, ConsultationReply
from otonari.consultations.schemas import ConsultationListQuery
from otonari.users.models import User


def select_visible_consultations(user: User) -> Select[Consultation]:
    return select_confidential_records(Consultation, user)


def select_visible_replies(user: User) -> Select[ConsultationReply]:
    consultation_ids = select_visible_consultations(user).with_only_columns(Consultation.id)
    return select(ConsultationReply).where(ConsultationReply.consultation_id.in_(consultation_ids))


def select_matching_consultations(user: User, query: ConsultationListQuery) -> Select[Consultation]:
    statement = select_visible_consultations(user)
    if query.worker_id:
        statement = statement.where(Consultation.worker_id == query.worker_id)
    if query.status:
        statement = statement.where(Consultation.status == query.status)
    return statement


def select_reader_ids(consultation: Consultation) -> Select[UUID]:
    return select_readers(consultation).with_only_columns(User.id).correlate(None)


def select_participant_ids(consultation: Consultation) -> CompoundSelect[UUID]:
    return select_reader_ids(consultation).union(select(literal(consultation.worker_id)))
