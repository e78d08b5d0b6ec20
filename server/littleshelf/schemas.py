"""The base schema and the field types that several domains share."""

import re
from datetime import UTC, date, datetime, timedelta, timezone
from typing import Annotated, Any, Literal

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    StrictInt,
    field_validator,
)
from pydantic.alias_generators import to_camel

EASTERNMOST_TIME_ZONE = timezone(timedelta(hours=14))
ISO_DATE_PATTERN = re.compile(r"\d{4}-\d{2}-\d{2}")
CONTENT_ID_PATTERN = r"^[a-z0-9-]{1,100}$"
MIN_YEAR = 1970
MAX_YEAR = 2199

# The default of a PATCH field that may be omitted but may not be null.
UNSET: Any = None


class Schema(BaseModel):
    """Maps snake_case attributes to camelCase JSON."""

    model_config = ConfigDict(alias_generator=to_camel, populate_by_name=True)


class RequestSchema(Schema):
    """A request body. Strings are trimmed before their length is counted in code points."""

    model_config = ConfigDict(str_strip_whitespace=True, allow_inf_nan=False)

    @field_validator("*")
    @classmethod
    def reject_nul_character(cls, value: object) -> object:
        if isinstance(value, str) and "\x00" in value:
            raise ValueError("must not contain the NUL character")
        return value


class ErrorResponse(Schema):
    code: str
    message: str


def require_iso_format(value: object) -> object:
    """Reject numbers and numeric strings, which Pydantic would read as Unix timestamps."""
    if not ISO_DATE_PATTERN.match(str(value)):
        raise ValueError("must be an ISO 8601 string that starts with YYYY-MM-DD")
    return value


def require_supported_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year must be between {MIN_YEAR} and {MAX_YEAR}")
    return value


def reject_future_date(value: date) -> date:
    """Accept every date that has begun in some time zone, since the caller's is unknown."""
    if value > datetime.now(EASTERNMOST_TIME_ZONE).date():
        raise ValueError("must not be in the future")
    return value


def reject_boolean(value: object) -> object:
    """Replaces `StrictInt` for a field that is also sent as a string in a query."""
    if isinstance(value, bool):
        raise ValueError("must be an integer")
    return value


def convert_to_utc(value: datetime) -> datetime:
    return value.astimezone(UTC)


CalendarDate = Annotated[
    date, BeforeValidator(require_iso_format), AfterValidator(require_supported_year)
]
NonFutureDate = Annotated[CalendarDate, AfterValidator(reject_future_date)]
Timestamp = Annotated[
    AwareDatetime,
    BeforeValidator(require_iso_format),
    AfterValidator(require_supported_year),
    AfterValidator(convert_to_utc),
]
# Zero-padded "HH:mm", so string order equals time order.
TimeOfDay = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
Weekday = Annotated[StrictInt, Field(ge=1, le=7, description="1 is Monday, 7 is Sunday")]
UtcOffsetMinutes = Annotated[int, Field(ge=-12 * 60, le=14 * 60), BeforeValidator(reject_boolean)]
ContentId = Annotated[str, Field(pattern=CONTENT_ID_PATTERN)]
Environment = Literal["0-3", "3-6"]
