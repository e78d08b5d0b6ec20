"""Apple's and Google's HTTP endpoints, as far as sign-in uses them, for serving on loopback."""

import html
import json
import re
import secrets
from dataclasses import dataclass

import httpx
import jwt
from fastapi import FastAPI, Request, Response
from fastapi.responses import JSONResponse
from joserfc.jwk import ECKey

from dev.identity_provider import FakeIdentityProvider
from littleshelf.auth.apple_client import AppleKeySettings
from littleshelf.auth.identity import hash_nonce
from tests.support.callers import parse_json

TEAM_ID = "TEAM123456"
KEY_ID = "KEY1234567"


@dataclass(frozen=True)
class Grant:
    subject: str
    client_id: str
    redirect_uri: str | None = None


class LocalProvider:
    """Its authorization endpoints return, as JSON, the form that a browser would post."""

    def __init__(self, settings):
        self.token_issuer = FakeIdentityProvider(settings)
        self.client_key = ECKey.generate_key("P-256")
        self.key_settings = AppleKeySettings(
            team_id=TEAM_ID,
            key_id=KEY_ID,
            private_key=self.client_key.as_pem(private=True).decode(),
        )
        self.url = None
        self.reset_state()
        self.app = FastAPI()
        self.app.get("/auth/keys")(self.get_key_set)
        self.app.get("/auth/authorize")(self.authorize_apple_user)
        self.app.get("/google/authorize")(self.authorize_google_user)
        self.app.post("/auth/token")(self.exchange_code)
        self.app.post("/auth/revoke")(self.revoke_token)

    def reset_state(self):
        self.grants_by_code = {}
        self.grants_by_refresh_token = {}
        self.revoked_subjects = []
        self.is_available = True

    def get_url_settings(self):
        return {
            "apple_url": self.url,
            "google_authorization_url": f"{self.url}/google/authorize",
            "google_key_set_url": f"{self.url}/auth/keys",
        }

    def issue_code(self, grant):
        code = secrets.token_hex()
        self.grants_by_code[code] = grant
        return code

    async def get_key_set(self):
        return (await self.token_issuer.fetch_key_set("apple")).as_dict()

    def authorize_google_user(self, client_id: str, nonce: str, state: str):
        issued_token = self.token_issuer.issue_token(
            "google", "ana", aud=client_id, nonce=nonce, given_name="Ana"
        )
        return {"state": state, "id_token": issued_token.identity_token, "authuser": "0"}

    def authorize_apple_user(self, client_id: str, redirect_uri: str, nonce: str, state: str):
        issued_token = self.token_issuer.issue_token("apple", "ana", aud=client_id, nonce=nonce)
        return {
            "state": state,
            "id_token": issued_token.identity_token,
            "code": self.issue_code(Grant("ana", client_id, redirect_uri)),
            "user": json.dumps({"name": {"firstName": "Ana", "lastName": "Rivera"}}),
        }

    async def exchange_code(self, request: Request):
        form = await request.form()
        if error_response := self.check_request(form):
            return error_response
        if form["grant_type"] != "authorization_code":
            return JSONResponse({"error": "unsupported_grant_type"}, 400)
        grant = self.grants_by_code.pop(form["code"], None)
        if not grant or grant != Grant(grant.subject, form["client_id"], form.get("redirect_uri")):
            return JSONResponse({"error": "invalid_grant"}, 400)
        refresh_token = secrets.token_hex()
        self.grants_by_refresh_token[refresh_token] = grant
        issued_token = self.token_issuer.issue_token("apple", grant.subject, aud=grant.client_id)
        return {"refresh_token": refresh_token, "id_token": issued_token.identity_token}

    async def revoke_token(self, request: Request):
        form = await request.form()
        if error_response := self.check_request(form):
            return error_response
        grant = self.grants_by_refresh_token.get(form["token"])
        if grant and grant.client_id == form["client_id"]:
            self.revoked_subjects.append(grant.subject)
        return Response()

    def check_request(self, form):
        """Return an error response unless the provider is up and the client secret is valid."""
        if not self.is_available:
            return Response(status_code=503)
        try:
            client_secret = jwt.decode_complete(
                form["client_secret"],
                jwt.Key.load(self.client_key.as_pem(private=False), "ES256"),
                issuer=TEAM_ID,
                subject=form["client_id"],
                audience="https://appleid.apple.com",
                options={"require": ["iat", "exp", "sub"]},
            )
        except jwt.InvalidTokenError:
            return JSONResponse({"error": "invalid_client"}, 400)
        if client_secret["header"].get("kid") != KEY_ID:
            return JSONResponse({"error": "invalid_client"}, 400)
        return None


def parse_app_link(page_response):
    return html.unescape(re.search(r'<a class="button" href="([^"]+)"', page_response.text)[1])


async def authorize_in_browser(client, provider):
    """Run the browser flow as the app does, and return the body for `POST /auth/{provider}`."""
    nonce = secrets.token_hex()
    response = await client.post(
        f"/auth/{provider}/authorization-url", json={"nonceHash": hash_nonce(nonce)}
    )
    authorization_url = httpx.URL(parse_json(response)["authorizationUrl"])
    assert authorization_url.host == "127.0.0.1"
    async with httpx.AsyncClient() as browser:
        form = parse_json(await browser.get(authorization_url))
    callback_path = httpx.URL(authorization_url.params["redirect_uri"]).path
    app_link = httpx.URL(parse_app_link(await client.post(callback_path, data=form)))
    assert app_link.params["state"] == hash_nonce(nonce)
    return {"identityToken": app_link.params["identityToken"], "nonce": nonce}
