from contextlib import suppress

from sqlalchemy import delete
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from radstand.account.texts import build_email_change_notice
from radstand.auth.codes import consume_code
from radstand.auth.models import CodePurpose, UserSession
from radstand.auth.schemas import CodeVerification, Credentials
from radstand.auth.service import build_credentials
from radstand.error_codes import ErrorCode
from radstand.errors import ConflictError, ServiceUnavailableError
from radstand.language import Language
from radstand.mail.service import send_mail
from radstand.resources import Resources
from radstand.users.models import User


async def save_email(session: AsyncSession, user: User, email: str) -> None:
    session.add(user)
    user.email = email
    try:
        await session.flush()
    except IntegrityError:
        # The database's message contains the address.
        raise ConflictError(ErrorCode.EMAIL_IN_USE, "email belongs to another account") from None


async def revoke_other_sessions(session: AsyncSession, user_session: UserSession) -> None:
    await session.execute(
        delete(UserSession).where(
            UserSession.user_id == user_session.user_id, UserSession.id != user_session.id
        )
    )


async def change_user_email(
    resources: Resources,
    user_session: UserSession,
    verification: CodeVerification,
    language: Language,
) -> Credentials:
    settings = resources.settings
    user = user_session.user
    previous_email = user.email
    async with resources.session_factory() as session:
        await consume_code(session, settings, verification, CodePurpose.EMAIL_CHANGE, user.id)
        await save_email(session, user, verification.email)
        await revoke_other_sessions(session, user_session)
        await session.commit()
    contact_email = settings.legal.email or settings.mail_from
    notice = build_email_change_notice(user.email, contact_email, language)
    # The change is committed, so the request must succeed. send_mail logs the failure.
    with suppress(ServiceUnavailableError):
        await send_mail(resources, previous_email, notice)
    return build_credentials(settings, user_session)
