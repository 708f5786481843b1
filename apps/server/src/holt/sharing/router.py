from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from holt.access.permissions import Permission
from holt.auth.dependencies import CurrentUser
from holt.dependencies import BoardId, Context, DatabaseSession
from holt.models.member import Role
from holt.sharing.invitations import lock_pending_invitation, send_invitation
from holt.sharing.joining import join_board
from holt.sharing.schemas import (
    InvitationRequest,
    JoinRequest,
    JoinResult,
    LinkAccessRequest,
    RoleRequest,
    Sharing,
)
from holt.sharing.service import assign_role, change_link_access, delete_membership, load_sharing

JOIN_LIMIT = "30/minute"

MemberId = Annotated[UUID, Path(alias="memberId")]
InvitationId = Annotated[UUID, Path(alias="invitationId")]

router = APIRouter(tags=["sharing"])


@router.get("/boards/{boardId}/sharing")
async def get_sharing(
    board_id: BoardId, user: CurrentUser, context: Context, session: DatabaseSession
) -> Sharing:
    return await load_sharing(context, session, board_id, user.id)


@router.put("/boards/{boardId}/sharing/link")
async def update_link(
    board_id: BoardId,
    request: LinkAccessRequest,
    user: CurrentUser,
    context: Context,
    session: DatabaseSession,
) -> Sharing:
    """Turning the link off rotates its token and removes the members who came by it."""
    await change_link_access(context, session, board_id, user.id, request.link_access)
    return await load_sharing(context, session, board_id, user.id)


@router.post("/boards/{boardId}/sharing/invitations")
async def create_invitation(
    board_id: BoardId,
    request: InvitationRequest,
    user: CurrentUser,
    context: Context,
    session: DatabaseSession,
) -> Sharing:
    await send_invitation(context, session, board_id, user, request)
    return await load_sharing(context, session, board_id, user.id)


@router.patch("/boards/{boardId}/sharing/invitations/{invitationId}")
async def update_invitation(
    board_id: BoardId,
    invitation_id: InvitationId,
    request: RoleRequest,
    user: CurrentUser,
    context: Context,
    session: DatabaseSession,
) -> Sharing:
    invitation = await lock_pending_invitation(session, board_id, user.id, invitation_id)
    invitation.role = Role(request.role)
    await session.commit()
    return await load_sharing(context, session, board_id, user.id)


@router.delete("/boards/{boardId}/sharing/invitations/{invitationId}")
async def delete_invitation(
    board_id: BoardId,
    invitation_id: InvitationId,
    user: CurrentUser,
    context: Context,
    session: DatabaseSession,
) -> Sharing:
    await session.delete(await lock_pending_invitation(session, board_id, user.id, invitation_id))
    await session.commit()
    return await load_sharing(context, session, board_id, user.id)


@router.patch("/boards/{boardId}/sharing/members/{memberId}")
async def update_member(
    board_id: BoardId,
    member_id: MemberId,
    request: RoleRequest,
    user: CurrentUser,
    context: Context,
    session: DatabaseSession,
) -> Sharing:
    await assign_role(context, session, board_id, user.id, member_id, request.role)
    return await load_sharing(context, session, board_id, user.id)


@router.delete("/boards/{boardId}/sharing/members/{memberId}")
async def remove_member(
    board_id: BoardId,
    member_id: MemberId,
    user: CurrentUser,
    context: Context,
    session: DatabaseSession,
) -> Sharing:
    await delete_membership(context, session, board_id, user.id, member_id, Permission.MANAGE)
    return await load_sharing(context, session, board_id, user.id)


@router.post("/boards/{boardId}/leave", status_code=204)
async def leave_board(
    board_id: BoardId, user: CurrentUser, context: Context, session: DatabaseSession
) -> None:
    await delete_membership(context, session, board_id, user.id, user.id, Permission.READ)


@router.post("/join")
async def join_with_token(
    request: JoinRequest, user: CurrentUser, context: Context, session: DatabaseSession
) -> JoinResult:
    await context.rate_limiter.check_limit(JOIN_LIMIT, "join", user.id)
    return JoinResult(board_id=await join_board(context, session, user, request.token))
