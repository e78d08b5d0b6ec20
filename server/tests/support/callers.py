from dataclasses import dataclass
from functools import partialmethod
from uuid import uuid4

import httpx


@dataclass
class Caller:
    """Sends requests as one signed-in phone."""

    client: httpx.AsyncClient
    session_token: str
    user_id: str
    subject: str

    async def request(self, method, path, json=None, *, headers=None, **options):
        headers = {"Authorization": f"Bearer {self.session_token}", **(headers or {})}
        return await self.client.request(method, path, json=json, headers=headers, **options)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")

    async def pull_page(self, **params):
        return parse_json(await self.get("/sync", params=params))

    async def list_records(self, entity_type):
        """Return the records of `entity_type` that a newly installed app would receive."""
        page = await self.pull_page(limit=2000)
        return [
            change["record"] for change in page["changes"] if change["entityType"] == entity_type
        ]

    async def fetch_activities_by_id(self):
        activities = parse_json(await self.get("/catalog"))["activities"]
        return {activity["id"]: activity for activity in activities}


async def sign_in(client, *, subject=None, display_name="Mom", provider="google", **token_options):
    subject = subject or uuid4().hex
    token_request = {"provider": provider, "subject": subject, "displayName": display_name}
    issued_token = parse_json(
        await client.post("/dev/identity-token", json=token_request | token_options)
    )
    return await submit_credentials(client, provider, issued_token, subject=subject)


async def submit_credentials(client, provider, credentials, *, subject):
    body = parse_json(await client.post(f"/auth/{provider}", json=credentials))
    return Caller(client, body["sessionToken"], body["user"]["id"], subject)


def parse_json(response):
    """Return the body of a response that is expected to be a success."""
    assert response.is_success, f"{response.status_code}: {response.text}"
    return response.json()


def parse_error(response):
    """Return `(status code, error code)`."""
    return response.status_code, response.json().get("code")


def parse_invalid_field(response):
    """Return the first field that a validation error names."""
    assert parse_error(response) == (422, "validation_error"), response.text
    return response.json()["message"].split(":")[0]
