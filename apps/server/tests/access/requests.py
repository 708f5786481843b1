import json
from uuid import uuid4

from httpx import AsyncClient, Response

from tests.access.routes import Route


def fill_placeholders(text: str, values: dict[str, str]) -> str:
    for name, value in (values | {"uniqueId": str(uuid4()), "uniqueName": uuid4().hex[:8]}).items():
        text = text.replace(f"{{{name}}}", value)
    return text


async def send_request(
    client: AsyncClient, route: Route, values: dict[str, str], body_json: str | None = None
) -> Response:
    url = f"http://holt.test{fill_placeholders(route.path, values)}"
    if route.body is None:
        files = {"file": route.file} if route.file else None
        return await client.request(route.method, url, params=route.query, files=files)
    return await client.request(
        route.method,
        url,
        content=fill_placeholders(body_json or json.dumps(route.body), values),
        headers={"Content-Type": "application/json"},
    )
