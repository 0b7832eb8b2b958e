"""The role and plan checks of the fleet routes. None of them keeps a database connection."""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from radstand.auth.dependencies import CurrentUser
from radstand.error_codes import ErrorCode
from radstand.errors import ForbiddenError, NotFoundError
from radstand.organizations.models import (
    FLEET_PLANS,
    IS_ACTIVE_MEMBER,
    MemberRole,
    Membership,
    Organization,
)
from radstand.resources import AppResources
from radstand.users.models import Plan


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


async def require_member(user: CurrentUser, resources: AppResources) -> FleetAccess:
    async with resources.session_factory() as session:
        access = await find_fleet_access(session, user.id)
    if access is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"user_id={user.id} has no organization")
    return access


MemberAccess = Annotated[FleetAccess, Depends(require_member)]


async def require_admin(access: MemberAccess) -> Organization:
    if access.membership.role is not MemberRole.ADMIN:
        raise ForbiddenError(
            ErrorCode.ADMIN_REQUIRED, f"role={access.membership.role} is not admin"
        )
    return access.organization


# For reading, exporting and deleting, which a lapsed plan still allows.
AdminOrganization = Annotated[Organization, Depends(require_admin)]


async def require_business_plan(organization: AdminOrganization) -> Organization:
    if organization.plan not in FLEET_PLANS:
        raise ForbiddenError(ErrorCode.BUSINESS_REQUIRED, f"plan={organization.plan} has no fleet")
    return organization


async def require_business_pro_plan(organization: AdminOrganization) -> Organization:
    if organization.plan is not Plan.BUSINESS_PRO:
        raise ForbiddenError(
            ErrorCode.BUSINESS_PRO_REQUIRED, f"plan={organization.plan} is not business_pro"
        )
    return organization


BusinessOrganization = Annotated[Organization, Depends(require_business_plan)]
BusinessProOrganization = Annotated[Organization, Depends(require_business_pro_plan)]
