"""The `json` module of the Socket.IO server."""

import json
import math
from typing import Any

import orjson

MAX_INTEGER_DIGITS = 100


def dumps(value: object, **_options: object) -> str:
    return orjson.dumps(value).decode()


def parse_integer(digits: str) -> float:
    return int(digits) if len(digits) <= MAX_INTEGER_DIGITS else math.inf


def loads(text: str | bytes, **_options: object) -> Any:
    try:
        return orjson.loads(text)
    except orjson.JSONDecodeError:
        # A packet that fails to decode gets no acknowledgement. This decoder accepts NaN, huge
        # numbers and lone surrogates, so that validation refuses them with one.
        return json.loads(text, parse_int=parse_integer)
