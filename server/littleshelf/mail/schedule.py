from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from littleshelf.users.models import User

# An hour after the default reminder, so that the note it prompts is included.
SEND_TIME = time(20, 0)


def get_week_start(instant: datetime, time_zone: str) -> date:
    local_date = instant.astimezone(ZoneInfo(time_zone)).date()
    return local_date - timedelta(days=local_date.weekday())


def compute_next_email_time(user: User, *, min_week_start: date = date.min) -> datetime | None:
    """Return Sunday evening of the user's current week, or of `min_week_start` if that is later.

    Late on Sunday the result has passed, so the email is due at once.
    """
    if not user.weekly_email_enabled:
        return None
    week_start = max(get_week_start(datetime.now(UTC), user.time_zone), min_week_start)
    sunday = week_start + timedelta(days=6)
    return datetime.combine(sunday, SEND_TIME, ZoneInfo(user.time_zone)).astimezone(UTC)
