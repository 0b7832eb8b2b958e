"""Costs and exports, which an admin can read on any plan."""

from typing import Annotated

from fastapi import APIRouter, Query

from radstand.csv_export import CsvResponse, create_csv_response
from radstand.fleet_reports import costs
from radstand.fleet_reports.exports import ExportKind, build_export_table
from radstand.fleet_reports.parameters import DateRange, VehicleCostQuery
from radstand.fleet_reports.schemas import MonthlyCategoryCost, TablePage, VehicleCostRow
from radstand.language import RequestLanguage
from radstand.organizations.dependencies import AdminOrganization
from radstand.resources import AppResources, DatabaseSession

router = APIRouter(prefix="/fleet", tags=["fleet"])


@router.get("/costs/months")
async def list_monthly_costs(
    date_range: Annotated[DateRange, Query()],
    organization: AdminOrganization,
    session: DatabaseSession,
) -> list[MonthlyCategoryCost]:
    return await costs.sum_monthly_costs(session, organization.id, date_range)


@router.get("/costs/vehicles")
async def list_vehicle_costs(
    parameters: Annotated[VehicleCostQuery, Query()],
    organization: AdminOrganization,
    session: DatabaseSession,
) -> TablePage[VehicleCostRow]:
    """Return the vehicles that have costs, sorted by their costs."""
    return await costs.list_vehicle_costs(session, organization.id, parameters)


@router.get("/exports/{kind}", response_class=CsvResponse)
async def export_fleet_csv(
    kind: ExportKind,
    date_range: Annotated[DateRange, Query()],
    organization: AdminOrganization,
    language: RequestLanguage,
    resources: AppResources,
) -> CsvResponse:
    table = build_export_table(kind, organization.id, date_range, language)
    return create_csv_response(resources, table, f"radstand-{kind}.csv")
