import asyncio

import pytest
from sqlalchemy import select

from dev.stand_ins.kba import build_kba_row
from dev.stand_ins.nhtsa import build_nhtsa_row
from radstand.recall_alerts.alerts import send_recall_alerts
from radstand.recall_alerts.daily_check import check_vehicle_recalls
from radstand.recall_alerts.models import IS_OPEN_CAMPAIGN, RecallMonitor, VehicleCampaign
from tests.push.support import (
    TABLET_TOKEN,
    list_sent_values,
    register_device,
    run_job,
    set_clock,
    update_vehicle,
)
from tests.sync.support import seed_record, seed_vehicle

ALERT_FOR_B = (
    "Germany's KBA has published recall B, which may affect your vehicle. "
    "See the recall check for details."
)


@pytest.fixture(autouse=True)
def kba(stand_ins):
    stand_ins["kba"].rows = [
        build_kba_row(reference="A"),
        build_kba_row(reference="P", models="POLO"),
    ]
    return stand_ins["kba"]


@pytest.fixture(autouse=True)
async def vehicle_id(client):
    await register_device(client)
    with set_clock("2026-03-01 08:00"):
        return await seed_vehicle(client)


async def run_daily_jobs(resources, day):
    await run_job(check_vehicle_recalls, resources, f"2026-03-{day:02} 08:30")
    await run_job(send_recall_alerts, resources, f"2026-03-{day:02} 09:00")


async def list_open_campaign_ids(resources, *conditions):
    query = select(VehicleCampaign.campaign_id).where(IS_OPEN_CAMPAIGN, *conditions)
    async with resources.session_factory() as session:
        return sorted(await session.scalars(query))


async def test_existing_campaigns_send_nothing(resources, stand_ins):
    await run_daily_jobs(resources, day=1)
    await run_daily_jobs(resources, day=2)

    assert list_sent_values(stand_ins, "body") == []


async def test_new_campaign_alerts_once_beside_a_repaired_one(
    client, vehicle_id, resources, kba, stand_ins
):
    await seed_record(client, "recallRepair", {"vehicleId": vehicle_id, "campaignId": "A"})
    await run_daily_jobs(resources, day=1)
    kba.rows.append(build_kba_row(reference="B"))

    await run_daily_jobs(resources, day=2)
    await run_daily_jobs(resources, day=3)

    assert list_sent_values(stand_ins, "body") == [ALERT_FOR_B]
    assert await list_open_campaign_ids(resources) == ["23V123000", "B"]


async def test_campaign_for_two_vehicles_sends_one_alert(client, resources, kba, stand_ins):
    await seed_vehicle(client)
    await run_daily_jobs(resources, day=1)
    kba.rows.append(build_kba_row(reference="B"))

    await run_daily_jobs(resources, day=2)
    await run_daily_jobs(resources, day=3)

    assert list_sent_values(stand_ins, "body") == [
        "Germany's KBA has published recall B, which may affect 2 of your vehicles. "
        "See the recall check for details."
    ]


async def test_shared_alert_refers_to_the_oldest_vehicle(
    client, vehicle_id, resources, kba, stand_ins
):
    await seed_vehicle(client, nickname="Newer")
    await run_daily_jobs(resources, day=1)
    kba.rows.append(build_kba_row(reference="B"))

    await run_daily_jobs(resources, day=2)

    assert list_sent_values(stand_ins, "title") == ["Volkswagen Golf +1: New recall"]
    assert list_sent_values(stand_ins, "data") == [{"vehicleId": vehicle_id}]


async def test_each_owner_gets_a_separate_alert(other_client, resources, kba, stand_ins):
    await register_device(other_client, TABLET_TOKEN)
    await seed_vehicle(other_client)
    await run_daily_jobs(resources, day=1)
    kba.rows.append(build_kba_row(reference="B"))

    await run_daily_jobs(resources, day=2)

    assert list_sent_values(stand_ins, "body") == [ALERT_FOR_B, ALERT_FOR_B]


async def test_campaign_published_before_the_first_check_alerts(resources, kba, stand_ins):
    kba.rows.append(build_kba_row(reference="B", date="2026-03-02"))

    await run_daily_jobs(resources, day=3)

    assert list_sent_values(stand_ins, "body") == [ALERT_FOR_B]


@pytest.mark.parametrize("source_name", ["kba", "nhtsa"])
@pytest.mark.parametrize("status_codes", [[504, None], [None, 504, None]])
async def test_source_returning_from_an_outage_sends_nothing(
    resources, stand_ins, source_name, status_codes
):
    for day, status_code in enumerate(status_codes, start=1):
        stand_ins[source_name].failure_status_code = status_code
        await run_daily_jobs(resources, day)

    assert list_sent_values(stand_ins, "body") == []


