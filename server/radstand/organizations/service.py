from uuid import UUID

from sqlalchemy import ScalarSelect, delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from radstand.damages.models import Damage
from radstand.diary.models import DiaryEntry
from radstand.error_codes import ErrorCode
from radstand.errors import ConflictError, ForbiddenError
from radstand.memberships.models import (
    FLEET_PLANS,
    IS_ACTIVE_MEMBER,
    MemberRole,
    Membership,
    MemberStatus,
    Organization,
)
from radstand.memberships.service import find_fleet_access
from radstand.organizations.schemas import FleetContact, FleetContents, FleetOrganization
from radstand.photos.deletion import delete_queued_files, queue_directory_deletion
from radstand.resources import Resources
from radstand.trips.models import Trip
from radstand.users.models import User
from radstand.users.service import lock_user
from radstand.vehicles.models import Vehicle
from radstand.versions.models import VehicleScopedRow


async def find_organization(session: AsyncSession, user_id: UUID) -> FleetOrganization | None:
    access = await find_fleet_access(session, user_id)
    if access is None:
        return None
    organization = access.organization
    admins = await session.scalars(
        select(Membership)
        .where(Membership.organization_id == organization.id, IS_ACTIVE_MEMBER)
        .where(Membership.role == MemberRole.ADMIN)
        .order_by(Membership.invited_at)
    )
    return FleetOrganization(
        id=organization.id,
        name=organization.name,
        plan=organization.plan,
        is_lapsed=organization.plan not in FLEET_PLANS,
        owner_id=organization.owner_id,
        role=access.membership.role,
        member_name=access.membership.name,
        admins=[FleetContact.model_validate(admin) for admin in admins],
    )


async def check_has_no_organization(session: AsyncSession, user_id: UUID) -> None:
    """Lock the user's row until commit, so that two requests cannot both join an organization."""
    await lock_user(session, user_id)
    if await find_fleet_access(session, user_id):
        raise ConflictError(ErrorCode.ALREADY_IN_FLEET, f"user_id={user_id} has an organization")


async def create_organization(session: AsyncSession, owner: User, name: str) -> Membership:
    """Return the owner's membership."""
    if owner.plan not in FLEET_PLANS:
        raise ForbiddenError(ErrorCode.BUSINESS_REQUIRED, f"plan={owner.plan} has no fleet")
    await check_has_no_organization(session, owner.id)
    organization = Organization(name=name, owner_id=owner.id)
    session.add(organization)
    await session.flush()
    membership = Membership(
        organization_id=organization.id,
        user_id=owner.id,
        role=MemberRole.ADMIN,
        status=MemberStatus.ACTIVE,
        invite_email=owner.email,
    )
    session.add(membership)
    return membership


async def rename_organization(session: AsyncSession, organization_id: UUID, name: str) -> None:
    await session.execute(
        update(Organization).where(Organization.id == organization_id).values(name=name)
    )


async def delete_organization(
    resources: Resources, organization: Organization, user_id: UUID
) -> None:
    if organization.owner_id != user_id:
        raise ForbiddenError(ErrorCode.OWNER_REQUIRED, f"user_id={user_id} is not the owner")
    async with resources.session_factory.begin() as session:
        query = select(Vehicle).where(Vehicle.organization_id == organization.id)
        for vehicle in await session.scalars(query):
            queue_directory_deletion(session, vehicle)
        await session.execute(delete(Organization).where(Organization.id == organization.id))
    await delete_queued_files(resources)


async def count_contents(session: AsyncSession, organization_id: UUID) -> FleetContents:
    is_fleet_vehicle = Vehicle.organization_id == organization_id
    is_member = (Membership.organization_id == organization_id) & IS_ACTIVE_MEMBER

    def select_count(model: type[VehicleScopedRow]) -> ScalarSelect[int]:
        query = select(func.count()).join_from(model, Vehicle).where(is_fleet_vehicle)
        return query.scalar_subquery()

    result = await session.execute(
        select(
            select(func.count()).where(is_fleet_vehicle).label("vehicle_count"),
            select(func.count()).where(is_member).label("member_count"),
            select_count(Trip).where(Trip.is_current).label("trip_count"),
            select_count(DiaryEntry).label("cost_count"),
            select_count(Damage).label("damage_count"),
        )
    )
    return FleetContents.model_validate(result.one())
