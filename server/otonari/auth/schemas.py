from otonari.core.schemas import Email, Name, RequestSchema, ResponseSchema, ShortText
from otonari.users.schemas import UserResponse


class EmailCodeRequest(RequestSchema):
    email: Email


class InviteSignInRequest(RequestSchema):
    code: Name
    device_name: ShortText = ""


class EmailSignInRequest(InviteSignInRequest):
    email: Email


class SignInResponse(ResponseSchema):
    token: str
    user: UserResponse
