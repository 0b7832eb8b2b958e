import asyncio

from radstand.recalls.cars import identify_car
from radstand.recalls.service import check_cars
from radstand.recalls.sources import SingleFlight


async def test_check_cars_downloads_export_once(resources, stand_ins):
    await check_cars(resources, [identify_car("Audi", "Q3", year) for year in range(2012, 2024)])

    assert len(stand_ins["kba"].requests) == 1


async def test_check_cars_looks_up_spellings_of_one_car_once(resources, stand_ins):
    cars = [identify_car("Audi", model, 2020) for model in ("Q3", "q3 35 TFSI")]

    await check_cars(resources, cars)

    assert sorted(request.url.path for request in stand_ins["nhtsa"].requests) == [
        "/products/vehicle/models",
        "/recalls/recallsByVehicle",
    ]


async def test_shared_operation_survives_cancelled_caller():
    single_flight, release_event = SingleFlight(), asyncio.Event()
    first_call = asyncio.create_task(single_flight.run_operation("key", release_event.wait))
    second_call = asyncio.create_task(single_flight.run_operation("key", release_event.wait))
    await asyncio.sleep(0)

    first_call.cancel()
    release_event.set()

    assert await second_call is True
