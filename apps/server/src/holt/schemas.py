from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, Field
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


def check_not_blank(text: str) -> str:
    if not text.strip():
        raise ValueError("text must not be blank")
    return text


NonBlankText = Annotated[Text, AfterValidator(check_not_blank)]


class ApiModel(BaseModel):
    """A payload with snake_case attributes and camelCase JSON keys."""

    model_config = WIRE_CONFIG
