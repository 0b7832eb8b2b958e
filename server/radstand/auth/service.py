from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from radstand.auth.models import UserSession
from radstand.auth.schemas import Credentials
from radstand.auth.tokens import encode_token
from radstand.database import get_current_time
from radstand.ledger.models import LedgerEntry, LedgerReason
from radstand.settings import Settings
from radstand.users.models import User
from radstand.users.schemas import Account

SIGNUP_CREDITS = 10


async def get_or_create_user(session: AsyncSession, email: str) -> User:
    """Return the user; only the transaction that inserts the row posts the signup credits."""
    created_user_id = await session.scalar(
        insert(User).values(email=email).on_conflict_do_nothing().returning(User.id)
    )
    if created_user_id is not None:
        session.add(
            LedgerEntry(user_id=created_user_id, delta=SIGNUP_CREDITS, reason=LedgerReason.SIGNUP)
        )
    return (await session.scalars(select(User).where(User.email == email))).one()


def build_credentials(settings: Settings, user_session: UserSession) -> Credentials:
    return Credentials(
        token=encode_token(settings, user_session.id),
        account=Account.model_validate(user_session.user),
    )


async def create_user_session(session: AsyncSession, user: User) -> UserSession:
    user_session = UserSession(user=user)
    session.add(user_session)
    await session.flush()
    return user_session


async def renew_user_session(session: AsyncSession, session_id: UUID) -> None:
    await session.execute(
        update(UserSession)
        .where(UserSession.id == session_id)
        .values(renewed_at=get_current_time())
    )


async def revoke_user_session(session: AsyncSession, session_id: UUID) -> None:
    await session.execute(delete(UserSession).where(UserSession.id == session_id))
