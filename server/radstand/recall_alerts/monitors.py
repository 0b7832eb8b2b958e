"""Decides which of a vehicle's campaigns are new."""

import json
from datetime import datetime
from hashlib import sha256

from radstand.german_time import get_german_date
from radstand.recall_alerts.models import RecallMonitor, VehicleCampaign
from radstand.recalls.cars import identify_car
from radstand.recalls.schemas import Recall, RecallSourceStatus
from radstand.recalls.sources import SourceResult
from radstand.vehicles.models import Vehicle

MakeModelYear = tuple[str, str, int]


def get_make_model_year(row: Vehicle | RecallMonitor) -> MakeModelYear:
    return row.make, row.model, row.year


def compute_results_digest(car: MakeModelYear, results: list[SourceResult]) -> str:
    """Two attempts with the same digest store the same campaigns."""
    statuses = [result.status for result in results]
    campaigns = sorted(
        (recall.campaign_id, recall.category, recall.do_not_drive)
        for result in results
        for recall in result.recalls
    )
    return sha256(json.dumps([car, statuses, campaigns]).encode()).hexdigest()


def create_monitor(vehicle: Vehicle) -> RecallMonitor:
    return RecallMonitor(
        vehicle_id=vehicle.id,
        make=vehicle.make,
        model=vehicle.model,
        year=vehicle.year,
        start_date=get_german_date(vehicle.created_at),
        baseline_sources=[],
        campaigns=[],
    )


def apply_correction(monitor: RecallMonitor, vehicle: Vehicle) -> None:
    """Restart monitoring, unless only the spelling has changed, as from "VW" to "Volkswagen"."""
    previous_car = identify_car(*get_make_model_year(monitor))
    monitor.make, monitor.model, monitor.year = get_make_model_year(vehicle)
    if identify_car(*get_make_model_year(vehicle)) == previous_car:
        return
    monitor.start_date = get_german_date(vehicle.updated_at)
    monitor.baseline_sources = []
    monitor.checked_at = None
    for campaign in monitor.campaigns:
        campaign.is_listed = False


def is_new_campaign(monitor: RecallMonitor, recall: Recall) -> bool:
    """In a source's first response, only the publication date identifies a new campaign."""
    if recall.source in monitor.baseline_sources:
        return True
    return recall.date is not None and recall.date > monitor.start_date


def apply_source_result(monitor: RecallMonitor, result: SourceResult) -> None:
    known_campaigns = {
        campaign.campaign_id: campaign
        for campaign in monitor.campaigns
        if campaign.source is result.source
    }
    for known_campaign in known_campaigns.values():
        known_campaign.is_listed = False
    for recall in result.recalls:
        campaign = known_campaigns.get(recall.campaign_id)
        if campaign is None:
            campaign = VehicleCampaign(
                campaign_id=recall.campaign_id,
                source=recall.source,
                is_new=is_new_campaign(monitor, recall),
            )
            monitor.campaigns.append(campaign)
        campaign.category = recall.category
        campaign.do_not_drive = recall.do_not_drive
        campaign.is_listed = True
    monitor.baseline_sources = sorted({*monitor.baseline_sources, result.source.value})


def update_monitor(
    monitor: RecallMonitor, vehicle: Vehicle, results: list[SourceResult], now: datetime
) -> None:
    if get_make_model_year(monitor) != get_make_model_year(vehicle):
        apply_correction(monitor, vehicle)
    available_results = [
        result for result in results if result.status is not RecallSourceStatus.UNAVAILABLE
    ]
    for result in available_results:
        apply_source_result(monitor, result)
    monitor.attempted_at = now
    monitor.results_digest = compute_results_digest(get_make_model_year(vehicle), results)
    if len(available_results) == len(results):
        monitor.checked_at = now
