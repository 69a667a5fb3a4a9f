from datetime import date

from otonari.core.schemas import Date, ResponseSchema, Schema


class ScheduleQuery(Schema):
    month: Date


class ScheduleDayResponse(ResponseSchema):
    date: date
    has_task: bool
    has_meeting_due: bool
    has_deadline: bool


class ScheduleResponse(ResponseSchema):
    days: list[ScheduleDayResponse]
