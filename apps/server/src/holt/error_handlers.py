import structlog
from asyncpg import PostgresError
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError, IntegrityError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from holt.errors import STATUS_BY_ERROR_CODE, ApiError, ErrorCode, build_validation_error

logger = structlog.get_logger()

ERROR_CODE_BY_HTTP_STATUS = {
    401: ErrorCode.UNAUTHORIZED,
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
}
# asyncpg raises its own errors and OSError while connecting; SQLAlchemy wraps the later ones.
DATABASE_ERRORS = (DBAPIError, PostgresError, PoolTimeoutError, OSError)


def convert_exception(error: Exception) -> ApiError:
    """Maps any exception to what an HTTP or socket caller may be told about it."""
    if isinstance(error, ApiError):
        return error
    if isinstance(error, RequestValidationError | ValidationError):
        return build_validation_error(error.errors())
    if isinstance(error, HTTPException):
        code = ERROR_CODE_BY_HTTP_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
        return ApiError(code, error.detail)
    if isinstance(error, IntegrityError):
        logger.warning("constraint_violation", error_type=type(error.orig).__name__)
        return ApiError(ErrorCode.CONFLICT, "the request conflicts with a concurrent change")
    if isinstance(error, DATABASE_ERRORS):
        logger.error("dependency_failed", exc_info=error)
        return ApiError(ErrorCode.UNAVAILABLE, "a backing service is unavailable; retry later")
    logger.error("unhandled_exception", exc_info=error)
    return ApiError(ErrorCode.INTERNAL_ERROR, "unexpected server error")


async def handle_exception(_request: Request, error: Exception) -> JSONResponse:
    api_error = convert_exception(error)
    return JSONResponse(
        api_error.build_payload(),
        status_code=STATUS_BY_ERROR_CODE[api_error.code],
        headers=error.headers if isinstance(error, HTTPException) else None,
    )


def add_error_handlers(app: FastAPI) -> None:
    for error_type in (
        ApiError,
        RequestValidationError,
        HTTPException,
        *DATABASE_ERRORS,
        Exception,
    ):
        app.add_exception_handler(error_type, handle_exception)
