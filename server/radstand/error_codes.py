from enum import StrEnum, auto


class ErrorCode(StrEnum):
    """The machine-readable cause of an error. The app has a translation for each member."""

    INVALID_REQUEST = auto()
    NOT_FOUND = auto()
    RATE_LIMITED = auto()
    DATABASE_UNAVAILABLE = auto()
    INSUFFICIENT_CREDITS = auto()
    INVALID_RECEIPT = auto()
    PURCHASE_OF_OTHER_ACCOUNT = auto()
    PURCHASE_PENDING = auto()
    PURCHASE_REFUNDED = auto()
    ALREADY_SUBSCRIBED = auto()
    STORE_UNAVAILABLE = auto()
    IMAGE_UNREADABLE = auto()
    IMAGE_TOO_LARGE = auto()
    AI_UNAVAILABLE = auto()
    AI_REFUSED = auto()
    AI_REPLY_INVALID = auto()
    AI_REPLY_TRUNCATED = auto()
    ANALYSIS_TIMEOUT = auto()
    ANALYSIS_INTERRUPTED = auto()
    WARNING_LIGHT_NOT_RECOGNIZED = auto()
    INVALID_TOKEN = auto()
    INVALID_CODE = auto()
    MAIL_NOT_SENT = auto()
    RECALL_SOURCES_UNAVAILABLE = auto()
    TYPE_CODES_UNAVAILABLE = auto()
