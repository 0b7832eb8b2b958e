from typing import ClassVar

from fastapi import FastAPI, Request, status
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError

from radstand.error_codes import ErrorCode
from radstand.schemas import ApiModel


class ErrorResponse(ApiModel):
    code: ErrorCode
    detail: str


class ApiError(Exception):
    """An expected failure. The subclass selects the HTTP status."""

    status_code: ClassVar[int]

    def __init__(self, code: ErrorCode, detail: str) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail


class UnauthorizedError(ApiError):
    status_code = status.HTTP_401_UNAUTHORIZED


class PaymentRequiredError(ApiError):
    status_code = status.HTTP_402_PAYMENT_REQUIRED


class ForbiddenError(ApiError):
    status_code = status.HTTP_403_FORBIDDEN


class NotFoundError(ApiError):
    status_code = status.HTTP_404_NOT_FOUND


class ConflictError(ApiError):
    status_code = status.HTTP_409_CONFLICT


class InvalidInputError(ApiError):
    status_code = status.HTTP_422_UNPROCESSABLE_CONTENT


class RateLimitError(ApiError):
    status_code = status.HTTP_429_TOO_MANY_REQUESTS


class ServiceUnavailableError(ApiError):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE


def build_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, detail=error.detail)
    return JSONResponse(body.model_dump(), status_code=error.status_code)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        first_error = error.errors()[0]
        field_path = ".".join(str(part) for part in first_error["loc"])
        detail = f"{field_path}: {first_error['msg']}"
        return build_error_response(InvalidInputError(ErrorCode.INVALID_REQUEST, detail))

    @app.exception_handler(OperationalError)
    async def handle_database_error(_: Request, error: OperationalError) -> JSONResponse:
        detail = f"The database operation failed with {type(error.orig).__name__}"
        return build_error_response(ServiceUnavailableError(ErrorCode.DATABASE_UNAVAILABLE, detail))
