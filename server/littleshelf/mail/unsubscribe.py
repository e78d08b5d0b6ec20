"""Unsubscribe links. Their token never expires and can only turn the weekly email off."""

from uuid import UUID

import jwt
from sqlalchemy import update

from littleshelf.auth.tokens import ALGORITHM, derive_signing_key
from littleshelf.database.sessions import Database
from littleshelf.settings import Settings
from littleshelf.users.models import User

KEY_PURPOSE = "unsubscribe"


def build_unsubscribe_url(user_id: UUID, settings: Settings) -> str:
    token = jwt.encode({"sub": str(user_id)}, derive_signing_key(settings, KEY_PURPOSE), ALGORITHM)
    return f"{settings.public_url}/mail/unsubscribe?token={token}"


def decode_unsubscribe_token(token: str, settings: Settings) -> UUID | None:
    """Return the user id in `token`, or None if `token` is invalid."""
    try:
        claims = jwt.decode(
            token, derive_signing_key(settings, KEY_PURPOSE), algorithms=[ALGORITHM]
        )
    except jwt.InvalidTokenError:
        return None
    return UUID(claims["sub"])


async def disable_weekly_email(database: Database, user_id: UUID) -> None:
    async with database.begin() as session:
        await session.execute(
            update(User)
            .where(User.id == user_id)
            .values(weekly_email_enabled=False, next_weekly_email_at=None)
        )
