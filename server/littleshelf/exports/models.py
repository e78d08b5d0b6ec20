from datetime import datetime
from typing import Literal

from sqlalchemy import Double
from sqlalchemy.orm import Mapped, mapped_column

from littleshelf.database.base import FamilyRecord, get_current_time

ExportStatus = Literal["pending", "running", "ready", "failed"]


class Export(FamilyRecord):
    __tablename__ = "exports"

    status: Mapped[ExportStatus] = mapped_column(default="pending")
    progress: Mapped[float] = mapped_column(Double, default=0)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
