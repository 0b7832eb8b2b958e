from uuid import UUID

from fastapi import APIRouter, status

from radstand.auth.dependencies import CurrentUser
from radstand.language import RequestLanguage
from radstand.organizations import assignments, invitations, members
from radstand.organizations.dependencies import (
    AdminOrganization,
    BusinessOrganization,
    MemberAccess,
)
from radstand.organizations.schemas import (
    CreatedInvitation,
    FleetMember,
    InvitationRequest,
    MemberValues,
)
from radstand.pagination import RequestedPage
from radstand.resources import AppResources, DatabaseSession

router = APIRouter(prefix="/fleet", tags=["fleet"])


@router.post("/invitations", status_code=status.HTTP_201_CREATED)
async def invite_member(
    body: InvitationRequest,
    organization: BusinessOrganization,
    language: RequestLanguage,
    resources: AppResources,
) -> CreatedInvitation:
    invitation_id = await invitations.invite_member(resources, organization, body, language)
    return CreatedInvitation(id=invitation_id)


@router.post("/invitations/{invitation_id}/resend", status_code=status.HTTP_204_NO_CONTENT)
async def resend_invitation(
    invitation_id: UUID,
    organization: BusinessOrganization,
    language: RequestLanguage,
    resources: AppResources,
) -> None:
    await invitations.resend_invitation(resources, organization, invitation_id, language)


@router.post("/invitations/{invitation_id}/accept", status_code=status.HTTP_204_NO_CONTENT)
async def accept_invitation(
    invitation_id: UUID, user: CurrentUser, session: DatabaseSession
) -> None:
    await invitations.accept_invitation(session, user, invitation_id)


@router.post("/invitations/{invitation_id}/decline", status_code=status.HTTP_204_NO_CONTENT)
async def decline_invitation(
    invitation_id: UUID, user: CurrentUser, session: DatabaseSession
) -> None:
    await invitations.decline_invitation(session, user, invitation_id)


@router.get("/members")
async def list_members(
    organization: AdminOrganization, page: RequestedPage, session: DatabaseSession
) -> list[FleetMember]:
    """Return the invited, active and removed members."""
    return await members.list_members(session, organization.id, page)


@router.put("/members/{member_id}", status_code=status.HTTP_204_NO_CONTENT)
async def update_member(
    member_id: UUID,
    body: MemberValues,
    organization: BusinessOrganization,
    session: DatabaseSession,
) -> None:
    await members.update_member(session, organization, member_id, body)


@router.delete("/members/{member_id}", status_code=status.HTTP_204_NO_CONTENT)
async def remove_member(
    member_id: UUID, organization: AdminOrganization, session: DatabaseSession
) -> None:
    """Remove an active member, or withdraw an invitation."""
    await members.remove_member(session, organization, member_id)


@router.delete("/membership", status_code=status.HTTP_204_NO_CONTENT)
async def leave_organization(access: MemberAccess, session: DatabaseSession) -> None:
    await members.remove_member(session, access.organization, access.membership.id)


@router.put("/members/{member_id}/vehicles/{vehicle_id}", status_code=status.HTTP_204_NO_CONTENT)
async def assign_vehicle(
    member_id: UUID, vehicle_id: UUID, organization: BusinessOrganization, session: DatabaseSession
) -> None:
    member = await members.lock_member(session, organization.id, member_id)
    await assignments.assign_vehicles(session, member, [vehicle_id])


@router.delete("/members/{member_id}/vehicles/{vehicle_id}", status_code=status.HTTP_204_NO_CONTENT)
async def unassign_vehicle(
    member_id: UUID, vehicle_id: UUID, organization: AdminOrganization, session: DatabaseSession
) -> None:
    member = await members.lock_member(session, organization.id, member_id)
    await assignments.unassign_vehicle(session, member, vehicle_id)
