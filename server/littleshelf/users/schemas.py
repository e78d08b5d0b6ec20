from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field, StrictBool

from littleshelf.schemas import UNSET, RequestSchema, Schema, TimeOfDay
from littleshelf.users.models import AuthProvider

MAX_DISPLAY_NAME_LENGTH = 100
TIME_ZONE_NAMES = available_timezones() - {"localtime"}


def require_known_time_zone(name: str) -> str:
    if name not in TIME_ZONE_NAMES:
        raise ValueError("must be an IANA time zone name")
    return name


class UserRead(Schema):
    id: UUID
    auth_provider: AuthProvider
    display_name: str
    email: str | None
    family_id: UUID | None
    push_token: str | None
    reminder_enabled: bool
    reminder_time: TimeOfDay
    time_zone: str
    weekly_email_enabled: bool


class UserUpdate(RequestSchema):
    display_name: Annotated[str, Field(min_length=1, max_length=MAX_DISPLAY_NAME_LENGTH)] = UNSET
    push_token: Annotated[str, Field(max_length=1024, pattern=r"^[!-~]+$")] | None = None
    reminder_enabled: StrictBool = UNSET
    reminder_time: TimeOfDay = UNSET
    time_zone: Annotated[str, Field(max_length=64), AfterValidator(require_known_time_zone)] = UNSET
    weekly_email_enabled: StrictBool = UNSET
