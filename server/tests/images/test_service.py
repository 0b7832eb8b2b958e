import logging
import random
from io import BytesIO
from tempfile import SpooledTemporaryFile
from unittest.mock import Mock

import pytest
from PIL import ExifTags, Image

from radstand.images.service import reencode_image
from tests.research.support import build_photo, get_ledger_deltas, post_analysis


def encode_png(image):
    output = BytesIO()
    image.save(output, "PNG", compress_level=1)
    return output.getvalue()


def build_9_megabyte_photo():
    pixels = random.Random(0).randbytes(2000 * 1550 * 3)
    return encode_png(Image.frombytes("RGB", (2000, 1550), pixels))


def open_reencoded_image(content):
    return Image.open(BytesIO(reencode_image(content)))


def test_large_image_is_downscaled():
    assert open_reencoded_image(build_photo((4000, 1000))).size == (2000, 500)


def test_exif_orientation_is_applied():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    assert open_reencoded_image(build_photo((64, 48), exif=exif)).size == (48, 64)


def test_malformed_exif_tag_is_ignored():
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Make: "Camera"})
    # Renumbers the text tag Make (0x010f) as the numeric tag XResolution (0x011a).
    malformed_exif = exif.tobytes().replace(b"\x01\x0f", b"\x01\x1a")

    assert open_reencoded_image(build_photo((64, 48), exif=malformed_exif)).size == (48, 64)


def test_metadata_is_removed():
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSMapDatum: "private"}
    photo = build_photo(exif=exif, comment="private", xmp=b"private")

    assert b"private" not in reencode_image(photo)


def test_transparent_pixels_become_white():
    photo = encode_png(Image.new("RGBA", (8, 8)))

    assert open_reencoded_image(photo).getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    ("build_photos", "expected_code"),
    [
        pytest.param(lambda: [b""], "image_unreadable", id="empty"),
        pytest.param(lambda: [build_photo(image_format="GIF")], "image_unreadable", id="gif"),
        pytest.param(lambda: [build_photo((640, 480))[:900]], "image_unreadable", id="truncated"),
        pytest.param(lambda: [bytes(11_000_000)], "image_too_large", id="byte_count"),
        pytest.param(
            lambda: [encode_png(Image.new("1", (8000, 8000)))], "image_too_large", id="pixel_count"
        ),
        pytest.param(lambda: [build_photo()] * 5, "invalid_request", id="five_photos"),
        pytest.param(list, "invalid_request", id="no_photo"),
    ],
)
async def test_bad_upload_is_refused_before_any_charge(client, build_photos, expected_code):
    response = await post_analysis(client, "/ai/warning", build_photos())

    assert (response.status_code, response.json()["code"]) == (422, expected_code)
    assert await get_ledger_deltas(client) == [10]


async def test_9_megabyte_photo_never_reaches_the_disk(client, settings, monkeypatch):
    rollover = Mock()
    monkeypatch.setattr(SpooledTemporaryFile, "rollover", rollover)

    response = await post_analysis(client, "/ai/warning", [build_9_megabyte_photo()])

    assert response.status_code == 200
    rollover.assert_not_called()
    assert not settings.photo_directory.exists()


async def test_9_megabyte_photo_never_reaches_a_log(client, stand_ins, caplog):
    caplog.set_level(logging.INFO)
    stand_ins["ai"].failure_status_code = 503

    await post_analysis(client, "/ai/warning", [build_9_megabyte_photo()])

    log_text = repr([vars(record) for record in caplog.records])
    assert "base64" not in log_text
    assert len(log_text) < 20_000
