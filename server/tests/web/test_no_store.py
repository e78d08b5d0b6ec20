import pytest


@pytest.mark.parametrize("path", ["/sync", "/me", "/catalog"])
async def test_response_forbids_caching(owner, path):
    response = await owner.get(path)

    assert (response.status_code, response.headers["Cache-Control"]) == (200, "no-store")
