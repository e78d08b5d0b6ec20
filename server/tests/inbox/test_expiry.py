from datetime import timedelta

import pytest
from sqlalchemy import func, update

from littleshelf.inbox.models import InboxItem
from littleshelf.inbox.tasks import delete_expired_inbox_items


async def update_all_items(database, *, age_days, read):
    async with database.begin() as session:
        await session.execute(
            update(InboxItem).values(read=read, created_at=func.now() - timedelta(days=age_days))
        )


@pytest.mark.parametrize(
    ("age_days", "read", "expected_count"), [(91, True, 0), (89, True, 1), (91, False, 1)]
)
async def test_only_read_items_older_than_90_days_are_deleted(
    runtime, family, other_family, age_days, read, expected_count
):
    await family.add_member()
    await other_family.add_member()
    await update_all_items(runtime.database, age_days=age_days, read=read)

    await delete_expired_inbox_items(runtime)

    for owner in (family.owner, other_family.owner):
        assert len(await owner.list_records("inboxItem")) == expected_count


async def test_phone_pulls_the_deletion_of_an_expired_item(runtime, owner, member):
    await update_all_items(runtime.database, age_days=91, read=True)
    [item] = await owner.list_records("inboxItem")
    cursor = (await owner.pull_page())["cursor"]

    await delete_expired_inbox_items(runtime)

    assert (await owner.pull_page(cursor=cursor))["changes"] == [
        {"entityType": "inboxItem", "entityId": item["id"], "record": None}
    ]
