"""Route dependencies that authenticate the caller and own the request's transaction.

They use `scope="function"`, so the commit happens before the response is sent and a failed
commit is reported to the client.
"""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Header, Request
from fastapi.exceptions import RequestValidationError
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from littleshelf.auth.access import authenticate_user, authenticate_writer, restrict_to_membership
from littleshelf.auth.context import MemberContext, UserContext
from littleshelf.auth.tokens import InvalidSessionError, decode_session_token
from littleshelf.errors import ApiError, TooManyRequestsError
from littleshelf.idempotency.service import ReplayedRequestError
from littleshelf.rate_limits.service import WRITE_LIMIT, RateLimit
from littleshelf.runtime import Runtime, get_runtime

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]
IdempotencyKeyHeader = Annotated[
    str | None,
    Header(
        alias="Idempotency-Key",
        min_length=1,
        max_length=128,
        description="A write whose key was already committed is skipped and answered with 204.",
    ),
]


def decode_credentials(runtime: Runtime, credentials: BearerCredentials) -> UUID:
    if credentials is None:
        raise InvalidSessionError
    return decode_session_token(credentials.credentials, runtime.settings)


@asynccontextmanager
async def begin_read(
    runtime: Runtime, credentials: BearerCredentials, *, restrict: bool = False
) -> AsyncIterator[UserContext]:
    """Open a transaction in which every statement sees the same snapshot."""
    auth_session_id = decode_credentials(runtime, credentials)
    async with runtime.database.begin(repeatable_read=True) as session:
        yield await authenticate_user(session, auth_session_id, restrict=restrict)


@asynccontextmanager
async def begin_write(
    runtime: Runtime,
    credentials: BearerCredentials,
    idempotency_key: str | None,
    *,
    restrict: bool = False,
) -> AsyncIterator[UserContext]:
    """Open a transaction that holds the family lock and has recorded `idempotency_key`."""
    auth_session_id = decode_credentials(runtime, credentials)
    try:
        async with runtime.database.begin() as session:
            yield await authenticate_writer(
                session, auth_session_id, idempotency_key, restrict=restrict
            )
    except (InvalidSessionError, TooManyRequestsError):
        raise
    except (ApiError, RequestValidationError, ReplayedRequestError):
        # The rollback undid the count, and refused writes are limited too.
        await count_request_separately(runtime, WRITE_LIMIT, auth_session_id)
        raise


async def count_request_separately(
    runtime: Runtime, limit: RateLimit, auth_session_id: UUID
) -> None:
    async with runtime.database.begin() as session:
        await limit.count_request(session, auth_session_id)


async def provide_user_read(
    request: Request, credentials: BearerCredentials
) -> AsyncIterator[UserContext]:
    async with begin_read(await get_runtime(request), credentials) as context:
        yield context


async def provide_user_write(
    request: Request, credentials: BearerCredentials, idempotency_key: IdempotencyKeyHeader = None
) -> AsyncIterator[UserContext]:
    async with begin_write(await get_runtime(request), credentials, idempotency_key) as context:
        yield context


async def provide_member_read(
    request: Request, credentials: BearerCredentials
) -> AsyncIterator[MemberContext]:
    async with begin_read(await get_runtime(request), credentials, restrict=True) as context:
        yield await restrict_to_membership(context)


async def provide_member_write(
    request: Request, credentials: BearerCredentials, idempotency_key: IdempotencyKeyHeader = None
) -> AsyncIterator[MemberContext]:
    runtime = await get_runtime(request)
    async with begin_write(runtime, credentials, idempotency_key, restrict=True) as context:
        yield await restrict_to_membership(context)


UserReadContext = Annotated[UserContext, Depends(provide_user_read, scope="function")]
UserWriteContext = Annotated[UserContext, Depends(provide_user_write, scope="function")]
MemberReadContext = Annotated[MemberContext, Depends(provide_member_read, scope="function")]
MemberWriteContext = Annotated[MemberContext, Depends(provide_member_write, scope="function")]
