"""The history of a shelf item, which the weekly review and Undo read."""

from sqlalchemy import select

from littleshelf.auth.context import MemberContext
from littleshelf.shelf.models import ShelfEvent, ShelfEventType, ShelfItem
from littleshelf.shelf.schemas import ShelfChange


def record_event(
    context: MemberContext, item: ShelfItem, event_type: ShelfEventType, change: ShelfChange
) -> None:
    context.session.add(
        ShelfEvent(
            family_id=context.family_id,
            child_id=item.child_id,
            activity_id=item.activity_id,
            type=event_type,
            actor_id=context.user_id,
            occurred_at=change.occurred_at,
            utc_offset_minutes=change.utc_offset_minutes,
        )
    )


async def list_events(context: MemberContext, item: ShelfItem) -> list[ShelfEvent]:
    """Return the events of the child and activity of `item`, oldest first."""
    events = await context.session.scalars(
        select(ShelfEvent)
        .filter_by(
            family_id=context.family_id, child_id=item.child_id, activity_id=item.activity_id
        )
        .order_by(ShelfEvent.sequence_number)
    )
    return list(events)
