from datetime import timedelta

from fastapi import APIRouter, status

from radstand.account.deletion import delete_user
from radstand.account.email_change import change_user_email
from radstand.auth.codes import send_code
from radstand.auth.dependencies import CurrentUser, CurrentUserSession
from radstand.auth.models import CodePurpose
from radstand.auth.schemas import CodeRequest, CodeVerification, Credentials
from radstand.error_codes import ErrorCode
from radstand.errors import InvalidInputError
from radstand.language import RequestLanguage
from radstand.rate_limits.service import RateLimit, enforce_rate_limit
from radstand.resources import AppResources

router = APIRouter(prefix="/account", tags=["account"])

CODES_PER_USER = RateLimit("email_codes_per_user", max_requests=10, window=timedelta(hours=1))


@router.post("/email/code", status_code=status.HTTP_204_NO_CONTENT)
async def request_email_change_code(
    body: CodeRequest, user: CurrentUser, language: RequestLanguage, resources: AppResources
) -> None:
    """The response is the same whether or not another account uses the address."""
    if body.email == user.email:
        raise InvalidInputError(ErrorCode.EMAIL_UNCHANGED, "email equals the current address")
    await enforce_rate_limit(resources, CODES_PER_USER, str(user.id))
    await send_code(resources, body.email, CodePurpose.EMAIL_CHANGE, language, user.id)


@router.put("/email")
async def change_email(
    body: CodeVerification,
    user_session: CurrentUserSession,
    language: RequestLanguage,
    resources: AppResources,
) -> Credentials:
    return await change_user_email(resources, user_session, body, language)


@router.delete("", status_code=status.HTTP_204_NO_CONTENT)
async def delete_account(user: CurrentUser, resources: AppResources) -> None:
    await delete_user(resources, user)
