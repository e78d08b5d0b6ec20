from fastapi import APIRouter

from littleshelf.auth.dependencies import MemberWriteContext
from littleshelf.observations import service
from littleshelf.observations.models import Observation
from littleshelf.observations.schemas import ObservationCreate, ObservationRead, ObservationUpdate
from littleshelf.runtime import CurrentRuntime
from littleshelf.web.parameters import IdPath

router = APIRouter(prefix="/observations", tags=["observations"])


@router.post("", status_code=201)
async def create_observation(
    context: MemberWriteContext, runtime: CurrentRuntime, body: ObservationCreate
) -> ObservationRead:
    return await service.create_observation(context, catalog=runtime.catalog, body=body)


@router.patch("/{id}", response_model=ObservationRead)
async def update_observation(
    context: MemberWriteContext,
    runtime: CurrentRuntime,
    observation_id: IdPath,
    body: ObservationUpdate,
) -> Observation:
    return await service.update_observation(
        context, catalog=runtime.catalog, observation_id=observation_id, body=body
    )


@router.delete("/{id}", status_code=204)
async def delete_observation(context: MemberWriteContext, observation_id: IdPath) -> None:
    await service.delete_observation(context, observation_id=observation_id)
