"""A space is the unit of sync: one vehicle with its records, or one user's personal records."""

from datetime import datetime
from typing import Any, ClassVar
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import InstrumentedAttribute, Mapped, declared_attr, mapped_column

from radstand.database import Base, CreationTime, UuidPrimaryKey


class VersionCounter(Base):
    """The latest version of a space. space_id equals either user_id or vehicle_id."""

    __tablename__ = "version_counters"

    space_id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    vehicle_id: Mapped[UUID | None] = mapped_column(
        # A new vehicle takes its first version from its counter, so the counter is inserted first.
        ForeignKey("vehicles.id", ondelete="CASCADE", deferrable=True, initially="DEFERRED"),
        index=True,
    )
    version: Mapped[int] = mapped_column(BigInteger)

    def increment_version(self) -> int:
        self.version += 1
        return self.version


class Tombstone(Base):
    __tablename__ = "tombstones"
    __table_args__ = (Index(None, "space_id", "version"),)

    table_name: Mapped[str] = mapped_column(primary_key=True)
    record_id: Mapped[UUID] = mapped_column(primary_key=True)
    space_id: Mapped[UUID] = mapped_column(
        ForeignKey("version_counters.space_id", ondelete="CASCADE")
    )
    version: Mapped[int] = mapped_column(BigInteger)


class SyncedRow(Base):
    __abstract__ = True

    space_attribute: ClassVar[str]

    id: Mapped[UuidPrimaryKey]
    version: Mapped[int] = mapped_column(BigInteger)
    created_at: Mapped[CreationTime]
    updated_at: Mapped[datetime]
    created_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    # The installation that wrote this version; None if the server wrote it.
    installation_id: Mapped[UUID | None]
    # The last applied change number by installation id, which identifies a repeated push.
    change_numbers: Mapped[dict[str, int]] = mapped_column(JSONB, server_default="{}")

    @classmethod
    def get_space_column(cls) -> InstrumentedAttribute[UUID]:
        space_column: InstrumentedAttribute[UUID] = getattr(cls, cls.space_attribute)
        return space_column

    @property
    def space_id(self) -> UUID:
        space_id: UUID = getattr(self, self.space_attribute)
        return space_id


class VehicleScopedRow(SyncedRow):
    __abstract__ = True

    space_attribute = "vehicle_id"

    vehicle_id: Mapped[UUID] = mapped_column(ForeignKey("vehicles.id", ondelete="CASCADE"))

    @declared_attr.directive
    @classmethod
    def __table_args__(cls) -> tuple[Any, ...]:
        return (Index(None, "vehicle_id", "version"),)


class DriverWritableRow(VehicleScopedRow):
    __abstract__ = True

    # Flags a late record: the time at which its author had lost access to the vehicle.
    unassigned_at: Mapped[datetime | None]


class UserScopedRow(SyncedRow):
    __abstract__ = True

    space_attribute = "user_id"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))

    @declared_attr.directive
    @classmethod
    def __table_args__(cls) -> tuple[Any, ...]:
        return (Index(None, "user_id", "version"),)
