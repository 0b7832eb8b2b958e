from enum import StrEnum, auto

from sqlalchemy import false
from sqlalchemy.orm import Mapped, mapped_column

from radstand.database import Base, UuidPrimaryKey
from radstand.versions.models import VehicleScopedRow


class PhotoKind(StrEnum):
    VEHICLE = auto()
    DAMAGE = auto()
    REG_DOC = auto()


class Photo(VehicleScopedRow):
    """The row syncs first; its file is uploaded afterwards."""

    __tablename__ = "photos"

    kind: Mapped[PhotoKind]
    is_uploaded: Mapped[bool] = mapped_column(server_default=false())


class FileDeletion(Base):
    """A queued deletion. It is committed with that of the rows, so a crash cannot lose it."""

    __tablename__ = "file_deletions"

    id: Mapped[UuidPrimaryKey]
    # A photo's file or a vehicle's directory, relative to PHOTO_DIRECTORY.
    relative_path: Mapped[str]
