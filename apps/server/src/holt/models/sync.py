from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from holt.models.base import Base


class SyncEpoch(Base):
    """One row. Its value changes when a backup is restored, which invalidates all revisions."""

    __tablename__ = "sync_epoch"

    epoch: Mapped[UUID] = mapped_column(primary_key=True)


class AppliedOperation(Base):
    """The outcome of an operation, so that a repeated send gets the same result."""

    __tablename__ = "applied_operations"

    board_id: Mapped[UUID] = mapped_column(
        ForeignKey("boards.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    error_code: Mapped[str | None]
