"""The encrypted token that carries a browser sign-in's result through a link into the app.

Another app may intercept that link. Encryption hides the name, the email address and Apple's
authorization code from it, and the identity token inside is still bound to the app's nonce.
"""

from dataclasses import asdict, dataclass

from joserfc import jwt
from joserfc.errors import JoseError
from joserfc.jwe import JWERegistry
from joserfc.jwk import OctKey

from littleshelf.auth.identity import InvalidIdentityTokenError
from littleshelf.settings import Settings

HANDOFF_PREFIX = "handoff."
HEADER = {"alg": "dir", "enc": "A256GCM"}
REGISTRY = JWERegistry(algorithms=list(HEADER.values()))


@dataclass(frozen=True, kw_only=True)
class ProviderCredentials:
    identity_token: str
    authorization_code: str | None
    display_name: str | None


def get_encryption_key(settings: Settings) -> OctKey:
    return OctKey.import_key(settings.derive_key("sign-in handoff"))


def encrypt_credentials(credentials: ProviderCredentials, settings: Settings) -> str:
    key = get_encryption_key(settings)
    return HANDOFF_PREFIX + jwt.encode(HEADER, asdict(credentials), key, registry=REGISTRY)


def decrypt_credentials(handoff_token: str, settings: Settings) -> ProviderCredentials:
    key = get_encryption_key(settings)
    try:
        token = jwt.decode(handoff_token.removeprefix(HANDOFF_PREFIX), key, registry=REGISTRY)
    except (JoseError, TypeError, ValueError) as error:
        raise InvalidIdentityTokenError("malformed token") from error
    return ProviderCredentials(**token.claims)
