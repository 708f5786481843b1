from sqlalchemy import JSON
from sqlalchemy.orm import Mapped, mapped_column

from holt.models.base import AuthorId, BoardRecord


class Stroke(BoardRecord):
    __tablename__ = "strokes"

    # JSON rather than JSONB: points never change, and are sent on as the stored text.
    points: Mapped[list[dict[str, float]]] = mapped_column(JSON)
    # A few evenly spaced [x, y] pairs, for the board's miniature.
    sampled_points: Mapped[list[list[float]]] = mapped_column(JSON)
    color: Mapped[str]
    width: Mapped[float]
    created_by: Mapped[AuthorId]
