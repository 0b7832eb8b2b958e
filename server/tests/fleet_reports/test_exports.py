import csv
from io import StringIO

import pytest

from radstand import csv_export
from radstand.damages.models import DamageArea
from radstand.diary.models import DiaryCategory, FuelUnit
from radstand.fleet_reports.export_texts import LABELS
from radstand.fleet_reports.exports import ExportKind
from radstand.memberships.models import MemberRole, MemberStatus
from radstand.trips.models import TripPurpose
from radstand.users.models import Plan
from tests.fleet_reports.support import add_audit_result, add_cost, add_damage, add_trip
from tests.organizations.support import create_fleet_owner, set_plan


async def export_columns(client, kind, *column_names, **parameters):
    response = await client.get(f"/fleet/exports/{kind}", params=parameters)
    content = response.raise_for_status().content.decode("utf-8-sig")
    rows = csv.DictReader(StringIO(content), delimiter=";")
    return [[row[name] for name in column_names] for row in rows]


async def test_cost_export_in_german(fleet):
    await add_cost(fleet, amountCents=123450, fuelUnit="litre", fuelQuantity=41.2, note="Süd")

    response = await fleet.admin.get("/fleet/exports/costs", headers={"Accept-Language": "de"})

    header, row = response.content.decode().splitlines()
    assert header.startswith("\ufeffDatum;Kennzeichen;Fahrzeug;Kategorie;Kosten (EUR);")
    assert row.startswith('02.03.2026;;"Volkswagen Golf";"Tanken";1234,50;;41,2;"l";"Süd";')


async def test_vehicle_export_sums_the_period(fleet):
    await add_trip(fleet)
    await add_cost(fleet)
    await add_cost(fleet, date="2025-12-31")

    rows = await export_columns(
        fleet.admin, "vehicles", "Drivers", "Distance (km)", "Cost (EUR)", startDate="2026-01-01"
    )

    assert rows == [["Jonas Weber", "40", "40,00"]]


async def test_driver_export_includes_removed_members(fleet, monkeypatch):
    monkeypatch.setattr(csv_export, "BATCH_SIZE", 1)
    await fleet.admin.delete(f"/fleet/members/{fleet.member_id}")

    rows = await export_columns(fleet.admin, "drivers", "Name", "Role", "Status")

    assert ["Jonas Weber", "Driver", "Removed"] in rows


async def test_trip_export_has_distance_only_in_valid_revision(fleet, monkeypatch):
    monkeypatch.setattr(csv_export, "BATCH_SIZE", 1)
    await add_trip(fleet, originalId=await add_trip(fleet, endKm=1400), endKm=1040)

    rows = await export_columns(fleet.admin, "trips", "Driver", "Status", "Distance (km)")

    assert rows == [["Jonas Weber", "Replaced", ""], ["Jonas Weber", "Valid", "40"]]


async def test_damage_export_keeps_formula_as_text(fleet):
    await add_damage(fleet, description="=SUM(A1:A9)")

    assert await export_columns(fleet.admin, "damages", "Description") == [["'=SUM(A1:A9)"]]


@pytest.mark.parametrize(
    ("kind", "column_name"),
    [("vehicles", "Drivers"), ("drivers", "Name"), ("trips", "Driver"), ("trips", "Entered by")],
)
async def test_export_keeps_member_name_as_text(fleet, kind, column_name):
    await fleet.admin.put(
        f"/fleet/members/{fleet.member_id}", json={"name": '=1";=2', "role": "driver"}
    )
    await add_trip(fleet)

    assert ["'=1\";=2"] in await export_columns(fleet.admin, kind, column_name)


async def test_refund_is_exported_as_a_negative_number(fleet):
    await add_cost(fleet, amountCents=-500)

    assert await export_columns(fleet.admin, "costs", "Cost (EUR)") == [["-5,00"]]


async def test_audit_export_names_the_defects(fleet):
    await add_audit_result(fleet)

    rows = await export_columns(fleet.admin, "audits", "Audit", "Result", "Defects", "OK")

    assert rows == [["Safety check", "Failed", "Brakes", ""]]


async def test_lapsed_fleet_can_export(fleet, resources):
    await set_plan(resources, fleet.admin, Plan.FREE)

    assert await export_columns(fleet.admin, "vehicles", "Vehicle") == [["Volkswagen Golf"]]


async def test_exports_hide_other_organizations(fleet, create_signed_in_client):
    for add_record in [add_trip, add_cost, add_damage, add_audit_result]:
        await add_record(fleet)
    other_admin = await create_fleet_owner(create_signed_in_client)

    row_counts = {kind: len(await export_columns(other_admin, kind)) for kind in ExportKind}

    assert row_counts == {
        "vehicles": 0,
        "drivers": 1,
        "trips": 0,
        "costs": 0,
        "damages": 0,
        "audits": 0,
    }


@pytest.mark.parametrize(
    "enum_class", [DamageArea, DiaryCategory, FuelUnit, MemberRole, MemberStatus, TripPurpose]
)
def test_every_enum_value_has_label(enum_class):
    assert set(enum_class) <= set(LABELS)