async def test_campaign_published_during_an_outage_alerts(resources, kba, stand_ins):
    kba.failure_status_code = 504
    await run_daily_jobs(resources, day=1)
    kba.failure_status_code = None
    kba.rows.append(build_kba_row(reference="B", date="2026-03-02"))

    await run_daily_jobs(resources, day=3)

    assert list_sent_values(stand_ins, "body") == [ALERT_FOR_B]


async def test_outage_keeps_the_stored_campaigns(resources, kba):
    await run_daily_jobs(resources, day=1)
    kba.failure_status_code = 504

    await run_daily_jobs(resources, day=2)

    assert await list_open_campaign_ids(resources) == ["23V123000", "A"]


async def test_vehicle_counts_as_unchecked_while_a_source_is_down(resources, kba):
    kba.failure_status_code = 504

    await run_daily_jobs(resources, day=1)
    await run_daily_jobs(resources, day=2)

    async with resources.session_factory() as session:
        assert list(await session.scalars(select(RecallMonitor.checked_at))) == [None]


async def test_campaign_missing_from_one_export_sends_nothing(resources, kba, stand_ins):
    await run_daily_jobs(resources, day=1)
    missing_row = kba.rows.pop(0)
    await run_daily_jobs(resources, day=2)
    kba.rows.append(missing_row)

    await run_daily_jobs(resources, day=3)

    assert list_sent_values(stand_ins, "body") == []


async def test_corrected_model_sends_nothing(client, resources, stand_ins):
    await run_daily_jobs(resources, day=1)
    await update_vehicle(client, model="Polo")

    await run_daily_jobs(resources, day=2)

    assert list_sent_values(stand_ins, "body") == []


async def test_corrected_model_is_checked_on_the_same_day(client, resources):
    await run_daily_jobs(resources, day=1)
    await update_vehicle(client, model="Polo")

    await run_job(check_vehicle_recalls, resources, "2026-03-01 13:00")

    assert await list_open_campaign_ids(resources) == ["23V123000", "P"]


async def test_changed_spelling_keeps_the_baseline(client, resources, kba, stand_ins):
    await run_daily_jobs(resources, day=1)
    await update_vehicle(client, make="VW")
    kba.rows.append(build_kba_row(reference="B"))

    await run_daily_jobs(resources, day=2)

    assert list_sent_values(stand_ins, "body") == [ALERT_FOR_B]


async def test_sold_vehicle_is_not_checked(client, resources, kba):
    await update_vehicle(client, isSold=True)

    await run_daily_jobs(resources, day=2)

    assert len(kba.requests) == 0


async def test_do_not_drive_campaign_is_urgent(resources, stand_ins):
    await run_daily_jobs(resources, day=1)
    stand_ins["nhtsa"].rows.append(build_nhtsa_row(NHTSACampaignNumber="26V001000", parkIt=True))

    await run_daily_jobs(resources, day=2)

    assert list_sent_values(stand_ins, "title") == ["Volkswagen Golf: Urgent recall"]


async def test_unchanged_vehicle_is_checked_once_a_day(resources, kba):
    await run_daily_jobs(resources, day=1)
    await run_daily_jobs(resources, day=2)

    await run_job(check_vehicle_recalls, resources, "2026-03-02 13:00")

    assert len(kba.requests) == 2


async def test_later_do_not_drive_advice_is_stored(resources, stand_ins):
    await run_daily_jobs(resources, day=1)
    stand_ins["nhtsa"].rows = [build_nhtsa_row(parkIt=True)]

    await run_daily_jobs(resources, day=2)

    assert await list_open_campaign_ids(resources, VehicleCampaign.do_not_drive) == ["23V123000"]


async def test_two_workers_download_the_export_once(other_client, resources, kba):
    await seed_vehicle(other_client, model="Polo")

    with set_clock("2026-03-02 08:00"):
        await asyncio.gather(check_vehicle_recalls(resources), check_vehicle_recalls(resources))

    assert len(kba.requests) == 1


async def test_nhtsa_gets_one_lookup_per_distinct_car(other_client, resources, stand_ins):
    await seed_vehicle(other_client, make="VW", model="Golf 7", year=2019)
    await seed_vehicle(other_client, year=2015)

    await run_daily_jobs(resources, day=1)

    paths = [request.url.path for request in stand_ins["nhtsa"].requests]
    assert paths.count("/products/vehicle/models") == 2


async def test_check_covers_every_page(other_client, resources, monkeypatch):
    monkeypatch.setattr("radstand.recall_alerts.daily_check.PAGE_SIZE", 1)
    await seed_vehicle(other_client, model="Polo")

    await run_daily_jobs(resources, day=1)

    assert await list_open_campaign_ids(resources) == ["23V123000", "23V123000", "A", "P"]
