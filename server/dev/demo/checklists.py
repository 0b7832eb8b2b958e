from sqlalchemy.ext.asyncio import AsyncSession

from radstand.checklists.models import ChecklistEntry, ChecklistKind
from radstand.vehicles.models import Vehicle
from radstand.versions.service import save_rows

# item_id, is_checked and note.
INSPECTION_ENTRIES = [
    ("documents", True, ""),
    ("plates", True, ""),
    ("approvals", True, ""),
    ("lights", False, "Left plate light is out"),
    ("horn", True, ""),
]


async def create_demo_checklist(session: AsyncSession, vehicle: Vehicle) -> None:
    entries = [
        ChecklistEntry(
            user_id=vehicle.owner_id,
            created_by=vehicle.owner_id,
            kind=ChecklistKind.INSPECTION,
            vehicle_id=vehicle.id,
            item_id=item_id,
            is_checked=is_checked,
            note=note,
        )
        for item_id, is_checked, note in INSPECTION_ENTRIES
    ]
    await save_rows(session, entries)
