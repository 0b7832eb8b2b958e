from radstand.invoices.schemas import (
    HourlyRate,
    InvoiceLine,
    InvoiceRating,
    MarketComparison,
    PriceLevel,
    SumCheck,
)
from radstand.research.schemas import CostRange


def compare_with_market(amount_cents: int, market_range: CostRange) -> MarketComparison:
    """Both limits of market_range are fair."""
    level = PriceLevel.FAIR
    if amount_cents < market_range.min_cents:
        level = PriceLevel.LOW
    elif amount_cents > market_range.max_cents:
        level = PriceLevel.HIGH
    return MarketComparison(amount_cents=amount_cents, market_range=market_range, level=level)


def compare_line_sum(lines: list[InvoiceLine]) -> MarketComparison | None:
    """Compare the lines that have a market range, less their share of the discounts."""
    comparisons = [line.comparison for line in lines if line.comparison]
    if not comparisons:
        return None
    market_range = CostRange(
        min_cents=sum(comparison.market_range.min_cents for comparison in comparisons),
        max_cents=sum(comparison.market_range.max_cents for comparison in comparisons),
    )
    compared_cents = sum(comparison.amount_cents for comparison in comparisons)
    undiscounted_cents = sum(line.gross_cents for line in lines if line.gross_cents > 0)
    paid_share = max(sum(line.gross_cents for line in lines), 0) / undiscounted_cents
    return compare_with_market(round(compared_cents * paid_share), market_range)


def rate_invoice(
    lines: list[InvoiceLine], hourly_rate: HourlyRate | None, sum_checks: list[SumCheck]
) -> InvoiceRating | None:
    sum_comparison = compare_line_sum(lines)
    if sum_comparison and sum_comparison.level == PriceLevel.HIGH:
        return InvoiceRating.HIGH
    levels = [line.comparison.level for line in lines if line.comparison]
    if hourly_rate:
        levels.append(hourly_rate.comparison.level)
    if PriceLevel.HIGH in levels or not all(check.is_correct for check in sum_checks):
        return InvoiceRating.QUESTIONABLE
    return InvoiceRating(sum_comparison.level) if sum_comparison else None
