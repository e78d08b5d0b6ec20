from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from littleshelf.runtime import CurrentRuntime
from littleshelf.schemas import Schema

router = APIRouter(tags=["health"])


class HealthResponse(Schema):
    status: Literal["ok"]


@router.get("/health")
async def check_health(runtime: CurrentRuntime) -> HealthResponse:
    """Answer 200 when the database is reachable, and 503 otherwise."""
    async with runtime.database.begin() as session:
        await session.execute(select(1))
    return HealthResponse(status="ok")
