from fastapi import APIRouter
from fastapi.routing import APIRoute

from holt import health
from holt.errors import ErrorResponse

API_ROUTERS: list[APIRouter] = []

ROOT_ROUTERS: list[APIRouter] = [
    health.router,
]


def get_operation_id(route: APIRoute) -> str:
    return route.name


def create_router() -> APIRouter:
    router = APIRouter(
        responses={"default": {"model": ErrorResponse, "description": "A refusal or a failure"}},
        generate_unique_id_function=get_operation_id,
    )
    for api_router in API_ROUTERS:
        router.include_router(api_router, prefix="/api/v1")
    for root_router in ROOT_ROUTERS:
        router.include_router(root_router)
    return router
