"""Single-use codes that prove access to an e-mail address."""

import secrets
from dataclasses import replace
from datetime import timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from radstand.auth.models import CodePurpose, VerificationCode
from radstand.auth.schemas import CodeVerification
from radstand.auth.texts import CODE_MAILS
from radstand.database import get_current_time
from radstand.error_codes import ErrorCode
from radstand.errors import UnauthorizedError
from radstand.hashing import compute_keyed_hash
from radstand.language import Language
from radstand.mail.service import send_mail
from radstand.rate_limits.service import RateLimit, enforce_rate_limit
from radstand.resources import Resources
from radstand.settings import Settings

CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILED_ATTEMPTS = 5
CODES_PER_ADDRESS = RateLimit("codes_per_address", max_requests=5, window=timedelta(hours=1))


async def send_code(
    resources: Resources,
    email: str,
    purpose: CodePurpose,
    language: Language,
    user_id: UUID | None = None,
) -> None:
    """Send a new code, which replaces an earlier one for the same email and purpose."""
    await enforce_rate_limit(resources, CODES_PER_ADDRESS, email)
    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        "user_id": user_id,
        "code_hash": compute_keyed_hash(resources.settings, f"{email}:{code}"),
        "failed_attempt_count": 0,
        "expires_at": get_current_time() + CODE_LIFETIME,
    }
    async with resources.session_factory.begin() as session:
        await session.execute(
            insert(VerificationCode)
            .values(email=email, purpose=purpose, **values)
            .on_conflict_do_update(index_elements=["email", "purpose"], set_=values)
        )
    await send_mail(resources, email, replace(CODE_MAILS[purpose, language], code=code))


async def consume_code(
    session: AsyncSession,
    settings: Settings,
    verification: CodeVerification,
    purpose: CodePurpose,
    user_id: UUID | None = None,
) -> None:
    """Delete the matching code. A failed attempt is committed before the error is raised."""
    error = UnauthorizedError(ErrorCode.INVALID_CODE, "code is wrong, expired or already used")
    stored_code = await session.get(
        VerificationCode, (verification.email, purpose), with_for_update=True
    )
    if (
        stored_code is None
        or stored_code.user_id != user_id
        or stored_code.expires_at <= get_current_time()
        or stored_code.failed_attempt_count >= MAX_FAILED_ATTEMPTS
    ):
        raise error
    code_hash = compute_keyed_hash(settings, f"{verification.email}:{verification.code}")
    if not secrets.compare_digest(stored_code.code_hash, code_hash):
        stored_code.failed_attempt_count += 1
        await session.commit()
        raise error
    await session.delete(stored_code)
