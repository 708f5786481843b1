import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from holt.access.permissions import Permission, require_permission
from holt.context import AppContext
from holt.errors import ApiError, ErrorCode
from holt.hashing import hash_secret
from holt.limits import MAX_INVITATIONS_PER_BOARD
from holt.mail.messages import build_message
from holt.models.board import Board
from holt.models.invitation import Invitation
from holt.models.member import Member, Role
from holt.models.user import User
from holt.settings import Settings
from holt.sharing.links import build_join_url
from holt.sharing.schemas import AssignableRole, InvitationRequest

SENDER_LIMIT = "30/hour"
# Per sender and recipient, so that one sender cannot use up another's invitations.
RECIPIENT_LIMIT = "10/day"
# The invited address itself can still sign in and join after that.
TOKEN_LIFETIME = timedelta(days=30)

DESCRIPTION_BY_ROLE = {
    AssignableRole.EDITOR: "You can edit it together, live.",
    AssignableRole.VIEWER: "You can read, comment and react.",
}


def hash_invitation_token(settings: Settings, token: str) -> bytes:
    return hash_secret(settings, "invitation", token)


async def _check_recipient(session: AsyncSession, board_id: UUID, email: str) -> None:
    is_member = exists().where(
        Member.board_id == board_id, Member.user_id == User.id, User.email == email
    )
    if await session.scalar(select(is_member)):
        raise ApiError(ErrorCode.CONFLICT, "email belongs to a member of this board")
    pending_counts = await session.scalars(
        select(func.count()).where(
            Invitation.board_id == board_id,
            Invitation.accepted_by.is_(None),
            Invitation.email != email,
        )
    )
    if pending_counts.one() >= MAX_INVITATIONS_PER_BOARD:
        raise ApiError(
            ErrorCode.LIMIT_EXCEEDED,
            f"board already has {MAX_INVITATIONS_PER_BOARD} pending invitations, the maximum",
        )


async def send_invitation(
    context: AppContext,
    session: AsyncSession,
    board_id: UUID,
    sender: User,
    request: InvitationRequest,
) -> None:
    """Replaces an earlier invitation to the address. A failed delivery changes nothing."""
    await require_permission(session, board_id, sender.id, Permission.MANAGE)
    await _check_recipient(session, board_id, request.email)
    board = await session.get_one(Board, board_id)
    await session.commit()

    settings = context.settings
    recipient_key = hash_secret(settings, "email", f"{sender.id}:{request.email}").hex()
    await context.rate_limiter.check_limit(SENDER_LIMIT, "invitation", sender.id)
    await context.rate_limiter.check_limit(RECIPIENT_LIMIT, "invitation recipient", recipient_key)
    token = secrets.token_urlsafe(24)
    sender_name = sender.display_name or "Someone"
    await context.services.mailer.send_message(
        build_message(
            recipient=request.email,
            subject=f"{sender_name} invited you to “{board.title}”",
            introduction=(
                f"{sender_name} invited you to the board “{board.title}” in Holt. "
                f"{DESCRIPTION_BY_ROLE[request.role]}"
            ),
            action_label="Open the board",
            action_url=build_join_url(settings, token),
            footer=(
                f"The link admits one person, within {TOKEN_LIFETIME.days} days. "
                "If you weren’t expecting it, you can ignore it."
            ),
        )
    )
    values = {
        "role": Role(request.role),
        "token_hash": hash_invitation_token(settings, token),
        "created_at": context.services.clock(),
        "accepted_by": None,
    }
    await session.execute(
        insert(Invitation)
        .values(board_id=board_id, email=request.email, **values)
        .on_conflict_do_update(index_elements=[Invitation.board_id, Invitation.email], set_=values)
    )
    await session.commit()


async def lock_pending_invitation(
    session: AsyncSession, board_id: UUID, user_id: UUID, invitation_id: UUID
) -> Invitation:
    await require_permission(session, board_id, user_id, Permission.MANAGE)
    invitation = await session.scalar(
        select(Invitation)
        .filter_by(id=invitation_id, board_id=board_id, accepted_by=None)
        .with_for_update()
    )
    if invitation is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"pending invitation {invitation_id} was not found")
    return invitation
