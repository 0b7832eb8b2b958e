from datetime import datetime
from uuid import UUID

from radstand.ledger.models import LedgerReason
from radstand.research.models import ResearchKind
from radstand.schemas import ApiModel


class CreditEntry(ApiModel):
    id: UUID
    delta: int
    reason: LedgerReason
    # Null for a purchase, and for an analysis that has been deleted.
    research_kind: ResearchKind | None
    created_at: datetime


class CreditsPage(ApiModel):
    balance: int
    entries: list[CreditEntry]
    total_count: int
