from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import Select, select

from littleshelf.auth.context import MemberContext
from littleshelf.catalog.schemas import Activity
from littleshelf.children.access import require_writable_child
from littleshelf.errors import ForbiddenError
from littleshelf.shelf.events import list_events, record_event
from littleshelf.shelf.models import ShelfEvent, ShelfEventType, ShelfItem, ShelfStatus
from littleshelf.shelf.schemas import ShelfChange, ShelfItemUpdate

EVENT_TYPE_BY_STATUS: Mapping[ShelfStatus, ShelfEventType] = {
    "on_shelf": "added",
    "finished": "finished",
}


async def set_shelf_item(
    context: MemberContext, *, child_id: UUID, activity: Activity, body: ShelfItemUpdate
) -> ShelfItem:
    """Bring the child's item for `activity` to `body.status`, creating the item if necessary."""
    await require_writable_child(context, child_id)
    item = await find_item(context, child_id, activity.id)
    if item is None:
        item = ShelfItem(
            family_id=context.family_id,
            child_id=child_id,
            activity_id=activity.id,
            position=0,
            added_by=context.user_id,
            added_at=body.occurred_at,
        )
    elif item.status == body.status:
        return item

    events = await list_events(context, item) if body.is_undo else []
    if can_undo_to(body.status, events):
        await undo_latest_event(context, item, events)
    else:
        apply_status_change(context, item, activity, body)
    if body.status == "on_shelf":
        item.position = await get_next_position(context, child_id)
        item.finished_at = None
    item.status = body.status
    context.session.add(item)
    await context.session.flush()
    return item


async def remove_shelf_item(
    context: MemberContext, *, child_id: UUID, activity_id: str, change: ShelfChange
) -> None:
    await require_writable_child(context, child_id)
    item = await find_item(context, child_id, activity_id)
    if item is None:
        return
    events = await list_events(context, item) if change.is_undo else []
    if events and events[-1].type == "added":
        await context.session.delete(events[-1])
    else:
        record_event(context, item, "removed", change)
    await context.session.delete(item)


async def reorder_shelf(
    context: MemberContext, *, child_id: UUID, activity_ids: list[str]
) -> list[ShelfItem]:
    """Order the shelf by `activity_ids`. Items that are not listed follow in their own order."""
    await require_writable_child(context, child_id)
    index_by_activity_id = {activity_id: index for index, activity_id in enumerate(activity_ids)}
    items = await list_items_on_shelf(context, child_id)
    items.sort(key=lambda item: index_by_activity_id.get(item.activity_id, len(activity_ids)))
    for position, item in enumerate(items):
        item.position = position
    return items


def apply_status_change(
    context: MemberContext, item: ShelfItem, activity: Activity, body: ShelfItemUpdate
) -> None:
    # An item that was added before Plus lapsed can still be finished.
    if item.status != "on_shelf" and not (activity.is_free or context.plus_active):
        raise ForbiddenError("plus_required", f"activityId '{activity.id}' requires Plus")
    record_event(context, item, EVENT_TYPE_BY_STATUS[body.status], body)
    if body.status == "on_shelf":
        item.added_by = context.user_id
        item.added_at = body.occurred_at
    else:
        item.finished_at = body.occurred_at


def can_undo_to(status: ShelfStatus, events: list[ShelfEvent]) -> bool:
    """Tell whether the item had `status` before the latest of its `events`."""
    return len(events) >= 2 and events[-2].type == EVENT_TYPE_BY_STATUS[status]


async def undo_latest_event(
    context: MemberContext, item: ShelfItem, events: list[ShelfEvent]
) -> None:
    """Delete the latest of `events`, and restore the author and times of `item` from the rest."""
    *earlier_events, latest_event = events
    await context.session.delete(latest_event)
    for event in earlier_events:
        if event.type == "added":
            item.added_by = event.actor_id
            item.added_at = event.occurred_at
        elif event.type == "finished":
            item.finished_at = event.occurred_at


def select_items(context: MemberContext, child_id: UUID) -> Select[ShelfItem]:
    return select(ShelfItem).filter_by(family_id=context.family_id, child_id=child_id)


async def find_item(context: MemberContext, child_id: UUID, activity_id: str) -> ShelfItem | None:
    items = await context.session.scalars(
        select_items(context, child_id).filter_by(activity_id=activity_id)
    )
    return items.one_or_none()


async def list_items_on_shelf(context: MemberContext, child_id: UUID) -> list[ShelfItem]:
    items = await context.session.scalars(
        select_items(context, child_id).filter_by(status="on_shelf").order_by(ShelfItem.position)
    )
    return list(items)


async def get_next_position(context: MemberContext, child_id: UUID) -> int:
    items = await list_items_on_shelf(context, child_id)
    return items[-1].position + 1 if items else 0
