from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from radstand.resources import DatabaseSession
from radstand.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    database: Literal["ok"]


@router.get("/health")
async def get_health(session: DatabaseSession) -> Health:
    """Respond with 503 if the database is unreachable."""
    await session.execute(select(1))
    return Health(database="ok")
