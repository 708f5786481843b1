"""Every HTTP route, with a valid request and the status that each caller gets."""

from dataclasses import dataclass
from typing import Any

from holt.perspectives.built_ins import BuiltInPerspectiveId
from tests.support.operations import build_card, build_request
from tests.support.photos import SMALL_JPEG

ACCEPTED = "2xx"
Status = int | str


@dataclass(frozen=True)
class Statuses:
    owner: Status
    editor: Status
    viewer: Status
    non_member: Status
    signed_out: Status


def expect_from_everyone(status: Status) -> Statuses:
    return Statuses(status, status, status, status, status)


PUBLIC = expect_from_everyone(ACCEPTED)
NOT_CONFIGURED = expect_from_everyone(404)
WRONG_CREDENTIAL = expect_from_everyone(400)
SIGNED_IN = Statuses(ACCEPTED, ACCEPTED, ACCEPTED, ACCEPTED, 401)
MEMBERS = Statuses(ACCEPTED, ACCEPTED, ACCEPTED, 404, 401)
EDITORS = Statuses(ACCEPTED, ACCEPTED, 403, 404, 401)
OWNER = Statuses(ACCEPTED, 403, 403, 404, 401)


@dataclass(frozen=True)
class Route:
    """`{name}` in the path or body stands for that entry of the `route_values` fixture."""

    method: str
    path: str
    statuses: Statuses
    body: Any = None
    query: dict[str, str] | None = None
    file: tuple[str, bytes] | None = None

    def __str__(self) -> str:
        return f"{self.method} {self.path}"


API = "/api/v1"
BOARD = f"{API}/boards/{{boardId}}"
INVITATION = f"{BOARD}/sharing/invitations/{{invitationId}}"
MEMBER = f"{BOARD}/sharing/members/{{memberId}}"
PERSPECTIVE = f"{API}/perspectives/{{perspectiveId}}"
SCEPTIC_ID = BuiltInPerspectiveId.SCEPTIC.value
SENTENCE = "A coffee bike at the station"

