from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from holt.models.base import Base, PrimaryKey
from holt.models.member import Role


class Invitation(Base):
    __tablename__ = "invitations"
    __table_args__ = (UniqueConstraint("board_id", "email"),)

    id: Mapped[PrimaryKey]
    board_id: Mapped[UUID] = mapped_column(ForeignKey("boards.id", ondelete="CASCADE"))
    email: Mapped[str] = mapped_column(index=True)
    role: Mapped[Role]
    token_hash: Mapped[bytes] = mapped_column(unique=True)
    created_at: Mapped[datetime]
    # None while pending. Once set, the token opens the board for this user and admits nobody.
    accepted_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
