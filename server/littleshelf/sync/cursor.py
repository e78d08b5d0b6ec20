import base64
from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, Field

from littleshelf.errors import InvalidFieldError
from littleshelf.sync.entities import BACKFILL_STAGES

NonNegativeBigInt = Annotated[int, Field(ge=0, lt=2**63)]


class Backfill(BaseModel):
    """The progress of a first synchronization through the rows that existed when it began."""

    stage_index: Annotated[int, Field(ge=0, lt=len(BACKFILL_STAGES))]
    max_revision: NonNegativeBigInt
    remaining_count: NonNegativeBigInt


class Cursor(BaseModel):
    epoch: UUID
    family_id: UUID
    # Once `backfill` is None, the client has every change up to this revision.
    revision: NonNegativeBigInt
    backfill: Backfill | None = None


def encode_cursor(cursor: Cursor) -> str:
    return base64.urlsafe_b64encode(cursor.model_dump_json().encode()).decode()


def decode_cursor(encoded_cursor: str) -> Cursor:
    try:
        return Cursor.model_validate_json(base64.urlsafe_b64decode(encoded_cursor))
    except ValueError as error:
        raise InvalidFieldError("cursor", "is not a value that GET /sync returned") from error
