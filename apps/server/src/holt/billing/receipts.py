from dataclasses import dataclass
from datetime import datetime
from typing import Protocol


@dataclass(frozen=True)
class VerifiedReceipt:
    # The store's identifier, which stays the same across renewals.
    subscription_id: str
    expires_at: datetime


class ReceiptVerifier(Protocol):
    async def verify_receipt(self, receipt: str) -> VerifiedReceipt | None:
        """Return None unless the store vouches for `receipt`."""


class RejectingReceiptVerifier:
    """The verifier of a deployment that has no store adapter."""

    async def verify_receipt(self, receipt: str) -> VerifiedReceipt | None:
        return None
