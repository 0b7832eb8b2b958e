from uuid import uuid4

from radstand.auth.schemas import Credentials
from radstand.auth.service import build_credentials, create_user_session, get_or_create_user
from radstand.ledger.models import LedgerEntry, LedgerReason
from radstand.ledger.service import get_balance
from radstand.resources import Resources
from radstand.users.models import Plan


async def sign_in_test_account(
    resources: Resources,
    email: str | None = None,
    plan: Plan | None = None,
    balance: int | None = None,
) -> Credentials:
    """Create a session without a code. A repeated email gives a second device of that account."""
    async with resources.session_factory.begin() as session:
        user = await get_or_create_user(session, email or f"user-{uuid4().hex[:8]}@example.com")
        if plan is not None:
            user.plan = plan
        if balance is not None:
            delta = balance - await get_balance(session, user.id)
            reason = LedgerReason.PACK if delta > 0 else LedgerReason.ANALYSIS
            session.add(LedgerEntry(user_id=user.id, delta=delta, reason=reason))
        return build_credentials(resources.settings, await create_user_session(session, user))
