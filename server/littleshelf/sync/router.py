from typing import Annotated

from fastapi import APIRouter, Query, WebSocket

from littleshelf.auth.dependencies import MemberReadContext
from littleshelf.runtime import CurrentRuntime
from littleshelf.sync import service
from littleshelf.sync.events import serve_websocket
from littleshelf.sync.schemas import SyncResponse

router = APIRouter(tags=["sync"])


@router.get("/sync")
async def pull_changes(
    context: MemberReadContext,
    cursor: Annotated[str, Query(max_length=512, description="Omit for a first sync.")] = "",
    limit: Annotated[int, Query(ge=1, le=2000)] = 500,
) -> SyncResponse:
    return await service.pull_changes(context, encoded_cursor=cursor, limit=limit)


@router.websocket("/events")
async def stream_events(websocket: WebSocket, runtime: CurrentRuntime) -> None:
    await serve_websocket(websocket, runtime, websocket.app.state.change_listener)
