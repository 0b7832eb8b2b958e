from enum import StrEnum, auto


class ErrorCode(StrEnum):
    """The machine-readable cause of an error. The app has a translation for each member."""

    INVALID_REQUEST = auto()
    NOT_FOUND = auto()
    RATE_LIMITED = auto()
    DATABASE_UNAVAILABLE = auto()
    INVALID_TOKEN = auto()
    INVALID_CODE = auto()
    MAIL_NOT_SENT = auto()
