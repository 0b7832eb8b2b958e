from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from radstand.database import Base, CreationTime, UuidPrimaryKey

UserForeignKey = Annotated[
    UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
]


class Plan(StrEnum):
    FREE = auto()
    PERSONAL_PRO = auto()
    BUSINESS = auto()
    BUSINESS_PRO = auto()


class User(Base):
    __tablename__ = "users"

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    plan: Mapped[Plan] = mapped_column(default=Plan.FREE)
    created_at: Mapped[CreationTime]
    # The operator replaces it after a database restore, which makes devices push everything again.
    sync_epoch: Mapped[UUID] = mapped_column(server_default=func.gen_random_uuid())
