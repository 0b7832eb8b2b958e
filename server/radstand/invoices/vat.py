from datetime import date

from radstand.invoices.prompt import InvoiceReply

GERMAN_VAT_PERCENT = 19
TEMPORARY_VAT_PERCENT = 16
TEMPORARY_VAT_START = date(2020, 7, 1)
TEMPORARY_VAT_END = date(2020, 12, 31)


def is_german_invoice(invoice: InvoiceReply) -> bool:
    return invoice.country_code in {"DE", None} and invoice.currency in {"EUR", None}


def get_legal_vat_percent(invoice: InvoiceReply) -> float | None:
    """Return the German rate of the invoice date, or the printed rate of a foreign invoice."""
    # A small business charges no VAT (UStG section 19).
    if invoice.vat_cents == 0 or invoice.vat_percent == 0:
        return 0
    # vat_percent is None if the invoice has several rates.
    if invoice.vat_percent is None or not is_german_invoice(invoice):
        return invoice.vat_percent
    if invoice.date and TEMPORARY_VAT_START <= invoice.date <= TEMPORARY_VAT_END:
        return TEMPORARY_VAT_PERCENT
    return GERMAN_VAT_PERCENT


def get_charged_vat_factor(invoice: InvoiceReply) -> float:
    """Without a single printed rate, use the average rate of the invoice."""
    if invoice.vat_percent is not None:
        return 1 + invoice.vat_percent / 100
    net_cents, vat_cents = invoice.net_cents or 0, invoice.vat_cents or 0
    return 1 + vat_cents / net_cents if 0 < vat_cents < net_cents else 1


def convert_to_gross_cents(invoice: InvoiceReply, line_cents: int) -> int:
    if invoice.line_prices_include_vat:
        return line_cents
    return round(line_cents * get_charged_vat_factor(invoice))


def convert_to_net_cents(invoice: InvoiceReply, line_cents: int) -> int:
    if invoice.line_prices_include_vat:
        return round(line_cents / get_charged_vat_factor(invoice))
    return line_cents
