from fastapi import APIRouter

from holt.auth.dependencies import CurrentUser
from holt.dependencies import Context, DatabaseSession
from holt.reports.schemas import ReportRequest
from holt.reports.service import send_report

router = APIRouter(prefix="/reports", tags=["reports"])


@router.post("", status_code=204)
async def create_report(
    request: ReportRequest, user: CurrentUser, context: Context, session: DatabaseSession
) -> None:
    await send_report(context, session, user, request)
