from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from radstand.memberships.models import MemberRole, MemberStatus
from radstand.schemas import ApiModel, EmailAddress, ShortText
from radstand.users.models import Plan
from radstand.vehicles.schemas import VehicleValues
from radstand.versions.schemas import Timestamp

IdList = Annotated[list[UUID], Field(max_length=2000)]


class OrganizationValues(ApiModel):
    name: ShortText


class FleetVehicleRequest(VehicleValues):
    request_id: UUID = Field(
        default_factory=uuid4, description="A repeated request updates the same vehicle."
    )


class FleetContact(ApiModel):
    user_id: UUID | None
    name: str | None
    email: str


class FleetOrganization(ApiModel):
    id: UUID
    name: str
    plan: Plan = Field(description="The owner's plan.")
    is_lapsed: bool
    owner_id: UUID
    role: MemberRole = Field(description="The role of the signed-in account.")
    member_name: str | None = Field(description="The name of the signed-in account.")
    admins: list[FleetContact]


class ReceivedInvitation(ApiModel):
    id: UUID
    organization_name: str
    role: MemberRole


class FleetStatus(ApiModel):
    organization: FleetOrganization | None
    invitations: list[ReceivedInvitation]


class FleetContents(ApiModel):
    """What is deleted with the organization."""

    vehicle_count: int
    member_count: int
    trip_count: int
    cost_count: int
    damage_count: int


class MemberValues(ApiModel):
    name: ShortText | None
    role: MemberRole


class InvitationRequest(ApiModel):
    email: EmailAddress
    name: ShortText | None = None
    role: MemberRole = MemberRole.DRIVER
    vehicle_ids: IdList = Field(default_factory=list)


class CreatedInvitation(ApiModel):
    id: UUID = Field(description="Also the id of the member.")


class FleetMember(FleetContact):
    id: UUID
    role: MemberRole
    status: MemberStatus
    invited_at: Timestamp
    vehicle_ids: list[UUID]
