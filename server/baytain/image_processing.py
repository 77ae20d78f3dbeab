"""Converts an untrusted image to upright sRGB JPEG files without metadata, in bounded memory."""

from collections.abc import Sequence
from contextlib import suppress
from io import BytesIO
from threading import BoundedSemaphore
from typing import IO

from PIL import ExifTags, Image, ImageCms, ImageOps, UnidentifiedImageError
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
            image = _copy_pixels(source, max_dimension)
            _apply_metadata(source, image)
            return image
    except UnidentifiedImageError as error:
        raise ImageFormatError from error
    # Each of Pillow's plugins reports invalid data with its own choice of these types.
    except (OSError, EOFError, RuntimeError, SyntaxError, ValueError) as error:
        # Pillow calls file.fileno(), which writes an in-memory upload to disk.
        if is_disk_full_error(error):
            raise
        raise CorruptImageError from error


def _limit_decoded_size(source: Image.Image, max_dimension: int) -> None:
    """Check the header of source, and make the JPEG decoder reduce it while decoding."""
    # The decoder holds all of a progressive JPEG in memory, even when it reduces the output.
    is_progressive = bool(source.info.get("progressive"))
    _require_pixel_limit(
        source, MAX_DECODED_MEGAPIXELS if is_progressive else MAX_SOURCE_MEGAPIXELS
    )
    source.draft(None, _get_reduced_size(source, max_dimension))
    _require_pixel_limit(source, MAX_DECODED_MEGAPIXELS)


def _require_pixel_limit(image: Image.Image, max_megapixels: int) -> None:
    if image.width * image.height > max_megapixels * 1_000_000:
        raise PixelLimitError(limit=max_megapixels)


def _copy_pixels(source: Image.Image, max_dimension: int) -> Image.Image:
    """Return source as a new, reduced RGB image, which has none of its metadata."""
    if source.mode == "I;16":
        # convert clips 16-bit values instead of scaling them.
        source = source.point(lambda value: value / 256)
    image = source.convert("RGBA" if source.has_transparency_data else "RGB")
    image = image.resize(_get_reduced_size(image, max_dimension), reducing_gap=2)
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(image, mask=image if image.mode == "RGBA" else None)
    return canvas


def _apply_metadata(source: Image.Image, image: Image.Image) -> None:
    """Apply the orientation and the color profile of source to the pixels of image."""
    # Given source, exif_transpose would rewrite every EXIF tag, and raise for a malformed one.
    image.getexif()[ExifTags.Base.Orientation] = source.getexif().get(ExifTags.Base.Orientation)
    ImageOps.exif_transpose(image, in_place=True)
    if icc_profile := source.info.get("icc_profile"):
        # An invalid, grayscale or CMYK profile does not apply to RGB pixels.
        with suppress(ImageCms.PyCMSError):
            srgb_profile = ImageCms.createProfile("sRGB")
            ImageCms.profileToProfile(image, BytesIO(icc_profile), srgb_profile, inPlace=True)


def _get_reduced_size(image: Image.Image, max_dimension: int) -> tuple[int, int]:
    """Unlike Image.thumbnail, never round a side to 0."""
    scale = min(max_dimension / max(image.size), 1)
    return max(round(image.width * scale), 1), max(round(image.height * scale), 1)


def _encode_jpeg(image: Image.Image, max_dimension: int) -> bytes:
    output = BytesIO()
    resized_image = image.resize(_get_reduced_size(image, max_dimension))
    resized_image.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return output.getvalue()
