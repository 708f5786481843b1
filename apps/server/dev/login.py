"""Signs in as any address, without proof."""

from fastapi import APIRouter

from dev.samples.boards import SAMPLE_EMAIL, create_sample_boards
from holt.accounts.schemas import DisplayName
from holt.auth.schemas import SignInResult
from holt.auth.service import complete_sign_in, get_or_create_user
from holt.dependencies import Context, DatabaseSession
from holt.limits import MAX_DISPLAY_NAME_LENGTH
from holt.mail.addresses import EmailAddress
from holt.schemas import ApiModel

router = APIRouter()


class DevLoginRequest(ApiModel):
    email: EmailAddress
    display_name: DisplayName | None = None


@router.post("/dev/login")
async def log_in(
    request: DevLoginRequest, context: Context, session: DatabaseSession
) -> SignInResult:
    user = await get_or_create_user(session, context.services.clock(), request.email)
    derived_name = request.email.split("@")[0].capitalize()[:MAX_DISPLAY_NAME_LENGTH]
    user.display_name = request.display_name or user.display_name or derived_name
    result = await complete_sign_in(context, session, user)
    if request.email == SAMPLE_EMAIL:
        await create_sample_boards(context, user.id)
    return result
