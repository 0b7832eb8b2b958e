from starlette import status
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_BODY_BYTES = 16 * 1024 * 1024


def check_body_size(byte_count: int) -> None:
    if byte_count > MAX_BODY_BYTES:
        # FastAPI reports any other exception type during body parsing as 400.
        detail = f"byte_count={byte_count} exceeds max_body_bytes={MAX_BODY_BYTES}"
        raise HTTPException(status.HTTP_413_CONTENT_TOO_LARGE, detail)


class BodyLimitMiddleware:
    """Starlette's RequestBodyLimitMiddleware bypasses the error handlers and sends plain text."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            check_body_size(int(Headers(scope=scope).get("Content-Length", 0)))
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            check_body_size(received_byte_count)
            return message

        await self.app(scope, receive_within_limit if scope["type"] == "http" else receive, send)
