from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from holt.models.base import Base, PrimaryKey


class IdentityProvider(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class UserSession(Base):
    """One signed-in device. Deleting the row revokes every token issued for it."""

    __tablename__ = "user_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]


class SignInChallenge(Base):
    """The link token and the code of one sign-in message."""

    __tablename__ = "sign_in_challenges"

    id: Mapped[PrimaryKey]
    email: Mapped[str] = mapped_column(index=True)
    token_hash: Mapped[bytes] = mapped_column(unique=True)
    code_hash: Mapped[bytes]
    attempt_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]


class Identity(Base):
    """An Apple or Google account, keyed on the `sub` claim of its ID tokens."""

    __tablename__ = "identities"

    provider: Mapped[IdentityProvider] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # Apple's only. Kept to be revoked on account deletion; unusable without APPLE_PRIVATE_KEY.
    refresh_token: Mapped[str | None]
