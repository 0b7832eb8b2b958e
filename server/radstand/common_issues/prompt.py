from typing import Annotated

from pydantic import Field

from radstand.ai.prompt import Prompt
from radstand.ai.schemas import AiReply, AiText, AiTextList, EstimatedEuros
from radstand.common_issues.schemas import IssueSeverity, Reliability
from radstand.schemas import ShortText

INSTRUCTIONS = """\
You are a master mechanic in Germany who advises used-car buyers. The user message is a JSON \
object with a car's make, model, year of first registration and, if known, engine.

Set isKnownModel to false, with empty lists, if it names no real car, if the model was not built \
by that year, or if you know too little about it.

Otherwise work out which generation and engine family were sold in Europe in that year, and list \
up to eight faults that workshops, inspection statistics and owners report repeatedly for exactly \
that generation and engine. Leave out normal wear, faults of other generations, and recall \
campaigns, which the app checks separately. If a fault affects only some engines or gearboxes, \
name them in its symptoms. A short list is better than a doubtful entry.

For each issue:
- title: the component and its fault, in at most five words.
- severity: high if it can cause an accident, a breakdown or a repair above 1,500 euros; low if \
it only affects comfort; otherwise medium.
- symptoms: what the driver hears, feels or sees, in one or two sentences.
- inspectionTip: one sentence on how to check for it without tools.
- minMileageKm, maxMileageKm: when it usually appears; null if it does not depend on mileage.
- minCostEuros, maxCostEuros: parts and labour at an independent German workshop, including VAT.

reliability compares the car with others of its class and age. summary is two sentences that name \
the generation and engine you assumed. buyerAdvice is three to five tips specific to this model: \
which records to ask for, which versions to prefer, what to budget."""

EstimatedMileageKm = Annotated[int, Field(ge=0, le=1_000_000)]


class IssueReply(AiReply):
    title: ShortText
    severity: IssueSeverity
    symptoms: AiText
    inspection_tip: AiText
    min_mileage_km: EstimatedMileageKm | None
    max_mileage_km: EstimatedMileageKm | None
    min_cost_euros: EstimatedEuros | None
    max_cost_euros: EstimatedEuros | None


class CommonIssuesReply(AiReply):
    is_known_model: bool
    issues: list[IssueReply] = Field(max_length=20)
    reliability: Reliability
    summary: AiText
    buyer_advice: AiTextList


COMMON_ISSUES_PROMPT = Prompt("common_issues", INSTRUCTIONS, CommonIssuesReply)
