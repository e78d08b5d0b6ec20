from datetime import UTC, datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from littleshelf.database.base import Model, get_current_time

MemberRole = Literal["owner", "member"]


def is_plus_active(plus_expires_at: datetime | None) -> bool:
    return plus_expires_at is not None and plus_expires_at > datetime.now(UTC)


class Family(Model):
    __tablename__ = "families"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    invite_code: Mapped[str] = mapped_column(unique=True)
    invite_code_expires_at: Mapped[datetime]
    plus_expires_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class Member(Model):
    __tablename__ = "members"

    family_id: Mapped[UUID] = mapped_column(
        ForeignKey("families.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, unique=True
    )
    role: Mapped[MemberRole]
    # A copy of users.display_name, because the restricted role cannot read that table.
    display_name: Mapped[str]
    joined_at: Mapped[datetime] = mapped_column(default=get_current_time)
