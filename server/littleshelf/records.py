"""Lookups and writes that behave the same for every kind of family record."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import TypeVar
from uuid import UUID

from psycopg.errors import UniqueViolation
from sqlalchemy.exc import IntegrityError

from littleshelf.auth.context import MemberContext
from littleshelf.database.base import FamilyRecord, Model
from littleshelf.errors import ConflictError, ForbiddenError
from littleshelf.schemas import RequestSchema
from littleshelf.sync.models import ChangeLogEntry

RecordT = TypeVar("RecordT", bound=FamilyRecord)


class InaccessibleRecordError(ForbiddenError):
    """The id is foreign or unknown. The response does not reveal which."""

    def __init__(self, model: type[Model], record_id: UUID) -> None:
        super().__init__("forbidden", f"{model.__name__} id {record_id} is not accessible")


async def get_record(context: MemberContext, model: type[RecordT], record_id: UUID) -> RecordT:
    record = await context.session.get(model, (context.family_id, record_id))
    if record is None:
        raise InaccessibleRecordError(model, record_id)
    return record


async def is_deleted(context: MemberContext, model: type[Model], record_id: UUID) -> bool:
    """Tell whether the family once had `record_id`, so that a repeated delete can succeed."""
    entry = await context.session.get(
        ChangeLogEntry, (context.family_id, model.__tablename__, record_id)
    )
    return entry is not None and entry.is_deleted


async def insert_record(context: MemberContext, record: RecordT) -> RecordT:
    """Insert `record`, whose id came from the client, into the caller's family."""
    record.family_id = context.family_id
    context.session.add(record)
    with reject_duplicate_id(record.id):
        await context.session.flush()
    return record


@contextmanager
def reject_duplicate_id(record_id: UUID) -> Iterator[None]:
    try:
        yield
    except IntegrityError as error:
        if isinstance(error.orig, UniqueViolation):
            raise ConflictError("duplicate_id", f"id {record_id} already exists") from error
        raise


def apply_update(record: Model, body: RequestSchema) -> None:
    """Copy to `record` only the fields that the client sent."""
    for field_name, value in body.model_dump(exclude_unset=True).items():
        setattr(record, field_name, value)
