from sqlalchemy import delete

from radstand.database import get_current_time
from radstand.rate_limits.models import RateLimitCounter
from radstand.resources import Resources


async def delete_expired_counters(resources: Resources) -> None:
    async with resources.session_factory.begin() as session:
        await session.execute(
            delete(RateLimitCounter).where(RateLimitCounter.expires_at <= get_current_time())
        )
