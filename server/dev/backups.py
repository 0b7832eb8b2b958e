"""Routes through which a test backs up and restores the synced rows that its account owns."""

from collections.abc import Sequence
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import ColumnElement, RowMapping, delete, insert, or_, select, text, update

from radstand.auth.dependencies import CurrentUser
from radstand.data_export.queries import build_ownership_conditions
from radstand.database import Base
from radstand.resources import DatabaseSession
from radstand.sync.registry import RECORD_TYPES
from radstand.users.models import User
from radstand.versions.models import Tombstone, VersionCounter

MODELS: list[type[Base]] = [VersionCounter, Tombstone, *(item.model for item in RECORD_TYPES)]


def match_owner(model: type[Base], user: User) -> ColumnElement[bool]:
    return or_(*build_ownership_conditions(Base.metadata.tables[model.__tablename__], user.id))


def create_backup_router() -> APIRouter:
    router = APIRouter()
    saved_rows: dict[tuple[UUID, type[Base]], Sequence[RowMapping]] = {}

    @router.post("/backup")
    async def create_backup(user: CurrentUser, session: DatabaseSession) -> None:
        for model in MODELS:
            query = select(model.__table__).where(match_owner(model, user))
            saved_rows[user.id, model] = (await session.execute(query)).mappings().all()

    @router.post("/backup/restore")
    async def restore_backup(user: CurrentUser, session: DatabaseSession) -> None:
        for model in reversed(MODELS):
            await session.execute(delete(model).where(match_owner(model, user)))
        for model in MODELS:
            for row in saved_rows[user.id, model]:
                await session.execute(insert(model).values(dict(row)))
        await session.execute(
            update(User).where(User.id == user.id).values(sync_epoch=text("DEFAULT"))
        )

    return router
