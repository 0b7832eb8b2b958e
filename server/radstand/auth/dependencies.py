from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from radstand.auth.models import UserSession
from radstand.auth.tokens import decode_session_id
from radstand.error_codes import ErrorCode
from radstand.errors import UnauthorizedError
from radstand.resources import AppResources
from radstand.users.models import User

BearerHeader = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_current_user_session(header: BearerHeader, resources: AppResources) -> UserSession:
    """Return a detached row, so the route holds no connection until it runs a query itself."""
    if header is None:
        raise UnauthorizedError(ErrorCode.INVALID_TOKEN, "Authorization header is missing")
    session_id = decode_session_id(resources.settings, header.credentials)
    # begin() commits; a rollback would make psycopg discard the connection's prepared statements.
    async with resources.session_factory.begin() as session:
        user_session = await session.get(UserSession, session_id)
    if user_session is None:
        raise UnauthorizedError(ErrorCode.INVALID_TOKEN, f"session_id={session_id} is revoked")
    return user_session


CurrentUserSession = Annotated[UserSession, Depends(get_current_user_session)]


async def get_current_user(user_session: CurrentUserSession) -> User:
    return user_session.user


CurrentUser = Annotated[User, Depends(get_current_user)]
