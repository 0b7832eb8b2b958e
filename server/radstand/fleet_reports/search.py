"""Case-insensitive substring search."""

import re
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, func, or_, select, true

from radstand.fleet_reports.columns import JOINED_MEMBER_EMAIL, MODEL_NAME
from radstand.memberships.models import Membership
from radstand.users.models import User
from radstand.vehicles.models import Vehicle

PLATE_SEPARATOR_PATTERN = "[ -]"

TextColumn = SQLColumnExpression[str] | SQLColumnExpression[str | None]


def match_text(search: str, *columns: TextColumn) -> ColumnElement[bool]:
    """An empty search matches every row."""
    if not search:
        return true()
    return or_(*(column.icontains(search, autoescape=True) for column in columns))


def match_vehicle(search: str) -> ColumnElement[bool]:
    compact_plate = func.regexp_replace(Vehicle.plate, PLATE_SEPARATOR_PATTERN, "", "g")
    compact_search = re.sub(PLATE_SEPARATOR_PATTERN, "", search) or search
    return or_(
        match_text(search, MODEL_NAME, Vehicle.nickname, Vehicle.vin),
        match_text(compact_search, compact_plate),
    )


def match_member(search: str) -> ColumnElement[bool]:
    return match_text(search, Membership.name, Membership.email)


def match_vehicle_or_author(
    search: str,
    organization_id: UUID,
    vehicle_id: SQLColumnExpression[UUID],
    author_id: SQLColumnExpression[UUID | None],
) -> ColumnElement[bool]:
    """The subqueries compare each vehicle and member once instead of once for each record."""
    vehicle_ids = select(Vehicle.id).where(Vehicle.organization_id == organization_id)
    # The subquery in Membership.email would prevent a parallel scan of the records.
    user_ids = (
        select(User.id)
        .join(Membership)
        .where(Membership.organization_id == organization_id)
        .where(match_text(search, Membership.name, JOINED_MEMBER_EMAIL))
    )
    return or_(
        vehicle_id.in_(vehicle_ids.where(match_vehicle(search)).correlate(None)),
        author_id.in_(user_ids.correlate(None)),
    )
