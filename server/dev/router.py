"""Routes through which end-to-end tests create accounts and control the stand-ins."""

from fastapi import APIRouter, status

from dev.accounts import sign_in_test_account
from dev.backups import create_backup_router
from dev.generated_fleet import generate_fleet
from dev.mailer import FakeMailer, find_code
from dev.stand_ins.ai.router import create_ai_router
from dev.stand_ins.base import StandIn
from radstand.auth.schemas import Credentials
from radstand.resources import AppResources
from radstand.schemas import ApiModel, EmailAddress
from radstand.users.models import Plan


class AccountOptions(ApiModel):
    email: EmailAddress | None = None
    plan: Plan | None = None
    balance: int | None = None


class StandInOptions(ApiModel):
    failure_status_code: int | None = None
    delay_seconds: float = 0


class SentMail(ApiModel):
    subject: str
    code: str | None


def create_dev_router(stand_ins: dict[str, StandIn], mailer: FakeMailer) -> APIRouter:
    router = APIRouter(prefix="/dev")
    router.include_router(create_ai_router(stand_ins["ai"]))
    router.include_router(create_backup_router())

    @router.post("/accounts")
    async def create_account(options: AccountOptions, resources: AppResources) -> Credentials:
        return await sign_in_test_account(resources, options.email, options.plan, options.balance)

    @router.post("/fleets")
    async def create_fleet(vehicle_count: int, resources: AppResources) -> Credentials:
        return await generate_fleet(resources, vehicle_count)

    @router.get("/mails")
    async def list_mails(recipient: str) -> list[SentMail]:
        return [
            SentMail(subject=str(message["Subject"]), code=find_code(message))
            for message in mailer.get_messages(recipient)
        ]

    @router.get("/stand-ins/{name}/requests")
    async def list_request_urls(name: str) -> list[str]:
        return [str(request.url) for request in stand_ins[name].requests]

    @router.put("/stand-ins/{name}", status_code=status.HTTP_204_NO_CONTENT)
    async def configure_stand_in(name: str, options: StandInOptions) -> None:
        stand_ins[name].failure_status_code = options.failure_status_code
        stand_ins[name].delay_seconds = options.delay_seconds

    @router.post("/stand-ins/reset", status_code=status.HTTP_204_NO_CONTENT)
    async def reset_stand_ins() -> None:
        for stand_in in stand_ins.values():
            stand_in.reset_state()

    return router
