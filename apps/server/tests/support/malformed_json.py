import json
from collections.abc import Iterator

MALFORMED_VALUES = [
    "null",
    "true",
    "[]",
    "{}",
    '""',
    '"\\u0000"',
    '"\\ud800"',
    '{"\\ud800": 1}',
    "NaN",
    "-Infinity",
    "1e999",
    "9" * 30,
    "9" * 5_000,
    '"9999-12-31T23:59:59-23:59"',
    '"0001-01-01T00:00:00+23:59"',
    "[" * 200 + "]" * 200,
]
PLACEHOLDER = "placeholder"


def list_variants(value):
    """Yields `value` with each of its nodes in turn replaced by the placeholder."""
    yield PLACEHOLDER
    if isinstance(value, dict):
        for key, item in value.items():
            yield from ({**value, key: variant} for variant in list_variants(item))
    elif isinstance(value, list | tuple) and value:
        yield from ([variant] for variant in list_variants(value[0]))


def list_malformed_texts(value: object) -> Iterator[str]:
    """Yields `value` as JSON, with each node in turn replaced by each malformed value."""
    for variant in list_variants(value):
        for malformed_value in MALFORMED_VALUES:
            yield json.dumps(variant).replace(f'"{PLACEHOLDER}"', malformed_value)
