from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy.orm import Mapped

from radstand.database import Base, CreationTime, UuidPrimaryKey
from radstand.users.models import UserForeignKey


class LedgerReason(StrEnum):
    SIGNUP = auto()
    PACK = auto()
    PLAN_MONTHLY = auto()
    ANALYSIS = auto()
    REFUND = auto()


class LedgerEntry(Base):
    """One change of a balance. Entries are never updated; the balance is their sum."""

    __tablename__ = "credit_ledger"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserForeignKey]
    delta: Mapped[int]
    reason: Mapped[LedgerReason]
    # The id of the analysis or store transaction.
    reference_id: Mapped[UUID | None]
    created_at: Mapped[CreationTime]
