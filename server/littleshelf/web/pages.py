"""The few pages that a browser reaches: the return from sign-in, and unsubscribing."""

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader

TEMPLATES = Environment(loader=PackageLoader("littleshelf.web"), autoescape=True)
# The URLs and links of these pages carry tokens.
PAGE_HEADERS = {
    "Referrer-Policy": "no-referrer",
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'"
    ),
}


def render_page(
    *,
    title: str,
    text: str,
    app_link: str | None = None,
    submit_label: str | None = None,
    status_code: int = 200,
) -> HTMLResponse:
    """Render a message with at most one button.

    The page redirects to `app_link` and also links to it, because a browser may block a redirect
    into an app. The `submit_label` button posts to the page's own URL.
    """
    content = TEMPLATES.get_template("page.html.jinja").render(
        title=title, text=text, app_link=app_link, submit_label=submit_label
    )
    return HTMLResponse(content, status_code, PAGE_HEADERS)
