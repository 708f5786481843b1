import re
from datetime import timedelta

from holt.billing.receipts import VerifiedReceipt
from holt.clock import Clock

_RECEIPT_PATTERN = re.compile(r"sandbox:(monthly|yearly):[\w-]{1,64}")
_PERIODS = {"monthly": timedelta(days=30), "yearly": timedelta(days=365)}


class SandboxReceiptVerifier:
    """Accepts the receipts of the app's sandbox store, each as freshly renewed."""

    def __init__(self, clock: Clock) -> None:
        self._clock = clock

    async def verify_receipt(self, receipt: str) -> VerifiedReceipt | None:
        match = _RECEIPT_PATTERN.fullmatch(receipt)
        return VerifiedReceipt(receipt, self._clock() + _PERIODS[match[1]]) if match else None
