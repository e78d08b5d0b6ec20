from typing import Annotated

from pydantic import Field

from littleshelf.schemas import RequestSchema, Schema
from littleshelf.users.schemas import MAX_DISPLAY_NAME_LENGTH, UserRead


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
