import re
from collections.abc import AsyncIterator
from zipfile import ZIP_DEFLATED, ZipFile

from sqlalchemy import any_, select

from radstand.damages.models import Damage
from radstand.fleet_reports.columns import VEHICLE_NAME
from radstand.fleet_reports.exports import ExportOptions
from radstand.photos.files import get_photo_path
from radstand.photos.models import Photo
from radstand.resources import Resources
from radstand.vehicles.models import Vehicle
from radstand.zip_stream import ChunkBuffer, add_photo_file


def build_entry_name(*parts: object) -> str:
    """Keep only letters and digits, because a vehicle's name can contain a path."""
    return "-".join(word for part in parts for word in re.findall(r"\w+", str(part))) + ".jpg"


async def stream_damage_photos(
    resources: Resources, options: ExportOptions
) -> AsyncIterator[bytes]:
    """Yield a ZIP archive of the photos of the period's damages."""
    # Devices set photo_ids, so an id can belong to a photo of another account.
    is_damage_photo = (Photo.id == any_(Damage.photo_ids)) & (Photo.vehicle_id == Damage.vehicle_id)
    async with resources.session_factory() as session:
        rows = await session.execute(
            select(Photo, VEHICLE_NAME, Damage.date, Damage.area)
            .join_from(Damage, Vehicle)
            .join(Photo, is_damage_photo)
            .where(Vehicle.organization_id == options.organization_id, Photo.is_uploaded)
            .where(options.date_range.includes_date(Damage.date))
        )
    photos_by_name = {
        build_entry_name(vehicle_name, date, options.labels[area], photo.id): photo
        for photo, vehicle_name, date, area in rows
    }
    buffer = ChunkBuffer()
    with ZipFile(buffer, "w", ZIP_DEFLATED) as archive:
        for entry_name, photo in photos_by_name.items():
            await add_photo_file(archive, get_photo_path(resources.settings, photo), entry_name)
            yield buffer.pop_bytes()
    yield buffer.pop_bytes()
