from collections.abc import Awaitable, Callable
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from radstand.access.models import AccessRole
from radstand.access.service import DriverAccess
from radstand.versions.models import SyncedRow
from radstand.versions.schemas import RecordValues

InsertHook = Callable[[AsyncSession, UUID, AccessRole, Any], Awaitable[dict[str, Any] | None]]


@dataclass(frozen=True, eq=False)
class RecordType:
    # The JSON key of the type's field in RecordsByType.
    name: str
    model: type[SyncedRow]
    # None for a type that devices only pull and delete.
    values_schema: type[RecordValues] | None
    driver_access: DriverAccess = field(default_factory=DriverAccess)
    # Takes the role, the stored row (None if new) and the values (None for a deletion).
    is_change_allowed: Callable[[AccessRole, Any, Any], bool] = lambda *_: True
    # Takes the session, the user's id, the role and the values of a new record. Returns the
    # columns that the server sets, or None to reject the record.
    prepare_insert: InsertHook | None = None
    # Takes the session and each row that a device deletes.
    on_delete: Callable[[AsyncSession, Any], None] = lambda *_: None
