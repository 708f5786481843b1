from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from holt.limits import MAX_PHOTO_BYTES, MAX_REQUEST_BYTES

# A photo is the largest upload; the margin covers multipart boundaries and headers.
MAX_UPLOAD_BYTES = MAX_PHOTO_BYTES + 100_000


class BodyLimitMiddleware:
    """Stops reading an oversized body. Starlette's own limit answers in plain text, not JSON."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        is_upload = Headers(scope=scope).get("content-type", "").startswith("multipart/")
        max_bytes = MAX_UPLOAD_BYTES if is_upload else MAX_REQUEST_BYTES
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > max_bytes:
                raise HTTPException(413, f"request body exceeds {max_bytes} bytes")
            return message

        await self.app(scope, receive_within_limit, send)
