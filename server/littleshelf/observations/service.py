from uuid import UUID

from littleshelf.auth.context import MemberContext
from littleshelf.catalog.service import Catalog
from littleshelf.children.access import get_writable_child
from littleshelf.inbox.service import notify_observation_created
from littleshelf.observations.access import get_writable_observation
from littleshelf.observations.models import Observation
from littleshelf.observations.schemas import ObservationCreate, ObservationUpdate
from littleshelf.photos.objects import enqueue_photo_deletion
from littleshelf.records import apply_update, insert_record, is_deleted


async def create_observation(
    context: MemberContext, *, catalog: Catalog, body: ObservationCreate
) -> Observation:
    await get_writable_child(context, body.child_id)
    validate_activity_link(catalog, body.activity_id)
    observation = Observation(**body.model_dump(), author_id=context.user_id)
    await insert_record(context, observation)
    await notify_observation_created(context.session, observation=observation)
    return observation


async def update_observation(
    context: MemberContext, *, catalog: Catalog, observation_id: UUID, body: ObservationUpdate
) -> Observation:
    observation = await get_writable_observation(context, observation_id)
    if "child_id" in body.model_fields_set:
        await get_writable_child(context, body.child_id)
    validate_activity_link(catalog, body.activity_id)
    apply_update(observation, body)
    return observation


async def delete_observation(context: MemberContext, *, observation_id: UUID) -> None:
    if await is_deleted(context, Observation, observation_id):
        return
    observation = await get_writable_observation(context, observation_id, allow_owner=True)
    await enqueue_photo_deletion(context, Observation.id == observation_id)
    await context.session.delete(observation)


def validate_activity_link(catalog: Catalog, activity_id: str | None) -> None:
    if activity_id is not None:
        catalog.get_activity(activity_id)
