from typing import Annotated

from fastapi import APIRouter, Query, WebSocket

from littleshelf.auth.dependencies import MemberReadContext
from littleshelf.runtime import CurrentRuntime
from littleshelf.sync import epoch, service
from littleshelf.sync.events import serve_websocket
from littleshelf.sync.schemas import EpochStatus, SyncResponse

router = APIRouter(tags=["sync"])


@router.get("/sync")
async def pull_changes(
    context: MemberReadContext,
    cursor: Annotated[str, Query(max_length=512, description="Omit for a first sync.")] = "",
    limit: Annotated[int, Query(ge=1, le=2000)] = 500,
) -> SyncResponse:
    return await service.pull_changes(context, encoded_cursor=cursor, limit=limit)


@router.get("/sync/epoch")
async def get_epoch_status(
    runtime: CurrentRuntime, cursor: Annotated[str, Query(max_length=512)]
) -> EpochStatus:
    """Needs no session: the app asks after a 401 or a removal, which a restore can cause."""
    return await epoch.get_epoch_status(runtime.database, encoded_cursor=cursor)


@router.websocket("/events")
async def stream_events(websocket: WebSocket, runtime: CurrentRuntime) -> None:
    await serve_websocket(websocket, runtime, websocket.app.state.change_listener)
