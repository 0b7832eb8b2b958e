from dataclasses import dataclass
from datetime import timedelta
from random import Random

from sqlalchemy.ext.asyncio import AsyncSession

from radstand.database import get_current_time
from radstand.diary.models import DiaryCategory, DiaryEntry, FuelUnit
from radstand.vehicles.models import FuelType, Vehicle
from radstand.versions.service import save_rows

HISTORY_DAYS = 700


@dataclass(frozen=True)
class Usage:
    km_per_day: int
    litres_per_100_km: float
    days_between_fill_ups: int
    # (days ago, category, amount in cents, note)
    bills: list[tuple[int, DiaryCategory, int, str]]


USAGE_BY_NICKNAME = {
    "Daily": Usage(
        km_per_day=40,
        litres_per_100_km=6.4,
        days_between_fill_ups=15,
        bills=[
            (2, DiaryCategory.SERVICE, 120_00, "Oil change\n5W-30 Longlife, new filter"),
            (58, DiaryCategory.TYRES, 39_00, "Winter tyres fitted"),
            (86, DiaryCategory.REPAIR, 486_40, "Front brakes\nDiscs and pads"),
            (236, DiaryCategory.TAX, 76_00, ""),
            (262, DiaryCategory.TYRES, 379_60, "Summer tyres\nFour new, 205/55 R16"),
            (283, DiaryCategory.INSURANCE, 412_80, ""),
            (370, DiaryCategory.SERVICE, 329_50, "Major service"),
            (512, DiaryCategory.REPAIR, 189_00, "New battery"),
            (601, DiaryCategory.TAX, 76_00, ""),
            (648, DiaryCategory.INSURANCE, 389_20, ""),
        ],
    ),
    "Family": Usage(
        km_per_day=32,
        litres_per_100_km=5.3,
        days_between_fill_ups=22,
        bills=[
            (71, DiaryCategory.TYRES, 45_00, "Winter tyres fitted"),
            (168, DiaryCategory.INSPECTION, 156_00, "Passed without defects"),
            (175, DiaryCategory.SERVICE, 418_70, "Service with oil change"),
            (283, DiaryCategory.INSURANCE, 538_00, ""),
            (320, DiaryCategory.TAX, 244_00, ""),
            (455, DiaryCategory.REPAIR, 98_00, "Windscreen chip"),
        ],
    ),
    "Sunday": Usage(
        km_per_day=11,
        litres_per_100_km=8.9,
        days_between_fill_ups=42,
        bills=[
            (130, DiaryCategory.OTHER, 149_00, "Polish and paint sealing"),
            (205, DiaryCategory.REPAIR, 264_30, "Ignition coils"),
            (290, DiaryCategory.TAX, 128_00, ""),
            (386, DiaryCategory.SERVICE, 168_00, "Oil change"),
            (470, DiaryCategory.INSPECTION, 149_00, "Passed without defects"),
        ],
    ),
    "Camper": Usage(
        km_per_day=26,
        litres_per_100_km=8.6,
        days_between_fill_ups=27,
        bills=[
            (152, DiaryCategory.OTHER, 42_00, "Swiss vignette"),
            (228, DiaryCategory.INSPECTION, 156_00, "Passed with minor defects"),
            (240, DiaryCategory.SERVICE, 612_90, "Service with gearbox oil"),
            (310, DiaryCategory.INSURANCE, 694_00, ""),
            (530, DiaryCategory.REPAIR, 1_140_00, "EGR cooler"),
        ],
    ),
}


def build_entry(
    vehicle: Vehicle, usage: Usage, days_ago: int, category: DiaryCategory
) -> DiaryEntry:
    has_mileage = category not in (DiaryCategory.INSURANCE, DiaryCategory.TAX)
    mileage_km = (vehicle.mileage_km or 0) - days_ago * usage.km_per_day
    return DiaryEntry(
        vehicle_id=vehicle.id,
        created_by=vehicle.created_by,
        category=category,
        date=get_current_time().date() - timedelta(days=days_ago),
        mileage_km=mileage_km if has_mileage else None,
    )


def build_fill_ups(vehicle: Vehicle, usage: Usage) -> list[DiaryEntry]:
    random = Random(vehicle.nickname)
    fill_ups = []
    days_ago = random.randint(3, 8)
    while days_ago < HISTORY_DAYS:
        day_count = usage.days_between_fill_ups + random.randint(-3, 2)
        consumption = usage.litres_per_100_km * random.uniform(0.93, 1.07)
        entry = build_entry(vehicle, usage, days_ago, DiaryCategory.FUEL)
        entry.note = "Diesel" if vehicle.fuel_type is FuelType.DIESEL else "Super E10"
        entry.fuel_unit = FuelUnit.LITRE
        entry.fuel_quantity = round(day_count * usage.km_per_day * consumption / 100, 2)
        entry.amount_cents = round(entry.fuel_quantity * (random.randint(162, 179) + 0.9))
        entry.is_full_fill_up = True
        fill_ups.append(entry)
        days_ago += day_count
    return fill_ups


def build_bills(vehicle: Vehicle, usage: Usage) -> list[DiaryEntry]:
    bills = []
    for days_ago, category, amount_cents, note in usage.bills:
        entry = build_entry(vehicle, usage, days_ago, category)
        entry.amount_cents = amount_cents
        entry.note = note
        bills.append(entry)
    return bills


async def create_demo_diaries(session: AsyncSession, vehicles: list[Vehicle]) -> None:
    vehicles_by_nickname = {vehicle.nickname: vehicle for vehicle in vehicles}
    for nickname, usage in USAGE_BY_NICKNAME.items():
        vehicle = vehicles_by_nickname[nickname]
        await save_rows(session, build_fill_ups(vehicle, usage) + build_bills(vehicle, usage))
