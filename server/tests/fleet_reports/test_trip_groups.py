from tests.fleet_reports.support import add_trip, add_vehicle, get_column, get_report
from tests.organizations.support import TRIP_VALUES
from tests.sync.support import seed_record


async def add_admin_trip(fleet, **values):
    await seed_record(fleet.admin, "trip", fleet.build_values(TRIP_VALUES) | values)


async def test_page_spans_two_groups(fleet):
    for end_km in [1030, 1020, 1040, 1010, 1020, 1030]:
        await add_trip(fleet, endKm=end_km)

    page = await get_report(fleet.admin, "dashboard/trips", sort="distance", offset=2, limit=2)

    assert [row["endKm"] for row in page["rows"]] == [1020, 1030]
    assert page["totalCount"] == 6


async def test_page_after_the_last_trip_is_empty(fleet):
    await add_trip(fleet)

    page = await get_report(fleet.admin, "dashboard/trips", offset=1)

    assert page == {"rows": [], "totalCount": 1}


async def test_trips_of_vehicles_with_one_name_sort_by_date(fleet):
    await add_trip(fleet, date="2026-03-01")
    await add_trip(fleet, date="2026-03-03")
    await add_admin_trip(fleet, date="2026-03-02", vehicleId=await add_vehicle(fleet))

    dates = await get_column(fleet, "trips", "date", sort="vehicle", offset=1, limit=1)

    assert dates == ["2026-03-02"]


async def test_sort_by_driver_includes_deleted_drivers(fleet):
    await add_trip(fleet)
    await add_admin_trip(fleet)
    await fleet.driver.delete("/account")

    names = await get_column(fleet, "trips", "driverName", sort="driver")

    assert names == [fleet.admin.account.email, None]
