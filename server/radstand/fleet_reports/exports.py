"""The CSV files. Each query's columns are the file's columns, named by their key in LABELS."""

from dataclasses import dataclass
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import (
    Boolean,
    Label,
    Numeric,
    ScalarSelect,
    SQLColumnExpression,
    Text,
    case,
    cast,
    column,
    func,
    select,
)
from sqlalchemy.orm import InstrumentedAttribute

from radstand.audits.models import AuditResult
from radstand.batches import RowQuery, SortColumns
from radstand.csv_export import CsvTable
from radstand.damages.models import Damage, DamageArea
from radstand.diary.models import DiaryCategory, DiaryEntry, FuelUnit
from radstand.fleet_reports import columns
from radstand.fleet_reports.parameters import DateRange
from radstand.memberships.models import MemberRole, Membership, MemberStatus
from radstand.mileage.service import build_highest_mileage_column
from radstand.trips.models import Trip, TripPurpose
from radstand.vehicles.models import Vehicle

SortedQuery = tuple[RowQuery, SortColumns]


class ExportKind(StrEnum):
    VEHICLES = auto()
    DRIVERS = auto()
    TRIPS = auto()
    COSTS = auto()
    DAMAGES = auto()
    AUDITS = auto()


@dataclass(frozen=True)
class ExportOptions:
    organization_id: UUID
    date_range: DateRange
    labels: dict[str, str]

    def translate_enum(
        self, attribute: InstrumentedAttribute[Any], values: type[StrEnum]
    ) -> Label[Any]:
        texts = {value.value: self.labels[value] for value in values}
        return case(texts, value=attribute).label(attribute.key)


def build_euro_column(cents: SQLColumnExpression[Any]) -> Label[Any]:
    return func.round(cast(cents, Numeric) / 100, 2, type_=Numeric).label("cost")


def select_records(
    model: type[Trip | DiaryEntry | Damage | AuditResult],
    options: ExportOptions,
    record_columns: SortColumns,
) -> RowQuery:
    query = (
        select(
            model.date,
            Vehicle.plate,
            columns.MODEL_NAME.label("vehicle"),
            *record_columns,
            columns.AUTHOR_NAME.label("author"),
        )
        .join_from(model, Vehicle)
        .where(
            Vehicle.organization_id == options.organization_id,
            options.date_range.includes_date(model.date),
        )
    )
    return columns.join_author(query, options.organization_id, model.created_by)


def select_vehicles(options: ExportOptions) -> SortedQuery:
    status = case((Vehicle.is_sold, options.labels["sold"]), else_=options.labels["active"])
    driver_names = func.array(columns.ASSIGNED_MEMBERS.scalar_subquery())
    query = select(
        Vehicle.plate,
        columns.MODEL_NAME.label("vehicle"),
        Vehicle.nickname,
        Vehicle.year,
        Vehicle.vin,
        status.label("status"),
        build_highest_mileage_column().label("mileage_km"),
        Vehicle.inspection_due,
        Vehicle.insurance_due,
        func.array_to_string(driver_names, ", ").label("drivers"),
        columns.sum_vehicle_distance(options.date_range).label("distance_km"),
        build_euro_column(columns.sum_vehicle_costs(options.date_range)),
    ).where(Vehicle.organization_id == options.organization_id)
    return query, [columns.VEHICLE_NAME, Vehicle.id]


def select_drivers(options: ExportOptions) -> SortedQuery:
    vehicle_names = func.array(columns.ASSIGNED_VEHICLES.scalar_subquery())
    query = select(
        Membership.name,
        Membership.email.label("email"),
        options.translate_enum(Membership.role, MemberRole),
        options.translate_enum(Membership.status, MemberStatus),
        func.array_to_string(vehicle_names, ", ").label("vehicles"),
        columns.sum_member_distance(options.organization_id, options.date_range).label(
            "distance_km"
        ),
    ).where(Membership.organization_id == options.organization_id)
    return query, [columns.MEMBER_NAME, Membership.id]


