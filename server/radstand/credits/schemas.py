from datetime import datetime
from uuid import UUID

from radstand.ledger.models import LedgerReason
from radstand.schemas import ApiModel


class CreditEntry(ApiModel):
    id: UUID
    delta: int
    reason: LedgerReason
    created_at: datetime


class CreditsPage(ApiModel):
    balance: int
    entries: list[CreditEntry]
    total_count: int
