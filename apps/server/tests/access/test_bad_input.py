import asyncio
from urllib.parse import urlsplit

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from schemathesis import GenerationMode

from holt.openapi import build_openapi_document
from tests.access.requests import send_request
from tests.access.routes import ROUTES
from tests.support.malformed_json import list_malformed_texts

# These would end the session or delete the board that the remaining requests use.
DESTRUCTIVE_OPERATIONS = {
    "POST /api/v1/auth/sign-out",
    "DELETE /api/v1/account",
    "DELETE /api/v1/boards/{boardId}",
}


@pytest.mark.parametrize("route", [route for route in ROUTES if route.body], ids=str)
async def test_malformed_body_is_no_server_error(owner, route_values, route):
    failures = []

    for text in list_malformed_texts(route.body):
        response = await send_request(owner.client, route, route_values, text)
        if response.is_server_error:
            failures.append(text[:200])

    assert failures == []


def send_generated_requests(operation, mode, base_url, token, board_id):
    @settings(
        max_examples=6,
        derandomize=True,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(operation.as_strategy(generation_mode=mode))
    def check_case(case):
        if "boardId" in (case.path_parameters or {}):
            case.path_parameters["boardId"] = board_id
        response = case.call(base_url, headers={"Authorization": f"Bearer {token}"})
        assert response.status_code < 500, case.as_curl_command()

    check_case()


@pytest.mark.parametrize("mode", list(GenerationMode))
async def test_requests_generated_from_openapi_are_no_server_error(
    socket_url, owner, route_values, mode
):
    schema = schemathesis.openapi.from_dict(build_openapi_document())
    base_url = f"http://{urlsplit(socket_url).netloc}"

    for result in schema.get_all_operations():
        operation = result.ok()
        has_input = len(operation.body) > 0 or len(operation.query) > 0 or "{" in operation.path
        if has_input and operation.label not in DESTRUCTIVE_OPERATIONS:
            await asyncio.to_thread(
                send_generated_requests,
                operation,
                mode,
                base_url,
                owner.token,
                route_values["boardId"],
            )
