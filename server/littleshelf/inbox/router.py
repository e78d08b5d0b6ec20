from fastapi import APIRouter

from littleshelf.auth.dependencies import MemberWriteContext
from littleshelf.inbox import service
from littleshelf.inbox.models import InboxItem
from littleshelf.inbox.schemas import InboxItemRead, InboxItemUpdate
from littleshelf.web.parameters import IdPath

router = APIRouter(prefix="/inbox-items", tags=["inbox"])


@router.post("/read-all", status_code=204)
async def mark_all_items_read(context: MemberWriteContext) -> None:
    await service.mark_all_items_read(context)


@router.patch("/{id}", response_model=InboxItemRead)
async def update_inbox_item(
    context: MemberWriteContext, item_id: IdPath, body: InboxItemUpdate
) -> InboxItem:
    return await service.update_inbox_item(context, item_id=item_id, read=body.read)
