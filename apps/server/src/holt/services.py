from dataclasses import dataclass

from holt.clock import Clock


@dataclass(frozen=True, kw_only=True)
class Services:
    """The implementations that an entry point passes to `create_app`."""

    clock: Clock
