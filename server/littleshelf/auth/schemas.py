from typing import Annotated, Literal

from pydantic import BaseModel, Field

from littleshelf.schemas import RequestSchema, Schema
from littleshelf.users.schemas import MAX_DISPLAY_NAME_LENGTH, UserRead

CallbackOutcome = Literal["authorized", "cancelled", "failed"]


class SignInRequest(RequestSchema):
    identity_token: Annotated[str, Field(min_length=1, max_length=8192)]
    nonce: Annotated[
        str,
        Field(min_length=1, max_length=256, description="The token carries its SHA-256, in hex."),
    ]
    display_name: Annotated[str, Field(max_length=MAX_DISPLAY_NAME_LENGTH)] | None = None
    authorization_code: Annotated[str, Field(max_length=2048)] | None = None


class SessionTokenResponse(Schema):
    session_token: str


class SignInResponse(SessionTokenResponse):
    user: UserRead


class AuthorizationUrlRequest(RequestSchema):
    nonce_hash: Annotated[
        str, Field(pattern=r"^[0-9a-f]{64}$", description="The SHA-256 of the nonce, in hex.")
    ]


class AuthorizationUrlResponse(Schema):
    authorization_url: str


class CallbackForm(BaseModel):
    """An OpenID Connect `form_post` response. Only Apple sends `code` and `user`."""

    state: str = ""
    error: str = ""
    id_token: str = ""
    code: Annotated[str, Field(pattern=r"^[ -~]*$")] = ""
    user: str = ""


class AppleUserName(RequestSchema):
    first_name: Annotated[str, Field(max_length=MAX_DISPLAY_NAME_LENGTH)]


class AppleUser(RequestSchema):
    name: AppleUserName
