import httpx
import pytest

from littleshelf.mail.unsubscribe import build_unsubscribe_url
from tests.support import bodies
from tests.support.billing import set_store_expiry
from tests.support.photos import create_image_bytes

PHOTO = create_image_bytes((8, 8))


@pytest.fixture
async def removable_member(family):
    return await family.add_member("Grandma")


@pytest.fixture
async def callers(client, family, other_family, owner, member, removable_member):
    await family.grant_plus()
    await other_family.grant_plus()
    removed_member = await family.add_member("Sitter")
    await family.remove_member(removed_member)
    return {
        "anonymous": client,
        "other_family": other_family.owner,
        "removed_member": removed_member,
        "member": member,
        "owner": owner,
    }


@pytest.fixture
async def options_by_route(settings, identity_provider, family, owner, member):
    """The httpx options of a valid request, for the routes that need any."""
    child_id = family.child_id
    json_bodies = {
        "POST /auth/apple": identity_provider.issue_token("apple", "ana").model_dump(),
        "POST /auth/google": identity_provider.issue_token("google", "ana").model_dump(),
        "POST /auth/{provider}/authorization-url": {"nonceHash": "0" * 64},
        "PATCH /me": {"displayName": "Ana"},
        "POST /families": {"name": "The Okafors"},
        "POST /families/join": {"code": family.invite_code},
        "PUT /families/{id}/owner": {"userId": member.user_id},
        "POST /family/plus": await set_store_expiry(owner),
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
    unsubscribe_query = httpx.URL(build_unsubscribe_url(owner.user_id, settings)).params
    return {
        **{route: {"json": body} for route, body in json_bodies.items()},
        "POST /auth/{provider}/callback": {"data": {"error": "access_denied"}},
        "POST /observations/{id}/photo": {"files": {"file": ("photo.jpg", PHOTO, "image/jpeg")}},
        "GET /sync/epoch": {"params": {"cursor": (await owner.pull_page())["cursor"]}},
        "GET /mail/unsubscribe": {"params": unsubscribe_query},
        "POST /mail/unsubscribe": {"params": unsubscribe_query},
    }


@pytest.fixture
def send_request(callers, ids_by_collection, options_by_route, removable_member):
    """Send the named caller's valid request for `route`, addressed to `family`."""

    async def send_as_caller(route, caller_name):
        method, path_template = route.split()
        path = path_template.format(
            id=ids_by_collection.get(path_template.split("/")[1]),
            userId=removable_member.user_id,
            activityId=bodies.FREE_ACTIVITY_ID,
            weekStart="2024-03-04",
            provider="google",
        )
        return await callers[caller_name].request(method, path, **options_by_route.get(route, {}))

    return send_as_caller
