"""Turns every failure into the `{code, message}` response."""

import logging
from collections.abc import Mapping
from typing import Any

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc as database_errors
from starlette.exceptions import HTTPException

from littleshelf.errors import ApiError, InvalidFieldError, ServiceUnavailableError
from littleshelf.idempotency.service import ReplayedRequestError

ERROR_CODE_BY_STATUS = {404: "not_found", 405: "method_not_allowed", 413: "body_too_large"}
MAX_REPORTED_PROBLEM_COUNT = 10

logger = logging.getLogger(__name__)


def build_error_response(
    status_code: int, code: str, message: str, headers: Mapping[str, str] | None = None
) -> Response:
    return JSONResponse({"code": code, "message": message}, status_code, headers)


def describe_problem(problem: Mapping[str, Any]) -> str:
    """Format one Pydantic error as "field: reason", without echoing the input."""
    if problem["type"] == "json_invalid":
        return f"body: invalid JSON ({problem['ctx']['error']})"
    source, *field_path = problem["loc"]
    field_name = ".".join(map(str, field_path)) or source
    return f"{field_name}: {problem['msg'].removeprefix('Value error, ')}"


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> Response:
        return build_error_response(error.status_code, error.code, error.message, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> Response:
        problems = error.errors()[:MAX_REPORTED_PROBLEM_COUNT]
        message = "; ".join(describe_problem(problem) for problem in problems)
        return build_error_response(422, "validation_error", message)

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> Response:
        if error.status_code == 400:
            # FastAPI raises 400 for a body that it cannot decode.
            return await handle_api_error(request, InvalidFieldError("body", error.detail))
        code = ERROR_CODE_BY_STATUS.get(error.status_code, "http_error")
        return build_error_response(error.status_code, code, error.detail, error.headers)

    @app.exception_handler(database_errors.OperationalError)
    @app.exception_handler(database_errors.TimeoutError)
    async def handle_database_error(request: Request, error: Exception) -> Response:
        logger.warning("Database operation failed: %s", error)
        return await handle_api_error(request, ServiceUnavailableError("The database"))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> Response:
        # The code tells the app that this request failed, whereas a proxy's 5xx is an outage.
        return build_error_response(500, "internal_error", "The request raised an unexpected error")

    @app.exception_handler(ReplayedRequestError)
    async def handle_replayed_request(_request: Request, _error: Exception) -> Response:
        return Response(status_code=204, headers={"Idempotency-Replayed": "true"})
