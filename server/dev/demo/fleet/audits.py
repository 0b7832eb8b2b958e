from datetime import timedelta
from typing import Any
from uuid import uuid4

from dev.demo.fleet.records import get_past_time
from radstand.audits.models import AuditPlan, AuditResult, AuditTemplate
from radstand.vehicles.models import Vehicle

SAFETY_CHECK = {
    "title": "Vehicle safety check (UVV)",
    "template": AuditTemplate.SAFETY_CHECK,
    "checklist": ["Brakes", "Steering", "Tyres", "Lights", "Seats and belts", "Load securing"],
    "interval_days": 365,
}
LICENCE_CHECK = {
    "title": "Licence check",
    "template": AuditTemplate.LICENCE_CHECK,
    "checklist": ["Original licence seen", "Classes and restrictions", "Expiry date"],
    "interval_days": 182,
}
TYRE_CHANGE = {
    "title": "Tyre change",
    "template": AuditTemplate.TYRE_CHANGE,
    "checklist": ["Alpine symbol", "Tread depth", "Pressure", "Wheel bolts retightened"],
    "interval_days": 182,
}
FAILED_ITEM = "Tread depth"
# The vehicle's index, the plan's values and the days until it is due.
PLANS: list[tuple[int, dict[str, Any], int]] = [
    (0, SAFETY_CHECK, -4),
    (1, LICENCE_CHECK, 9),
    (2, SAFETY_CHECK, 48),
    (2, TYRE_CHANGE, 96),
    (3, LICENCE_CHECK, 125),
    (4, SAFETY_CHECK, 204),
    (5, SAFETY_CHECK, 321),
]


def build_last_result(plan: AuditPlan) -> AuditResult:
    is_passed = FAILED_ITEM not in plan.checklist
    is_internal = plan.template is AuditTemplate.LICENCE_CHECK
    return AuditResult(
        vehicle_id=plan.vehicle_id,
        created_by=plan.created_by,
        plan_id=plan.id,
        title=plan.title,
        date=plan.next_due - timedelta(days=plan.interval_days),
        inspector="Katrin Brandl" if is_internal else "Autohaus Gruber",
        items=[{"label": label, "is_passed": label != FAILED_ITEM} for label in plan.checklist],
        is_passed=is_passed,
        note="" if is_passed else "Front tyres at 3 mm. New ones are ordered.",
    )


def build_audits(vehicle: Vehicle, vehicle_index: int) -> list[AuditPlan | AuditResult]:
    plans = [
        AuditPlan(
            id=uuid4(),
            vehicle_id=vehicle.id,
            created_by=vehicle.created_by,
            next_due=get_past_time(-remaining_days).date(),
            **values,
        )
        for index, values, remaining_days in PLANS
        if index == vehicle_index
    ]
    return [*plans, *map(build_last_result, plans)]
