from uuid import uuid4

import pytest

from radstand.users.models import Plan
from tests.organizations.support import set_plan
from tests.sync.support import Installation, pull_records


@pytest.fixture
async def plan_id(fleet):
    return await fleet.create_audit_plan()


async def complete_plan(fleet, plan_id, **overrides):
    items = [{"label": "Brakes", "isPassed": True}]
    body = {"id": str(uuid4()), "date": "2026-03-02", "items": items, **overrides}
    return (await fleet.admin.post(f"/fleet/audit-plans/{plan_id}/results", json=body)).json()


async def test_completion_moves_due_date_by_interval(fleet, plan_id):
    await complete_plan(fleet, plan_id)

    (plan,) = await pull_records(fleet.admin, "auditPlan")
    assert plan["nextDue"] == "2026-04-01"


async def test_backdated_completion_keeps_due_date(fleet, plan_id):
    await complete_plan(fleet, plan_id)

    response = await complete_plan(fleet, plan_id, date="2026-01-15")

    assert response["plan"]["nextDue"] == "2026-04-01"


async def test_failed_item_fails_result(fleet, plan_id):
    response = await complete_plan(fleet, plan_id, items=[{"label": "Brakes", "isPassed": False}])

    assert response["result"]["isPassed"] is False


async def test_repeated_completion_records_one_result(fleet, plan_id):
    result_id = str(uuid4())

    await complete_plan(fleet, plan_id, id=result_id)
    await complete_plan(fleet, plan_id, id=result_id)

    assert len(await pull_records(fleet.admin, "auditResult")) == 1


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"date": "2199-01-01"}, "invalid_request"),
        ({"items": [{"label": "Horn", "isPassed": True}]}, "checklist_changed"),
    ],
)
async def test_invalid_completion_is_rejected(fleet, plan_id, overrides, expected_code):
    response = await complete_plan(fleet, plan_id, **overrides)

    assert response["code"] == expected_code


async def test_completion_requires_business_pro(fleet, plan_id, resources):
    await set_plan(resources, fleet.admin, Plan.BUSINESS)

    response = await complete_plan(fleet, plan_id)

    assert response["code"] == "business_pro_required"


async def test_deletion_removes_only_plan_from_devices(fleet, plan_id):
    await complete_plan(fleet, plan_id)

    await fleet.admin.delete(f"/fleet/audit-plans/{plan_id}")

    page = await Installation(fleet.admin).sync_changes()
    assert page["deletions"] == [{"type": "auditPlan", "id": plan_id}]


async def test_repeated_creation_returns_the_first_plan(fleet, plan_id):
    assert await fleet.create_audit_plan() == plan_id
