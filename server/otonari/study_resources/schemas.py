from typing import Annotated
from uuid import UUID

from pydantic import HttpUrl, PlainSerializer

from otonari.core.schemas import UNSET, CreateSchema, LongText, Name, ResponseSchema, ShortText, UpdateSchema
from otonari.study_resources.models import StudyResourceKind

WebAddress = Annotated[HttpUrl, PlainSerializer(str, return_type=str)]


class StudyResourceCreate(CreateSchema):
    kind: StudyResourceKind
    title: Name
    notes: LongText = ""
    place: ShortText = ""
    schedule: ShortText = ""
    url: WebAddress | None = None


class StudyResourceUpdate(UpdateSchema):
    kind: StudyResourceKind = UNSET
    title: Name = UNSET
    notes: LongText = UNSET
    place: ShortText = UNSET
    schedule: ShortText = UNSET
    url: WebAddress | None = None


class StudyResourceResponse(ResponseSchema):
    id: UUID
    kind: StudyResourceKind
    title: str
    notes: str
    place: str
    schedule: str
    url: str | None
