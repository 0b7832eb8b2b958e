from uuid import UUID

from radstand.checklists.models import ChecklistKind
from radstand.schemas import LongText, ShortText
from radstand.versions.schemas import RecordValues, SyncedRecord


class ChecklistEntryValues(RecordValues):
    kind: ChecklistKind
    vehicle_id: UUID | None = None
    item_id: ShortText
    is_checked: bool = False
    note: LongText = ""


class ChecklistEntryRecord(ChecklistEntryValues, SyncedRecord):
    pass
