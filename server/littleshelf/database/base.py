from datetime import UTC, datetime
from typing import Any, ClassVar, Literal
from uuid import UUID, uuid4

from sqlalchemy import DateTime, ForeignKey, ForeignKeyConstraint, MetaData, Text
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

NAMING_CONVENTION = {
    "pk": "%(table_name)s_pkey",
    "fk": "%(table_name)s_%(column_0_N_name)s_fkey",
    "uq": "%(table_name)s_%(column_0_N_name)s_key",
    "ix": "%(table_name)s_%(column_0_N_name)s_idx",
    "ck": "%(table_name)s_%(constraint_name)s_check",
}


def get_current_time() -> datetime:
    return datetime.now(UTC)


class Model(DeclarativeBase):
    metadata = MetaData(naming_convention=NAMING_CONVENTION)
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        datetime: DateTime(timezone=True),
        str: Text,
        Literal: Text,
    }


class FamilyRecord(Model):
    """A row owned by one family. Keys include `family_id`, so none can point to another family."""

    __abstract__ = True

    family_id: Mapped[UUID] = mapped_column(
        ForeignKey("families.id", ondelete="CASCADE"), primary_key=True, sort_order=-2
    )
    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)


def build_child_foreign_key() -> ForeignKeyConstraint:
    return ForeignKeyConstraint(
        ["family_id", "child_id"], ["children.family_id", "children.id"], ondelete="CASCADE"
    )


def build_user_reference() -> Mapped[UUID | None]:
    """Build a column that names a user and becomes NULL when that account is deleted."""
    return mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
