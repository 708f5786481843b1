from typing import Annotated
from uuid import UUID

from pydantic import Field

from holt import limits
from holt.perspectives.built_ins import BuiltInPerspectiveId
from holt.schemas import ApiModel, NonBlankText


class PerspectiveRequest(ApiModel):
    name: Annotated[NonBlankText, Field(max_length=limits.MAX_PERSPECTIVE_NAME_LENGTH)]
    instruction: Annotated[
        NonBlankText, Field(max_length=limits.MAX_PERSPECTIVE_INSTRUCTION_LENGTH)
    ]


class CustomPerspective(ApiModel):
    id: UUID
    name: str
    instruction: str


class BuiltInPerspective(ApiModel):
    id: BuiltInPerspectiveId
    name: str
    instruction: str


class PerspectiveList(ApiModel):
    built_in: list[BuiltInPerspective]
    custom: list[CustomPerspective] = Field(description="The caller's own, oldest first.")
