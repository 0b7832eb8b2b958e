"""The role and plan checks of the fleet routes. None of them keeps a database connection."""

from typing import Annotated

from fastapi import Depends

from radstand.auth.dependencies import CurrentUser
from radstand.error_codes import ErrorCode
from radstand.errors import ForbiddenError, NotFoundError
from radstand.memberships.models import FLEET_PLANS, MemberRole, Organization
from radstand.memberships.service import FleetAccess, find_fleet_access
from radstand.resources import AppResources
from radstand.users.models import Plan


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
