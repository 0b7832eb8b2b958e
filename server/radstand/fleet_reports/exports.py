"""The CSV files. Each query's columns are the file's columns, named by their key in LABELS."""

from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import Label, Numeric, SQLColumnExpression, Text, case, cast, func, select

from radstand.batches import RowQuery, SortColumns
from radstand.csv_export import CsvColumn, CsvTable
from radstand.damages.models import Damage
from radstand.diary.models import DiaryEntry
from radstand.fleet_reports import columns
from radstand.fleet_reports.export_texts import get_labels
from radstand.fleet_reports.parameters import DateRange
from radstand.language import Language
from radstand.memberships.models import Membership
from radstand.mileage.service import build_highest_mileage_column
from radstand.trips.models import Trip
from radstand.vehicles.models import Vehicle

ENUM_COLUMN_NAMES = {"status", "role", "purpose", "category", "fuel_unit", "area"}

SortedQuery = tuple[RowQuery, SortColumns]


class ExportKind(StrEnum):
    VEHICLES = auto()
    DRIVERS = auto()
    TRIPS = auto()
    COSTS = auto()
    DAMAGES = auto()


def build_euro_column(cents: SQLColumnExpression[Any]) -> Label[Any]:
    return func.round(cast(cents, Numeric) / 100, 2).label("cost")


def select_records(
    model: type[Trip | DiaryEntry | Damage],
    organization_id: UUID,
    date_range: DateRange,
    record_columns: SortColumns,
) -> RowQuery:
    query = (
        select(
            model.date,
            Vehicle.plate,
            columns.MODEL_NAME.label("vehicle"),
            *record_columns,
            columns.AUTHOR_NAME.label("author"),
            model.unassigned_at,
        )
        .join_from(model, Vehicle)
        .where(Vehicle.organization_id == organization_id, date_range.includes_date(model.date))
    )
    return columns.join_author(query, organization_id, model.created_by)


def select_vehicles(organization_id: UUID, date_range: DateRange) -> SortedQuery:
    driver_names = func.array(columns.ASSIGNED_MEMBERS.scalar_subquery())
    query = select(
        Vehicle.plate,
        columns.MODEL_NAME.label("vehicle"),
        Vehicle.nickname,
        Vehicle.year,
        Vehicle.vin,
        case((Vehicle.is_sold, "sold"), else_="active").label("status"),
        build_highest_mileage_column().label("mileage_km"),
        Vehicle.inspection_due,
        Vehicle.insurance_due,
        func.array_to_string(driver_names, ", ").label("drivers"),
        columns.sum_vehicle_distance(date_range).label("distance_km"),
        build_euro_column(columns.sum_vehicle_costs(date_range)),
    ).where(Vehicle.organization_id == organization_id)
    return query, [columns.VEHICLE_NAME, Vehicle.id]


def select_drivers(organization_id: UUID, date_range: DateRange) -> SortedQuery:
    vehicle_names = func.array(columns.ASSIGNED_VEHICLES.scalar_subquery())
    query = select(
        Membership.name,
        Membership.email.label("email"),
        Membership.role,
        Membership.status,
        func.array_to_string(vehicle_names, ", ").label("vehicles"),
        columns.sum_member_distance(organization_id, date_range).label("distance_km"),
    ).where(Membership.organization_id == organization_id)
    return query, [columns.MEMBER_NAME, Membership.id]


def select_trips(organization_id: UUID, date_range: DateRange) -> SortedQuery:
    """Return every revision. Only a valid one has a distance, so that the column can be summed."""
    driver_name = (
        select(columns.MEMBER_NAME)
        .where(Membership.user_id == Trip.driver_id, Membership.organization_id == organization_id)
        .correlate(Trip)
        .scalar_subquery()
    )
    is_own_trip = Trip.driver_id == Trip.created_by
    status = case((Trip.is_current, "valid"), (Trip.is_cancellation, "cancelled"), else_="replaced")
    record_columns: SortColumns = [
        case((is_own_trip, columns.AUTHOR_NAME), else_=driver_name).label("driver"),
        Trip.start_km,
        Trip.end_km,
        case((Trip.is_current, columns.TRIP_DISTANCE)).label("distance_km"),
        cast(Trip.purpose, Text).label("purpose"),
        Trip.destination,
        Trip.reason,
        Trip.partner,
        Trip.note,
        status.label("status"),
        cast(func.coalesce(Trip.original_id, Trip.id), Text).label("trip_id"),
        Trip.revision,
        Trip.revision_reason,
        Trip.received_at,
    ]
    query = select_records(Trip, organization_id, date_range, record_columns)
    return query, [Trip.date, Trip.start_km, Trip.revision, Trip.id]


def select_costs(organization_id: UUID, date_range: DateRange) -> SortedQuery:
    record_columns: SortColumns = [
        DiaryEntry.category,
        build_euro_column(DiaryEntry.amount_cents),
        DiaryEntry.mileage_km,
        cast(DiaryEntry.fuel_quantity, Numeric).label("fuel_quantity"),
        DiaryEntry.fuel_unit,
        DiaryEntry.note,
    ]
    query = select_records(DiaryEntry, organization_id, date_range, record_columns)
    return query, [DiaryEntry.date, DiaryEntry.id]


def select_damages(organization_id: UUID, date_range: DateRange) -> SortedQuery:
    record_columns: SortColumns = [
        Damage.area,
        Damage.description,
        build_euro_column(Damage.cost_cents),
        case((Damage.is_repaired, "repaired"), else_="open").label("status"),
        func.cardinality(Damage.photo_ids).label("photo_count"),
    ]
    query = select_records(Damage, organization_id, date_range, record_columns)
    return query, [Damage.date, Damage.id]


QUERY_BUILDERS = {
    ExportKind.VEHICLES: select_vehicles,
    ExportKind.DRIVERS: select_drivers,
    ExportKind.TRIPS: select_trips,
    ExportKind.COSTS: select_costs,
    ExportKind.DAMAGES: select_damages,
}


def build_export_table(
    kind: ExportKind, organization_id: UUID, date_range: DateRange, language: Language
) -> CsvTable:
    query, sort_columns = QUERY_BUILDERS[kind](organization_id, date_range)
    labels = get_labels(language)
    csv_columns = [
        CsvColumn(labels[name], labels if name in ENUM_COLUMN_NAMES else {})
        for name, _ in query.selected_columns.items()
    ]
    return CsvTable(csv_columns, query, sort_columns)
