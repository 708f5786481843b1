from asyncio import Semaphore
from dataclasses import dataclass, field

from holt.broadcaster import Broadcaster
from holt.database import SessionFactory
from holt.rate_limiter import RateLimiter
from holt.services import Services
from holt.settings import Settings

# Each takes seconds, a pooled connection and up to hundreds of megabytes.
MAX_BULK_REQUEST_COUNT = 2


@dataclass(frozen=True, kw_only=True)
class AppContext:
    """What one running app shares among its routes, socket handlers and jobs."""

    settings: Settings
    services: Services
    session_factory: SessionFactory
    broadcaster: Broadcaster
    rate_limiter: RateLimiter
    # Held while a whole board is imported, exported or copied. Acquire it with no transaction open.
    bulk_semaphore: Semaphore = field(default_factory=lambda: Semaphore(MAX_BULK_REQUEST_COUNT))
