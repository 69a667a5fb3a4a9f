from otonari.core.schemas import ResponseSchema


class StaffContactResponse(ResponseSchema):
    display_name: str
    phone: str | None
    email: str | None


class EmergencyCardResponse(ResponseSchema):
    address: str | None
    assigned_staff: StaffContactResponse | None
