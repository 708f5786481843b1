import secrets
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from holt.models.base import Base, MergeableFields, PrimaryKey


class LinkAccess(StrEnum):
    OFF = "off"
    VIEW = "view"
    EDIT = "edit"


def generate_link_token() -> str:
    return secrets.token_urlsafe(24)


class Board(MergeableFields, Base):
    __tablename__ = "boards"

    id: Mapped[PrimaryKey]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    title: Mapped[str]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    gravity_on: Mapped[bool] = mapped_column(default=False)
    link_access: Mapped[LinkAccess] = mapped_column(default=LinkAccess.OFF)
    link_token: Mapped[str] = mapped_column(unique=True, default=generate_link_token)
    # The latest revision of anything on the board.
    revision: Mapped[int] = mapped_column(BigInteger, default=1)
    # The revisions at which the board's own fields and its member list last changed.
    fields_revision: Mapped[int] = mapped_column(BigInteger, default=1)
    members_revision: Mapped[int] = mapped_column(BigInteger, default=1)
    # Table name → row count with tombstones. Live records are counted only near a limit.
    row_counts: Mapped[dict[str, int]] = mapped_column(JSONB, default=dict)


class DeletedBoard(Base):
    """Keeps a queued creation from reviving a deleted board. It holds a hash of the id alone."""

    __tablename__ = "deleted_boards"

    id_hash: Mapped[bytes] = mapped_column(primary_key=True)
