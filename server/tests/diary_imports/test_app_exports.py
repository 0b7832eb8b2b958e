import pytest

from tests.diary_imports.support import list_error_codes, list_values, preview_lines

SPRITMONITOR_FUELINGS = "Datum;Km-Stand;Teil-Km;Spritmenge;Kosten;Währung;Tankart;Kraftstoff"
SPRITMONITOR_COSTS = "Date;Odometer;Cost type;Total price;Currency;Note"
FUELIO_VEHICLE = ['"## Vehicle"', "Name,DistUnit,FuelUnit,FuelUnitTank2", "Mini,1,2,0"]
FUELIO_LOG = ['"## Log"', "Data,Odo (mi),Fuel (gallons),Full,Price (optional),TankNumber,FuelType"]
FUELIO_COSTS = [
    '"## CostCategories"',
    "CostTypeID,Name",
    "40,Reifen",
    '"## Costs"',
    "CostTitle,Date,Odo,CostTypeID,Cost,isTemplate,isIncome",
]
DRIVVO_FUEL = '"Price / L","Total cost","Volume","Filled tank completely"'
DRIVVO_REFUELLING = [
    "##Refuelling",
    f'"Odometer (km)","Date","Fuel",{DRIVVO_FUEL},"Second fuel",{DRIVVO_FUEL} 2,"Notes"',
]
LUBELOGGER_FUEL = "Date,Odometer,FuelConsumed,Cost,FuelEconomy,IsFillToFull,MissedFuelUp,Notes,Tags"
LUBELOGGER_SERVICE = "Date,Description,Cost,Notes,Odometer,Tags"
RADSTAND_HEADER = "Datum;Kategorie;Betrag (EUR);Menge;Einheit;Vorherige Tankung fehlt;Notiz"


@pytest.mark.parametrize(
    ("lines", "expected_format"),
    [
        ([SPRITMONITOR_FUELINGS], "spritmonitor"),
        (FUELIO_VEHICLE, "fuelio"),
        (DRIVVO_REFUELLING, "drivvo"),
        ([LUBELOGGER_SERVICE], "lubelogger"),
        ([RADSTAND_HEADER], "radstand"),
        (["# Tanken", "Datum;Km-Stand;Kosten"], "spreadsheet"),
    ],
)
def test_format_is_detected(lines, expected_format):
    assert preview_lines(*lines).format == expected_format


@pytest.mark.parametrize(
    ("fill_up_type", "expected_flags"), [(1, (True, False)), (2, (False, False)), (3, (True, True))]
)
def test_spritmonitor_fill_up_type_sets_flags(fill_up_type, expected_flags):
    [entry] = preview_lines(SPRITMONITOR_FUELINGS, f"1.2.26;9;9;40;70;EUR;{fill_up_type};1").entries

    assert (entry.is_full_fill_up, entry.is_previous_fill_up_missed) == expected_flags


@pytest.mark.parametrize(
    ("fuel_code", "expected_unit"), [(1, "litre"), (19, "kwh"), ("19,00", "kwh"), (21, None)]
)
def test_spritmonitor_fuel_code_sets_unit(fuel_code, expected_unit):
    preview = preview_lines(SPRITMONITOR_FUELINGS, f"1.2.26;9;9;40;70;EUR;1;{fuel_code}")

    assert list_values(preview, "fuelUnit") == [expected_unit]


def test_spritmonitor_backslash_escapes_quote():
    preview = preview_lines(SPRITMONITOR_COSTS, '1.2.26;;Repair;10;"EUR";"17\\"; Alu"')

    assert list_values(preview, "note") == ['17"; Alu']


@pytest.mark.parametrize("cost_type", ["7", "Supervisory board"])
def test_spritmonitor_cost_type_is_code_or_name(cost_type):
    preview = preview_lines(SPRITMONITOR_COSTS, f"1.2.26;;{cost_type};10;EUR;")

    assert list_values(preview, "category") == ["inspection"]


@pytest.mark.parametrize(("tank_number", "expected_litres"), [(1, 45.461), (2, 10), ("2.0", 10)])
def test_fuelio_tank_sets_unit(tank_number, expected_litres):
    preview = preview_lines(*FUELIO_VEHICLE, *FUELIO_LOG, f"2026-02-01,9,10,1,70,{tank_number},100")

    assert list_values(preview, "fuelQuantity") == [expected_litres]


