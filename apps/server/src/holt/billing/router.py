from typing import Annotated

from fastapi import APIRouter
from pydantic import Field

from holt.accounts.schemas import Account
from holt.accounts.service import build_account
from holt.auth.dependencies import CurrentUser
from holt.billing.service import redeem_receipt
from holt.dependencies import Context, DatabaseSession
from holt.schemas import ApiModel, Text

router = APIRouter(tags=["billing"])


class ReceiptRequest(ApiModel):
    receipt: Annotated[Text, Field(min_length=1, max_length=100_000)]


@router.post("/billing/receipts")
async def submit_receipt(
    body: ReceiptRequest, user: CurrentUser, context: Context, session: DatabaseSession
) -> Account:
    subscriber = await redeem_receipt(context, session, user.id, body.receipt)
    return build_account(subscriber, context.services.clock())
