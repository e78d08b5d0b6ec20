"""What every route answers to each kind of caller, when the request addresses one family."""

from typing import NamedTuple


class Outcomes(NamedTuple):
    anonymous: str
    other_family: str
    removed_member: str
    member: str
    owner: str


ALLOWED = "allowed"
NO_SESSION = "401 invalid_session"
FORBIDDEN = "403 forbidden"
NOT_A_MEMBER = "403 not_a_member"
OWNER_REQUIRED = "403 owner_required"
IN_FAMILY = "409 already_in_family"

ANYONE = Outcomes(ALLOWED, ALLOWED, ALLOWED, ALLOWED, ALLOWED)
ANY_USER = Outcomes(NO_SESSION, ALLOWED, ALLOWED, ALLOWED, ALLOWED)
USER_WITHOUT_FAMILY = Outcomes(NO_SESSION, IN_FAMILY, ALLOWED, IN_FAMILY, IN_FAMILY)
# These routes take no id, so a caller from another family works on their own.
ANY_FAMILY = Outcomes(NO_SESSION, ALLOWED, NOT_A_MEMBER, ALLOWED, ALLOWED)
MEMBERS = Outcomes(NO_SESSION, FORBIDDEN, NOT_A_MEMBER, ALLOWED, ALLOWED)
OWNER = MEMBERS._replace(member=OWNER_REQUIRED)
# The owner wrote the addressed observation and received the addressed inbox item.
AUTHOR = MEMBERS._replace(member="403 author_required")
RECIPIENT = MEMBERS._replace(member=FORBIDDEN)

EXPECTED_OUTCOMES = {
    "GET /health": ANYONE,
    "GET /sync/epoch": ANYONE,
    "POST /auth/apple": ANYONE,
    "POST /auth/google": ANYONE,
    "POST /auth/{provider}/authorization-url": ANYONE,
    "POST /auth/{provider}/callback": ANYONE,
    "GET /mail/unsubscribe": ANYONE,
    "POST /mail/unsubscribe": ANYONE,
    "POST /auth/refresh": ANY_USER,
    "DELETE /auth/session": ANY_USER,
    "DELETE /auth/sessions": ANY_USER,
    "GET /me": ANY_USER,
    "PATCH /me": ANY_USER,
    "DELETE /me": ANY_USER._replace(owner="409 ownership_transfer_required"),
    "GET /catalog": ANY_USER,
    "GET /guides": ANY_USER,
    "POST /families": USER_WITHOUT_FAMILY,
    "POST /families/join": USER_WITHOUT_FAMILY._replace(removed_member="422 invalid_invite_code"),
    "POST /families/{id}/invite": OWNER,
    "PUT /families/{id}/owner": OWNER,
    "DELETE /families/{id}/members/{userId}": OWNER,
    "POST /family/plus": OWNER._replace(other_family="422 invalid_entitlement"),
    "GET /sync": ANY_FAMILY,
    "POST /children": ANY_FAMILY,
    "GET /children/{id}": MEMBERS,
    "PATCH /children/{id}": MEMBERS,
    "DELETE /children/{id}": OWNER,
    "PUT /children/{id}/readiness/{activityId}": MEMBERS,
    "DELETE /children/{id}/readiness/{activityId}": MEMBERS,
    "PUT /children/{id}/reflections/{weekStart}": MEMBERS,
    "PUT /children/{id}/shelf-items/{activityId}": MEMBERS,
    "DELETE /children/{id}/shelf-items/{activityId}": MEMBERS,
    "PUT /children/{id}/shelf-order": MEMBERS,
    "POST /observations": MEMBERS,
    "PATCH /observations/{id}": AUTHOR,
    "DELETE /observations/{id}": AUTHOR,
    "POST /observations/{id}/photo": AUTHOR,
    "GET /observations/{id}/photo": MEMBERS,
    "DELETE /observations/{id}/photo": AUTHOR,
    "POST /growth-records": MEMBERS,
    "PATCH /growth-records/{id}": MEMBERS,
    "DELETE /growth-records/{id}": MEMBERS,
    "POST /schedule-entries": MEMBERS,
    "PATCH /schedule-entries/{id}": MEMBERS,
    "DELETE /schedule-entries/{id}": MEMBERS,
    "PATCH /inbox-items/{id}": RECIPIENT,
    "POST /inbox-items/read-all": ANY_FAMILY,
    "POST /exports": ANY_FAMILY,
    "GET /exports/{id}": MEMBERS,
}
