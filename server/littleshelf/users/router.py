from fastapi import APIRouter

from littleshelf.auth.dependencies import UserReadContext, UserWriteContext
from littleshelf.users import deletion, service
from littleshelf.users.schemas import UserRead, UserUpdate

router = APIRouter(prefix="/me", tags=["account"])


@router.get("")
async def get_profile(context: UserReadContext) -> UserRead:
    return await service.get_profile(context.session, auth_session_id=context.auth_session_id)


@router.patch("")
async def update_profile(context: UserWriteContext, body: UserUpdate) -> UserRead:
    return await service.update_profile(context, body=body)


@router.delete("", status_code=204)
async def delete_account(context: UserWriteContext) -> None:
    await deletion.delete_account(context)
