"""Recalculates the printed amounts. A check is omitted if the invoice lacks its inputs."""

from radstand.invoices.prompt import InvoiceReply, LineReply
from radstand.invoices.schemas import SumCheck, SumCheckType
from radstand.invoices.vat import get_legal_vat_percent

ROUNDING_TOLERANCE_CENTS = 5

# A printed amount, and the amount that follows from the others.
AmountPair = tuple[int | None, int | None]


def compute_expected_line_cents(line: LineReply) -> int:
    """Accept a total below quantity times unit price, since a line can include a discount."""
    if line.quantity is None or line.unit_price_cents is None or line.is_fuel:
        return line.total_cents
    product_cents = round(line.quantity * line.unit_price_cents)
    # The printed unit price is rounded by up to half a cent.
    tolerance_cents = 1 + abs(line.quantity) / 2
    return product_cents if line.total_cents > product_cents + tolerance_cents else line.total_cents


def compare_line_totals(invoice: InvoiceReply) -> AmountPair:
    if all(line.unit_price_cents is None or line.is_fuel for line in invoice.lines):
        return None, None
    return (
        sum(line.total_cents for line in invoice.lines),
        sum(compute_expected_line_cents(line) for line in invoice.lines),
    )


def compare_subtotal(invoice: InvoiceReply) -> AmountPair:
    if not invoice.lines or invoice.total_cents is None:
        return None, None
    line_sum_cents = sum(line.total_cents for line in invoice.lines)
    if invoice.line_prices_include_vat or not (invoice.vat_cents or invoice.vat_percent):
        return invoice.total_cents - (invoice.added_after_vat_cents or 0), line_sum_cents
    return invoice.net_cents, line_sum_cents


def compare_vat(invoice: InvoiceReply) -> AmountPair:
    vat_percent = get_legal_vat_percent(invoice)
    if invoice.net_cents is None or vat_percent is None:
        return None, None
    return invoice.vat_cents, round(invoice.net_cents * vat_percent / 100)


def compare_total(invoice: InvoiceReply) -> AmountPair:
    if invoice.net_cents is None or invoice.vat_cents is None:
        return None, None
    added_cents = invoice.added_after_vat_cents or 0
    return invoice.total_cents, invoice.net_cents + invoice.vat_cents + added_cents


def check_sums(invoice: InvoiceReply) -> list[SumCheck]:
    amounts_by_type = {
        SumCheckType.LINE_TOTALS: compare_line_totals(invoice),
        SumCheckType.SUBTOTAL: compare_subtotal(invoice),
        SumCheckType.VAT: compare_vat(invoice),
        SumCheckType.TOTAL: compare_total(invoice),
    }
    return [
        SumCheck(
            type=check_type,
            stated_cents=stated_cents,
            expected_cents=expected_cents,
            is_correct=abs(stated_cents - expected_cents) <= ROUNDING_TOLERANCE_CENTS,
        )
        for check_type, (stated_cents, expected_cents) in amounts_by_type.items()
        if stated_cents is not None and expected_cents is not None
    ]
