from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from littleshelf.database.base import Model


class ChangeLogEntry(Model):
    """The latest change of one synchronized row. Only the `log_change` trigger writes it."""

    __tablename__ = "change_log"
    __table_args__ = (UniqueConstraint("family_id", "revision"),)

    family_id: Mapped[UUID] = mapped_column(
        ForeignKey("families.id", ondelete="CASCADE"), primary_key=True
    )
    table_name: Mapped[str] = mapped_column(primary_key=True)
    entity_id: Mapped[UUID] = mapped_column(primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger)
    is_deleted: Mapped[bool]
    # Set for inbox items, which only their recipient receives.
    recipient_id: Mapped[UUID | None]


class SyncEpoch(Model):
    """One row, whose value changes after a database restore to invalidate every cursor."""

    __tablename__ = "sync_epoch"

    value: Mapped[UUID] = mapped_column(primary_key=True)
