from fastapi import APIRouter
from fastapi.routing import APIRoute

from holt import health
from holt.accounts.router import router as accounts_router
from holt.assistant.router import router as assistant_router
from holt.auth.router import router as auth_router
from holt.billing.router import router as billing_router
from holt.boards.router import router as boards_router
from holt.errors import ErrorResponse
from holt.exports.router import router as exports_router
from holt.imports.router import router as imports_router
from holt.pages import associations, legal, links
from holt.perspectives.router import router as perspectives_router
from holt.photos.router import router as photos_router
from holt.reminders import unsubscribe
from holt.reminders.router import router as reminders_router
from holt.reports.router import router as reports_router
from holt.sharing.router import router as sharing_router

API_ROUTERS: list[APIRouter] = [
    auth_router,
    accounts_router,
    imports_router,
    exports_router,
    boards_router,
    assistant_router,
    billing_router,
    perspectives_router,
    reminders_router,
    reports_router,
    photos_router,
    sharing_router,
]

ROOT_ROUTERS: list[APIRouter] = [
    health.router,
    associations.router,
    legal.router,
    links.router,
    unsubscribe.router,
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
