from httpx import ASGITransport, AsyncClient

from holt.app import create_app


async def test_ready_with_database(client):
    response = await client.get("/health/ready")

    assert response.status_code == 200


async def test_live_but_not_ready_without_database(settings, services):
    settings.database_url += "_missing"
    transport = ASGITransport(create_app(settings, services))

    async with AsyncClient(transport=transport, base_url="http://holt.test") as client:
        liveness = await client.get("/health/live")
        readiness = await client.get("/health/ready")

    assert (liveness.status_code, readiness.status_code) == (200, 503)


async def test_unknown_route_answers_with_error_body(client):
    response = await client.get("/api/v1/unknown")

    assert response.json() == {"code": "not_found", "message": "Not Found"}
