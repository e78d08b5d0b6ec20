from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import func, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from littleshelf.database.base import Model


class OutboxJob(Model):
    """Work for the Celery worker, committed together with the write that caused it."""

    __tablename__ = "outbox_jobs"

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    # For row-level security only. There is no foreign key, because the job that deletes a
    # family's objects outlives the family.
    family_id: Mapped[UUID | None] = mapped_column(
        server_default=text("NULLIF(current_setting('app.family_id', true), '')::uuid")
    )
    name: Mapped[str]
    payload: Mapped[dict[str, Any]] = mapped_column(JSONB)
    failure_count: Mapped[int] = mapped_column(server_default="0")
    run_at: Mapped[datetime] = mapped_column(server_default=func.now(), index=True)
