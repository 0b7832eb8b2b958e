from datetime import timedelta

from sqlalchemy import select

from radstand.database import get_current_time
from radstand.error_codes import ErrorCode
from radstand.research.models import Research, ResearchStatus
from radstand.research.paid_analysis import ANALYSIS_TIMEOUT_SECONDS
from radstand.research.reservations import settle_research
from radstand.resources import Resources

MAX_PENDING_AGE = timedelta(seconds=2 * ANALYSIS_TIMEOUT_SECONDS)


async def refund_interrupted_analyses(resources: Resources) -> None:
    """Settle the records that a crashed process left pending."""
    query = select(Research).where(
        Research.status == ResearchStatus.PENDING,
        Research.created_at < get_current_time() - MAX_PENDING_AGE,
    )
    async with resources.session_factory() as session:
        interrupted_records = (await session.scalars(query)).all()
    for research in interrupted_records:
        await settle_research(resources, research, ErrorCode.ANALYSIS_INTERRUPTED)
