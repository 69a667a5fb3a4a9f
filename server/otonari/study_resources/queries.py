from sqlalchemy import Select, select

from otonari.study_resources.models import StudyResource
from otonari.users.models import User


def select_visible_study_resources(user: User) -> Select[StudyResource]:
    return select(StudyResource).where(StudyResource.org_id == user.org_id)
