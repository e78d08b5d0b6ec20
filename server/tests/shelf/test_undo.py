from tests.support.bodies import PLUS_ACTIVITY_ID
from tests.support.callers import parse_json

LATER_TIME = "2024-04-01T10:00:00Z"


async def test_undoing_a_finish_restores_the_item_and_its_history(shelf, member_shelf):
    item = parse_json(await shelf.set_status("on_shelf"))
    await member_shelf.set_status("finished", occurredAt=LATER_TIME)

    response = await member_shelf.set_status("on_shelf", occurredAt=LATER_TIME, isUndo=True)

    assert parse_json(response) == item
    assert await shelf.list_event_types() == ["added"]


async def test_undoing_a_removal_restores_who_added_the_item_and_when(shelf, member_shelf):
    item = parse_json(await shelf.set_status("on_shelf"))
    await member_shelf.remove_item()

    restored = parse_json(
        await member_shelf.set_status("on_shelf", occurredAt=LATER_TIME, isUndo=True)
    )

    assert (restored["addedBy"], restored["addedAt"]) == (item["addedBy"], item["addedAt"])


async def test_undoing_a_second_offer_restores_the_finished_item(shelf):
    await shelf.set_status("on_shelf")
    item = parse_json(await shelf.set_status("finished"))
    await shelf.set_status("on_shelf", occurredAt=LATER_TIME)

    response = await shelf.set_status("finished", occurredAt=LATER_TIME, isUndo=True)

    assert parse_json(response) == item


async def test_undoing_an_add_leaves_no_event(shelf):
    await shelf.set_status("on_shelf")

    await shelf.remove_item(isUndo=True)

    assert await shelf.list_event_types() == []


async def test_removal_of_a_locked_item_can_be_undone(family, shelf):
    await family.grant_plus()
    await shelf.set_status("on_shelf", PLUS_ACTIVITY_ID)
    await family.expire_plus()
    await shelf.remove_item(PLUS_ACTIVITY_ID)

    await shelf.set_status("on_shelf", PLUS_ACTIVITY_ID, isUndo=True)

    assert await shelf.list_activity_ids() == [PLUS_ACTIVITY_ID]
