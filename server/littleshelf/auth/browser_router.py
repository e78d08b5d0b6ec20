from typing import Annotated

from fastapi import APIRouter, Form, Request
from fastapi.responses import HTMLResponse

from littleshelf.auth import browser_flow
from littleshelf.auth.schemas import (
    AuthorizationUrlRequest,
    AuthorizationUrlResponse,
    CallbackForm,
    CallbackOutcome,
)
from littleshelf.runtime import CurrentRuntime
from littleshelf.users.models import AuthProvider
from littleshelf.web.pages import render_page

TITLE_AND_TEXT_BY_OUTCOME: dict[CallbackOutcome, tuple[str, str]] = {
    "authorized": ("Almost there", "Go back to the app to finish signing in."),
    "cancelled": ("Sign-in canceled", "You can try again whenever you’re ready."),
    "failed": ("We couldn’t sign you in", "Go back to the app and try once more."),
}

router = APIRouter(prefix="/auth/{provider}", tags=["auth"])


@router.post("/authorization-url")
async def create_authorization_url(
    runtime: CurrentRuntime, provider: AuthProvider, body: AuthorizationUrlRequest
) -> AuthorizationUrlResponse:
    """Return the provider's sign-in page, for the app to open in the system browser."""
    authorization_url = browser_flow.build_authorization_url(
        provider, nonce_hash=body.nonce_hash, settings=runtime.settings
    )
    return AuthorizationUrlResponse(authorization_url=authorization_url)


@router.post("/callback", response_class=HTMLResponse)
async def receive_provider_callback(
    request: Request,
    runtime: CurrentRuntime,
    provider: AuthProvider,
    form: Annotated[CallbackForm, Form()],
) -> HTMLResponse:
    """Pass the provider's response on to the app. Nothing is verified until the app signs in."""
    title, text = TITLE_AND_TEXT_BY_OUTCOME[browser_flow.get_outcome(form)]
    app_link = browser_flow.build_app_link(
        form, user_agent=request.headers.get("User-Agent", ""), settings=runtime.settings
    )
    return render_page(title=title, text=text, app_link=app_link)
