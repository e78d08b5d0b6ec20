from fastapi import APIRouter

from littleshelf.auth.dependencies import MemberReadContext, MemberWriteContext
from littleshelf.children import service
from littleshelf.children.models import Child
from littleshelf.children.schemas import ChildCreate, ChildRead, ChildUpdate
from littleshelf.records import get_record
from littleshelf.web.parameters import IdPath

router = APIRouter(prefix="/children", tags=["children"])


@router.post("", status_code=201, response_model=ChildRead)
async def create_child(context: MemberWriteContext, body: ChildCreate) -> Child:
    return await service.create_child(context, body=body)


@router.get("/{id}", response_model=ChildRead)
async def get_child(context: MemberReadContext, child_id: IdPath) -> Child:
    return await get_record(context, Child, child_id)


@router.patch("/{id}", response_model=ChildRead)
async def update_child(context: MemberWriteContext, child_id: IdPath, body: ChildUpdate) -> Child:
    return await service.update_child(context, child_id=child_id, body=body)


@router.delete("/{id}", status_code=204)
async def delete_child(context: MemberWriteContext, child_id: IdPath) -> None:
    await service.delete_child(context, child_id=child_id)
