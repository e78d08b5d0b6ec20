"""Obtains an Apple refresh token after sign-in, and revokes it when the account is deleted."""

import logging
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from littleshelf.auth.browser_flow import build_callback_url
from littleshelf.auth.identity import Identity
from littleshelf.auth.models import AppleRefreshToken
from littleshelf.outbox.service import JobPayload, enqueue_job
from littleshelf.runtime import Runtime
from littleshelf.users.models import User

EXCHANGE_CODE_JOB = "auth.exchange_apple_code"
REVOKE_TOKEN_JOB = "auth.revoke_apple_token"

logger = logging.getLogger(__name__)


async def enqueue_code_exchange(session: AsyncSession, *, identity: Identity, code: str) -> None:
    payload = {"subject": identity.subject, "client_id": identity.client_id, "code": code}
    await enqueue_job(session, EXCHANGE_CODE_JOB, payload)


async def enqueue_token_revocations(session: AsyncSession, *, user_id: UUID) -> None:
    for stored in await session.scalars(select(AppleRefreshToken).filter_by(user_id=user_id)):
        await enqueue_token_revocation(session, client_id=stored.client_id, token=stored.token)


async def enqueue_token_revocation(session: AsyncSession, *, client_id: str, token: str) -> None:
    await enqueue_job(session, REVOKE_TOKEN_JOB, {"client_id": client_id, "token": token})


async def exchange_code(runtime: Runtime, payload: JobPayload) -> None:
    client_id = payload["client_id"]
    is_browser_flow = client_id == runtime.settings.apple_services_id
    grant = await runtime.services.apple_client.exchange_code(
        payload["code"],
        client_id=client_id,
        redirect_uri=build_callback_url("apple", runtime.settings) if is_browser_flow else None,
    )
    if grant is None or grant.subject != payload["subject"]:
        logger.warning("An Apple authorization code was invalid or belonged to another account")
        return

    async with runtime.database.begin() as session:
        # The lock orders this transaction before or after a concurrent account deletion.
        user_id = await session.scalar(
            select(User.id)
            .filter_by(auth_provider="apple", subject=grant.subject)
            .with_for_update(key_share=True)
        )
        if user_id is None:
            await enqueue_token_revocation(session, client_id=client_id, token=grant.refresh_token)
        else:
            await session.merge(
                AppleRefreshToken(user_id=user_id, client_id=client_id, token=grant.refresh_token)
            )


async def revoke_token(runtime: Runtime, payload: JobPayload) -> None:
    apple_client = runtime.services.apple_client
    await apple_client.revoke_token(payload["token"], client_id=payload["client_id"])


JOB_HANDLERS = {EXCHANGE_CODE_JOB: exchange_code, REVOKE_TOKEN_JOB: revoke_token}
