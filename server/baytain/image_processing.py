"""Converts an untrusted image to upright JPEG files without metadata, in bounded memory."""

from collections.abc import Sequence
from io import BytesIO
from math import ceil
from threading import BoundedSemaphore
from typing import IO

from PIL import Image, ImageOps, UnidentifiedImageError
from pillow_heif import register_heif_opener

from baytain.errors.unhandled import is_disk_full_error
from baytain.errors.uploads import CorruptImageError, ImageFormatError, PixelLimitError
from baytain.thread_pool import run_in_native_thread

# The JPEG plugin also opens multi-picture files.
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")
MAX_SOURCE_MEGAPIXELS = 120
MAX_DECODED_MEGAPIXELS = 26
MAX_CONCURRENT_CONVERSIONS = 2
JPEG_QUALITY = 85

register_heif_opener()
# The two limits above replace Pillow's, which warns about a 108-megapixel photo.
Image.MAX_IMAGE_PIXELS = None

conversion_semaphore = BoundedSemaphore(MAX_CONCURRENT_CONVERSIONS)


def convert_image(file: IO[bytes], max_dimensions: Sequence[int]) -> list[bytes]:
    """Return one JPEG for each entry of max_dimensions, which limits its width and height."""

    def decode_and_encode_image() -> list[bytes]:
        image = _decode_image(file, max(max_dimensions))
        return [_encode_jpeg(image, max_dimension) for max_dimension in max_dimensions]

    with conversion_semaphore:
        return run_in_native_thread(decode_and_encode_image)


def _decode_image(file: IO[bytes], max_dimension: int) -> Image.Image:
    try:
        with Image.open(file, formats=ACCEPTED_FORMATS) as source:
            _limit_decoded_size(source, max_dimension)
            ImageOps.exif_transpose(source, in_place=True)
            image = source.convert("RGBA" if source.has_transparency_data else "RGB")
    except UnidentifiedImageError as error:
        raise ImageFormatError from error
    # Each of Pillow's plugins reports invalid data with its own choice of these types.
    except (OSError, EOFError, RuntimeError, SyntaxError, ValueError) as error:
        # Pillow calls file.fileno(), which writes an in-memory upload to disk.
        if is_disk_full_error(error):
            raise
        raise CorruptImageError from error
    image.thumbnail((max_dimension, max_dimension))
    # A new image has no metadata, whereas saving the decoded one would keep its comment.
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(image, mask=image if image.mode == "RGBA" else None)
    return canvas


def _limit_decoded_size(source: Image.Image, max_dimension: int) -> None:
    """Check the header of source, and make the JPEG decoder reduce it while decoding."""
    # The decoder holds all of a progressive JPEG in memory, even when it reduces the output.
    is_progressive = bool(source.info.get("progressive"))
    _require_pixel_limit(
        source, MAX_DECODED_MEGAPIXELS if is_progressive else MAX_SOURCE_MEGAPIXELS
    )
    scale = max_dimension / max(source.size)
    source.draft(None, (ceil(source.width * scale), ceil(source.height * scale)))
    _require_pixel_limit(source, MAX_DECODED_MEGAPIXELS)


def _require_pixel_limit(image: Image.Image, max_megapixels: int) -> None:
    if image.width * image.height > max_megapixels * 1_000_000:
        raise PixelLimitError(limit=max_megapixels)


def _encode_jpeg(image: Image.Image, max_dimension: int) -> bytes:
    resized_image = image.copy()
    resized_image.thumbnail((max_dimension, max_dimension))
    output = BytesIO()
    resized_image.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return output.getvalue()
