from collections.abc import Awaitable, Callable
from datetime import timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from radstand.auth.jobs import delete_expired_credentials
from radstand.billing.google_play.jobs import poll_google_play
from radstand.billing.jobs import expire_plans
from radstand.database import get_current_time
from radstand.photos.deletion import delete_queued_files
from radstand.push.jobs import check_push_receipts, delete_expired_deliveries
from radstand.rate_limits.jobs import delete_expired_counters
from radstand.recall_alerts.alerts import send_recall_alerts
from radstand.recall_alerts.daily_check import check_vehicle_recalls
from radstand.reminders.jobs import send_reminders
from radstand.research.jobs import refund_interrupted_analyses
from radstand.resources import Resources
from radstand.type_codes.jobs import import_type_codes

# Every job is idempotent and also runs at start-up, so it catches up after downtime.
JOB_INTERVALS: dict[Callable[[Resources], Awaitable[None]], timedelta] = {
    poll_google_play: timedelta(minutes=15),
    expire_plans: timedelta(minutes=15),
    delete_expired_credentials: timedelta(hours=1),
    refund_interrupted_analyses: timedelta(minutes=1),
    delete_expired_counters: timedelta(hours=1),
    delete_queued_files: timedelta(hours=1),
    import_type_codes: timedelta(hours=1),
    send_reminders: timedelta(minutes=15),
    check_vehicle_recalls: timedelta(hours=1),
    send_recall_alerts: timedelta(minutes=15),
    check_push_receipts: timedelta(minutes=15),
    delete_expired_deliveries: timedelta(hours=6),
}


def create_scheduler(resources: Resources) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone="UTC")
    for job, interval in JOB_INTERVALS.items():
        scheduler.add_job(
            job,
            "interval",
            args=[resources],
            seconds=interval.total_seconds(),
            next_run_time=get_current_time(),
            misfire_grace_time=None,
        )
    return scheduler
