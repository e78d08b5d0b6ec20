from datetime import datetime, timedelta, timezone


def convert_to_local_time(instant: datetime, utc_offset_minutes: int) -> datetime:
    return instant.astimezone(timezone(timedelta(minutes=utc_offset_minutes)))