@pytest.mark.parametrize(
    ("field_name", "expected_value"),
    [("mileageKm", 1609), ("category", "tyres"), ("amountCents", -8000)],
)
def test_fuelio_income_row_is_translated(field_name, expected_value):
    preview = preview_lines(*FUELIO_VEHICLE, *FUELIO_COSTS, "Verkauf,2026-02-01,1000,40,80.0,0,1")

    assert list_values(preview, field_name) == [expected_value]


def test_fuelio_template_is_reported():
    preview = preview_lines(*FUELIO_VEHICLE, *FUELIO_COSTS, "Vorlage,2026-02-01,0,40,80.0,1,0")

    assert list_error_codes(preview) == ["template_row"]


def test_drivvo_second_fuel_is_a_second_entry():
    line = "900,2026-02-01 08:15:00,Gasoline,1.5,61.833,40,Yes,LPG,1,20,20,No,"

    assert list_values(preview_lines(*DRIVVO_REFUELLING, line), "amountCents") == [6183, 2000]


def test_drivvo_escapes_are_decoded():
    line = "900,2026-02-01 08:15,,1.5,60,40,Yes,,0,0,0,No,%u0160koda %uD83D%uDE97"

    assert list_values(preview_lines(*DRIVVO_REFUELLING, line), "note") == ["Škoda 🚗"]


def test_drivvo_translated_columns_are_read_by_index():
    lines = ["#Servicio", "Odómetro (km),Fecha,Costo total,Tipo", "900,2026-02-01 08:15,45,Aceite"]

    assert list_values(preview_lines(*lines), "amountCents") == [4500]


def test_drivvo_unknown_section_is_reported():
    lines = [*DRIVVO_REFUELLING, "##Income", "Odometer (km),Date,Value", "900,2026-02-01,45"]

    assert list_error_codes(preview_lines(*lines)) == ["unsupported_section"]


@pytest.mark.parametrize(
    "column_names",
    [
        "Odometer (km),Date,Fuel,Price / L,Volume,Total cost",
        "Odometer (km),Date,Notes,Fuel,Price / L,Total cost,Volume",
        "Date,Odometer (km),Fuel,Price / L,Total cost,Volume",
    ],
)
def test_drivvo_row_below_moved_columns_is_reported(column_names):
    header = f"{column_names},Filled tank completely"

    preview = preview_lines("##Refuelling", header, "900,2026-02-01,,0,0,0")

    assert list_error_codes(preview) == ["moved_columns"]


def test_drivvo_second_fuel_is_read_after_an_inserted_column():
    header = f"Odometer (km),Date,Fuel,{DRIVVO_FUEL},Notes,Second fuel,{DRIVVO_FUEL}"

    preview = preview_lines("##Refuelling", header, "900,2026-02-01,,1.5,60,40,Yes,,LPG,1,20,20,No")

    assert list_values(preview, "amountCents") == [6000, 2000]


def test_drivvo_title_above_header_is_skipped():
    marker, header = DRIVVO_REFUELLING

    preview = preview_lines(marker, "My Golf", header, "900,2026-02-01,,1.5,60,40,Yes,,0,0,0,No,")

    assert list_values(preview, "amountCents") == [6000]


def test_drivvo_sections_share_date_order():
    header = "Odometer (km),Date,Total cost"
    lines = ["##Expense", header, "900,20/03/2026,5", "##Service", header, "950,10/04/2026,45"]

    assert list_values(preview_lines(*lines), "date") == ["2026-03-20", "2026-04-10"]


@pytest.mark.parametrize(("distance_unit", "expected_litres"), [("km", 10), ("mi", 37.854)])
def test_drivvo_gallon_label_applies_only_with_miles(distance_unit, expected_litres):
    header = f"Odometer ({distance_unit}),Date,Fuel,Price / gal,Total cost,Volume"

    preview = preview_lines("##Refuelling", header, "900,2026-02-01,,1.5,15,10")

    assert list_values(preview, "fuelQuantity") == [expected_litres]


def test_lubelogger_fuel_cost_has_no_thousands_separator():
    preview = preview_lines(LUBELOGGER_FUEL, '01.02.2026,900,38,"66,462",0,True,False,,')

    assert list_values(preview, "amountCents") == [6646]


def test_lubelogger_category_option_applies_to_all_rows():
    preview = preview_lines(LUBELOGGER_SERVICE, "01.02.2026,Ölwanne,10 €,,900,", category="repair")

    assert list_values(preview, "category") == ["repair"]


def test_radstand_formula_escape_is_removed():
    preview = preview_lines(RADSTAND_HEADER, "01.02.2026;Wartung;10,00;;;;'=1+1")

    assert list_values(preview, "note") == ["=1+1"]
