from datetime import date, datetime
from zoneinfo import ZoneInfo

GERMAN_TIME_ZONE = ZoneInfo("Europe/Berlin")
DAYTIME_HOURS = range(9, 20)


def get_german_date(timestamp: datetime) -> date:
    return timestamp.astimezone(GERMAN_TIME_ZONE).date()


def is_daytime(timestamp: datetime) -> bool:
    return timestamp.astimezone(GERMAN_TIME_ZONE).hour in DAYTIME_HOURS
