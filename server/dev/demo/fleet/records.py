from datetime import datetime, timedelta
from random import Random
from uuid import UUID, uuid4

from radstand.damages.models import Damage, DamageArea
from radstand.database import get_current_time
from radstand.diary.models import DiaryCategory, DiaryEntry, FuelUnit
from radstand.trips.models import Trip, TripPurpose
from radstand.trips.schemas import TripValues
from radstand.vehicles.models import Vehicle

LOGGED_DAY_COUNT = 365
TRIPS_PER_FILL_UP = 9
UNLOGGED_KM = 23
VISITS = [
    ("Bahnhofstraße 12, Freising", "Heat pump installation", "Familie Aigner", 76),
    ("Am Anger 4, Erding", "Boiler service", "Hotel Lindenhof", 82),
    ("Industriering 31, Garching", "Collect materials", "Sanitär Reuter", 34),
    ("Seestraße 8, Starnberg", "Site survey", "Architekturbüro Vogl", 58),
    ("Marktplatz 2, Dachau", "Burst pipe", "Bäckerei Seidl", 44),
    ("Lechufer 19, Augsburg", "Project meeting", "Wohnbau Schwaben", 142),
]
COSTS = [
    (DiaryCategory.INSURANCE, 68_400, "Fleet policy"),
    (DiaryCategory.SERVICE, 38_950, "Annual service"),
    (DiaryCategory.TYRES, 8_900, "Seasonal tyre change"),
    (DiaryCategory.TAX, 26_200, ""),
]
# The vehicle's index, the age in days, the area, the description and the cost in cents.
DAMAGES = [
    (0, 2, DamageArea.REAR, "Reversed into a bollard. Bumper dented, left light cracked.", None),
    (0, 140, DamageArea.LEFT, "Mirror knocked off while parked.", 31_800),
    (1, 85, DamageArea.WHEELS, "Front right rim scraped on a kerb.", 18_500),
    (2, 30, DamageArea.RIGHT, "Sliding door scratched in a narrow driveway.", 74_000),
    (3, 44, DamageArea.GLASS, "Stone chip in the windscreen on the A9.", 12_900),
]
MAX_OPEN_DAMAGE_DAYS = 30


def get_past_time(day_count: int) -> datetime:
    return get_current_time() - timedelta(days=day_count)


def build_trip(random: Random, start_km: int, created_at: datetime) -> Trip:
    (purpose,) = random.choices(list(TripPurpose), weights=[7, 2, 1])
    trip = Trip(id=uuid4(), purpose=purpose, start_km=start_km, is_cancellation=False)
    trip.created_at = trip.received_at = created_at
    trip.date = created_at.date()
    distance_km = 36 if purpose is TripPurpose.COMMUTE else random.randint(15, 120)
    if purpose is TripPurpose.BUSINESS:
        trip.destination, trip.reason, trip.partner, distance_km = random.choice(VISITS)
    trip.end_km = start_km + distance_km
    return trip


def build_correction(original: Trip) -> Trip:
    """Add a typing error to original, and return the revision that corrects it."""
    correction = Trip(**TripValues.model_validate(original).model_dump(by_alias=False))
    correction.original_id = original.id
    correction.revision = 1
    correction.revision_reason = "Typo in the end mileage"
    correction.created_at = correction.received_at = original.created_at + timedelta(hours=2)
    correction.driver_id = correction.created_by = original.driver_id
    original.end_km += 100
    original.is_current = False
    return correction


def build_trips(vehicle: Vehicle, driver_id: UUID, vehicle_index: int) -> list[Trip]:
    random = Random(vehicle_index)
    start_km = vehicle.mileage_km or 0
    trips = []
    for day_count in reversed(range(1 + vehicle_index % 3, LOGGED_DAY_COUNT, 3)):
        trip = build_trip(random, start_km, get_past_time(day_count))
        trip.vehicle_id = vehicle.id
        trip.driver_id = trip.created_by = driver_id
        trips.append(trip)
        start_km = trip.end_km
    if vehicle_index == 0:
        trips[-1].start_km += UNLOGGED_KM
        trips[-1].end_km += UNLOGGED_KM
        trips.append(build_correction(trips[-2]))
    return trips


def build_costs(trips: list[Trip], admin_id: UUID, vehicle_index: int) -> list[DiaryEntry]:
    entries = []
    previous_km = trips[vehicle_index].end_km
    for trip in trips[vehicle_index + TRIPS_PER_FILL_UP :: TRIPS_PER_FILL_UP]:
        litres = round((trip.end_km - previous_km) * 0.074, 1)
        previous_km = trip.end_km
        entries.append(
            DiaryEntry(
                vehicle_id=trip.vehicle_id,
                created_by=trip.driver_id,
                category=DiaryCategory.FUEL,
                date=trip.date,
                amount_cents=round(litres * 168.9),
                mileage_km=trip.end_km,
                fuel_unit=FuelUnit.LITRE,
                fuel_quantity=litres,
                is_full_fill_up=True,
            )
        )
    return entries + [
        DiaryEntry(
            vehicle_id=trips[0].vehicle_id,
            created_by=admin_id,
            category=category,
            date=get_past_time((3 + index * 91 + vehicle_index * 34) % LOGGED_DAY_COUNT).date(),
            amount_cents=amount_cents + vehicle_index * 1_150,
            note=note,
        )
        for index, (category, amount_cents, note) in enumerate(COSTS)
    ]


def build_damages(vehicle: Vehicle, driver_id: UUID, vehicle_index: int) -> list[Damage]:
    return [
        Damage(
            vehicle_id=vehicle.id,
            created_by=driver_id,
            created_at=get_past_time(age_days),
            date=get_past_time(age_days).date(),
            area=area,
            description=description,
            cost_cents=cost_cents,
            is_repaired=age_days > MAX_OPEN_DAMAGE_DAYS,
        )
        for index, age_days, area, description, cost_cents in DAMAGES
        if index == vehicle_index
    ]
