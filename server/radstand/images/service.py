"""Validates uploaded images and re-encodes them, in memory and without metadata."""

import asyncio
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO

from fastapi import UploadFile
from PIL import ExifTags, Image, ImageOps

from radstand.error_codes import ErrorCode
from radstand.errors import InvalidInputError

ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP"]
MAX_IMAGE_BYTES = 10 * 1024 * 1024
MAX_PIXEL_COUNT = 52_000_000
MAX_EDGE_PIXELS = 2000
JPEG_QUALITY = 85

# A decoded image takes up to 200 MB, so the thread count bounds the memory.
DECODER_POOL = ThreadPoolExecutor(max_workers=2, thread_name_prefix="image")

# decode_image applies the lower MAX_PIXEL_COUNT before it decodes any pixel.
Image.MAX_IMAGE_PIXELS = None


def apply_orientation(image: Image.Image) -> None:
    exif = image.getexif()
    # exif_transpose serializes the other tags again, and fails on a malformed one.
    for tag in exif.keys() - {ExifTags.Base.Orientation}:
        del exif[tag]
    ImageOps.exif_transpose(image, in_place=True)


def decode_image(content: bytes) -> Image.Image:
    """Return the upright image, with no edge longer than MAX_EDGE_PIXELS."""
    image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
    if image.width * image.height > MAX_PIXEL_COUNT:
        raise InvalidInputError(
            ErrorCode.IMAGE_TOO_LARGE,
            f"size={image.size} exceeds max_pixel_count={MAX_PIXEL_COUNT}",
        )
    image.thumbnail((MAX_EDGE_PIXELS, MAX_EDGE_PIXELS), reducing_gap=1)
    apply_orientation(image)
    if image.has_transparency_data:
        background = Image.new("RGBA", image.size, "white")
        return Image.alpha_composite(background, image.convert("RGBA")).convert("RGB")
    return image if image.mode == "RGB" else image.convert("RGB")


def reencode_image(content: bytes) -> bytes:
    try:
        image = decode_image(content)
    # Pillow's decoders raise all of these for malformed data.
    except (OSError, SyntaxError, TypeError, ValueError) as error:
        raise InvalidInputError(
            ErrorCode.IMAGE_UNREADABLE,
            f"The image is corrupt or not in accepted_formats={ACCEPTED_FORMATS}",
        ) from error
    # The encoder would copy a comment from info.
    image.info.clear()
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


async def read_photo(upload: UploadFile) -> bytes:
    """Return the upload as a downscaled JPEG without metadata, or raise InvalidInputError."""
    content = await upload.read()
    if len(content) > MAX_IMAGE_BYTES:
        raise InvalidInputError(
            ErrorCode.IMAGE_TOO_LARGE,
            f"byte_count={len(content)} exceeds max_image_bytes={MAX_IMAGE_BYTES}",
        )
    return await asyncio.get_running_loop().run_in_executor(DECODER_POOL, reencode_image, content)


async def read_photos(uploads: Sequence[UploadFile]) -> list[bytes]:
    return await asyncio.gather(*(read_photo(upload) for upload in uploads))
