from sqlalchemy import update

from radstand.recall_alerts.daily_check import check_vehicle_recalls
from radstand.vehicles.models import Vehicle
from tests.fleet_reports.support import get_column, get_report
from tests.sync.support import seed_record


async def get_recall_counts(fleet):
    counts = (await get_report(fleet.admin, "dashboard/overview"))["counts"]
    return {"open": counts["openRecallCount"], "unchecked": counts["uncheckedVehicleCount"]}


async def test_new_vehicle_is_unchecked(fleet):
    assert await get_recall_counts(fleet) == {"open": 0, "unchecked": 1}


async def test_overview_counts_stored_campaigns(fleet, resources):
    await check_vehicle_recalls(resources)

    assert await get_recall_counts(fleet) == {"open": 2, "unchecked": 0}


async def test_vehicle_stays_unchecked_if_one_source_fails(fleet, resources, stand_ins):
    stand_ins["nhtsa"].failure_status_code = 404

    await check_vehicle_recalls(resources)

    assert await get_recall_counts(fleet) == {"open": 1, "unchecked": 1}


async def test_vehicle_corrected_to_another_model_is_unchecked(fleet, resources):
    await check_vehicle_recalls(resources)
    async with resources.session_factory.begin() as session:
        await session.execute(update(Vehicle).values(model="Polo"))

    assert await get_recall_counts(fleet) == {"open": 0, "unchecked": 1}


async def test_repaired_campaign_is_not_open(fleet, resources):
    await check_vehicle_recalls(resources)
    await seed_record(fleet.admin, "recallRepair", fleet.build_values({"campaignId": "000001"}))

    (recalls,) = await get_column(fleet, "vehicles", "openRecalls")

    assert [recall["campaignId"] for recall in recalls] == ["23V123000"]
