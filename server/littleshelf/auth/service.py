from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, func, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from littleshelf.auth.apple_tasks import enqueue_code_exchange
from littleshelf.auth.context import UserContext
from littleshelf.auth.handoff import HANDOFF_PREFIX, ProviderCredentials, decrypt_credentials
from littleshelf.auth.identity import Identity, InvalidIdentityTokenError
from littleshelf.auth.models import AuthSession, UsedNonce
from littleshelf.auth.schemas import SignInRequest, SignInResponse
from littleshelf.auth.tokens import InvalidSessionError, encode_session_token
from littleshelf.runtime import Runtime
from littleshelf.settings import Settings
from littleshelf.users.models import AuthProvider, User
from littleshelf.users.schemas import MAX_DISPLAY_NAME_LENGTH
from littleshelf.users.service import get_profile

SESSION_LIFETIME = timedelta(days=90)
DEFAULT_DISPLAY_NAME = "Caregiver"


async def sign_in(
    runtime: Runtime, *, provider: AuthProvider, body: SignInRequest
) -> SignInResponse:
    credentials = extract_credentials(body, runtime.settings)
    identity = await runtime.services.identity_verifier.verify_token(
        provider, token=credentials.identity_token, nonce=body.nonce
    )
    async with runtime.database.begin() as session:
        await consume_nonce(session, identity=identity)
        user_id = await upsert_user(
            session,
            identity=identity,
            display_name=credentials.display_name,
            settings=runtime.settings,
        )
        if provider == "apple" and credentials.authorization_code:
            await enqueue_code_exchange(
                session, identity=identity, code=credentials.authorization_code
            )
        auth_session = AuthSession(user_id=user_id, expires_at=datetime.now(UTC) + SESSION_LIFETIME)
        session.add(auth_session)
        await session.flush()
        return SignInResponse(
            session_token=encode_session_token(auth_session, runtime.settings),
            user=await get_profile(session, auth_session_id=auth_session.id),
        )


def extract_credentials(body: SignInRequest, settings: Settings) -> ProviderCredentials:
    if body.identity_token.startswith(HANDOFF_PREFIX):
        return decrypt_credentials(body.identity_token, settings)
    return ProviderCredentials(**body.model_dump(exclude={"nonce"}))


async def consume_nonce(session: AsyncSession, *, identity: Identity) -> None:
    inserted_hash = await session.scalar(
        insert(UsedNonce)
        .values(nonce_hash=identity.nonce_hash, expires_at=identity.accepted_until)
        .on_conflict_do_nothing()
        .returning(UsedNonce.nonce_hash)
    )
    if inserted_hash is None:
        raise InvalidIdentityTokenError("nonce was already used")


async def upsert_user(
    session: AsyncSession, *, identity: Identity, display_name: str | None, settings: Settings
) -> UUID:
    """Return the id of the account of `identity`. An existing account keeps its display name."""
    provider_name = (identity.name or DEFAULT_DISPLAY_NAME)[:MAX_DISPLAY_NAME_LENGTH]
    statement = insert(User).values(
        id=derive_user_id(identity, settings),
        auth_provider=identity.provider,
        subject=identity.subject,
        display_name=display_name or provider_name,
        email=identity.verified_email,
    )
    result = await session.execute(
        statement.on_conflict_do_update(
            index_elements=[User.auth_provider, User.subject],
            set_={"email": func.coalesce(statement.excluded.email, User.email)},
        ).returning(User.id)
    )
    return result.scalar_one()


def derive_user_id(identity: Identity, settings: Settings) -> UUID:
    """Give an account that a restore erased its former id, under which phones keep its notes."""
    digest = settings.derive_key(f"user-id:{identity.provider}:{identity.subject}")
    return UUID(bytes=digest[:16], version=4)


async def refresh_session(context: UserContext, *, settings: Settings) -> str:
    """Extend the caller's session and return a new token. Earlier tokens keep their expiry."""
    auth_session = await context.session.scalar(
        update(AuthSession)
        .where(AuthSession.id == context.auth_session_id)
        .values(expires_at=datetime.now(UTC) + SESSION_LIFETIME)
        .returning(AuthSession)
    )
    if auth_session is None:
        raise InvalidSessionError
    return encode_session_token(auth_session, settings)


async def revoke_session(context: UserContext) -> None:
    await context.session.execute(
        delete(AuthSession).where(AuthSession.id == context.auth_session_id)
    )


async def revoke_all_sessions(context: UserContext) -> None:
    await context.session.execute(delete(AuthSession).where(AuthSession.user_id == context.user_id))
