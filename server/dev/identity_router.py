from typing import Annotated

from fastapi import APIRouter
from pydantic import Field

from dev.identity_provider import FakeIdentityProvider, IssuedToken
from littleshelf.schemas import RequestSchema
from littleshelf.users.models import AuthProvider


class IdentityTokenRequest(RequestSchema):
    provider: AuthProvider
    subject: Annotated[str, Field(min_length=1, max_length=255)]
    display_name: str | None = None
    email_verified: bool = True


def create_identity_router(identity_provider: FakeIdentityProvider) -> APIRouter:
    router = APIRouter()

    @router.post("/dev/identity-token")
    async def issue_identity_token(body: IdentityTokenRequest) -> IssuedToken:
        return identity_provider.issue_token(
            body.provider, body.subject, name=body.display_name, email_verified=body.email_verified
        )

    return router
