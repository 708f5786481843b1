"""The chat completion format: the schema that is sent, and the reply that comes back."""

import re
from typing import Annotated, TypeVar

from pydantic import BaseModel, Field, JsonValue, ValidationError

from holt.assistant.interface import AssistantError, AssistantRefusalError
from holt.assistant.outputs import Output

OutputT = TypeVar("OutputT", bound=Output)

_REASONING_PREFIX = re.compile(r"\A\s*<think>.*?</think>", re.DOTALL)
# Grammar-based decoders reject or slow down on these, so only validation enforces them.
_UNSENT_KEYWORDS = frozenset({"$defs", "pattern"})


class _Message(BaseModel):
    content: str | None = None
    refusal: str | None = None


class _Choice(BaseModel):
    message: _Message
    finish_reason: str | None = None


class _Completion(BaseModel):
    choices: Annotated[list[_Choice], Field(min_length=1)]


def build_response_format(output_type: type[Output]) -> dict[str, JsonValue]:
    schema = output_type.model_json_schema()
    return {
        "type": "json_schema",
        "json_schema": {
            "name": output_type.__name__,
            "schema": _inline_references(schema, schema.get("$defs", {})),
        },
    }


def _inline_references(node: JsonValue, definitions: dict[str, JsonValue]) -> JsonValue:
    if not isinstance(node, dict):
        return node
    if isinstance(reference := node.get("$ref"), str):
        return _inline_references(definitions[reference.removeprefix("#/$defs/")], definitions)
    return {
        keyword: _inline_references(value, definitions)
        for keyword, value in node.items()
        if keyword not in _UNSENT_KEYWORDS
    }


def parse_completion(body: bytes, output_type: type[OutputT]) -> OutputT:
    """Accept only a reply that finished with `stop` and validates as `output_type`."""
    try:
        choice = _Completion.model_validate_json(body).choices[0]
        if choice.message.refusal or choice.finish_reason == "content_filter":
            raise AssistantRefusalError("the provider refused the request")
        if choice.finish_reason != "stop":
            raise AssistantError(f"finish_reason is {choice.finish_reason!r}; expected 'stop'")
        content = _REASONING_PREFIX.sub("", choice.message.content or "").strip()
        return output_type.model_validate_json(content.removeprefix("```json").removesuffix("```"))
    except ValidationError as error:
        # The error's own text quotes the reply, which must stay out of logs.
        causes = ", ".join(f"{detail['type']} at {detail['loc']}" for detail in error.errors())
        raise AssistantError(f"the reply is not a valid {error.title}: {causes}") from None
