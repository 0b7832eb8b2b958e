"""The invented car market of the stand-ins, in which SAMPLE_CAR is worth exactly 10,000 euros."""

from dataclasses import dataclass, replace

from radstand.listings.schemas import CarFacts
from radstand.listings.vocabulary import parse_fuel_type, parse_gearbox
from radstand.price.valuation import compute_price_factor

SAMPLE_MARKET_PRICE_EUROS = 10_000
# Per offer: years and thousands of km from the searched car, and the deviation from the market
# price in percent. The nearest offers do not deviate, which fixes the median.
OFFER_DEVIATIONS = [
    (0, 0, 0),
    (0, -3, 0),
    (0, -1, 0),
    (0, 5, 7),
    (0, -7, -6),
    (0, 9, -4),
    (0, -12, 5),
    (0, 14, 3),
    (0, -16, -3),
    (0, 19, -7),
    (0, -21, 4),
    (1, 8, -5),
    (-1, -10, 6),
    (1, -15, 2),
    (-1, 17, -2),
]


@dataclass(frozen=True)
class SampleCar:
    price_euros: int = 12_000
    make: str = "Volkswagen"
    model: str = "Golf"
    version: str = "1.4 TSI (Sample)"
    year: int = 2017
    mileage_km: int = 84_200
    power_kw: int = 92
    fuel: str = "Benzin"
    gearbox: str = "Manuell"

    @property
    def title(self) -> str:
        return f"{self.make} {self.model} {self.version}"

    @property
    def facts(self) -> CarFacts:
        return CarFacts(
            make=self.make,
            model=self.model,
            year=self.year,
            mileage_km=self.mileage_km,
            power_kw=self.power_kw,
            fuel_type=parse_fuel_type(self.fuel),
            gearbox=parse_gearbox(self.gearbox),
        )


SAMPLE_CAR = SampleCar()


def compute_market_price_euros(facts: CarFacts) -> int:
    return round(SAMPLE_MARKET_PRICE_EUROS * compute_price_factor(facts, SAMPLE_CAR.facts))


def build_similar_cars(searched_car: SampleCar) -> list[SampleCar]:
    cars = []
    for year_offset, thousands_of_km, percent in OFFER_DEVIATIONS:
        car = replace(
            searched_car,
            version="(Sample)",
            year=searched_car.year + year_offset,
            mileage_km=abs(searched_car.mileage_km + thousands_of_km * 1000),
        )
        price_euros = compute_market_price_euros(car.facts)
        if percent:
            price_euros = round(price_euros * (100 + percent) // 100, -2) - 10
        cars.append(replace(car, price_euros=price_euros))
    return cars
