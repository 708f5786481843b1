from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, DateTime, Double, Enum, ForeignKey, Index, MetaData, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, declared_attr, mapped_column

PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4, sort_order=-1)]
# Content outlives its author's account.
AuthorId = Annotated[
    UUID | None, mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
]
CardId = Annotated[UUID, mapped_column(ForeignKey("cards.id", ondelete="CASCADE"), index=True)]


def get_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        float: Double,
        datetime: DateTime(timezone=True),
        StrEnum: Enum(StrEnum, native_enum=False, length=32, values_callable=get_enum_values),
    }


class BoardRecord(Base):
    """A row that devices cache. It changes only under its board's lock."""

    __abstract__ = True

    id: Mapped[PrimaryKey]
    board_id: Mapped[UUID] = mapped_column(
        ForeignKey("boards.id", ondelete="CASCADE"), sort_order=-1
    )
    revision: Mapped[int] = mapped_column(BigInteger)
    deleted_at: Mapped[datetime | None]

    @declared_attr.directive
    @classmethod
    def __table_args__(cls) -> tuple[Index]:
        return (Index(None, "board_id", "revision"),)


class MergeableFields:
    """The columns that last-write-wins needs."""

    # Column name → time of its latest edit, in seconds since the Unix epoch.
    field_edit_times: Mapped[dict[str, float]] = mapped_column(JSONB, default=dict)
    updated_by: Mapped[AuthorId]
