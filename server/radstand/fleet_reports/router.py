"""Costs and exports, which an admin can read on any plan."""

from typing import Annotated

from fastapi import APIRouter, Query
from fastapi.responses import StreamingResponse

from radstand.csv_export import stream_csv
from radstand.fleet_reports import costs
from radstand.fleet_reports.export_texts import get_labels
from radstand.fleet_reports.exports import ExportKind, ExportOptions, build_export_table
from radstand.fleet_reports.parameters import DateRange, VehicleCostQuery
from radstand.fleet_reports.photo_export import stream_damage_photos
from radstand.fleet_reports.schemas import MonthlyCategoryCost, TablePage, VehicleCostRow
from radstand.language import RequestLanguage
from radstand.organizations.dependencies import AdminOrganization
from radstand.resources import AppResources, DatabaseSession

router = APIRouter(prefix="/fleet", tags=["fleet"])


def build_download_headers(file_name: str) -> dict[str, str]:
    return {
        "Content-Disposition": f'attachment; filename="{file_name}"',
        "Cache-Control": "no-store",
    }


class CsvResponse(StreamingResponse):
    media_type = "text/csv"


class ZipResponse(StreamingResponse):
    media_type = "application/zip"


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


@router.get("/exports/photos", response_class=ZipResponse)
async def export_damage_photos(
    date_range: Annotated[DateRange, Query()],
    organization: AdminOrganization,
    language: RequestLanguage,
    resources: AppResources,
) -> ZipResponse:
    options = ExportOptions(organization.id, date_range, get_labels(language))
    headers = build_download_headers("radstand-photos.zip")
    return ZipResponse(stream_damage_photos(resources, options), headers=headers)


@router.get("/exports/{kind}", response_class=CsvResponse)
async def export_fleet_csv(
    kind: ExportKind,
    date_range: Annotated[DateRange, Query()],
    organization: AdminOrganization,
    language: RequestLanguage,
    resources: AppResources,
) -> CsvResponse:
    options = ExportOptions(organization.id, date_range, get_labels(language))
    headers = build_download_headers(f"radstand-{kind}.csv")
    return CsvResponse(stream_csv(resources, build_export_table(kind, options)), headers=headers)
