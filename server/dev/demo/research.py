from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from dev.stand_ins.ai.common_issues import build_common_issues_reply
from dev.stand_ins.ai.invoice import build_invoice_reply
from dev.stand_ins.ai.request import AiRequest
from dev.stand_ins.ai.warning_light import build_warning_light_reply
from radstand.common_issues.service import build_common_issues_result
from radstand.database import get_current_time
from radstand.invoices.service import evaluate_invoice
from radstand.language import Language
from radstand.research.models import Research, ResearchKind, ResearchStatus
from radstand.research.schemas import ModelFacts
from radstand.schemas import ApiModel
from radstand.vehicles.models import Vehicle
from radstand.versions.service import save_rows
from radstand.warning_lights.service import build_warning_light_result

DAYS_BETWEEN_RESULTS = 6


async def create_demo_research(session: AsyncSession, vehicle: Vehicle) -> None:
    request = AiRequest(prompt_name="", language=Language.ENGLISH, text="", photos=[])
    results: dict[ResearchKind, ApiModel] = {
        ResearchKind.INVOICE: evaluate_invoice(build_invoice_reply(request)),
        ResearchKind.WARNING_LIGHT: build_warning_light_result(
            build_warning_light_reply(request), request.language
        ),
        ResearchKind.COMMON_ISSUES: build_common_issues_result(
            build_common_issues_reply(request), ModelFacts.model_validate(vehicle)
        ),
    }
    records = [
        Research(
            user_id=vehicle.owner_id,
            created_by=vehicle.owner_id,
            vehicle_id=vehicle.id,
            kind=kind,
            status=ResearchStatus.SUCCEEDED,
            input="",
            result=result.model_dump(mode="json"),
            credits_spent=0,
            created_at=get_current_time() - timedelta(days=index * DAYS_BETWEEN_RESULTS),
        )
        for index, (kind, result) in enumerate(results.items())
    ]
    await save_rows(session, records)
