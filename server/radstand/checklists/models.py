from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from radstand.versions.models import UserScopedRow


class ChecklistKind(StrEnum):
    TEST_DRIVE = auto()
    INSPECTION = auto()
    HOLIDAY = auto()


class ChecklistEntry(UserScopedRow):
    """The state of one checklist item. The app defines the items."""

    __tablename__ = "checklist_entries"

    kind: Mapped[ChecklistKind]
    # No foreign key: the vehicle may be deleted, or not synced yet.
    vehicle_id: Mapped[UUID | None]
    item_id: Mapped[str]
    is_checked: Mapped[bool] = mapped_column(default=False)
    note: Mapped[str] = mapped_column(default="")
