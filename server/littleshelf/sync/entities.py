"""The tables that are replicated to phones."""

from dataclasses import dataclass
from functools import cached_property
from uuid import UUID

from sqlalchemy import ARRAY, Executable, Uuid, bindparam, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from littleshelf.children.models import Child
from littleshelf.children.schemas import ChildRead
from littleshelf.database.base import Model
from littleshelf.database.sessions import execute_statement
from littleshelf.families.models import Family, Member
from littleshelf.families.schemas import FamilyRead, MemberRead
from littleshelf.growth.models import GrowthRecord
from littleshelf.growth.schemas import GrowthRecordRead
from littleshelf.inbox.models import InboxItem
from littleshelf.inbox.schemas import InboxItemRead
from littleshelf.observations.models import Observation
from littleshelf.observations.schemas import ObservationRead
from littleshelf.readiness.models import ReadinessMark
from littleshelf.readiness.schemas import ReadinessMarkRead
from littleshelf.reflections.models import WeeklyReflection
from littleshelf.reflections.schemas import WeeklyReflectionRead
from littleshelf.schedule.models import ScheduleEntry
from littleshelf.schedule.schemas import ScheduleEntryRead
from littleshelf.shelf.models import ShelfEvent, ShelfItem
from littleshelf.shelf.schemas import ShelfEventRead, ShelfItemRead
from littleshelf.sync.schemas import EntityType, SyncRecord


@dataclass(frozen=True)
class SyncEntity:
    entity_type: EntityType
    model: type[Model]
    schema: type[SyncRecord]
    id_column_name: str = "id"

    @property
    def table_name(self) -> str:
        return str(self.model.__tablename__)

    @cached_property
    def _select_by_ids(self) -> Executable:
        """One primary key lookup per id. For `id = ANY(ids)`, the planner scans the family."""
        table = self.model.__table__
        ids = func.unnest(bindparam("ids", type_=ARRAY(Uuid))).table_valued("id").render_derived()
        # Without the limit, the planner may turn the lookups back into one scan.
        record = select(table).where(table.c[self.id_column_name] == ids.c.id).limit(1).lateral()
        return select(record).join_from(ids, record, true())

    async def load_records(self, session: AsyncSession, ids: list[UUID]) -> dict[UUID, SyncRecord]:
        """Load `ids` in one statement. `session` must be restricted to a family."""
        result = await execute_statement(session, self._select_by_ids, {"ids": ids})
        # Pydantic validates plain dicts faster than row mappings or ORM objects.
        column_names = list(result.keys())
        rows = [dict(zip(column_names, row, strict=True)) for row in result.all()]
        return {row[self.id_column_name]: self.schema.model_validate(row) for row in rows}


# A first synchronization sends these groups in order, so that the app is usable before the
# history, which grows without bound, has arrived.
BACKFILL_STAGES = [
    [
        SyncEntity("family", Family, FamilyRead),
        SyncEntity("member", Member, MemberRead, id_column_name="user_id"),
        SyncEntity("child", Child, ChildRead),
    ],
    [
        SyncEntity("readinessMark", ReadinessMark, ReadinessMarkRead),
        SyncEntity("shelfItem", ShelfItem, ShelfItemRead),
        SyncEntity("scheduleEntry", ScheduleEntry, ScheduleEntryRead),
    ],
    [
        SyncEntity("observation", Observation, ObservationRead),
        SyncEntity("shelfEvent", ShelfEvent, ShelfEventRead),
        SyncEntity("weeklyReflection", WeeklyReflection, WeeklyReflectionRead),
        SyncEntity("growthRecord", GrowthRecord, GrowthRecordRead),
        SyncEntity("inboxItem", InboxItem, InboxItemRead),
    ],
]
ENTITIES = [entity for stage in BACKFILL_STAGES for entity in stage]
