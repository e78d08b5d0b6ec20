from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from littleshelf.mail.unsubscribe import decode_unsubscribe_token, disable_weekly_email
from littleshelf.runtime import CurrentRuntime
from littleshelf.web.pages import render_page

router = APIRouter(prefix="/mail", tags=["mail"], default_response_class=HTMLResponse)


@router.get("/unsubscribe")
async def show_unsubscribe_page(runtime: CurrentRuntime, token: str = "") -> HTMLResponse:
    """Ask for confirmation. Mail scanners open links, so this request changes nothing."""
    if decode_unsubscribe_token(token, runtime.settings) is None:
        return render_invalid_link_page()
    return render_page(
        title="Stop the weekly email?",
        text="Your family’s notes stay in the app, and nothing changes for anyone else.",
        submit_label="Unsubscribe",
    )


@router.post("/unsubscribe")
async def unsubscribe_from_weekly_email(runtime: CurrentRuntime, token: str = "") -> HTMLResponse:
    """Turn the weekly email off, from the confirmation page or by one click (RFC 8058)."""
    user_id = decode_unsubscribe_token(token, runtime.settings)
    if user_id is None:
        return render_invalid_link_page()
    await disable_weekly_email(runtime.database, user_id)
    return render_page(
        title="You’re unsubscribed",
        text="If you miss the weekly email, you can turn it back on in the app’s settings.",
    )


def render_invalid_link_page() -> HTMLResponse:
    return render_page(
        title="This link doesn’t work",
        text="It may have been cut short. You can turn the weekly email off in the app’s settings.",
        status_code=403,
    )
