from fastapi import APIRouter, Depends

from littleshelf.auth.dependencies import (
    BearerCredentials,
    MemberWriteContext,
    UserWriteContext,
    count_request_separately,
    decode_credentials,
)
from littleshelf.families import service
from littleshelf.families.models import Family
from littleshelf.families.schemas import FamilyCreate, FamilyJoin, FamilyRead, OwnerUpdate
from littleshelf.rate_limits.service import FAILED_JOIN_LIMIT
from littleshelf.runtime import CurrentRuntime
from littleshelf.web.parameters import IdPath, UserIdPath

router = APIRouter(prefix="/families", tags=["families"])


@router.post("", status_code=201, response_model=FamilyRead)
async def create_family(context: UserWriteContext, body: FamilyCreate) -> Family:
    return await service.create_family(context, name=body.name)


async def count_join_attempt(runtime: CurrentRuntime, credentials: BearerCredentials) -> None:
    """Count the attempt as failed in advance, so that parallel guesses cannot pass the limit."""
    auth_session_id = decode_credentials(runtime, credentials)
    await count_request_separately(runtime, FAILED_JOIN_LIMIT, auth_session_id)


@router.post("/join", response_model=FamilyRead, dependencies=[Depends(count_join_attempt)])
async def join_family(context: UserWriteContext, body: FamilyJoin) -> Family:
    # The refund commits only if the join succeeds.
    await FAILED_JOIN_LIMIT.refund_request(context.session, context.user_id)
    return await service.join_family(context, code=body.code)


@router.post("/{id}/invite", response_model=FamilyRead)
async def regenerate_invite_code(context: MemberWriteContext, family_id: IdPath) -> Family:
    return await service.regenerate_invite_code(context, family_id=family_id)


@router.put("/{id}/owner", response_model=FamilyRead)
async def transfer_ownership(
    context: MemberWriteContext, family_id: IdPath, body: OwnerUpdate
) -> Family:
    return await service.transfer_ownership(context, family_id=family_id, user_id=body.user_id)


@router.delete("/{id}/members/{userId}", status_code=204)
async def remove_member(
    context: MemberWriteContext, family_id: IdPath, user_id: UserIdPath
) -> None:
    await service.remove_member(context, family_id=family_id, user_id=user_id)
