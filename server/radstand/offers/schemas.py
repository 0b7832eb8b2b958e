from radstand.listings.schemas import CarFacts


class Offer(CarFacts):
    """A card of a result page, priced in euros."""

    year: int
    mileage_km: int
    price_cents: int
    title: str
    url: str
    portal_name: str
    is_damaged: bool
