"""Checks each unsold vehicle for recalls once a day, and again after a correction."""

from datetime import datetime, time, timedelta

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Text,
    and_,
    case,
    cast,
    func,
    or_,
    select,
    tuple_,
    update,
)
from sqlalchemy.orm import selectinload

from radstand.database import acquire_advisory_lock, get_current_time
from radstand.german_time import GERMAN_TIME_ZONE
from radstand.recall_alerts.models import RecallMonitor
from radstand.recall_alerts.monitors import (
    MakeModelYear,
    compute_results_digest,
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


def build_outdated_filter(now: datetime) -> ColumnElement[bool]:
    check_date = (now.astimezone(GERMAN_TIME_ZONE) - timedelta(hours=CHECK_HOUR)).date()
    due_since = datetime.combine(check_date, time(CHECK_HOUR), GERMAN_TIME_ZONE)
    return RecallMonitor.attempted_at < due_since


def build_due_filter(now: datetime) -> ColumnElement[bool]:
    monitored_car = tuple_(RecallMonitor.make, RecallMonitor.model, RecallMonitor.year)
    return and_(
        ~Vehicle.is_sold,
        or_(
            RecallMonitor.vehicle_id.is_(None),
            build_outdated_filter(now),
            monitored_car != tuple_(*CAR_COLUMNS),
        ),
    )


async def confirm_unchanged_results(
    resources: Resources, results_by_car: ResultsByCar, now: datetime
) -> None:
    """Record the attempt in one statement, so that store_results loads only the other vehicles."""
    digests = [compute_results_digest(car, results) for car, results in results_by_car.items()]
    unchanged_ids = (
        select(RecallMonitor.vehicle_id)
        .where(build_outdated_filter(now))
        .where(RecallMonitor.results_digest.in_(select(func.unnest(cast(digests, ARRAY(Text))))))
        # Waiting for the deletion of several vehicles could deadlock.
        .with_for_update(key_share=True, skip_locked=True)
    )
    was_complete = RecallMonitor.checked_at == RecallMonitor.attempted_at
    checked_at = case((was_complete, now), else_=RecallMonitor.checked_at)
    async with resources.session_factory.begin() as session:
        connection = await session.connection()
        await connection.execute(
            update(RecallMonitor)
            .where(RecallMonitor.vehicle_id.in_(unchanged_ids))
            .values(attempted_at=now, checked_at=checked_at)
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
        results_by_car = {key: results[car] for key, car in cars.items()}
        await confirm_unchanged_results(resources, results_by_car, now)
        await store_results(resources, results_by_car, now)
