from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from radstand.error_codes import ErrorCode
from radstand.errors import ConflictError, NotFoundError
from radstand.memberships.models import (
    IS_CURRENT_ASSIGNMENT,
    Assignment,
    MemberRole,
    Membership,
    MemberStatus,
    Organization,
)
from radstand.organizations.assignments import end_assignments
from radstand.organizations.schemas import FleetMember, MemberValues
from radstand.pagination import Page


async def list_members(
    session: AsyncSession, organization_id: UUID, page: Page
) -> list[FleetMember]:
    vehicle_ids = select(Assignment.vehicle_id).where(
        Assignment.membership_id == Membership.id, IS_CURRENT_ASSIGNMENT
    )
    rows = await session.execute(
        select(
            Membership.__table__,
            Membership.email.label("email"),
            func.array(vehicle_ids.scalar_subquery()).label("vehicle_ids"),
        )
        .where(Membership.organization_id == organization_id)
        .order_by(Membership.invite_email, Membership.id)
        .offset(page.offset)
        .limit(page.limit)
    )
    return [FleetMember.model_validate(row) for row in rows]


async def lock_member(session: AsyncSession, organization_id: UUID, member_id: UUID) -> Membership:
    """Return an invited or active member."""
    member = await session.scalar(
        select(Membership)
        .where(Membership.id == member_id, Membership.organization_id == organization_id)
        .where(Membership.status != MemberStatus.REMOVED)
        .with_for_update()
    )
    if member is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"member_id={member_id} does not exist")
    return member


def check_is_not_owner(organization: Organization, member: Membership) -> None:
    if member.user_id == organization.owner_id:
        raise ConflictError(ErrorCode.OWNER_IS_PERMANENT, f"member_id={member.id} is the owner")


async def update_member(
    session: AsyncSession, organization: Organization, member_id: UUID, values: MemberValues
) -> None:
    member = await lock_member(session, organization.id, member_id)
    if values.role is not MemberRole.ADMIN:
        check_is_not_owner(organization, member)
    member.name = values.name
    member.role = values.role


async def remove_member(session: AsyncSession, organization: Organization, member_id: UUID) -> None:
    member = await lock_member(session, organization.id, member_id)
    check_is_not_owner(organization, member)
    if member.status is MemberStatus.INVITED:
        await session.delete(member)
    else:
        member.invite_email = member.email
        member.status = MemberStatus.REMOVED
        await end_assignments(session, Assignment.membership_id == member.id)
