from enum import StrEnum, auto


class AccessRole(StrEnum):
    OWNER = auto()
    ADMIN = auto()
    DRIVER = auto()
