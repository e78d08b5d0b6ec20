from datetime import UTC, datetime, time, timedelta
from zoneinfo import ZoneInfo

from littleshelf.users.models import User


def compute_next_reminder_time(user: User) -> datetime | None:
    """Return the next time at which the user's clock shows their reminder time.

    A time that a clock change skips is postponed by the size of the change. One that it repeats
    counts once.
    """
    if not user.reminder_enabled:
        return None
    now = datetime.now(UTC)
    zone = ZoneInfo(user.time_zone)
    local_time = datetime.combine(
        now.astimezone(zone).date(), time.fromisoformat(user.reminder_time), zone
    )
    while local_time.astimezone(UTC) <= now:
        # Arithmetic on a datetime with a ZoneInfo keeps the wall-clock time.
        local_time += timedelta(days=1)
    return local_time.astimezone(UTC)
