from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import case
from sqlalchemy.dialects.postgresql import insert

from radstand.database import get_current_time
from radstand.error_codes import ErrorCode
from radstand.errors import RateLimitError
from radstand.hashing import compute_keyed_hash
from radstand.rate_limits.models import RateLimitCounter
from radstand.resources import Resources


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_requests: int
    window: timedelta


async def enforce_rate_limit(resources: Resources, limit: RateLimit, subject: str) -> None:
    """Count one request by subject, in a transaction of its own so that failures count too."""
    now = get_current_time()
    window_end = now + limit.window
    has_expired = RateLimitCounter.expires_at <= now
    key_hash = compute_keyed_hash(resources.settings, f"{limit.name}:{subject}")
    statement = (
        insert(RateLimitCounter)
        .values(key_hash=key_hash, request_count=1, expires_at=window_end)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key_hash],
            set_={
                "request_count": case((has_expired, 1), else_=RateLimitCounter.request_count + 1),
                "expires_at": case((has_expired, window_end), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.request_count)
    )
    async with resources.session_factory.begin() as session:
        request_count = (await session.execute(statement)).scalar_one()
    if request_count > limit.max_requests:
        raise RateLimitError(
            ErrorCode.RATE_LIMITED,
            f"{limit.name} allows max_requests={limit.max_requests} per window={limit.window}",
        )
