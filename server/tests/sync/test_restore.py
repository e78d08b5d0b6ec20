from sqlalchemy import delete

from littleshelf.sync.rotate_epoch import rotate_epoch
from littleshelf.users.models import User
from tests.support.callers import parse_json, sign_in


async def get_epoch_status(client, cursor):
    return parse_json(await client.get("/sync/epoch", params={"cursor": cursor}))


async def test_epoch_of_a_new_cursor_is_current(client, owner):
    cursor = (await owner.pull_page())["cursor"]

    assert await get_epoch_status(client, cursor) == {"isCurrent": True}


async def test_epoch_of_a_cursor_from_before_a_restore_is_not_current(settings, client, owner):
    cursor = (await owner.pull_page())["cursor"]

    await rotate_epoch(settings.database_url)

    assert await get_epoch_status(client, cursor) == {"isCurrent": False}


async def test_account_that_a_restore_erased_gets_its_id_back(client, database, new_user):
    async with database.begin() as session:
        await session.execute(delete(User))

    assert (await sign_in(client, subject=new_user.subject)).user_id == new_user.user_id
