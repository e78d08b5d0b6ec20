from dataclasses import replace
from unittest.mock import AsyncMock

import httpx

from tests.support.callers import parse_error


async def test_unexpected_exception_uses_the_error_format(app, settings, family, monkeypatch):
    monkeypatch.setattr(
        "littleshelf.children.service.update_child", AsyncMock(side_effect=RuntimeError)
    )
    transport = httpx.ASGITransport(app, raise_app_exceptions=False)

    async with httpx.AsyncClient(transport=transport, base_url=settings.public_url) as client:
        owner = replace(family.owner, client=client)
        response = await owner.patch(f"/children/{family.child_id}", {})

    assert parse_error(response) == (500, "internal_error")
