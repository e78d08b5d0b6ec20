from fastapi import APIRouter

from littleshelf.auth.dependencies import MemberWriteContext, UserWriteContext
from littleshelf.families import service
from littleshelf.families.models import Family
from littleshelf.families.schemas import FamilyCreate, FamilyJoin, FamilyRead, OwnerUpdate
from littleshelf.web.parameters import IdPath, UserIdPath

router = APIRouter(prefix="/families", tags=["families"])


@router.post("", status_code=201, response_model=FamilyRead)
async def create_family(context: UserWriteContext, body: FamilyCreate) -> Family:
    return await service.create_family(context, name=body.name)


@router.post("/join", response_model=FamilyRead)
async def join_family(context: UserWriteContext, body: FamilyJoin) -> Family:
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
