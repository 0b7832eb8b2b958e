"""Checks each unsold vehicle for recalls once a day, and again after a correction."""

from datetime import datetime, time, timedelta

from sqlalchemy import ColumnElement, and_, or_, select, tuple_
from sqlalchemy.orm import selectinload

from radstand.database import acquire_advisory_lock, get_current_time
from radstand.german_time import GERMAN_TIME_ZONE
from radstand.recall_alerts.models import RecallMonitor
from radstand.recall_alerts.monitors import (
    MakeModelYear,
    create_monitor,
    get_make_model_year,
    update_monitor,
)
from radstand.recalls.cars import identify_car
from radstand.recalls.service import check_cars
from radstand.recalls.sources import SourceResult
from radstand.resources import Resources
from radstand.vehicles.models import Vehicle

# German time, so that the results are recent when the first alerts of the day go out.
CHECK_HOUR = 7
PAGE_SIZE = 500
CAR_COLUMNS = (Vehicle.make, Vehicle.model, Vehicle.year)

ResultsByCar = dict[MakeModelYear, list[SourceResult]]


def build_due_filter(now: datetime) -> ColumnElement[bool]:
    check_date = (now.astimezone(GERMAN_TIME_ZONE) - timedelta(hours=CHECK_HOUR)).date()
    due_since = datetime.combine(check_date, time(CHECK_HOUR), GERMAN_TIME_ZONE)
    monitored_car = tuple_(RecallMonitor.make, RecallMonitor.model, RecallMonitor.year)
    return and_(
        ~Vehicle.is_sold,
        or_(
            RecallMonitor.vehicle_id.is_(None),
            RecallMonitor.attempted_at < due_since,
            monitored_car != tuple_(*CAR_COLUMNS),
        ),
    )


async def store_results(resources: Resources, results_by_car: ResultsByCar, now: datetime) -> None:
    first_page = (
        select(Vehicle, RecallMonitor)
        .outerjoin(RecallMonitor)
        .where(build_due_filter(now))
        .options(selectinload(RecallMonitor.campaigns))
        .order_by(Vehicle.id)
        .limit(PAGE_SIZE)
        # The lock prevents the deletion of a vehicle until its monitor is stored.
        .with_for_update(of=Vehicle, read=True, key_share=True)
    )
    page = first_page
    while True:
        async with resources.session_factory.begin() as session:
            rows = (await session.execute(page)).all()
            for vehicle, stored_monitor in rows:
                # A vehicle that was added or corrected during the download can lack results.
                if results := results_by_car.get(get_make_model_year(vehicle)):
                    monitor = stored_monitor or create_monitor(vehicle)
                    update_monitor(monitor, vehicle, results, now)
                    session.add(monitor)
        if len(rows) < PAGE_SIZE:
            return
        page = first_page.where(Vehicle.id > rows[-1].Vehicle.id)


async def check_vehicle_recalls(resources: Resources) -> None:
    async with resources.session_factory.begin() as session:
        # A second worker waits here, and then finds no vehicle that is due.
        await acquire_advisory_lock(session, "recall_alerts")
        now = get_current_time()
        rows = await session.execute(
            select(*CAR_COLUMNS).outerjoin(RecallMonitor).where(build_due_filter(now)).distinct()
        )
        cars = {(make, model, year): identify_car(make, model, year) for make, model, year in rows}
        results = await check_cars(resources, cars.values())
        await store_results(resources, {key: results[car] for key, car in cars.items()}, now)
