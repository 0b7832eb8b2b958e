"""SQL expressions that the tables and the exports share."""

from itertools import chain
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, case, func, select
from sqlalchemy.orm import Bundle

from radstand.batches import RowQuery
from radstand.diary.models import DiaryEntry
from radstand.fleet_reports.parameters import DateRange
from radstand.fleet_reports.schemas import VehicleLabel
from radstand.memberships.models import (
    IS_ACTIVE_MEMBER,
    IS_CURRENT_ASSIGNMENT,
    Assignment,
    Membership,
)
from radstand.trips.models import Trip
from radstand.users.models import User
from radstand.vehicles.models import Vehicle

VEHICLE_LABEL: Bundle[Any] = Bundle(
    "vehicle", *(getattr(Vehicle, name) for name in VehicleLabel.model_fields)
)
MODEL_NAME = Vehicle.make + " " + Vehicle.model
VEHICLE_NAME = func.coalesce(Vehicle.plate, Vehicle.nickname, MODEL_NAME)
MEMBER_NAME = func.coalesce(Membership.name, Membership.email)
# Equals Membership.email, for a query that joins User.
JOINED_MEMBER_EMAIL = case((IS_ACTIVE_MEMBER, User.email), else_=Membership.invite_email)
# Requires join_author. NULL for a deleted account.
AUTHOR_NAME = func.coalesce(Membership.name, JOINED_MEMBER_EMAIL)
TRIP_DISTANCE = Trip.end_km - Trip.start_km

ASSIGNED_MEMBERS = (
    select(MEMBER_NAME)
    .join_from(Assignment, Membership)
    .where(Assignment.vehicle_id == Vehicle.id, IS_CURRENT_ASSIGNMENT)
    .order_by(MEMBER_NAME)
)
ASSIGNED_VEHICLES = (
    select(VEHICLE_NAME)
    .join_from(Assignment, Vehicle)
    .where(Assignment.membership_id == Membership.id, IS_CURRENT_ASSIGNMENT)
    .order_by(VEHICLE_NAME)
)


def join_author(
    query: RowQuery, organization_id: UUID, user_id: SQLColumnExpression[UUID | None]
) -> RowQuery:
    is_author = (Membership.user_id == user_id) & (Membership.organization_id == organization_id)
    return query.outerjoin(Membership, is_author).outerjoin(User, User.id == user_id)


def build_object_array(query: RowQuery, **fields: SQLColumnExpression[Any]) -> ColumnElement[Any]:
    """Return an array with one JSON object for each row of query."""
    json_object = func.jsonb_build_object(*chain.from_iterable(fields.items()))
    return func.array(query.with_only_columns(json_object).scalar_subquery())


def sum_distance(date_range: DateRange, *conditions: ColumnElement[bool]) -> ColumnElement[int]:
    return (
        select(func.coalesce(func.sum(TRIP_DISTANCE), 0))
        .where(Trip.is_current, date_range.includes_date(Trip.date), *conditions)
        .scalar_subquery()
    )


def sum_vehicle_distance(date_range: DateRange) -> ColumnElement[int]:
    return sum_distance(date_range, Trip.vehicle_id == Vehicle.id)


def sum_member_distance(organization_id: UUID, date_range: DateRange) -> ColumnElement[int]:
    """Exclude the trips that the member logged for another organization."""
    vehicle_ids = select(Vehicle.id).where(Vehicle.organization_id == organization_id)
    return sum_distance(
        date_range, Trip.driver_id == Membership.user_id, Trip.vehicle_id.in_(vehicle_ids)
    )


def sum_vehicle_costs(
    date_range: DateRange, *conditions: ColumnElement[bool]
) -> ColumnElement[int]:
    return (
        select(func.coalesce(func.sum(DiaryEntry.amount_cents), 0))
        .where(DiaryEntry.vehicle_id == Vehicle.id, date_range.includes_date(DiaryEntry.date))
        .where(*conditions)
        .scalar_subquery()
    )
