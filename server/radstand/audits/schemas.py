from uuid import UUID

from pydantic import Field

from radstand.audits.models import AuditTemplate
from radstand.organizations.schemas import IdList
from radstand.schemas import ApiModel, LongText, ShortText
from radstand.versions.schemas import CalendarDate, SyncedRecord

MAX_CHECKLIST_LENGTH = 40
MAX_INTERVAL_DAYS = 3650


class AuditPlanValues(ApiModel):
    title: ShortText
    checklist: list[ShortText] = Field(min_length=1, max_length=MAX_CHECKLIST_LENGTH)
    interval_days: int = Field(ge=1, le=MAX_INTERVAL_DAYS)
    next_due: CalendarDate


class AuditPlanRequest(AuditPlanValues):
    template: AuditTemplate | None = None
    vehicle_ids: IdList = Field(min_length=1, description="Each vehicle gets a plan of its own.")


class AuditPlanRecord(AuditPlanValues, SyncedRecord):
    vehicle_id: UUID
    template: AuditTemplate | None


class AuditItem(ApiModel):
    label: ShortText
    is_passed: bool


class AuditCompletion(ApiModel):
    id: UUID = Field(description="The id of the result. A repeated request records nothing.")
    date: CalendarDate
    inspector: ShortText | None = None
    items: list[AuditItem] = Field(min_length=1, max_length=MAX_CHECKLIST_LENGTH)
    note: LongText = ""


class AuditResultRecord(AuditCompletion, SyncedRecord):
    vehicle_id: UUID
    plan_id: UUID
    title: str
    is_passed: bool


class CompletedAudit(ApiModel):
    plan: AuditPlanRecord
    result: AuditResultRecord
