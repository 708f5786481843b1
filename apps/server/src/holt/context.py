from dataclasses import dataclass

from holt.broadcaster import Broadcaster
from holt.database import SessionFactory
from holt.rate_limiter import RateLimiter
from holt.services import Services
from holt.settings import Settings


@dataclass(frozen=True, kw_only=True)
class AppContext:
    """What one running app shares among its routes, socket handlers and jobs."""

    settings: Settings
    services: Services
    session_factory: SessionFactory
    broadcaster: Broadcaster
    rate_limiter: RateLimiter
