from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, func, select
from sqlalchemy.orm import Mapped, column_property, mapped_column

from radstand.database import Base, CreationTime, UuidPrimaryKey
from radstand.users.models import Plan, User

FLEET_PLANS = (Plan.BUSINESS, Plan.BUSINESS_PRO)


class MemberRole(StrEnum):
    ADMIN = auto()
    DRIVER = auto()


class MemberStatus(StrEnum):
    INVITED = auto()
    ACTIVE = auto()
    REMOVED = auto()


class Organization(Base):
    __tablename__ = "organizations"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), unique=True)
    created_at: Mapped[CreationTime]

    plan: Mapped[Plan] = column_property(
        select(User.plan).where(User.id == owner_id).correlate_except(User).scalar_subquery()
    )


class Membership(Base):
    """A removed member's row stays, so that their records keep a name."""

    __tablename__ = "memberships"
    __table_args__ = (UniqueConstraint("user_id", "organization_id"),)

    id: Mapped[UuidPrimaryKey]
    organization_id: Mapped[UUID] = mapped_column(
        ForeignKey("organizations.id", ondelete="CASCADE"), index=True
    )
    # None until the invitation is accepted.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    role: Mapped[MemberRole]
    status: Mapped[MemberStatus] = mapped_column()
    name: Mapped[str | None] = mapped_column()
    # For a removed member, the address at the time of removal.
    invite_email: Mapped[str] = mapped_column(index=True)
    invited_at: Mapped[CreationTime]

    # An organization must not learn an address that a member has chosen after leaving it.
    email: Mapped[str] = column_property(
        func.coalesce(
            select(User.email)
            .where(User.id == user_id, status != MemberStatus.REMOVED)
            .correlate_except(User)
            .scalar_subquery(),
            invite_email,
        )
    )


class Assignment(Base):
    __tablename__ = "assignments"

    id: Mapped[UuidPrimaryKey]
    membership_id: Mapped[UUID] = mapped_column(
        ForeignKey("memberships.id", ondelete="CASCADE"), index=True
    )
    vehicle_id: Mapped[UUID] = mapped_column(
        ForeignKey("vehicles.id", ondelete="CASCADE"), index=True
    )
    ended_at: Mapped[datetime | None]


IS_INVITED = Membership.status == MemberStatus.INVITED
IS_ACTIVE_MEMBER = Membership.status == MemberStatus.ACTIVE
IS_CURRENT_ASSIGNMENT = Assignment.ended_at.is_(None)

Index(None, Membership.user_id, unique=True, postgresql_where=IS_ACTIVE_MEMBER)
Index(
    None,
    Assignment.membership_id,
    Assignment.vehicle_id,
    unique=True,
    postgresql_where=IS_CURRENT_ASSIGNMENT,
)
