from typing import Annotated, Literal

from pydantic import Field

from radstand.ai.prompt import Prompt
from radstand.ai.schemas import AiDate, AiName, AiReply, AiText, AiTextList, EstimatedEuros
from radstand.diary.models import DiaryCategory
from radstand.invoices.schemas import InvoiceLineType, WorkshopType
from radstand.vehicles.schemas import MileageKm

INSTRUCTIONS = """\
You audit car repair bills in Germany. The photos should be the pages of one workshop invoice or \
estimate, or one receipt for fuel, charging or another car expense. The user message may name the \
car. If the photos show anything else, or the amounts are illegible, set isReceipt to false.

Transcribe amounts exactly as printed, in cents (1.249,50 is 124950). Never correct or calculate \
a printed amount, even if it looks wrong: the app checks the arithmetic itself.
- title: the main work or purchase, in at most four words. issuer: the business's name.
- date: the invoice date as YYYY-MM-DD. countryCode and currency: ISO codes, such as DE and EUR.
- category: inspection only for the statutory HU or AU; service for scheduled maintenance; \
purchase only for the price of the car itself.
- workshopType: brand for a manufacturer's dealer or service partner; independent for other \
workshops and chains; otherwise unknown.
- linePricesIncludeVat: false if VAT is added below the lines, as on most workshop invoices.
- workUnitsPerHour: only if the invoice says how many AW make an hour.
- netCents, vatPercent, vatCents: null if not printed. If there are several VAT rates, vatPercent \
is null, and netCents and vatCents are the sums over all rates.
- addedAfterVatCents: the sum of amounts added outside the net total, such as a passed-through \
inspection fee or tax on exchange parts (Altteilsteuer). Do not list these as lines.
- totalCents: the final total including VAT, before any deposit or payment is deducted.

lines holds each charged line once, without subtotals or amounts carried over between pages. A \
separate discount is a line with a negative total. Leave out part numbers. unit is hour, \
work_unit (AW), time_unit (ZE), litre, kwh or piece. isFuel is true only for petrol, diesel, \
autogas or charging, not for oil or AdBlue.

On a workshop invoice, estimate for each part, labor and paintwork line what that whole quantity \
usually costs for this car at this type of workshop in Germany, in whole euros including VAT \
(marketMinEuros, marketMaxEuros). Base it on the usual part prices and working time, never on the \
printed price. Use null for a line too vague to price, and on every other receipt.

questions: for a workshop invoice, two to five polite questions about specific lines, such as \
duplicate labor, unusual times or quantities, or flat fees. They address the workshop, in German \
as "Sie". Otherwise an empty list."""

Cents = Annotated[int, Field(ge=-100_000_000, le=100_000_000)]
Percent = Annotated[float, Field(ge=0, le=100)]


class LineReply(AiReply):
    description: AiText
    type: InvoiceLineType
    is_fuel: bool
    quantity: Annotated[float, Field(ge=-100_000, le=100_000)] | None
    unit: Literal["hour", "work_unit", "time_unit", "litre", "kwh", "piece"]
    unit_price_cents: Cents | None
    total_cents: Cents
    market_min_euros: EstimatedEuros | None
    market_max_euros: EstimatedEuros | None


class InvoiceReply(AiReply):
    is_receipt: bool
    title: AiName
    issuer: AiName
    date: AiDate
    country_code: AiName
    currency: Annotated[str, Field(pattern=r"^[A-Z]{3}$")] | None
    category: DiaryCategory
    workshop_type: WorkshopType
    vehicle_make: AiName
    mileage_km: MileageKm | None
    line_prices_include_vat: bool
    work_units_per_hour: Annotated[int, Field(ge=0, le=100)] | None
    lines: list[LineReply] = Field(max_length=100)
    net_cents: Cents | None
    vat_percent: Percent | None
    vat_cents: Cents | None
    added_after_vat_cents: Cents | None
    total_cents: Cents | None
    questions: AiTextList


INVOICE_PROMPT = Prompt("invoice", INSTRUCTIONS, InvoiceReply)
