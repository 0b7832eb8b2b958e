"""The statements of a push. Each binds a whole page as one parameter."""

from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import ARRAY, Text, Uuid, any_, cast, column, func, insert, literal, select
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncSession

from radstand.versions.models import SyncedRow, Tombstone


async def load_rows(
    session: AsyncSession, model: type[SyncedRow], record_ids: list[UUID]
) -> dict[UUID, SyncedRow]:
    query = select(model).where(model.id == any_(literal(record_ids, ARRAY(Uuid))))
    return {row.id: row for row in await session.scalars(query)}


async def find_deleted_ids(
    session: AsyncSession, model: type[SyncedRow], record_ids: list[UUID]
) -> set[UUID]:
    query = select(Tombstone.record_id).where(
        Tombstone.table_name == model.__tablename__,
        Tombstone.record_id == any_(literal(record_ids, ARRAY(Uuid))),
    )
    return set(await session.scalars(query))


async def insert_rows(
    session: AsyncSession, model: type[SyncedRow], rows: list[dict[str, Any]]
) -> None:
    """All rows must have the same keys."""
    if not rows:
        return
    columns = [column(name, model.__table__.c[name].type) for name in rows[0]]
    recordset = func.jsonb_to_recordset(cast(literal(to_json(rows).decode(), Text), JSONB))
    source = recordset.table_valued(*columns).render_derived(with_types=True)
    await session.execute(insert(model).from_select(list(rows[0]), select(source)))
