"""Maps every exception to a response with the body {code, detail}."""

import logging

from fastapi import FastAPI, Request, status
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError, SQLAlchemyError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from radstand.error_codes import ErrorCode
from radstand.errors import ApiError
from radstand.logging_config import describe_error
from radstand.schemas import ApiModel

logger = logging.getLogger(__name__)

ERROR_CODES_BY_STATUS = {
    status.HTTP_404_NOT_FOUND: ErrorCode.NOT_FOUND,
    status.HTTP_413_CONTENT_TOO_LARGE: ErrorCode.PAYLOAD_TOO_LARGE,
}


class ErrorResponse(ApiModel):
    code: ErrorCode
    detail: str


def build_error_response(status_code: int, code: ErrorCode, detail: str) -> JSONResponse:
    return JSONResponse(ErrorResponse(code=code, detail=detail).model_dump(), status_code)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error.status_code, error.code, error.detail)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        first_error = error.errors()[0]
        field_path = ".".join(str(part) for part in first_error["loc"])
        detail = f"{field_path}: {first_error['msg']}"
        return build_error_response(
            status.HTTP_422_UNPROCESSABLE_CONTENT, ErrorCode.INVALID_REQUEST, detail
        )

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        code = ERROR_CODES_BY_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
        response = build_error_response(error.status_code, code, error.detail)
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(_: Request, error: SQLAlchemyError) -> JSONResponse:
        cause = error.orig if isinstance(error, OperationalError) and error.orig else error
        detail = f"The database operation failed with {type(cause).__name__}"
        logger.warning("%s: %s", detail, describe_error(cause))
        return build_error_response(
            status.HTTP_503_SERVICE_UNAVAILABLE, ErrorCode.DATABASE_UNAVAILABLE, detail
        )

    # Starlette raises the error again after this response, and uvicorn logs it.
    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, error: Exception) -> JSONResponse:
        detail = f"The request failed with {type(error).__name__}"
        return build_error_response(
            status.HTTP_500_INTERNAL_SERVER_ERROR, ErrorCode.UNEXPECTED, detail
        )
