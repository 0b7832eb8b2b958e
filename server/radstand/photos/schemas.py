from radstand.photos.models import PhotoKind
from radstand.versions.schemas import SyncedRecord, VehicleScopedValues


class PhotoValues(VehicleScopedValues):
    kind: PhotoKind


class PhotoRecord(PhotoValues, SyncedRecord):
    is_uploaded: bool
