from fastapi import APIRouter

from holt.auth.dependencies import CurrentPrincipal
from holt.dependencies import Context, DatabaseSession
from holt.reminders.schemas import ReminderSchedule, ReminderScheduleRequest
from holt.reminders.service import record_visit

router = APIRouter(prefix="/reminders", tags=["reminders"])


@router.post("/schedule")
async def schedule_reminders(
    request: ReminderScheduleRequest,
    principal: CurrentPrincipal,
    context: Context,
    session: DatabaseSession,
) -> ReminderSchedule:
    """Records a visit. The device replaces all of its scheduled reminders with the result."""
    reminders = await record_visit(
        session, context.services.clock(), principal.user, principal.session_id, request.can_notify
    )
    return ReminderSchedule(reminders=reminders)
