"""A stand-in for Apple and Google. Its tokens pass through the real `IdentityVerifier`."""

import os
import re
import secrets
import tempfile
import time
from contextlib import suppress
from pathlib import Path

from joserfc import jwt
from joserfc.jwk import KeySet, RSAKey

from dev.settings import DevSettings
from littleshelf.auth.identity import ISSUERS, hash_nonce
from littleshelf.schemas import Schema
from littleshelf.users.models import AuthProvider

TOKEN_LIFETIME_SECONDS = 600


class IssuedToken(Schema):
    identity_token: str
    nonce: str


def load_private_key(path: Path) -> RSAKey:
    """Load the key at `path`, creating it once, so that all API processes share it."""
    if not path.exists():
        path.parent.mkdir(parents=True, exist_ok=True)
        with tempfile.NamedTemporaryFile(dir=path.parent) as file, suppress(FileExistsError):
            file.write(RSAKey.generate_key(2048).as_pem(private=True))
            file.flush()
            os.link(file.name, path)
    key = RSAKey.import_key(path.read_bytes())
    key.ensure_kid()
    return key


class FakeIdentityProvider:
    def __init__(self, settings: DevSettings) -> None:
        self._key = load_private_key(settings.data_directory / "identity-provider.pem")
        self._client_ids = {
            "apple": settings.apple_bundle_id,
            "google": settings.google_client_id,
        }

    async def fetch_key_set(self, _provider: AuthProvider) -> KeySet:
        return KeySet.import_key_set({"keys": [self._key.as_dict(private=False)]})

    def issue_token(self, provider: AuthProvider, subject: str, **claims: object) -> IssuedToken:
        """Issue a valid token. `claims` override its claims; a value of None removes one."""
        nonce = secrets.token_urlsafe()
        all_claims = {
            "iss": ISSUERS[provider][0],
            "aud": self._client_ids[provider],
            "sub": subject,
            "exp": int(time.time()) + TOKEN_LIFETIME_SECONDS,
            "nonce": hash_nonce(nonce),
            "email": re.sub(r"[^A-Za-z0-9_-]", "-", subject)[:64] + "@example.com",
            "email_verified": True,
            **claims,
        }
        identity_token = jwt.encode(
            {"alg": "RS256", "kid": self._key.kid},
            {name: value for name, value in all_claims.items() if value is not None},
            self._key,
        )
        return IssuedToken(identity_token=identity_token, nonce=nonce)
