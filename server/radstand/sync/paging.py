from dataclasses import dataclass, field

from radstand.sync.schemas import PAGE_SIZE, SyncCursor
from radstand.sync.spaces import Space


@dataclass(frozen=True)
class VersionRange:
    """The versions above start_version, up to and including that of the end cursor."""

    start_version: int
    end: SyncCursor


@dataclass
class PagePlan:
    cursors: list[SyncCursor] = field(default_factory=list)
    ranges: list[VersionRange] = field(default_factory=list)
    has_more: bool = False


def get_start_cursor(cursor: SyncCursor | None, space: Space) -> SyncCursor:
    # Another role receives other rows, and a counter restored from a backup is behind the cursor.
    if cursor is None or cursor.role != space.role or cursor.version > space.version:
        return SyncCursor(space_id=space.id, role=space.role, version=0)
    return cursor


def plan_page(cursors: list[SyncCursor], spaces: list[Space]) -> PagePlan:
    """Each version belongs to at most one row, so PAGE_SIZE versions limit the page's rows."""
    cursors_by_space = {cursor.space_id: cursor for cursor in cursors}
    remaining_count = PAGE_SIZE
    plan = PagePlan()
    for space in spaces:
        cursor = get_start_cursor(cursors_by_space.get(space.id), space)
        start_version = cursor.version
        if version_count := min(space.version - start_version, remaining_count):
            cursor = cursor.model_copy(update={"version": start_version + version_count})
            plan.ranges.append(VersionRange(start_version, cursor))
            remaining_count -= version_count
        plan.cursors.append(cursor)
        plan.has_more |= cursor.version < space.version
    return plan
