from fastapi import APIRouter
from sqlalchemy import select

from holt.dependencies import DatabaseSession
from holt.schemas import ApiModel

router = APIRouter(prefix="/health", tags=["health"])


class HealthResponse(ApiModel):
    status: str


@router.get("/live")
async def get_liveness() -> HealthResponse:
    return HealthResponse(status="ok")


@router.get("/ready")
async def get_readiness(session: DatabaseSession) -> HealthResponse:
    await session.execute(select(1))
    return HealthResponse(status="ok")
