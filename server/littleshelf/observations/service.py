from uuid import UUID

from sqlalchemy import insert

from littleshelf.auth.context import MemberContext
from littleshelf.catalog.service import Catalog
from littleshelf.children.access import require_writable_child
from littleshelf.database.sessions import execute_statement
from littleshelf.inbox.service import notify_observation_created
from littleshelf.observations.access import get_writable_observation
from littleshelf.observations.models import Observation
from littleshelf.observations.schemas import ObservationCreate, ObservationRead, ObservationUpdate
from littleshelf.photos.objects import enqueue_photo_deletion
from littleshelf.records import apply_update, is_deleted, reject_duplicate_id

INSERT_OBSERVATION = insert(Observation)


async def create_observation(
    context: MemberContext, *, catalog: Catalog, body: ObservationCreate
) -> ObservationRead:
    await require_writable_child(context, body.child_id)
    validate_activity_link(catalog, body.activity_id)
    values = {
        **body.model_dump(),
        "family_id": context.family_id,
        "author_id": context.user_id,
        "photo_ref": None,
    }
    # This is the most frequent write, and an ORM flush takes twice the CPU time of this insert.
    with reject_duplicate_id(body.id):
        await execute_statement(context.session, INSERT_OBSERVATION, values)
    await notify_observation_created(context, observation_id=body.id, child_id=body.child_id)
    return ObservationRead.model_validate(values)


async def update_observation(
    context: MemberContext, *, catalog: Catalog, observation_id: UUID, body: ObservationUpdate
) -> Observation:
    observation = await get_writable_observation(context, observation_id)
    if "child_id" in body.model_fields_set:
        await require_writable_child(context, body.child_id)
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
