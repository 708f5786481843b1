from textwrap import indent
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from holt.access.permissions import Permission, require_permission
from holt.context import AppContext
from holt.errors import ApiError, ErrorCode
from holt.mail.mailer import MailMessage
from holt.models.assistant import ChatMessage, ChatRole
from holt.models.board import Board
from holt.models.comment import Comment
from holt.models.suggestion import Suggestion
from holt.models.user import User
from holt.reports.schemas import ReportRequest, ReportTargetType

REPORT_LIMIT = "20/hour"


def _select_reported_text(request: ReportRequest, user_id: UUID) -> Select[str]:
    board_id, target_id = request.board_id, request.target_id
    match request.target_type:
        case ReportTargetType.BOARD:
            return select(Board.title).where(Board.id == board_id, Board.id == target_id)
        case ReportTargetType.COMMENT:
            return select(Comment.text).filter_by(board_id=board_id, id=target_id)
        case ReportTargetType.SUGGESTION:
            return select(Suggestion.title + "\n" + Suggestion.notes).where(
                Suggestion.board_id == board_id, Suggestion.id == target_id
            )
        case ReportTargetType.ANSWER:
            # A chat thread is private to its asker.
            return select(ChatMessage.text).filter_by(
                board_id=board_id, id=target_id, user_id=user_id, role=ChatRole.ASSISTANT
            )


async def send_report(
    context: AppContext, session: AsyncSession, user: User, request: ReportRequest
) -> None:
    await require_permission(session, request.board_id, user.id, Permission.READ)
    reported_text = await session.scalar(_select_reported_text(request, user.id))
    await session.commit()
    if reported_text is None:
        raise ApiError(
            ErrorCode.NOT_FOUND, f"{request.target_type} {request.target_id} was not found"
        )
    await context.rate_limiter.check_limit(REPORT_LIMIT, "report", user.id)
    # User text is quoted line by line, so that it cannot pass for one of the fields.
    lines = [
        f"Reported {request.target_type}: {request.target_id}",
        f"Board: {request.board_id}",
        f"Reporter: {user.id} ({user.email or 'no address'})",
        "",
        "Reason:",
        indent(request.reason, "> "),
        "",
        "Content:",
        indent(reported_text, "> "),
    ]
    await context.services.mailer.send_message(
        MailMessage(
            recipient=context.settings.operator_email,
            subject=f"Holt report: {request.target_type} {request.target_id}",
            text="\n".join(lines),
        )
    )
