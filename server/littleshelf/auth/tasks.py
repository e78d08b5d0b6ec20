from sqlalchemy import delete, func

from littleshelf.auth.models import AuthSession, UsedNonce
from littleshelf.runtime import Runtime


async def delete_expired_credentials(runtime: Runtime) -> None:
    async with runtime.database.begin() as session:
        await session.execute(delete(AuthSession).where(AuthSession.expires_at < func.now()))
        await session.execute(delete(UsedNonce).where(UsedNonce.expires_at < func.now()))
