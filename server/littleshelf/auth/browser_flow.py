"""Sign-in through the system browser. The server keeps no state; see docs/sign-in.md."""

import re
from urllib.parse import quote, urlencode

from pydantic import ValidationError

from littleshelf.auth.handoff import ProviderCredentials, encrypt_credentials
from littleshelf.auth.schemas import AppleUser, CallbackForm, CallbackOutcome
from littleshelf.settings import Settings
from littleshelf.users.models import AuthProvider

APP_SCHEME = "littleshelf"
CANCELLATION_ERRORS = {"access_denied", "user_cancelled_authorize"}
# In desktop mode, which is the default on tablets, Android browsers report only "Linux".
ANDROID_USER_AGENT_PATTERN = re.compile("Android|Linux")


def build_callback_url(provider: AuthProvider, settings: Settings) -> str:
    return f"{settings.public_url}/auth/{provider}/callback"


def build_authorization_url(provider: AuthProvider, *, nonce_hash: str, settings: Settings) -> str:
    parameters = {
        "redirect_uri": build_callback_url(provider, settings),
        "response_mode": "form_post",
        "nonce": nonce_hash,
        "state": nonce_hash,
    }
    if provider == "apple":
        endpoint = f"{settings.apple_url}/auth/authorize"
        parameters |= {
            "client_id": settings.apple_services_id,
            "response_type": "code id_token",
            "scope": "name email",
        }
    else:
        endpoint = settings.google_authorization_url
        parameters |= {
            "client_id": settings.google_client_id,
            "response_type": "id_token",
            "scope": "openid email profile",
            "prompt": "select_account",
        }
    # Apple requires spaces as %20, not +.
    return f"{endpoint}?{urlencode(parameters, quote_via=quote)}"


def get_outcome(form: CallbackForm) -> CallbackOutcome:
    if form.error in CANCELLATION_ERRORS:
        return "cancelled"
    return "authorized" if form.id_token and not form.error else "failed"


def build_app_link(form: CallbackForm, *, user_agent: str, settings: Settings) -> str:
    outcome = get_outcome(form)
    if outcome == "authorized":
        credentials = ProviderCredentials(
            identity_token=form.id_token,
            authorization_code=form.code or None,
            display_name=parse_apple_first_name(form.user),
        )
        result = {"identityToken": encrypt_credentials(credentials, settings)}
    else:
        result = {"error": outcome}
    query = urlencode({"state": form.state, **result})

    # Any app can register our scheme, but an intent link opens only the package that it names.
    # The browser chooses the form of the link, because the app that began the flow is untrusted.
    if ANDROID_USER_AGENT_PATTERN.search(user_agent):
        package_name = settings.android_package_name
        return f"intent://auth?{query}#Intent;scheme={APP_SCHEME};package={package_name};end"
    return f"{APP_SCHEME}://auth?{query}"


def parse_apple_first_name(user_json: str) -> str | None:
    """Read the `user` field, which Apple sends on the first authorization only."""
    try:
        return AppleUser.model_validate_json(user_json).name.first_name
    except ValidationError:
        return None
