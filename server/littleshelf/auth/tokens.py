"""Session tokens: JWTs that name a row of `auth_sessions`."""

from uuid import UUID

import jwt

from littleshelf.auth.models import AuthSession
from littleshelf.errors import UnauthorizedError
from littleshelf.settings import Settings

ALGORITHM = "HS256"


class InvalidSessionError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__(
            "invalid_session",
            "The session token is missing, invalid, expired or revoked",
            headers={"WWW-Authenticate": "Bearer"},
        )


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.from_secret(settings.session_secret.get_secret_value(), ALGORITHM)


def derive_signing_key(settings: Settings, purpose: str) -> jwt.Key:
    """Return a key whose tokens are valid for `purpose` only, and never as session tokens."""
    return jwt.Key.from_secret(settings.derive_key(purpose), ALGORITHM)


def encode_session_token(auth_session: AuthSession, settings: Settings) -> str:
    claims = {
        "sub": str(auth_session.user_id),
        "sid": str(auth_session.id),
        "exp": auth_session.expires_at,
    }
    return jwt.encode(claims, load_signing_key(settings), ALGORITHM)


def decode_session_token(token: str, settings: Settings) -> UUID:
    """Return the id of the session row that `token` names. The row may have been revoked."""
    try:
        claims = jwt.decode(
            token,
            load_signing_key(settings),
            algorithms=[ALGORITHM],
            options={"require": ["exp", "sid"]},
        )
    except jwt.InvalidTokenError as error:
        raise InvalidSessionError from error
    return UUID(claims["sid"])
