from typing import Annotated

from fastapi import Depends, Request


async def get_client_address(request: Request) -> str:
    """Return the peer's IP address; uvicorn takes it from a trusted proxy's X-Forwarded-For."""
    return request.client.host if request.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]
