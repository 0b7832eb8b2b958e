"""Renders sample cars in the page formats of the portals."""

import json
from html import escape
from typing import Any
from uuid import UUID

from dev.stand_ins.portals.cars import SampleCar
from radstand.listings.quantities import KW_PER_PS

FIRST_OFFER_ID = 1000


def format_german_number(value: int) -> str:
    return f"{value:,}".replace(",", ".")


def render_next_page(page_props: dict[str, Any]) -> str:
    data = json.dumps({"props": {"pageProps": page_props}})
    return f'<html><script id="__NEXT_DATA__" type="application/json">{data}</script></html>'


def render_json_ld(data: Any) -> str:
    return f'<script type="application/ld+json">{json.dumps(data)}</script>'


def render_autoscout24_listing(car: SampleCar) -> str:
    vehicle = {
        "make": car.make,
        "model": car.model,
        "modelVersionInput": car.version,
        "firstRegistrationDateRaw": f"{car.year}-05-01",
        "mileageInKmRaw": car.mileage_km,
        "rawPowerInKw": car.power_kw,
        "fuelCategory": {"formatted": car.fuel},
        "transmissionType": car.gearbox,
    }
    price = {
        "priceRaw": car.price_euros,
        "netPriceRaw": round(car.price_euros / 1.19),
        "onRequestOnly": False,
    }
    details = {"status": "Active", "prices": {"public": price}, "vehicle": vehicle}
    return render_next_page({"listingDetails": details})


def render_autoscout24_results(cars: list[SampleCar]) -> str:
    cards = [
        {
            "url": f"/angebote/sample-{UUID(int=offer_id)}",
            "vehicle": {
                "make": car.make,
                "model": car.model,
                "modelVersionInput": car.version,
                "fuel": car.fuel,
                "transmission": car.gearbox,
            },
            "tracking": {
                "price": str(car.price_euros),
                "mileage": str(car.mileage_km),
                "firstRegistration": f"05-{car.year}",
            },
            "vehicleDetails": [{"iconName": "speedometer", "data": f"{car.power_kw} kW"}],
        }
        for offer_id, car in enumerate(cars, FIRST_OFFER_ID)
    ]
    return render_next_page({"numberOfResults": len(cards), "listings": cards})


def render_kleinanzeigen_listing(car: SampleCar) -> str:
    attributes = {
        "Marke": car.make,
        "Modell": car.model,
        "Kilometerstand": f"{format_german_number(car.mileage_km)} km",
        "Erstzulassung": f"Mai {car.year}",
        "Kraftstoffart": car.fuel,
        "Leistung": f"{round(car.power_kw / KW_PER_PS)} PS",
        "Getriebe": car.gearbox,
    }
    rows = "".join(
        f'<li class="addetailslist--detail">{label}'
        f'<span class="addetailslist--detail--value">{escape(value)}</span></li>'
        for label, value in attributes.items()
    )
    return (
        f'<h1 id="viewad-title">{escape(car.title)}</h1>'
        f'<h2 id="viewad-price">{format_german_number(car.price_euros)} € VB</h2><ul>{rows}</ul>'
    )


def render_kleinanzeigen_results(cars: list[SampleCar]) -> str:
    return "".join(
        f'<article data-adid="{offer_id}" data-href="/s-anzeige/sample/{offer_id}-216-1">'
        f"<h3>{escape(car.title)}</h3><p>{format_german_number(car.price_euros)} € VB</p>"
        f"<span>{format_german_number(car.mileage_km)} km</span><span>EZ 05/{car.year}</span>"
        "</article>"
        for offer_id, car in enumerate(cars, FIRST_OFFER_ID)
    )


def render_willhaben_listing(car: SampleCar) -> str:
    values = {
        "PRICE": car.price_euros,
        "CAR_MODEL/MAKE": car.make,
        "CAR_MODEL/MODEL": car.model,
        "YEAR_MODEL": car.year,
        "MILEAGE": car.mileage_km,
        "ENGINE/EFFECT": car.power_kw,
        "ENGINE/FUEL": car.fuel,
        "TRANSMISSION": car.gearbox,
    }
    attributes = [{"name": name, "values": [str(value)]} for name, value in values.items()]
    advert = {"description": car.title, "attributes": {"attribute": attributes}}
    return render_next_page({"advertDetails": advert})


def build_json_ld_car(car: SampleCar, currency: str = "EUR") -> dict[str, Any]:
    return {
        "@type": "Car",
        "name": car.title,
        "brand": {"name": car.make},
        "model": car.model,
        "dateVehicleFirstRegistered": f"{car.year}-05",
        "mileageFromOdometer": {"value": car.mileage_km, "unitCode": "KMT"},
        "vehicleEngine": {"enginePower": {"value": car.power_kw, "unitCode": "KWT"}},
        "fuelType": car.fuel,
        "vehicleTransmission": car.gearbox,
        "offers": {"@type": "Offer", "price": car.price_euros, "priceCurrency": currency},
    }
