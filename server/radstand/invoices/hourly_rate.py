from radstand.invoices.prompt import InvoiceReply
from radstand.invoices.rating import compare_with_market
from radstand.invoices.schemas import HourlyRate, InvoiceLineType, WorkshopType
from radstand.invoices.vat import convert_to_net_cents, is_german_invoice
from radstand.research.schemas import CostRange
from radstand.vehicle_names.makes import find_make

# Net rates for mechanical work; docs/analyses.md describes their origin.
REFERENCE_RATES = {
    WorkshopType.INDEPENDENT: CostRange(min_cents=85_00, max_cents=125_00),
    WorkshopType.BRAND: CostRange(min_cents=120_00, max_cents=220_00),
    WorkshopType.UNKNOWN: CostRange(min_cents=85_00, max_cents=220_00),
}

TIME_UNITS_PER_HOUR = 100
DEFAULT_WORK_UNITS_PER_HOUR = 10
WORK_UNITS_PER_HOUR_BY_MAKE = {"BMW": 12, "Mercedes-Benz": 12}
MIN_LABOR_HOURS = 0.01


def get_usual_work_units_per_hour(make_text: str | None) -> int:
    make = find_make(make_text or "")
    return WORK_UNITS_PER_HOUR_BY_MAKE.get(make.name if make else "", DEFAULT_WORK_UNITS_PER_HOUR)


def compute_hourly_rate(invoice: InvoiceReply) -> HourlyRate | None:
    """Return the net rate over all labor lines that state their time."""
    work_units_per_hour = invoice.work_units_per_hour or get_usual_work_units_per_hour(
        invoice.vehicle_make
    )
    units_per_hour = {"hour": 1, "work_unit": work_units_per_hour, "time_unit": TIME_UNITS_PER_HOUR}
    timed_lines = [
        line
        for line in invoice.lines
        if line.type == InvoiceLineType.LABOR
        and line.unit in units_per_hour
        and line.quantity
        and line.total_cents > 0
    ]
    hours = sum((line.quantity or 0) / units_per_hour[line.unit] for line in timed_lines)
    if hours < MIN_LABOR_HOURS or not is_german_invoice(invoice):
        return None
    net_cents = convert_to_net_cents(invoice, sum(line.total_cents for line in timed_lines))
    has_work_units = any(line.unit == "work_unit" for line in timed_lines)
    is_assumed = has_work_units and not invoice.work_units_per_hour
    reference_rate = REFERENCE_RATES[invoice.workshop_type]
    return HourlyRate(
        comparison=compare_with_market(round(net_cents / hours), reference_rate),
        workshop_type=invoice.workshop_type,
        assumed_work_units_per_hour=work_units_per_hour if is_assumed else None,
    )
