import pytest
from fastapi.routing import APIRoute

from tests.access.requests import send_request
from tests.access.routes import ACCEPTED, ROUTES, Statuses
from tests.support.operations import create_board


def test_table_lists_every_route(app):
    served_routes = {
        f"{method} {route.path}"
        for route in app.routes
        if isinstance(route, APIRoute)
        for method in route.methods
    }

    assert served_routes == {str(route) for route in ROUTES}


@pytest.mark.parametrize("route", ROUTES, ids=str)
async def test_route_answers_each_caller_by_role(client, accounts, route_values, route):
    clients = {"signed_out": client} | {name: item.client for name, item in accounts.items()}
    statuses = {}

    for name, caller in clients.items():
        response = await send_request(caller, route, route_values)
        statuses[name] = ACCEPTED if response.is_success else response.status_code

    assert Statuses(**statuses) == route.statuses


async def test_ids_from_another_board_are_refused(owner, route_values):
    values = route_values | {"boardId": str(await create_board(owner))}
    routes = [
        route
        for route in ROUTES
        if route.method != "PUT"
        and any(
            f"{{{name}}}" in repr(route) for name in ("cardId", "invitationId", "key", "memberId")
        )
    ]

    responses = [await send_request(owner.client, route, values) for route in routes]

    assert [response.status_code for response in responses] == [404] * 7
