from typing import Annotated

from fastapi import APIRouter, File

from radstand.auth.dependencies import CurrentUser
from radstand.common_issues.schemas import CommonIssuesForm, CommonIssuesResearch
from radstand.common_issues.service import run_common_issues_analysis
from radstand.language import RequestLanguage
from radstand.research.schemas import ModelFacts
from radstand.research.service import get_model_facts
from radstand.resources import AppResources

router = APIRouter(tags=["analyses"])


@router.post("/ai/issues")
async def check_common_issues(
    form: Annotated[CommonIssuesForm, File()],
    user: CurrentUser,
    language: RequestLanguage,
    resources: AppResources,
) -> CommonIssuesResearch:
    if form.vehicle_id:
        facts = await get_model_facts(resources, user.id, form.vehicle_id)
    else:
        facts = ModelFacts.model_validate(form)
    research = await run_common_issues_analysis(resources, user, form, language, facts)
    return CommonIssuesResearch.model_validate(research)
