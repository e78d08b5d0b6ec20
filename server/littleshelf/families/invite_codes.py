import re
import secrets
from datetime import UTC, datetime, timedelta

from psycopg.errors import UniqueViolation
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from littleshelf.families.models import Family

# O and I are omitted because they are read as 0 and 1.
CODE_ALPHABET = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"
CODE_LENGTH = 6
CODE_LIFETIME = timedelta(days=7)
# Whitespace, the hyphen and the dashes that phone keyboards substitute for it.
SEPARATOR_PATTERN = re.compile(r"[\s\-\u2010-\u2015]")


def generate_invite_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def normalize_invite_code(code: str) -> str:
    return SEPARATOR_PATTERN.sub("", code).upper()


async def save_with_new_invite_code(session: AsyncSession, family: Family) -> None:
    """Insert or update `family` with a fresh code, retrying if another family has that code."""
    while True:
        try:
            async with session.begin_nested():
                family.invite_code = generate_invite_code()
                family.invite_code_expires_at = datetime.now(UTC) + CODE_LIFETIME
                session.add(family)
        except IntegrityError as error:
            if not isinstance(error.orig, UniqueViolation):
                raise
        else:
            # A rolled-back attempt expires the attributes of `family`.
            await session.refresh(family)
            return
