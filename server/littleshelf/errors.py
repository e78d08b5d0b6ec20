from collections.abc import Mapping
from typing import ClassVar


class ApiError(Exception):
    """An expected failure, sent to the client as `{code, message}`."""

    status_code: ClassVar[int]

    def __init__(self, code: str, message: str, headers: Mapping[str, str] | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.headers = headers


class UnauthorizedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404


class ConflictError(ApiError):
    status_code = 409


class ContentTooLargeError(ApiError):
    status_code = 413


class UnprocessableError(ApiError):
    status_code = 422


class InvalidFieldError(UnprocessableError):
    def __init__(self, field_name: str, reason: str) -> None:
        super().__init__("validation_error", f"{field_name}: {reason}")


class TooManyRequestsError(ApiError):
    status_code = 429

    def __init__(self, message: str, *, retry_after_seconds: int) -> None:
        super().__init__("rate_limited", message, {"Retry-After": str(retry_after_seconds)})


class ServiceUnavailableError(ApiError):
    status_code = 503

    def __init__(self, service_name: str) -> None:
        super().__init__("service_unavailable", f"{service_name} is unavailable")
