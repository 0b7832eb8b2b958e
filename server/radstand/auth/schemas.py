from typing import Annotated

from pydantic import StringConstraints

from radstand.schemas import ApiModel, EmailAddress
from radstand.users.schemas import Account

SixDigitCode = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{6}$")]


class CodeRequest(ApiModel):
    email: EmailAddress


class CodeVerification(ApiModel):
    email: EmailAddress
    code: SixDigitCode


class Credentials(ApiModel):
    token: str
    account: Account
