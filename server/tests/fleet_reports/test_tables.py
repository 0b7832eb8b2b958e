from typing import get_args
from uuid import uuid4

import pytest

from radstand.fleet_reports import parameters
from radstand.users.models import Plan
from tests.fleet_reports.support import (
    BUSINESS_VALUES,
    add_audit_result,
    add_cost,
    add_damage,
    add_trip,
    add_vehicle,
    get_column,
    get_report,
)
from tests.organizations.support import TRIP_VALUES, create_fleet_owner, set_plan
from tests.sync.support import seed_record

TABLES = {
    "vehicles": parameters.VehicleQuery,
    "drivers": parameters.DriverQuery,
    "trips": parameters.TripQuery,
    "damages": parameters.DamageQuery,
    "audit-plans": parameters.AuditPlanQuery,
    "audit-results": parameters.AuditResultQuery,
}


@pytest.fixture
async def populated_fleet(fleet):
    """A fleet in which one row of each table matches the search "golf"."""
    await add_trip(fleet)
    await add_damage(fleet)
    await add_audit_result(fleet)
    return fleet


async def count_rows(client, table, **query):
    return (await get_report(client, f"dashboard/{table}", limit=1, **query))["totalCount"]


async def test_every_table_sorts_by_each_of_its_keys(populated_fleet):
    row_counts = {
        await count_rows(populated_fleet.admin, table, search="golf", sort=sort_key)
        for table, query_model in TABLES.items()
        for sort_key in get_args(query_model.model_fields["sort"].annotation)
    }

    assert row_counts == {1}


async def test_tables_hide_other_organizations(populated_fleet, create_signed_in_client):
    other_admin = await create_fleet_owner(create_signed_in_client)

    assert {await count_rows(other_admin, table, search="golf") for table in TABLES} == {0}


async def test_record_tables_filter_by_vehicle(populated_fleet):
    other_vehicle_id = await add_vehicle(populated_fleet)

    row_counts = {
        await count_rows(populated_fleet.admin, table, vehicleId=other_vehicle_id)
        for table in ["trips", "damages", "audit-plans", "audit-results"]
    }

    assert row_counts == {0}


async def test_dashboard_requires_business_pro(fleet, resources):
    await set_plan(resources, fleet.admin, Plan.BUSINESS)

    paths = [*TABLES, "overview", "due-dates", f"trips/{uuid4()}/revisions"]
    responses = [await fleet.admin.get(f"/fleet/dashboard/{path}") for path in paths]

    assert {response.json()["code"] for response in responses} == {"business_pro_required"}


async def test_page_reports_total_count(fleet):
    for plate in ["M A 1", "M A 2", "M A 3"]:
        await add_vehicle(fleet, plate=plate)

    page = await get_report(fleet.admin, "dashboard/vehicles", offset=1, limit=2)

    assert [row["vehicle"]["plate"] for row in page["rows"]] == ["M A 2", "M A 3"]
    assert page["totalCount"] == 4


async def test_missing_values_sort_last_in_descending_order(fleet):
    for cost_cents in [100, None, 200]:
        await add_damage(fleet, costCents=cost_cents)

    costs = await get_column(fleet, "damages", "costCents", sort="cost", isDescending=True)

    assert costs == [200, 100, None]


@pytest.mark.parametrize(
    ("search", "expected_count"),
    [("m-rs417", 1), (" volkswagen  golf ", 2), ("weber", 1), ("%", 0)],
)
async def test_vehicle_search(fleet, search, expected_count):
    await add_vehicle(fleet, plate="M RS 417")

    assert await count_rows(fleet.admin, "vehicles", search=search) == expected_count


async def test_trip_search_matches_destination(fleet):
    await add_trip(fleet)
    await add_trip(fleet, **BUSINESS_VALUES)

    assert await count_rows(fleet.admin, "trips", search="münchner") == 1


async def test_vehicle_row_has_totals(fleet):
    await add_trip(fleet)
    await add_cost(fleet)

    (row,) = (await get_report(fleet.admin, "dashboard/vehicles"))["rows"]

    assert (row["mileageKm"], row["distanceKm"], row["costCents"]) == (1040, 40, 4000)


async def test_vehicle_row_lists_assigned_drivers(fleet):
    (drivers,) = await get_column(fleet, "vehicles", "drivers")

    assert drivers == [{"id": fleet.member_id, "name": "Jonas Weber"}]


async def test_driver_row_has_only_own_distance(fleet):
    await add_trip(fleet)

    assert await get_column(fleet, "drivers", "distanceKm", sort="distance") == [0, 40]


async def test_trips_report_gaps_and_overlaps(fleet):
    for start_km, end_km in [(1000, 1040), (1040, 1100), (1112, 1200), (1195, 1300), (1210, 1212)]:
        await add_trip(fleet, startKm=start_km, endKm=end_km)

    assert await get_column(fleet, "trips", "gapKm") == [0, 0, 12, -5, -2]


async def test_cancelled_trip_is_listed_once(fleet):
    original_id = await add_trip(fleet)
    await add_trip(fleet, originalId=original_id, endKm=1050)
    await add_trip(fleet, originalId=original_id, isCancellation=True)

    assert await get_column(fleet, "trips", "isCancellation") == [True]


async def test_late_trip_stays_flagged_after_correction(fleet):
    await fleet.unassign_vehicle()
    original_id = await add_trip(fleet)

    await seed_record(fleet.admin, "trip", fleet.build_values(TRIP_VALUES, originalId=original_id))

    (unassigned_at,) = await get_column(fleet, "trips", "unassignedAt")
    assert unassigned_at is not None


async def test_trip_revisions_name_their_authors(fleet):
    original_id = await add_trip(fleet)
    await seed_record(fleet.admin, "trip", fleet.build_values(TRIP_VALUES, originalId=original_id))

    names = await get_column(fleet, f"trips/{original_id}/revisions", "authorName")

    assert names == ["Jonas Weber", fleet.admin.account.email]


async def test_audit_plan_row_has_last_result(populated_fleet):
    assert await get_column(populated_fleet, "audit-plans", "isLastPassed") == [False]
