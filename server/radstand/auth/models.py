from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from radstand.database import Base, CreationTime, UuidPrimaryKey, get_current_time
from radstand.users.models import User, UserForeignKey


class CodePurpose(StrEnum):
    SIGN_IN = auto()
    EMAIL_CHANGE = auto()


class VerificationCode(Base):
    """The latest code sent to an address for one purpose."""

    __tablename__ = "verification_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    purpose: Mapped[CodePurpose] = mapped_column(primary_key=True)
    # The only user who can redeem the code; None for a sign-in code.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    code_hash: Mapped[str]
    failed_attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class UserSession(Base):
    """One signed-in installation. Deleting the row revokes every token that refers to it."""

    __tablename__ = "sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserForeignKey]
    created_at: Mapped[CreationTime]
    renewed_at: Mapped[datetime] = mapped_column(default=get_current_time)

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)
