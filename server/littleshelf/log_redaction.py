"""Keeps tokens and families' text out of the logs of the API and the worker."""

import logging
import traceback
from typing import Any

import psycopg


def install_log_redaction() -> None:
    """Redact in the record factory, because Uvicorn and Celery install their own handlers."""
    logging.setLogRecordFactory(create_redacted_record)


def create_redacted_record(*args: Any, **kwargs: Any) -> logging.LogRecord:
    record = logging.LogRecord(*args, **kwargs)
    if record.name in ("uvicorn.access", "uvicorn.error") and isinstance(record.args, tuple):
        record.args = tuple(remove_query_string(argument) for argument in record.args)
    if record.exc_info and record.exc_info[1] is not None:
        record.exc_text = format_redacted_traceback(record.exc_info[1])
        record.exc_info = None
    return record


def remove_query_string(argument: object) -> object:
    """An unsubscribe link has its token in the query string."""
    if isinstance(argument, str) and argument.startswith("/"):
        return argument.partition("?")[0]
    return argument


def format_redacted_traceback(error: BaseException) -> str:
    """Format the frames and types of `error` and its causes, without their messages.

    Messages quote data: PostgreSQL's include the failing row, and Pydantic's the invalid input.
    """
    causes = list(error.exceptions) if isinstance(error, BaseExceptionGroup) else []
    if error.__cause__ is not None:
        causes.append(error.__cause__)
    frames = "".join(traceback.format_tb(error.__traceback__))
    section = f"Traceback (most recent call last):\n{frames}{describe_error_type(error)}"
    return "\n\n".join([*map(format_redacted_traceback, causes), section])


def describe_error_type(error: BaseException) -> str:
    name = f"{type(error).__module__}.{type(error).__qualname__}"
    if isinstance(error, psycopg.Error):
        return f"{name}: sqlstate={error.sqlstate} constraint={error.diag.constraint_name}"
    return name
