from datetime import timedelta

from fastapi import APIRouter, status

from radstand.auth import service
from radstand.auth.codes import consume_code, send_code
from radstand.auth.dependencies import CurrentUserSession
from radstand.auth.models import CodePurpose
from radstand.auth.schemas import CodeRequest, CodeVerification, Credentials
from radstand.language import RequestLanguage
from radstand.rate_limits.dependencies import ClientAddress
from radstand.rate_limits.service import RateLimit, enforce_rate_limit
from radstand.resources import AppResources, DatabaseSession

router = APIRouter(prefix="/auth", tags=["auth"])

# Mobile carriers and offices put many users behind one IP address.
CODES_PER_CLIENT = RateLimit("codes_per_client", max_requests=120, window=timedelta(hours=1))
ATTEMPTS_PER_CLIENT = RateLimit("attempts_per_client", max_requests=240, window=timedelta(hours=1))


@router.post("/code", status_code=status.HTTP_204_NO_CONTENT)
async def request_code(
    body: CodeRequest,
    client_address: ClientAddress,
    language: RequestLanguage,
    resources: AppResources,
) -> None:
    await enforce_rate_limit(resources, CODES_PER_CLIENT, client_address)
    await send_code(resources, body.email, CodePurpose.SIGN_IN, language)


@router.post("/verify")
async def verify_code(
    body: CodeVerification,
    client_address: ClientAddress,
    session: DatabaseSession,
    resources: AppResources,
) -> Credentials:
    await enforce_rate_limit(resources, ATTEMPTS_PER_CLIENT, client_address)
    await consume_code(session, resources.settings, body, CodePurpose.SIGN_IN)
    user = await service.get_or_create_user(session, body.email)
    user_session = await service.create_user_session(session, user)
    return service.build_credentials(resources.settings, user_session)


@router.post("/renew")
async def renew_session(
    user_session: CurrentUserSession, session: DatabaseSession, resources: AppResources
) -> Credentials:
    await service.renew_user_session(session, user_session.id)
    return service.build_credentials(resources.settings, user_session)


@router.delete("/session", status_code=status.HTTP_204_NO_CONTENT)
async def revoke_session(user_session: CurrentUserSession, session: DatabaseSession) -> None:
    await service.revoke_user_session(session, user_session.id)
