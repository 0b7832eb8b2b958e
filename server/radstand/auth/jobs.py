from datetime import timedelta

from sqlalchemy import delete

from radstand.auth.models import UserSession, VerificationCode
from radstand.database import get_current_time
from radstand.resources import Resources

# A session outlives its token: it owns the push registration, and the next inspection
# reminder can be up to three years away.
IDLE_SESSION_RETENTION = timedelta(days=3 * 366)


async def delete_expired_credentials(resources: Resources) -> None:
    now = get_current_time()
    async with resources.session_factory.begin() as session:
        await session.execute(delete(VerificationCode).where(VerificationCode.expires_at <= now))
        await session.execute(
            delete(UserSession).where(UserSession.renewed_at <= now - IDLE_SESSION_RETENTION)
        )
