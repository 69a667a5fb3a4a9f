from otonari.core.schemas import ResponseSchema


class OfficerContactResponse(ResponseSchema):
    display_name: str
    phone: str | None
    email: str | None


class EmergencyCardResponse(ResponseSchema):
    address: str | None
    officer: OfficerContactResponse | None
