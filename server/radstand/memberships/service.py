from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from radstand.memberships.models import (
    FLEET_PLANS,
    IS_ACTIVE_MEMBER,
    MemberRole,
    Membership,
    Organization,
)


@dataclass(frozen=True)
class FleetAccess:
    organization: Organization
    membership: Membership

    @property
    def can_add_vehicles(self) -> bool:
        return self.membership.role is MemberRole.ADMIN and self.organization.plan in FLEET_PLANS


async def find_fleet_access(session: AsyncSession, user_id: UUID) -> FleetAccess | None:
    result = await session.execute(
        select(Organization, Membership)
        .join_from(Organization, Membership)
        .where(Membership.user_id == user_id, IS_ACTIVE_MEMBER)
    )
    row = result.one_or_none()
    return FleetAccess(*row) if row else None
