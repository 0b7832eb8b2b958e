from typing import Any
from uuid import UUID

from sqlalchemy import SQLColumnExpression, func, literal, null, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from radstand.audits.models import AuditPlan
from radstand.batches import RowQuery
from radstand.fleet_reports.columns import VEHICLE_LABEL
from radstand.fleet_reports.paging import fetch_page
from radstand.fleet_reports.parameters import DueDateQuery
from radstand.fleet_reports.schemas import DueDateRow, DueKind, TablePage
from radstand.maintenance.models import MaintenanceItem, MaintenanceStatus
from radstand.vehicles.models import Vehicle
from radstand.versions.models import SyncedRow


def select_due_dates(
    kind: DueKind,
    model: type[SyncedRow],
    due_date: SQLColumnExpression[Any],
    title: SQLColumnExpression[Any],
) -> RowQuery:
    return select(
        func.concat(f"{kind}:", model.id).label("id"),
        model.get_space_column().label("vehicle_id"),
        literal(kind.value).label("kind"),
        title.label("title"),
        due_date.label("due_date"),
    )


async def list_due_dates(
    session: AsyncSession, organization_id: UUID, parameters: DueDateQuery
) -> TablePage[DueDateRow]:
    items = union_all(
        select_due_dates(DueKind.AUDIT, AuditPlan, AuditPlan.next_due, AuditPlan.title),
        select_due_dates(DueKind.INSPECTION, Vehicle, Vehicle.inspection_due, null()),
        select_due_dates(DueKind.INSURANCE, Vehicle, Vehicle.insurance_due, null()),
        select_due_dates(
            DueKind.MAINTENANCE, MaintenanceItem, MaintenanceItem.due_date, MaintenanceItem.title
        ).where(MaintenanceItem.status != MaintenanceStatus.DONE),
    ).subquery()
    query = (
        select(items, VEHICLE_LABEL)
        .join_from(items, Vehicle, Vehicle.id == items.c.vehicle_id)
        .where(Vehicle.organization_id == organization_id, ~Vehicle.is_sold)
        .where(items.c.due_date <= parameters.due_by)
    )
    return await fetch_page(session, DueDateRow, query, [items.c.due_date, items.c.id], parameters)
