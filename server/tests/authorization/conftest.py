import httpx
import pytest

from littleshelf.mail.unsubscribe import build_unsubscribe_url
from tests.support import bodies
from tests.support.billing import set_store_expiry
from tests.support.families import create_childless_family
from tests.support.routes import SMALL_PHOTO, create_path_id


@pytest.fixture
def create_caller(client, database, family, owner, member):
    """Return the caller that a field of `Outcomes` names, creating its account if necessary."""

    async def create_named_caller(caller_name):
        if caller_name == "other_family":
            return (await create_childless_family(client, database)).owner
        if caller_name == "removed_member":
            removed_member = await family.add_member("Sitter")
            await family.remove_member(removed_member)
            return removed_member
        return {"anonymous": client, "member": member, "owner": owner}[caller_name]

    return create_named_caller


@pytest.fixture
async def request_options(route, settings, identity_provider, family, owner, member):
    """The httpx options of a valid request for `route`."""
    child_id = family.child_id
    json_bodies = {
        "POST /auth/apple": identity_provider.issue_token("apple", "ana").model_dump(),
        "POST /auth/google": identity_provider.issue_token("google", "ana").model_dump(),
        "POST /auth/{provider}/authorization-url": {"nonceHash": "0" * 64},
        "PATCH /me": {"displayName": "Ana"},
        "POST /families": {"name": "The Okafors"},
        "POST /families/join": {"code": family.invite_code},
        "PUT /families/{id}/owner": {"userId": member.user_id},
        "POST /children": bodies.build_child(),
        "PATCH /children/{id}": {"name": "Theo"},
        "PUT /children/{id}/readiness/{activityId}": {"value": "ready"},
        "PUT /children/{id}/reflections/{weekStart}": {"text": "A calm week.", "baseVersion": 0},
        "PUT /children/{id}/shelf-items/{activityId}": bodies.build_shelf_item(),
        "PUT /children/{id}/shelf-order": {"activityIds": []},
        "POST /observations": bodies.build_observation(child_id),
        "PATCH /observations/{id}": {"note": "Edited."},
        "POST /growth-records": bodies.build_growth_record(child_id),
        "PATCH /growth-records/{id}": {"heightCm": 99},
        "POST /schedule-entries": bodies.build_schedule_entry(child_id),
        "PATCH /schedule-entries/{id}": {"title": "Music"},
        "PATCH /inbox-items/{id}": {"read": True},
    }
    match route:
        case "POST /auth/{provider}/callback":
            return {"data": {"error": "access_denied"}}
        case "POST /family/plus":
            return {"json": await set_store_expiry(owner)}
        case "POST /observations/{id}/photo":
            return {"files": {"file": ("photo.jpg", SMALL_PHOTO, "image/jpeg")}}
        case "GET /sync/epoch":
            return {"params": {"cursor": (await owner.pull_page())["cursor"]}}
        case "GET /mail/unsubscribe" | "POST /mail/unsubscribe":
            return {"params": httpx.URL(build_unsubscribe_url(owner.user_id, settings)).params}
    return {"json": json_bodies.get(route)}


@pytest.fixture
async def send_request(route, family, request_options):
    """Send a caller's valid request for `route`, addressed to `family`."""
    await family.grant_plus()
    method, path_template = route.split()
    path = path_template.format(
        id=await create_path_id(family, path_template),
        userId=(await family.add_member("Grandma")).user_id if "{userId}" in route else None,
        activityId=bodies.FREE_ACTIVITY_ID,
        weekStart="2024-03-04",
        provider="google",
    )
    return lambda caller: caller.request(method, path, **request_options)
