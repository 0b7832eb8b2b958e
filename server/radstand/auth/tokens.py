from datetime import timedelta
from uuid import UUID

import jwt

from radstand.database import get_current_time
from radstand.error_codes import ErrorCode
from radstand.errors import UnauthorizedError
from radstand.settings import Settings

TOKEN_LIFETIME = timedelta(days=90)
ALGORITHM = "HS256"


def encode_token(settings: Settings, session_id: UUID) -> str:
    claims = {"sid": str(session_id), "exp": get_current_time() + TOKEN_LIFETIME}
    return jwt.encode(claims, settings.jwt_secret.get_secret_value(), ALGORITHM)


def decode_session_id(settings: Settings, token: str) -> UUID:
    secret = settings.jwt_secret.get_secret_value()
    try:
        claims = jwt.decode(token, secret, [ALGORITHM], options={"require": ["sid", "exp"]})
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError(ErrorCode.INVALID_TOKEN, f"token is invalid: {error}") from error
    return UUID(claims["sid"])
