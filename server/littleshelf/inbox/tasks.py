from datetime import timedelta

from sqlalchemy import delete, func, select

from littleshelf.families.service import lock_family
from littleshelf.inbox.models import InboxItem
from littleshelf.runtime import Runtime

# Every note adds an item for each other member, and their phones would keep all of them.
READ_ITEM_RETENTION = timedelta(days=90)

IS_EXPIRED = InboxItem.read & (InboxItem.created_at < func.now() - READ_ITEM_RETENTION)
SELECT_FAMILY_WITH_EXPIRED_ITEM = (
    select(InboxItem.family_id).where(IS_EXPIRED).order_by(InboxItem.created_at).limit(1)
)


async def delete_expired_inbox_items(runtime: Runtime) -> None:
    """Delete old read items, with one transaction and so one lock per family."""
    while True:
        async with runtime.database.begin() as session:
            family_id = await session.scalar(SELECT_FAMILY_WITH_EXPIRED_ITEM)
            if family_id is None:
                return
            await lock_family(session, family_id)
            await session.execute(
                delete(InboxItem).where(InboxItem.family_id == family_id, IS_EXPIRED)
            )
