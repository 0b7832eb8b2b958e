from radstand.ai.client import request_reply
from radstand.diary.models import DiaryCategory
from radstand.error_codes import ErrorCode
from radstand.errors import InvalidInputError
from radstand.invoices.hourly_rate import compute_hourly_rate
from radstand.invoices.prompt import INVOICE_PROMPT, InvoiceReply, LineReply
from radstand.invoices.rating import compare_line_sum, compare_with_market, rate_invoice
from radstand.invoices.schemas import FuelPurchase, InvoiceLine, InvoiceResult
from radstand.invoices.sum_checks import check_sums
from radstand.invoices.vat import convert_to_gross_cents
from radstand.language import Language
from radstand.research.schemas import CostRange
from radstand.resources import Resources

MIN_QUANTITY = 0.01
QUANTITY_DECIMALS = 3


def build_line(invoice: InvoiceReply, line: LineReply) -> InvoiceLine:
    gross_cents = convert_to_gross_cents(invoice, line.total_cents)
    market_range = CostRange.from_euros(line.market_min_euros, line.market_max_euros)
    comparison = None
    if market_range and gross_cents > 0 and invoice.currency in {"EUR", None}:
        comparison = compare_with_market(gross_cents, market_range)
    return InvoiceLine(
        description=line.description, type=line.type, gross_cents=gross_cents, comparison=comparison
    )


def find_fuel_purchase(invoice: InvoiceReply) -> FuelPurchase | None:
    """Sum the fuel lines that have the unit of the first one. Shop items do not count."""
    fuel_lines = [
        line
        for line in invoice.lines
        if line.is_fuel and line.unit in {"litre", "kwh"} and (line.quantity or 0) >= MIN_QUANTITY
    ]
    if not fuel_lines:
        return None
    unit = fuel_lines[0].unit
    lines = [line for line in fuel_lines if line.unit == unit]
    return FuelPurchase(
        quantity=round(sum(line.quantity or 0 for line in lines), QUANTITY_DECIMALS),
        unit=unit,
        amount_cents=convert_to_gross_cents(invoice, sum(line.total_cents for line in lines)),
    )


def evaluate_invoice(invoice: InvoiceReply) -> InvoiceResult:
    title = invoice.title or invoice.issuer
    if not invoice.is_receipt or not title:
        raise InvalidInputError(
            ErrorCode.INVOICE_NOT_RECOGNIZED, "The photos show no legible invoice or receipt"
        )
    if invoice.total_cents is None:
        raise InvalidInputError(ErrorCode.INVOICE_INCOMPLETE, "No photo shows the invoice total")
    lines = [build_line(invoice, line) for line in invoice.lines]
    hourly_rate = compute_hourly_rate(invoice)
    sum_checks = check_sums(invoice)
    return InvoiceResult(
        title=title,
        issuer=invoice.issuer,
        date=invoice.date,
        mileage_km=invoice.mileage_km or None,
        category=invoice.category,
        currency=invoice.currency or "EUR",
        total_cents=invoice.total_cents,
        fuel=find_fuel_purchase(invoice) if invoice.category == DiaryCategory.FUEL else None,
        lines=lines,
        comparison=compare_line_sum(lines),
        hourly_rate=hourly_rate,
        sum_checks=sum_checks,
        rating=rate_invoice(lines, hourly_rate, sum_checks),
        questions=invoice.questions,
    )


async def analyze_invoice(
    resources: Resources, language: Language, photos: list[bytes], vehicle_description: str
) -> InvoiceResult:
    reply = await request_reply(resources, INVOICE_PROMPT, language, vehicle_description, photos)
    return evaluate_invoice(reply)
