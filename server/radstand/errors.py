from typing import ClassVar

from fastapi import status

from radstand.error_codes import ErrorCode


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
