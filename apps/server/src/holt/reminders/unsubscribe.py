"""The unsubscribe link of a reminder email. It needs no session and does not expire."""

import hmac
from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from sqlalchemy import update

from holt.dependencies import Context, DatabaseSession
from holt.hashing import hash_secret
from holt.models.user import User
from holt.pages.responses import build_page_response
from holt.settings import Settings

router = APIRouter(prefix="/unsubscribe/{user_id}/{signature}", include_in_schema=False)


def _sign_user_id(settings: Settings, user_id: UUID) -> str:
    return hash_secret(settings, "unsubscribe", str(user_id)).hex()


def build_unsubscribe_url(settings: Settings, user_id: UUID) -> str:
    return f"{settings.public_url}/unsubscribe/{user_id}/{_sign_user_id(settings, user_id)}"


@router.get("")
async def get_unsubscribe_page() -> HTMLResponse:
    """Only asks, because mail scanners fetch links."""
    return build_page_response(
        "unsubscribe.html",
        heading="No more reminders?",
        description="Quibble will stop writing to you about your boards.",
    )


@router.post("")
async def turn_off_reminders(
    user_id: UUID, signature: str, context: Context, session: DatabaseSession
) -> HTMLResponse:
    """Also the target of RFC 8058's one-click unsubscribe."""
    expected_signature = _sign_user_id(context.settings, user_id)
    if not hmac.compare_digest(signature.encode(), expected_signature.encode()):
        return build_page_response(
            "page.html",
            heading="This link doesn’t work",
            description="You can turn reminders off in Holt, under Settings.",
            status_code=404,
        )
    await session.execute(update(User).where(User.id == user_id).values(reminders_on=False))
    await session.commit()
    return build_page_response(
        "page.html",
        heading="Reminders are off",
        description="You can turn them back on in Holt, under Settings.",
    )
