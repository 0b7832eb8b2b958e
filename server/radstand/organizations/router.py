from uuid import UUID

from fastapi import APIRouter, status

from radstand.auth.dependencies import CurrentUser
from radstand.organizations import service, vehicles
from radstand.organizations.dependencies import AdminOrganization, BusinessOrganization
from radstand.organizations.invitations import list_received_invitations
from radstand.organizations.schemas import (
    FleetContents,
    FleetStatus,
    FleetVehicleRequest,
    OrganizationValues,
)
from radstand.resources import AppResources, DatabaseSession
from radstand.vehicles.schemas import VehicleRecord

router = APIRouter(prefix="/fleet", tags=["fleet"])


@router.get("")
async def get_fleet_status(user: CurrentUser, session: DatabaseSession) -> FleetStatus:
    return FleetStatus(
        organization=await service.find_organization(session, user.id),
        invitations=await list_received_invitations(session, user),
    )


@router.post("", status_code=status.HTTP_204_NO_CONTENT)
async def create_organization(
    body: OrganizationValues, user: CurrentUser, session: DatabaseSession
) -> None:
    await service.create_organization(session, user, body.name)


@router.put("", status_code=status.HTTP_204_NO_CONTENT)
async def rename_organization(
    body: OrganizationValues, organization: BusinessOrganization, session: DatabaseSession
) -> None:
    await service.rename_organization(session, organization.id, body.name)


@router.delete("", status_code=status.HTTP_204_NO_CONTENT)
async def delete_organization(
    organization: AdminOrganization, user: CurrentUser, resources: AppResources
) -> None:
    await service.delete_organization(resources, organization, user.id)


@router.get("/contents")
async def get_fleet_contents(
    organization: AdminOrganization, session: DatabaseSession
) -> FleetContents:
    return await service.count_contents(session, organization.id)


@router.post("/vehicles", status_code=status.HTTP_201_CREATED)
async def add_fleet_vehicle(
    body: FleetVehicleRequest,
    organization: BusinessOrganization,
    user: CurrentUser,
    session: DatabaseSession,
) -> VehicleRecord:
    vehicle = await vehicles.add_vehicle(session, organization.id, user.id, body)
    return VehicleRecord.model_validate(vehicle)


@router.put("/vehicles/{vehicle_id}")
async def move_vehicle_to_fleet(
    vehicle_id: UUID,
    organization: BusinessOrganization,
    user: CurrentUser,
    session: DatabaseSession,
) -> VehicleRecord:
    vehicle = await vehicles.move_vehicle(session, organization.id, user.id, vehicle_id)
    return VehicleRecord.model_validate(vehicle)
