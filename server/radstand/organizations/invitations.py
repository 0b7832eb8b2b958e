from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from radstand.database import get_current_time
from radstand.error_codes import ErrorCode
from radstand.errors import ApiError, ConflictError, NotFoundError
from radstand.language import Language
from radstand.mail.service import send_mail
from radstand.memberships.models import (
    IS_CURRENT_ASSIGNMENT,
    IS_INVITED,
    Assignment,
    Membership,
    MemberStatus,
    Organization,
)
from radstand.organizations.assignments import assign_vehicles
from radstand.organizations.schemas import InvitationRequest, ReceivedInvitation
from radstand.organizations.service import check_has_no_organization
from radstand.organizations.texts import build_invitation_mail
from radstand.rate_limits.service import RateLimit, enforce_rate_limit
from radstand.resources import Resources
from radstand.users.models import User

MAILS_PER_OWNER = RateLimit("invitations_per_owner", max_requests=500, window=timedelta(days=1))
MAILS_PER_INVITEE = RateLimit("invitations_per_invitee", max_requests=5, window=timedelta(days=1))
MAX_LISTED_INVITATIONS = 10


async def lock_invitation(
    session: AsyncSession, invitation_id: UUID, is_accessible: ColumnElement[bool]
) -> Membership:
    query = select(Membership).where(Membership.id == invitation_id, IS_INVITED, is_accessible)
    invitation = await session.scalar(query.with_for_update())
    if invitation is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"invitation_id={invitation_id} does not exist")
    return invitation


async def insert_invitation(
    session: AsyncSession, organization_id: UUID, request: InvitationRequest
) -> Membership:
    # The lock serializes the check for a duplicate.
    await session.get(Organization, organization_id, with_for_update={"key_share": True})
    duplicate_id = await session.scalar(
        select(Membership.id)
        .where(Membership.organization_id == organization_id, Membership.email == request.email)
        .where(Membership.status != MemberStatus.REMOVED)
    )
    if duplicate_id:
        raise ConflictError(ErrorCode.ALREADY_INVITED, f"member_id={duplicate_id} has this email")
    invitation = Membership(
        organization_id=organization_id,
        role=request.role,
        status=MemberStatus.INVITED,
        name=request.name,
        invite_email=request.email,
    )
    session.add(invitation)
    await session.flush()
    await assign_vehicles(session, invitation, request.vehicle_ids)
    return invitation


async def send_invitation_mail(
    resources: Resources, organization: Organization, email: str, language: Language
) -> None:
    await enforce_rate_limit(resources, MAILS_PER_OWNER, str(organization.owner_id))
    await enforce_rate_limit(resources, MAILS_PER_INVITEE, f"{organization.owner_id}:{email}")
    await send_mail(resources, email, build_invitation_mail(organization.name, language))


async def invite_member(
    resources: Resources, organization: Organization, request: InvitationRequest, language: Language
) -> UUID:
    async with resources.session_factory.begin() as session:
        invitation = await insert_invitation(session, organization.id, request)
    try:
        await send_invitation_mail(resources, organization, request.email, language)
    except ApiError:
        # Otherwise a retry would be rejected as a duplicate.
        async with resources.session_factory.begin() as session:
            await session.execute(
                delete(Membership).where(Membership.id == invitation.id, IS_INVITED)
            )
        raise
    return invitation.id


async def resend_invitation(
    resources: Resources, organization: Organization, invitation_id: UUID, language: Language
) -> None:
    async with resources.session_factory.begin() as session:
        is_own = Membership.organization_id == organization.id
        invitation = await lock_invitation(session, invitation_id, is_own)
    await send_invitation_mail(resources, organization, invitation.invite_email, language)
    async with resources.session_factory.begin() as session:
        statement = update(Membership).where(Membership.id == invitation_id)
        await session.execute(statement.values(invited_at=get_current_time()))


async def list_received_invitations(session: AsyncSession, user: User) -> list[ReceivedInvitation]:
    rows = await session.execute(
        select(Membership.id, Membership.role, Organization.name.label("organization_name"))
        .join_from(Membership, Organization)
        .where(Membership.invite_email == user.email, IS_INVITED)
        .order_by(Membership.invited_at.desc())
        .limit(MAX_LISTED_INVITATIONS)
    )
    return [ReceivedInvitation.model_validate(row) for row in rows]


async def replace_earlier_membership(
    session: AsyncSession, invitation: Membership, user_id: UUID
) -> None:
    """Keep a returning member's name and their ended assignments, which admit late records."""
    is_earlier_row = (Membership.user_id == user_id) & (
        Membership.organization_id == invitation.organization_id
    )
    await session.execute(
        update(Assignment)
        .where(Assignment.membership_id == Membership.id, is_earlier_row)
        .values(membership_id=invitation.id)
    )
    deletion = delete(Membership).where(is_earlier_row)
    earlier_name = await session.scalar(deletion.returning(Membership.name))
    invitation.name = invitation.name or earlier_name


async def accept_invitation(session: AsyncSession, user: User, invitation_id: UUID) -> None:
    invitation = await lock_invitation(
        session, invitation_id, Membership.invite_email == user.email
    )
    await check_has_no_organization(session, user.id)
    # An assignment that ended before the acceptance never gave access, so it admits no late record.
    await session.execute(
        delete(Assignment).where(Assignment.membership_id == invitation.id, ~IS_CURRENT_ASSIGNMENT)
    )
    await replace_earlier_membership(session, invitation, user.id)
    invitation.user_id = user.id
    invitation.status = MemberStatus.ACTIVE


async def decline_invitation(session: AsyncSession, user: User, invitation_id: UUID) -> None:
    invitation = await lock_invitation(
        session, invitation_id, Membership.invite_email == user.email
    )
    await session.delete(invitation)
