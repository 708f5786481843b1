from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

WIRE_CONFIG = ConfigDict(
    alias_generator=to_camel,
    validate_by_name=True,
    serialize_by_alias=True,
    allow_inf_nan=False,
)

# PostgreSQL stores neither NUL nor lone surrogates. Pydantic refuses the latter in any
# constrained string.
Text = Annotated[str, Field(strict=True, pattern=r"^[^\x00]*$")]


class ApiModel(BaseModel):
    """A payload with snake_case attributes and camelCase JSON keys."""

    model_config = WIRE_CONFIG
