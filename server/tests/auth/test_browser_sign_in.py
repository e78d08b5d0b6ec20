import base64

import httpx
import pytest

from littleshelf.auth.identity import hash_nonce
from tests.support.callers import parse_error, parse_invalid_field, parse_json
from tests.support.local_provider import authorize_in_browser, parse_app_link

pytestmark = pytest.mark.usefixtures("provider_runtime")

NONCE_HASH = hash_nonce("nonce")


async def get_authorization_parameters(client, provider):
    response = await client.post(
        f"/auth/{provider}/authorization-url", json={"nonceHash": NONCE_HASH}
    )
    return dict(httpx.URL(parse_json(response)["authorizationUrl"]).params)


async def test_google_is_asked_to_prompt_and_post_an_identity_token(client):
    assert await get_authorization_parameters(client, "google") == {
        "client_id": "dev-google-client",
        "redirect_uri": "http://api.test/auth/google/callback",
        "response_type": "id_token",
        "response_mode": "form_post",
        "scope": "openid email profile",
        "prompt": "select_account",
        "nonce": NONCE_HASH,
        "state": NONCE_HASH,
    }


async def test_apple_is_asked_to_post_a_code_for_the_services_id(client):
    assert await get_authorization_parameters(client, "apple") == {
        "client_id": "dev-apple-browser-client",
        "redirect_uri": "http://api.test/auth/apple/callback",
        "response_type": "code id_token",
        "response_mode": "form_post",
        "scope": "name email",
        "nonce": NONCE_HASH,
        "state": NONCE_HASH,
    }


async def test_malformed_nonce_hash_is_named(client):
    response = await client.post("/auth/google/authorization-url", json={"nonceHash": "a&b=c"})

    assert parse_invalid_field(response) == "nonceHash"


@pytest.mark.parametrize("provider", ["apple", "google"])
async def test_browser_flow_signs_in_with_the_providers_name_and_address(client, provider):
    body = await authorize_in_browser(client, provider)

    user = parse_json(await client.post(f"/auth/{provider}", json=body))["user"]

    assert (user["displayName"], user["email"]) == ("Ana", "ana@example.com")


@pytest.mark.parametrize("provider", ["apple", "google"])
async def test_intercepted_link_is_not_enough_to_sign_in(client, provider):
    body = await authorize_in_browser(client, provider)
    state = hash_nonce(body["nonce"])

    response = await client.post(f"/auth/{provider}", json=body | {"nonce": state})

    assert parse_error(response) == (401, "invalid_identity_token")


async def test_link_does_not_reveal_the_providers_response(client):
    form = {"id_token": "secret-token", "code": "secret-code"}

    app_link = parse_app_link(await client.post("/auth/apple/callback", data=form))

    segments = httpx.URL(app_link).params["identityToken"].split(".")
    decoded_bytes = b"".join(base64.urlsafe_b64decode(segment + "==") for segment in segments)
    assert b"secret" not in app_link.encode() + decoded_bytes


async def test_link_signs_in_once(client):
    body = await authorize_in_browser(client, "google")
    parse_json(await client.post("/auth/google", json=body))

    assert (await client.post("/auth/google", json=body)).status_code == 401


async def test_link_of_one_provider_is_refused_for_the_other(client):
    body = await authorize_in_browser(client, "google")

    assert (await client.post("/auth/apple", json=body)).status_code == 401


@pytest.mark.parametrize("length", [8, 30, 200, -4])
async def test_truncated_handoff_token_is_refused(client, length):
    body = await authorize_in_browser(client, "google")
    body["identityToken"] = body["identityToken"][:length]

    assert (await client.post("/auth/google", json=body)).status_code == 401


@pytest.mark.parametrize(
    ("provider", "provider_error", "expected_error"),
    [
        ("apple", "user_cancelled_authorize", "cancelled"),
        ("google", "access_denied", "cancelled"),
        ("google", "server_error", "failed"),
        ("google", "", "failed"),
    ],
)
async def test_callback_without_a_token_returns_an_error_to_the_app(
    client, provider, provider_error, expected_error
):
    form = {"state": NONCE_HASH, "error": provider_error}

    app_link = parse_app_link(await client.post(f"/auth/{provider}/callback", data=form))

    assert app_link == f"littleshelf://auth?state={NONCE_HASH}&error={expected_error}"


@pytest.mark.parametrize(
    "user_agent", ["Mozilla/5.0 (Android 15; Mobile)", "Mozilla/5.0 (X11; Linux x86_64)"]
)
async def test_android_link_opens_only_our_package(client, user_agent):
    form = {"state": "#Intent;package=other;end", "error": "access_denied"}

    response = await client.post(
        "/auth/google/callback", data=form, headers={"User-Agent": user_agent}
    )

    app_link = httpx.URL(parse_app_link(response))
    assert app_link.scheme == "intent"
    assert app_link.fragment == "Intent;scheme=littleshelf;package=com.littleshelf.app;end"


async def test_callback_fields_add_no_markup_to_the_page(client):
    form = dict.fromkeys(["state", "error", "id_token", "user"], '"><script>alert(1)</script>')

    response = await client.post("/auth/apple/callback", data=form)

    assert response.status_code == 200
    assert "<script" not in response.text
