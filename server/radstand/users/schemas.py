from uuid import UUID

from radstand.schemas import ApiModel
from radstand.users.models import Plan


class Account(ApiModel):
    id: UUID
    email: str
    plan: Plan
