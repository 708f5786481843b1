from collections.abc import Mapping, Sequence
from datetime import datetime
from enum import StrEnum
from typing import Any

from pydantic import Field

from holt.schemas import ApiModel


class ErrorCode(StrEnum):
    INVALID_REQUEST = "invalid_request"
    INVALID_CREDENTIALS = "invalid_credentials"
    INVALID_IMAGE = "invalid_image"
    IMPORT_REFUSED = "import_refused"
    UNAUTHORIZED = "unauthorized"
    PAYWALL = "paywall"
    FORBIDDEN = "forbidden"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    CONFLICT = "conflict"
    LIMIT_EXCEEDED = "limit_exceeded"
    ALREADY_DECIDED = "already_decided"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    INVALID_RECEIPT = "invalid_receipt"
    RECEIPT_IN_USE = "receipt_in_use"
    NO_CONTENT = "no_content"
    ASSISTANT_REFUSED = "assistant_refused"
    ASSISTANT_FAILED = "assistant_failed"
    ASSISTANT_TIMEOUT = "assistant_timeout"
    RATE_LIMITED = "rate_limited"
    INTERNAL_ERROR = "internal_error"
    UNAVAILABLE = "unavailable"


STATUS_BY_ERROR_CODE = {
    ErrorCode.INVALID_REQUEST: 422,
    ErrorCode.INVALID_CREDENTIALS: 400,
    ErrorCode.INVALID_IMAGE: 422,
    ErrorCode.IMPORT_REFUSED: 422,
    ErrorCode.UNAUTHORIZED: 401,
    ErrorCode.PAYWALL: 402,
    ErrorCode.FORBIDDEN: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.CONFLICT: 409,
    ErrorCode.LIMIT_EXCEEDED: 409,
    ErrorCode.ALREADY_DECIDED: 409,
    ErrorCode.PAYLOAD_TOO_LARGE: 413,
    ErrorCode.INVALID_RECEIPT: 422,
    ErrorCode.RECEIPT_IN_USE: 409,
    ErrorCode.NO_CONTENT: 422,
    ErrorCode.ASSISTANT_REFUSED: 422,
    ErrorCode.ASSISTANT_FAILED: 502,
    ErrorCode.ASSISTANT_TIMEOUT: 504,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.UNAVAILABLE: 503,
}


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str
    retry_at: datetime | None = Field(default=None, description="Set for `rate_limited`.")


class ApiError(Exception):
    """A refusal that reaches the caller as `{code, message}`."""

    def __init__(self, code: ErrorCode, message: str, *, retry_at: datetime | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.retry_at = retry_at

    def build_payload(self) -> dict[str, Any]:
        response = ErrorResponse(code=self.code, message=self.message, retry_at=self.retry_at)
        return response.model_dump(mode="json", exclude_none=True)


def build_validation_error(details: Sequence[Mapping[str, Any]]) -> ApiError:
    """Describes the first of Pydantic's error details."""
    location = ".".join(str(part) for part in details[0]["loc"])
    message = f"{location}: {details[0]['msg']}"
    # A location or message can quote input that holds lone surrogates.
    return ApiError(ErrorCode.INVALID_REQUEST, message[:300].encode(errors="replace").decode())
