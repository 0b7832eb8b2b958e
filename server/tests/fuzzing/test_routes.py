import os
from random import Random

import pytest

from dev.accounts import sign_in_test_account
from dev.stand_ins.portals.stand_in import SAMPLE_LINKS
from tests.fuzzing.requests import generate_request, list_routes
from tests.fuzzing.values import ValueGenerator
from tests.organizations.support import (
    COST_VALUES,
    TRIP_VALUES,
    create_fleet_owner,
    invite_member,
)
from tests.research.support import build_photo, post_analysis
from tests.sync.support import seed_record

FIRST_SEED = int(os.environ.get("PROPERTY_SEED", "1"))
SEEDS = range(FIRST_SEED, FIRST_SEED + int(os.environ.get("PROPERTY_RUN_COUNT", "1")))
REQUESTS_PER_ROUTE = 5


@pytest.fixture
async def known_values(fleet):
    admin, photo = fleet.admin, build_photo()
    listing_links = list(SAMPLE_LINKS.values())
    price_response = await post_analysis(admin, "/ai/price", listingText=listing_links[0])
    photo_id = await seed_record(admin, "photo", fleet.build_values({"kind": "vehicle"}))
    trip_id = await seed_record(fleet.driver, "trip", fleet.build_values(TRIP_VALUES))
    return {
        **{
            name: [fleet.vehicle_id]
            for name in ["vehicle_id", "vehicleId", "vehicleIds", "spaceId"]
        },
        **{name: [trip_id] for name in ["trip_id", "tripId", "originalId"]},
        **{name: [photo_id] for name in ["photo_id", "photoId", "photoIds"]},
        "diaryEntryId": [await seed_record(admin, "diaryEntry", fleet.build_values(COST_VALUES))],
        "driverId": [str(fleet.driver.account.id)],
        "member_id": [fleet.member_id],
        "invitation_id": [await invite_member(admin, "invited@example.com")],
        "plan_id": [await fleet.create_audit_plan()],
        "research_id": [price_response.json()["id"]],
        "photos": [photo, build_photo(image_format="PNG"), photo[:200]],
        "file": [photo, b"Datum;Betrag\n02.03.2026;12,50", b""],
        "listingText": listing_links,
        "hsn": ["0603"],
        "tsn": ["BQR"],
        "vin": ["WVWZZZ1KZAW000001"],
        "code": ["123456"],
        "pushToken": ["ExponentPushToken[sample]"],
        "productId": ["credits_5", "business_monthly"],
        "receipt": ["sample.token", "e30.e30.e30"],
        "signedPayload": ["e30.e30.e30"],
    }


@pytest.fixture(params=SEEDS)
def generator(request, app, known_values):
    definitions = app.openapi()["components"]["schemas"]
    return ValueGenerator(Random(request.param), definitions, known_values)


async def test_every_route_returns_success_or_an_expected_error(
    app, resources, fleet, generator, caplog
):
    await sign_in_test_account(resources, fleet.admin.account.email, balance=100)

    for route in list_routes(app.openapi()):
        has_input = "parameters" in route.operation or "requestBody" in route.operation
        for _ in range(REQUESTS_PER_ROUTE if has_input else 1):
            request = generate_request(generator, route)

            # The transport raises the exception that would be a 500.
            response = await fleet.admin.request(**request)

            assert not response.is_error or response.json().keys() == {"code", "detail"}, request
            # An analysis logs an unexpected exception, and then returns 503.
            assert "Traceback" not in caplog.text, request


async def test_no_route_accepts_the_id_of_another_account(app, create_signed_in_client, generator):
    other_admin = await create_fleet_owner(create_signed_in_client)
    routes = [route for route in list_routes(app.openapi()) if "_id}" in route.path]

    for route in routes * REQUESTS_PER_ROUTE:
        request = generate_request(generator, route)

        response = await other_admin.request(**request)

        assert not response.is_success, request
