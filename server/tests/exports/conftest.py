import io
from zipfile import ZipFile

import pytest

from littleshelf.worker import drain_outbox
from tests.support.callers import parse_json


@pytest.fixture
def run_export(app):
    """Start an export as a caller, run its job and return its final state."""

    async def run_as_caller(caller):
        export = parse_json(await caller.post("/exports"))
        await drain_outbox(app.state.runtime)
        return parse_json(await caller.get(f"/exports/{export['id']}"))

    return run_as_caller


@pytest.fixture
def download_archive(client, run_export):
    async def download_as_caller(caller):
        response = await client.get((await run_export(caller))["downloadUrl"])
        return ZipFile(io.BytesIO(response.content))

    return download_as_caller
