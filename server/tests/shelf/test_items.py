import asyncio

import pytest

from tests.support.bodies import FREE_ACTIVITY_ID, OTHER_FREE_ACTIVITY_ID, PLUS_ACTIVITY_ID
from tests.support.callers import parse_error, parse_json


@pytest.fixture
async def activity_ids(family, shelf):
    """Three activities on the shelf, in order."""
    activity_ids = [FREE_ACTIVITY_ID, OTHER_FREE_ACTIVITY_ID, PLUS_ACTIVITY_ID]
    await family.grant_plus()
    for activity_id in activity_ids:
        await shelf.set_status("on_shelf", activity_id)
    return activity_ids


async def test_new_items_go_last(shelf, activity_ids):
    assert await shelf.list_activity_ids() == activity_ids


async def test_two_members_adding_one_activity_produce_one_item(shelf, member_shelf):
    responses = await asyncio.gather(
        shelf.set_status("on_shelf"), member_shelf.set_status("on_shelf")
    )

    assert parse_json(responses[0]) == parse_json(responses[1])
    assert await shelf.list_event_types() == ["added"]


async def test_activity_offered_again_is_no_longer_finished(shelf):
    await shelf.set_status("finished")

    assert parse_json(await shelf.set_status("on_shelf"))["finishedAt"] is None


async def test_activity_offered_again_goes_last(shelf, activity_ids):
    first, second, third = activity_ids
    await shelf.set_status("finished", first)

    await shelf.set_status("on_shelf", first)

    assert await shelf.list_activity_ids() == [second, third, first]


async def test_events_keep_the_time_at_which_they_happened(owner, shelf):
    await shelf.set_status("on_shelf", occurredAt="2024-03-04T09:00:00Z")
    await shelf.set_status("finished", occurredAt="2024-03-05T09:00:00Z", utcOffsetMinutes=60)
    await shelf.remove_item(occurredAt="2024-03-06T01:00:00-08:00", utcOffsetMinutes=-480)

    events = await owner.list_records("shelfEvent")

    assert {
        event["type"]: (event["occurredAt"], event["utcOffsetMinutes"]) for event in events
    } == {
        "added": ("2024-03-04T09:00:00Z", 0),
        "finished": ("2024-03-05T09:00:00Z", 60),
        "removed": ("2024-03-06T09:00:00Z", -480),
    }


async def test_repeated_removal_succeeds_without_a_second_event(shelf):
    await shelf.set_status("on_shelf")
    await shelf.remove_item()

    assert (await shelf.remove_item()).status_code == 204
    assert await shelf.list_event_types() == ["added", "removed"]


async def test_reorder_applies_the_given_order(shelf, activity_ids):
    await shelf.reorder_items(activity_ids[::-1])

    assert await shelf.list_activity_ids() == activity_ids[::-1]


async def test_reorder_keeps_unlisted_items_after_the_listed_ones(shelf, activity_ids):
    first, second, third = activity_ids

    await shelf.reorder_items([third])

    assert await shelf.list_activity_ids() == [third, first, second]


async def test_reorder_ignores_an_item_that_was_removed(shelf, activity_ids):
    first, second, third = activity_ids
    await shelf.remove_item(second)

    items = parse_json(await shelf.reorder_items([third, second, first]))

    assert [item["activityId"] for item in items] == [third, first]


@pytest.mark.parametrize("status", ["on_shelf", "finished"])
@pytest.mark.parametrize("is_undo", [False, True])
async def test_locked_activity_cannot_be_added(shelf, status, is_undo):
    response = await shelf.set_status(status, PLUS_ACTIVITY_ID, isUndo=is_undo)

    assert parse_error(response) == (403, "plus_required")


async def test_locked_item_can_be_finished_after_plus_lapses(family, shelf, activity_ids):
    await family.expire_plus()

    assert parse_json(await shelf.set_status("finished", PLUS_ACTIVITY_ID))["status"] == "finished"


async def test_unknown_activity_is_refused(shelf):
    assert parse_error(await shelf.set_status("on_shelf", "juggling")) == (422, "unknown_activity")
