from datetime import date, timedelta

from fastapi_mail import MessageSchema, MessageType, MultipartSubtypeEnum
from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape
from pydantic import NameEmail

from littleshelf.mail.digest import WeeklyDigest

TEMPLATES = Environment(
    loader=PackageLoader("littleshelf.mail"),
    autoescape=select_autoescape(["html.jinja"]),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def format_week(week_start: date) -> str:
    week_end = week_start + timedelta(days=6)
    if week_start.month == week_end.month:
        return f"{week_start:%B} {week_start.day}–{week_end.day}"
    return f"{week_start:%B} {week_start.day} – {week_end:%B} {week_end.day}"


def build_weekly_message(
    digest: WeeklyDigest, *, address: str, unsubscribe_url: str
) -> MessageSchema:
    """Build the email. Its headers contain no text that a user wrote."""
    week_label = format_week(digest.week_start)
    values = {"digest": digest, "week_label": week_label, "unsubscribe_url": unsubscribe_url}
    return MessageSchema(
        recipients=[NameEmail(name="", email=address)],
        subject=f"Your week on Little Shelf, {week_label}",
        # Mail clients prefer the last alternative, so the plain text comes first.
        subtype=MessageType.plain,
        multipart_subtype=MultipartSubtypeEnum.alternative,
        body=TEMPLATES.get_template("weekly.txt.jinja").render(values),
        alternative_body=TEMPLATES.get_template("weekly.html.jinja").render(values),
        headers={
            "List-Unsubscribe": f"<{unsubscribe_url}>",
            "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
            "Auto-Submitted": "auto-generated",
        },
    )
