"""Prints the OpenAPI document, from which the app's types and limits are generated."""

import json
from typing import Any

from fastapi.openapi.utils import get_openapi
from pydantic.alias_generators import to_camel
from pydantic.json_schema import models_json_schema

from holt import limits
from holt.realtime.schemas import SOCKET_MODELS
from holt.routers import create_router


def build_openapi_document() -> dict[str, Any]:
    document = get_openapi(
        title="Holt API",
        version="1",
        routes=create_router().routes,
        separate_input_output_schemas=False,
    )
    _, socket_schemas = models_json_schema(
        [(model, "validation") for model in SOCKET_MODELS],
        ref_template="#/components/schemas/{model}",
    )
    schemas = socket_schemas["$defs"] | document["components"]["schemas"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    document["x-limits"] = {
        to_camel(name.lower()): value for name, value in vars(limits).items() if name.isupper()
    }
    return document


if __name__ == "__main__":
    print(json.dumps(build_openapi_document(), indent=2, ensure_ascii=False))
