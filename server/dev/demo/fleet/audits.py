from datetime import timedelta
from uuid import uuid4

from dev.demo.fleet.records import get_past_time
from radstand.audits.models import AuditPlan, AuditResult, AuditTemplate
from radstand.vehicles.models import Vehicle

CHECKLIST = ["Brakes", "Steering", "Tyres", "Lights", "Seats and belts", "Load securing"]
INTERVAL_DAYS = 365


def build_audits(vehicle: Vehicle, vehicle_index: int) -> list[AuditPlan | AuditResult]:
    """The first vehicle's plan is overdue, and the second one's is due soon."""
    completed_date = get_past_time(INTERVAL_DAYS + 4 - vehicle_index**2 * 13).date()
    plan = AuditPlan(
        id=uuid4(),
        vehicle_id=vehicle.id,
        created_by=vehicle.created_by,
        title="Vehicle safety check (UVV)",
        template=AuditTemplate.SAFETY_CHECK,
        checklist=CHECKLIST,
        interval_days=INTERVAL_DAYS,
        next_due=completed_date + timedelta(days=INTERVAL_DAYS),
    )
    result = AuditResult(
        vehicle_id=vehicle.id,
        created_by=vehicle.created_by,
        plan_id=plan.id,
        title=plan.title,
        date=completed_date,
        inspector="Autohaus Gruber",
        items=[{"label": label, "is_passed": True} for label in CHECKLIST],
        is_passed=True,
        note="",
    )
    return [plan, result]
