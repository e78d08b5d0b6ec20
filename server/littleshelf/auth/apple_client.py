"""Apple's token endpoints. Deleting an account must revoke a token that Apple issued for it."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Protocol

import httpx
import jwt
from pydantic import SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from littleshelf.auth.identity import APPLE_ISSUER

CLIENT_SECRET_LIFETIME = timedelta(minutes=5)
REQUEST_TIMEOUT_SECONDS = 10


@dataclass(frozen=True, kw_only=True)
class AppleGrant:
    subject: str
    refresh_token: str


class AppleClient(Protocol):
    async def exchange_code(
        self, code: str, *, client_id: str, redirect_uri: str | None
    ) -> AppleGrant | None:
        """Return None if `code` is invalid, used or expired. Raise on any other failure."""

    async def revoke_token(self, refresh_token: str, *, client_id: str) -> None:
        """Revoke `refresh_token`. Revoking an invalid token succeeds."""


class AppleKeySettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="LITTLESHELF_APPLE_", hide_input_in_errors=True)

    team_id: str
    key_id: str
    # The content of the .p8 file.
    private_key: SecretStr


class HttpAppleClient:
    def __init__(self, apple_url: str, key_settings: AppleKeySettings) -> None:
        self._apple_url = apple_url
        self._team_id = key_settings.team_id
        self._key_id = key_settings.key_id
        # Parsed here, so that a malformed key stops the server from starting.
        self._private_key = jwt.Key.load(key_settings.private_key.get_secret_value(), "ES256")

    async def exchange_code(
        self, code: str, *, client_id: str, redirect_uri: str | None
    ) -> AppleGrant | None:
        fields = {"grant_type": "authorization_code", "code": code}
        if redirect_uri is not None:
            fields["redirect_uri"] = redirect_uri
        response = await self._post_form("/auth/token", client_id, fields)
        if response.status_code == 400 and response.json()["error"] == "invalid_grant":
            return None
        tokens = response.raise_for_status().json()
        # The token comes straight from Apple over TLS, which authenticates it.
        claims = jwt.decode(tokens["id_token"], options={"verify_signature": False})
        return AppleGrant(subject=claims["sub"], refresh_token=tokens["refresh_token"])

    async def revoke_token(self, refresh_token: str, *, client_id: str) -> None:
        fields = {"token": refresh_token, "token_type_hint": "refresh_token"}
        response = await self._post_form("/auth/revoke", client_id, fields)
        response.raise_for_status()

    async def _post_form(self, path: str, client_id: str, fields: dict[str, str]) -> httpx.Response:
        credentials = {"client_id": client_id, "client_secret": self._sign_client_secret(client_id)}
        async with httpx.AsyncClient(timeout=REQUEST_TIMEOUT_SECONDS) as client:
            return await client.post(self._apple_url + path, data=credentials | fields)

    def _sign_client_secret(self, client_id: str) -> str:
        now = datetime.now(UTC)
        claims = {
            "iss": self._team_id,
            "sub": client_id,
            "aud": APPLE_ISSUER,
            "iat": now,
            "exp": now + CLIENT_SECRET_LIFETIME,
        }
        return jwt.encode(claims, self._private_key, "ES256", headers={"kid": self._key_id})