ROUTES = [
    Route("GET", "/health/live", PUBLIC),
    Route("GET", "/health/ready", PUBLIC),
    Route("GET", "/terms", PUBLIC),
    Route("GET", "/privacy", PUBLIC),
    Route("GET", "/sign-in/{token}", PUBLIC),
    Route("GET", "/join/{token}", PUBLIC),
    Route("GET", "/boards/{boardId}", PUBLIC),
    Route("GET", "/.well-known/apple-app-site-association", NOT_CONFIGURED),
    Route("GET", "/.well-known/assetlinks.json", NOT_CONFIGURED),
    Route("GET", "/unsubscribe/{user_id}/{signature}", PUBLIC),
    Route("POST", "/unsubscribe/{user_id}/{signature}", expect_from_everyone(404)),
    Route("GET", f"{API}/auth/providers", PUBLIC),
    Route("POST", f"{API}/auth/email", PUBLIC, {"email": "{uniqueId}@example.com"}),
    Route(
        "POST",
        f"{API}/auth/email/code",
        WRONG_CREDENTIAL,
        {"email": "owner@example.com", "code": "000000"},
    ),
    Route("POST", f"{API}/auth/email/link", WRONG_CREDENTIAL, {"token": "unknown"}),
    Route(
        "POST",
        f"{API}/auth/apple",
        NOT_CONFIGURED,
        {"idToken": "a", "nonce": "b", "authorizationCode": "c"},
    ),
    Route("POST", f"{API}/auth/google", NOT_CONFIGURED, {"idToken": "a"}),
    Route("POST", f"{API}/auth/refresh", SIGNED_IN),
    Route("POST", f"{API}/auth/sign-out", SIGNED_IN),
    Route("GET", f"{API}/account", SIGNED_IN),
    Route(
        "PATCH",
        f"{API}/account",
        SIGNED_IN,
        {"displayName": "{uniqueName}", "reminderEveryDays": 3, "pushToken": "a"},
    ),
    Route("DELETE", f"{API}/account", SIGNED_IN),
    Route("POST", f"{API}/billing/receipts", SIGNED_IN, {"receipt": "sandbox:monthly:{uniqueId}"}),
    Route("POST", f"{API}/reminders/schedule", SIGNED_IN, {"canNotify": True}),
    Route(
        "POST",
        f"{API}/reports",
        MEMBERS,
        {"boardId": "{boardId}", "targetType": "board", "targetId": "{boardId}", "reason": "Spam"},
    ),
    Route("GET", f"{API}/boards", SIGNED_IN),
    Route("POST", f"{API}/boards", SIGNED_IN, {"id": "{uniqueId}", "title": "New"}),
    Route("POST", f"{API}/boards/import", SIGNED_IN, file=("list.md", b"- One\n- Two")),
    Route("DELETE", BOARD, OWNER),
    Route("POST", f"{BOARD}/duplicate", OWNER, {"id": "{uniqueId}", "title": "Copy"}),
    Route("GET", f"{BOARD}/changes", MEMBERS),
    Route("GET", f"{BOARD}/export", MEMBERS, query={"format": "canvas"}),
    # Each operation has its own result, which test_event_roles.py covers.
    Route(
        "POST", f"{BOARD}/operations", MEMBERS, build_request(build_card() | {"id": "{uniqueId}"})
    ),
    Route("GET", f"{API}/photos", SIGNED_IN),
    Route("GET", f"{BOARD}/photos/{{key}}", MEMBERS),
    Route("PUT", f"{BOARD}/photos/{{key}}", EDITORS, file=("photo.jpg", SMALL_JPEG)),
    Route(
        "POST", f"{BOARD}/photos/{{key}}/copy", EDITORS, {"boardId": "{boardId}", "key": "{key}"}
    ),
    Route("GET", f"{BOARD}/sharing", OWNER),
    Route("PUT", f"{BOARD}/sharing/link", OWNER, {"linkAccess": "edit"}),
    Route(
        "POST",
        f"{BOARD}/sharing/invitations",
        OWNER,
        {"email": "new@example.com", "role": "editor"},
    ),
    Route("PATCH", INVITATION, OWNER, {"role": "viewer"}),
    Route("DELETE", INVITATION, OWNER),
    Route("PATCH", MEMBER, OWNER, {"role": "editor"}),
    Route("DELETE", MEMBER, OWNER),
    Route("POST", f"{BOARD}/leave", Statuses(403, ACCEPTED, ACCEPTED, 404, 401)),
    Route("POST", f"{API}/join", SIGNED_IN, {"token": "{token}"}),
    Route("GET", f"{API}/assistant", SIGNED_IN),
    Route("POST", f"{API}/interview/questions", SIGNED_IN, {"sentence": SENTENCE}),
    Route(
        "POST",
        f"{API}/draft/build",
        SIGNED_IN,
        {"sentence": SENTENCE, "answers": [{"question": "Where?", "answer": "Here"}]},
    ),
    Route("POST", f"{BOARD}/suggest", EDITORS, {"cardId": "{cardId}", "perspectiveId": SCEPTIC_ID}),
    # Each caller reads a thread of their own.
    Route("GET", f"{BOARD}/chat", MEMBERS),
    Route("POST", f"{BOARD}/chat", EDITORS, {"question": "What will it cost?"}),
    Route("GET", f"{BOARD}/plan", MEMBERS),
    Route("POST", f"{BOARD}/plan", EDITORS, {"requestId": "{uniqueId}"}),
    Route("GET", f"{API}/perspectives", SIGNED_IN),
    Route(
        "PUT",
        PERSPECTIVE,
        Statuses(ACCEPTED, 404, 404, 404, 401),
        {"name": "Chef", "instruction": "Taste it"},
    ),
    Route("DELETE", PERSPECTIVE, SIGNED_IN),
]