def select_trips(options: ExportOptions) -> SortedQuery:
    """Return every revision. Only a valid one has a distance, so that the column can be summed."""
    driver_name = (
        select(columns.MEMBER_NAME)
        .where(
            Membership.user_id == Trip.driver_id,
            Membership.organization_id == options.organization_id,
        )
        .correlate(Trip)
        .scalar_subquery()
    )
    is_own_trip = Trip.driver_id == Trip.created_by
    status = case(
        (Trip.is_current, options.labels["valid"]),
        (Trip.is_cancellation, options.labels["cancelled"]),
        else_=options.labels["replaced"],
    )
    record_columns: SortColumns = [
        case((is_own_trip, columns.AUTHOR_NAME), else_=driver_name).label("driver"),
        Trip.start_km,
        Trip.end_km,
        case((Trip.is_current, columns.TRIP_DISTANCE)).label("distance_km"),
        options.translate_enum(Trip.purpose, TripPurpose),
        Trip.destination,
        Trip.reason,
        Trip.partner,
        Trip.note,
        status.label("status"),
        func.coalesce(Trip.original_id, Trip.id).label("trip_id"),
        Trip.revision,
        Trip.revision_reason,
        Trip.received_at,
        Trip.unassigned_at,
    ]
    query = select_records(Trip, options, record_columns)
    return query, [Trip.date, Trip.start_km, Trip.revision, Trip.id]


def select_costs(options: ExportOptions) -> SortedQuery:
    record_columns: SortColumns = [
        options.translate_enum(DiaryEntry.category, DiaryCategory),
        build_euro_column(DiaryEntry.amount_cents),
        DiaryEntry.mileage_km,
        cast(DiaryEntry.fuel_quantity, Numeric).label("fuel_quantity"),
        options.translate_enum(DiaryEntry.fuel_unit, FuelUnit),
        DiaryEntry.note,
        DiaryEntry.unassigned_at,
    ]
    query = select_records(DiaryEntry, options, record_columns)
    return query, [DiaryEntry.date, DiaryEntry.id]


def select_damages(options: ExportOptions) -> SortedQuery:
    status = case((Damage.is_repaired, options.labels["repaired"]), else_=options.labels["open"])
    record_columns: SortColumns = [
        options.translate_enum(Damage.area, DamageArea),
        Damage.description,
        build_euro_column(Damage.cost_cents),
        status.label("status"),
        func.cardinality(Damage.photo_ids).label("photo_count"),
        Damage.unassigned_at,
    ]
    query = select_records(Damage, options, record_columns)
    return query, [Damage.date, Damage.id]


def join_item_labels(*, is_passed: bool) -> ScalarSelect[str]:
    items = (
        func.jsonb_to_recordset(AuditResult.items)
        .table_valued(column("label", Text), column("is_passed", Boolean))
        .render_derived(with_types=True)
    )
    query = select(func.string_agg(items.c.label, ", ")).where(items.c.is_passed == is_passed)
    return query.scalar_subquery()


def select_audits(options: ExportOptions) -> SortedQuery:
    result = case((AuditResult.is_passed, options.labels["passed"]), else_=options.labels["failed"])
    record_columns: SortColumns = [
        AuditResult.title.label("audit"),
        AuditResult.inspector,
        result.label("result"),
        join_item_labels(is_passed=False).label("failed_items"),
        join_item_labels(is_passed=True).label("passed_items"),
        AuditResult.note,
    ]
    query = select_records(AuditResult, options, record_columns)
    return query, [AuditResult.date, AuditResult.id]


QUERY_BUILDERS = {
    ExportKind.VEHICLES: select_vehicles,
    ExportKind.DRIVERS: select_drivers,
    ExportKind.TRIPS: select_trips,
    ExportKind.COSTS: select_costs,
    ExportKind.DAMAGES: select_damages,
    ExportKind.AUDITS: select_audits,
}


def build_export_table(kind: ExportKind, options: ExportOptions) -> CsvTable:
    query, sort_columns = QUERY_BUILDERS[kind](options)
    titles = [options.labels[name] for name, _ in query.selected_columns.items()]
    return CsvTable(titles, query, sort_columns)
