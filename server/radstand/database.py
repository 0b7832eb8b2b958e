from datetime import UTC, datetime
from enum import StrEnum
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import URL, DateTime, Enum, MetaData, Text, func, make_url, select
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine
from sqlalchemy.orm import DeclarativeBase, mapped_column

POOL_SIZE = 10
CONNECT_TIMEOUT_SECONDS = 5


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
CreationTime = Annotated[datetime, mapped_column(default=get_current_time)]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        # Stored as text, so a new member needs no migration.
        StrEnum: Enum(StrEnum, native_enum=False, length=64, values_callable=get_enum_values),
    }


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str) -> AsyncEngine:
    return create_async_engine(
        build_driver_url(database_url),
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_pre_ping=True,
        # Statement parameters contain personal data and must not reach a logged exception.
        hide_parameters=True,
        # JIT compilation takes longer than any of our queries.
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "options": "-c timezone=UTC -c jit=off",
        },
    )


async def acquire_advisory_lock(session: AsyncSession, lock_name: str) -> None:
    """The lock lasts until the transaction ends."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(lock_name))))
