from uuid import uuid4

import pytest

from radstand.access.models import AccessRole
from radstand.photos.access import is_photo_change_allowed
from radstand.photos.schemas import PhotoValues


@pytest.mark.parametrize(
    ("kind", "expected"), [("damage", True), ("vehicle", False), ("reg_doc", False)]
)
def test_driver_adds_only_damage_photos(kind, expected):
    values = PhotoValues(vehicle_id=uuid4(), kind=kind)

    assert is_photo_change_allowed(AccessRole.DRIVER, None, values) is expected
