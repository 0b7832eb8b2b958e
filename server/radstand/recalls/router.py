from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Query

from radstand.auth.dependencies import CurrentUser
from radstand.rate_limits.service import RateLimit, enforce_rate_limit
from radstand.recalls.cars import identify_car
from radstand.recalls.schemas import RecallCheck, RecallQuery
from radstand.recalls.service import check_car
from radstand.resources import AppResources

RECALL_CHECKS_PER_USER = RateLimit("recall_checks_per_user", 120, timedelta(minutes=10))

router = APIRouter(tags=["recalls"])


@router.get("/recalls")
async def check_recalls(
    query: Annotated[RecallQuery, Query()],
    user: CurrentUser,
    resources: AppResources,
) -> RecallCheck:
    await enforce_rate_limit(resources, RECALL_CHECKS_PER_USER, str(user.id))
    return await check_car(resources, identify_car(query.make, query.model, query.year))
