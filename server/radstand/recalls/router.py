from typing import Annotated

from fastapi import APIRouter, Query

from radstand.auth.dependencies import CurrentUser
from radstand.rate_limits.service import enforce_rate_limit
from radstand.recalls.cars import identify_car
from radstand.recalls.schemas import RecallCheck, RecallQuery
from radstand.recalls.service import RECALL_CHECKS_PER_USER, check_car
from radstand.resources import AppResources

router = APIRouter(tags=["recalls"])


@router.get("/recalls")
async def check_recalls(
    query: Annotated[RecallQuery, Query()],
    user: CurrentUser,
    resources: AppResources,
) -> RecallCheck:
    await enforce_rate_limit(resources, RECALL_CHECKS_PER_USER, str(user.id))
    return await check_car(resources, identify_car(query.make, query.model, query.year))
