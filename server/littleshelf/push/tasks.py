from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import select, update

from littleshelf.auth.models import AuthSession
from littleshelf.inbox.models import InboxItem
from littleshelf.outbox.service import JobPayload
from littleshelf.push.messages import build_push_message
from littleshelf.runtime import Runtime

SEND_PUSH_JOB = "push.send"


async def send_push(runtime: Runtime, payload: JobPayload) -> None:
    """Push an unread inbox item to the phones on which its recipient is signed in now.

    Removing a member deletes their inbox items, and so cancels their pending pushes.
    """
    family_id = UUID(payload["family_id"])
    async with runtime.database.begin(family_id=family_id, repeatable_read=True) as session:
        item = await session.get(InboxItem, (family_id, UUID(payload["inbox_item_id"])))
        if item is None or item.read:
            return
        message = await build_push_message(session, item)

    if push_tokens := await list_push_tokens(runtime, user_id=item.recipient_id):
        invalid_tokens = await runtime.services.push_sender.send_message(push_tokens, message)
        if invalid_tokens:
            await clear_push_tokens(runtime, invalid_tokens)


async def list_push_tokens(runtime: Runtime, *, user_id: UUID) -> list[str]:
    async with runtime.database.begin() as session:
        push_tokens = await session.scalars(
            select(AuthSession.push_token).where(
                AuthSession.user_id == user_id, AuthSession.expires_at > datetime.now(UTC)
            )
        )
        return [push_token for push_token in push_tokens if push_token is not None]


async def clear_push_tokens(runtime: Runtime, push_tokens: list[str]) -> None:
    async with runtime.database.begin() as session:
        await session.execute(
            update(AuthSession)
            .where(AuthSession.push_token.in_(push_tokens))
            .values(push_token=None)
        )


JOB_HANDLERS = {SEND_PUSH_JOB: send_push}
