"""Verification of the OpenID Connect identity tokens that Apple and Google issue."""

import asyncio
import hashlib
import logging
from collections.abc import Awaitable, Callable, Mapping, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Any

import httpx
from joserfc import jwt
from joserfc.errors import InvalidKeyIdError, JoseError
from joserfc.jwk import KeySet

from littleshelf.errors import ServiceUnavailableError, UnauthorizedError
from littleshelf.settings import Settings
from littleshelf.users.models import AuthProvider

APPLE_ISSUER = "https://appleid.apple.com"
ISSUERS: Mapping[AuthProvider, Sequence[str]] = {
    "apple": [APPLE_ISSUER],
    "google": ["https://accounts.google.com", "accounts.google.com"],
}
KEY_SET_MAX_AGE = timedelta(hours=1)
KEY_SET_MIN_REFETCH_INTERVAL = timedelta(minutes=1)
CLOCK_LEEWAY_SECONDS = 60

KeySetFetcher = Callable[[AuthProvider], Awaitable[KeySet]]

logger = logging.getLogger(__name__)


class InvalidIdentityTokenError(UnauthorizedError):
    def __init__(self, reason: str) -> None:
        super().__init__("invalid_identity_token", f"identityToken was rejected: {reason}")


@dataclass(frozen=True, kw_only=True)
class Identity:
    provider: AuthProvider
    client_id: str
    subject: str
    name: str | None
    verified_email: str | None
    nonce_hash: str
    accepted_until: datetime


def hash_nonce(nonce: str) -> str:
    return hashlib.sha256(nonce.encode()).hexdigest()


async def fetch_provider_key_set(settings: Settings, provider: AuthProvider) -> KeySet:
    url = f"{settings.apple_url}/auth/keys" if provider == "apple" else settings.google_key_set_url
    try:
        async with httpx.AsyncClient(timeout=5) as client:
            response = await client.get(url)
        return KeySet.import_key_set(response.raise_for_status().json())
    except (httpx.HTTPError, ValueError) as error:
        logger.warning("Fetching the key set of %s failed: %r", provider, error)
        raise ServiceUnavailableError(f"Identity provider '{provider}'") from error


class IdentityVerifier:
    def __init__(self, settings: Settings, fetch_key_set: KeySetFetcher) -> None:
        self._client_ids: Mapping[AuthProvider, list[str]] = {
            "apple": [settings.apple_bundle_id, settings.apple_services_id],
            "google": [settings.google_client_id],
        }
        self._fetch_key_set = fetch_key_set
        self._key_sets: dict[AuthProvider, KeySet] = {}
        self._fetch_times: dict[AuthProvider, datetime] = {}
        self._fetch_locks = {provider: asyncio.Lock() for provider in ISSUERS}

    async def verify_token(self, provider: AuthProvider, *, token: str, nonce: str) -> Identity:
        """Check the signature, issuer, audience and expiry of `token`, and its hash of `nonce`."""
        required_claims = jwt.JWTClaimsRegistry(
            leeway=CLOCK_LEEWAY_SECONDS,
            iss={"essential": True, "values": list(ISSUERS[provider])},
            aud={"essential": True, "values": list(self._client_ids[provider])},
            nonce={"essential": True, "value": hash_nonce(nonce)},
            sub={"essential": True},
            exp={"essential": True},
        )
        try:
            claims = await self._decode_claims(provider, token)
            required_claims.validate(claims)
        except JoseError as error:
            raise InvalidIdentityTokenError(error.error) from error
        except (TypeError, ValueError) as error:
            raise InvalidIdentityTokenError("malformed token") from error

        # Apple sends email_verified as a boolean or as a string.
        is_email_verified = claims.get("email_verified") in (True, "true")
        return Identity(
            provider=provider,
            client_id=claims["aud"],
            subject=claims["sub"],
            name=claims.get("given_name") or claims.get("name"),
            verified_email=claims.get("email") if is_email_verified else None,
            nonce_hash=claims["nonce"],
            accepted_until=datetime.fromtimestamp(claims["exp"] + CLOCK_LEEWAY_SECONDS, UTC),
        )

    async def _decode_claims(self, provider: AuthProvider, token: str) -> dict[str, Any]:
        key_set = await self._get_key_set(provider, max_age=KEY_SET_MAX_AGE)
        try:
            return jwt.decode(token, key_set, algorithms=["RS256"]).claims
        except InvalidKeyIdError:
            # The provider may have rotated its keys since the last fetch.
            key_set = await self._get_key_set(provider, max_age=KEY_SET_MIN_REFETCH_INTERVAL)
            return jwt.decode(token, key_set, algorithms=["RS256"]).claims

    async def _get_key_set(self, provider: AuthProvider, *, max_age: timedelta) -> KeySet:
        async with self._fetch_locks[provider]:
            fetch_time = self._fetch_times.get(provider)
            if fetch_time is None or datetime.now(UTC) - fetch_time > max_age:
                self._key_sets[provider] = await self._fetch_key_set(provider)
                self._fetch_times[provider] = datetime.now(UTC)
            return self._key_sets[provider]
