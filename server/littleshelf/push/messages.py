"""The text of pushes. A lock screen shows it to anyone, so it never quotes a note."""

from sqlalchemy.ext.asyncio import AsyncSession

from littleshelf.children.models import Child
from littleshelf.families.models import Family, Member
from littleshelf.inbox.models import InboxItem
from littleshelf.push.sender import PushMessage


async def build_push_message(session: AsyncSession, item: InboxItem) -> PushMessage:
    actor = await session.get(Member, (item.family_id, item.actor_id))
    actor_name = actor.display_name if actor else "A former member"
    if item.type == "observation":
        child = await session.get_one(Child, (item.family_id, item.child_id))
        title = f"New note about {child.name}"
        body = f"{actor_name} added a note to {child.name}’s journal."
    else:
        family = await session.get_one(Family, item.family_id)
        title = "New family member"
        body = f"{actor_name} joined {family.name}."
    data = {"inboxItemId": str(item.id), "type": item.type, "targetRef": item.target_ref}
    return PushMessage(title=title, body=body, data=data)
