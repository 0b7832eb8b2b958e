from tests.fleet_reports.support import (
    add_cost,
    add_damage,
    add_trip,
    add_vehicle,
    get_column,
    get_report,
)
from tests.organizations.support import invite_member
from tests.sync.support import seed_record, seed_vehicle


async def test_costs_are_summed_by_month_and_category(fleet):
    await add_cost(fleet, date="2026-03-01", amountCents=4000)
    await add_cost(fleet, date="2026-03-31", amountCents=-500)
    await add_cost(fleet, date="2026-04-01", amountCents=900, category="tax")

    assert await get_report(fleet.admin, "costs/months") == [
        {"month": "2026-03", "category": "fuel", "amountCents": 3500},
        {"month": "2026-04", "category": "tax", "amountCents": 900},
    ]


async def test_costs_exclude_personal_vehicles(fleet):
    await add_cost(fleet, vehicleId=await seed_vehicle(fleet.admin))

    assert await get_report(fleet.admin, "costs/months") == []


async def test_period_includes_both_limits(fleet):
    for day in ["2026-02-28", "2026-03-01", "2026-03-31", "2026-04-01"]:
        await add_cost(fleet, date=day, amountCents=100)

    costs = await get_report(
        fleet.admin, "costs/months", startDate="2026-03-01", endDate="2026-03-31"
    )

    assert costs == [{"month": "2026-03", "category": "fuel", "amountCents": 200}]


async def test_reversed_period_returns_422(fleet):
    response = await fleet.admin.get("/fleet/costs/months?startDate=2026-02-01&endDate=2026-01-01")

    assert response.status_code == 422


async def test_vehicle_costs_are_ranked_within_category(fleet):
    await add_cost(fleet, amountCents=100)
    await add_cost(fleet, amountCents=9000, category="repair")
    await add_cost(fleet, amountCents=700, vehicleId=await add_vehicle(fleet))
    await add_vehicle(fleet)

    page = await get_report(fleet.admin, "costs/vehicles", category="fuel", isDescending=True)

    assert [row["costCents"] for row in page["rows"]] == [700, 100]


async def test_running_cost_excludes_purchase(fleet):
    await add_cost(fleet, amountCents=4000)
    await add_cost(fleet, amountCents=2_000_000, category="purchase")

    (row,) = (await get_report(fleet.admin, "costs/vehicles"))["rows"]

    assert (row["costCents"], row["runningCostCents"]) == (2_004_000, 4000)


async def test_distance_counts_only_current_revisions(fleet):
    await add_trip(fleet, originalId=await add_trip(fleet, endKm=1400), endKm=1040)
    await add_trip(fleet, originalId=await add_trip(fleet), isCancellation=True)

    overview = await get_report(fleet.admin, "dashboard/overview")

    assert overview["distances"] == [
        {"month": "2026-03", "purpose": "private", "distanceKm": 40, "tripCount": 1}
    ]


async def get_counts(fleet):
    return (await get_report(fleet.admin, "dashboard/overview"))["counts"]


async def test_counts_exclude_sold_vehicles(fleet):
    await add_vehicle(fleet, isSold=True)

    assert (await get_counts(fleet))["vehicleCount"] == 1


async def test_counts_exclude_invited_members(fleet):
    await invite_member(fleet.admin, "lena@example.com")

    assert (await get_counts(fleet))["memberCount"] == 2


async def test_counts_exclude_repaired_damages(fleet):
    await add_damage(fleet, costCents=30000)
    await add_damage(fleet, costCents=5000, isRepaired=True)

    counts = await get_counts(fleet)

    assert (counts["openDamageCount"], counts["openDamageCostCents"]) == (1, 30000)


async def test_due_dates_of_all_kinds_are_merged_by_date(fleet):
    await add_vehicle(fleet, inspectionDue="2026-03-31", insuranceDue="2026-02-01")
    await add_vehicle(fleet, insuranceDue="2026-04-01")
    await fleet.create_audit_plan()
    item_values = fleet.build_values({"title": "Oil", "dueDate": "2026-03-15"})
    await seed_record(fleet.admin, "maintenanceItem", item_values)

    kinds = await get_column(fleet, "due-dates", "kind", dueBy="2026-03-31")

    assert kinds == ["insurance", "audit", "maintenance", "inspection"]
