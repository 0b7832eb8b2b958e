from radstand.error_codes import ErrorCode
from radstand.errors import InvalidInputError, ServiceUnavailableError


class InvalidReceiptError(InvalidInputError):
    def __init__(self, detail: str) -> None:
        super().__init__(ErrorCode.INVALID_RECEIPT, detail)


class StoreUnavailableError(ServiceUnavailableError):
    def __init__(self, detail: str) -> None:
        super().__init__(ErrorCode.STORE_UNAVAILABLE, detail)
