from fastapi import APIRouter

from holt.accounts.deletion import delete_user
from holt.accounts.schemas import Account, UpdateAccountRequest
from holt.accounts.service import build_account, update_user
from holt.auth.dependencies import CurrentUser
from holt.dependencies import Context, DatabaseSession

router = APIRouter(prefix="/account", tags=["account"])


@router.get("")
async def get_account(user: CurrentUser, context: Context) -> Account:
    return build_account(user, context.services.clock())


@router.patch("")
async def update_account(
    request: UpdateAccountRequest, user: CurrentUser, context: Context, session: DatabaseSession
) -> Account:
    await update_user(context, session, user, request)
    return build_account(user, context.services.clock())


@router.delete("", status_code=204)
async def delete_account(user: CurrentUser, context: Context, session: DatabaseSession) -> None:
    await delete_user(context, session, user)
