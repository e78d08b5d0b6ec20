import json

from dev.settings import SERVER_DIRECTORY
from littleshelf.app import create_unconfigured_app


def test_committed_openapi_document_is_current():
    committed_document = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())

    is_current = committed_document == create_unconfigured_app().openapi()

    assert is_current, "Run `python -m littleshelf.openapi > openapi.json`"
