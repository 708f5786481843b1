from dataclasses import dataclass
from uuid import UUID

from holt.models.member import Role


@dataclass(frozen=True)
class Membership:
    board_id: UUID
    role: Role


@dataclass(eq=False)
class Client:
    """An authenticated socket of this process."""

    sid: str
    user_id: UUID
    session_id: UUID
    # The room that the socket is in.
    membership: Membership | None = None
