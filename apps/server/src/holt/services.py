from dataclasses import dataclass

from holt.assistant.interface import Assistant
from holt.billing.receipts import ReceiptVerifier
from holt.clock import Clock
from holt.mail.mailer import Mailer
from holt.photos.store import PhotoStore
from holt.reminders.gateway import PushGateway


@dataclass(frozen=True, kw_only=True)
class Services:
    """The implementations that an entry point passes to `create_app`."""

    assistant: Assistant
    clock: Clock
    mailer: Mailer
    photo_store: PhotoStore
    push_gateway: PushGateway
    receipt_verifier: ReceiptVerifier
