from sqlalchemy import Select, select

from otonari.cases.confidential import select_confidential_records
from otonari.consultations.models import Consultation, ConsultationReply
from otonari.users.models import User


def select_visible_consultations(user: User) -> Select[Consultation]:
    return select_confidential_records(Consultation, user)


def select_visible_replies(user: User) -> Select[ConsultationReply]:
    consultation_ids = select_visible_consultations(user).with_only_columns(Consultation.id)
    return select(ConsultationReply).where(ConsultationReply.consultation_id.in_(consultation_ids))
