from uuid import UUID

from littleshelf.auth.context import MemberContext
from littleshelf.children.access import require_writable_child
from littleshelf.errors import ForbiddenError
from littleshelf.observations.models import Observation
from littleshelf.records import get_record


async def get_writable_observation(
    context: MemberContext, observation_id: UUID, *, allow_owner: bool = False
) -> Observation:
    """Return the observation if the caller wrote it or, with `allow_owner`, owns the family."""
    observation = await get_record(context, Observation, observation_id)
    is_author = observation.author_id == context.user_id
    if not (is_author or (allow_owner and context.is_owner)):
        raise ForbiddenError(
            "author_required", f"The caller is not the author of Observation id {observation_id}"
        )
    await require_writable_child(context, observation.child_id)
    return observation
