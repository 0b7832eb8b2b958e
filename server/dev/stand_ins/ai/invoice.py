from dev.stand_ins.ai.request import AiRequest
from radstand.database import get_current_time
from radstand.invoices.prompt import InvoiceReply, LineReply
from radstand.invoices.schemas import InvoiceLineType, WorkshopType

# Descriptions, quantity, unit, net unit price in cents, and gross market range in euros.
LINES = [
    (("Front brake discs", "Bremsscheiben vorn"), 2, "piece", 7800, (130, 220)),
    (("Front brake pads", "Bremsbeläge vorn"), 1, "piece", 12900, (60, 120)),
    (("Brake fluid", "Bremsflüssigkeit"), 1, "litre", 1500, (12, 25)),
    (("Replace discs and pads", "Scheiben und Beläge ersetzen"), 14, "work_unit", 1150, (130, 230)),
    (("Change brake fluid", "Bremsflüssigkeit wechseln"), 4, "work_unit", 1150, (40, 75)),
]
QUESTIONS = [
    (
        "Which brand of brake pads did you fit, and is there a cheaper one?",
        "Welche Bremsbeläge haben Sie verbaut, und gibt es günstigere?",
    ),
    ("How thick were the old discs?", "Wie dick waren die alten Bremsscheiben noch?"),
]


def build_invoice_reply(request: AiRequest) -> InvoiceReply:
    lines = [
        LineReply(
            description=request.translate(*descriptions),
            type=InvoiceLineType.LABOR if unit == "work_unit" else InvoiceLineType.PART,
            is_fuel=False,
            quantity=quantity,
            unit=unit,
            unit_price_cents=unit_price_cents,
            total_cents=quantity * unit_price_cents,
            market_min_euros=min_euros,
            market_max_euros=max_euros,
        )
        for descriptions, quantity, unit, unit_price_cents, (min_euros, max_euros) in LINES
    ]
    return InvoiceReply(
        is_receipt=True,
        title=request.translate("Front brakes", "Bremsen vorn"),
        issuer=request.translate("Sample Workshop", "Beispiel-Werkstatt"),
        date=get_current_time().date(),
        country_code="DE",
        currency="EUR",
        category="repair",
        workshop_type=WorkshopType.INDEPENDENT,
        vehicle_make="VW",
        mileage_km=84_500,
        line_prices_include_vat=False,
        work_units_per_hour=None,
        lines=lines,
        net_cents=507_00,
        vat_percent=19,
        vat_cents=96_33,
        added_after_vat_cents=None,
        total_cents=603_33,
        questions=[request.translate(*question) for question in QUESTIONS],
    )
