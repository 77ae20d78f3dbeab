import re
import struct
from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms, TiffTags

from dev.factories.photos import read_portrait
from tests.support.images import build_file_part, encode_image

MAX_FILE_BYTES = 25 * 1024 * 1024
JPEG_COLOR_TOLERANCE = 2

ACCEPTED_FILES = {
    "heic": lambda: encode_image(image_format="HEIF"),
    "webp": lambda: encode_image(image_format="WEBP"),
    "palette-png": lambda: encode_image(Image.new("P", (60, 40)), "PNG", transparency=0),
    "grayscale": lambda: encode_image(Image.new("L", (60, 40))),
    "cmyk": lambda: encode_image(Image.new("CMYK", (60, 40))),
    "multi-picture": lambda: encode_image(
        image_format="MPO", save_all=True, append_images=[Image.new("RGB", (30, 20))]
    ),
}

REJECTED_FILES = {
    "empty": (lambda: b"", "file_empty"),
    "truncated-jpeg": (lambda: read_portrait("female-01")[:5000], "image_corrupt"),
    "truncated-heic": (lambda: encode_image(image_format="HEIF")[:-20], "image_corrupt"),
    "pdf": (lambda: encode_image(image_format="PDF"), "image_format_unsupported"),
    "video": (lambda: b"\x00\x00\x00\x18ftypmp42" + bytes(100), "image_format_unsupported"),
    "one-byte-over-limit": (lambda: bytes(MAX_FILE_BYTES + 1), "file_too_large"),
    "far-over-limit": (lambda: bytes(MAX_FILE_BYTES * 2), "file_too_large"),
    "decompression-bomb": (
        lambda: encode_image(Image.new("1", (20_000, 20_000)), "PNG"),
        "image_pixel_limit_exceeded",
    ),
    "large-png": (
        lambda: encode_image(Image.new("1", (6000, 6000)), "PNG"),
        "image_pixel_limit_exceeded",
    ),
    "large-progressive-jpeg": (
        lambda: encode_image(Image.new("L", (6000, 6000)), progressive=True),
        "image_pixel_limit_exceeded",
    ),
}


def upload_content(test_client, member, content):
    return test_client.post("/photos", member, data={"photo": build_file_part(content)})


def fetch_image(test_client, upload_response, url_field="fullUrl"):
    [photo] = upload_response.json["photos"]
    return Image.open(BytesIO(test_client.get(photo[url_field]).data))


def create_profile_with_swapped_red_and_blue():
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    return re.sub(b"[rb]XYZ", lambda tag: b"bXYZ" if tag[0] == b"rXYZ" else b"rXYZ", profile)


def encode_camera_photo(image_format="JPEG"):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (53, 28, 0)}
    return encode_image(
        image_format=image_format, exif=exif.tobytes(), comment=b"At home", xmp=b"<x/>"
    )


@pytest.mark.parametrize("file_type", ACCEPTED_FILES)
def test_image_is_decoded_by_content(test_client, female_candidate, file_type):
    response = upload_content(test_client, female_candidate, ACCEPTED_FILES[file_type]())

    image = fetch_image(test_client, response)
    assert (image.format, image.mode, image.size) == ("JPEG", "RGB", (60, 40))


@pytest.mark.parametrize("file_type", REJECTED_FILES)
def test_rejected_file_has_specific_error_code(test_client, female_candidate, file_type):
    create_content, expected_code = REJECTED_FILES[file_type]

    response = upload_content(test_client, female_candidate, create_content())

    assert response.json["code"] == expected_code


@pytest.mark.parametrize("data", [{}, {"photo": "[object Object]"}])
def test_request_without_file_names_field(test_client, female_candidate, data):
    response = test_client.post(
        "/photos", female_candidate, data=data, content_type="multipart/form-data"
    )

    assert [error["field"] for error in response.json["validationErrors"]] == ["photo"]


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF", "PNG", "WEBP"])
def test_orientation_is_applied(test_client, female_candidate, image_format):
    response = upload_content(test_client, female_candidate, encode_camera_photo(image_format))

    assert fetch_image(test_client, response).size == (40, 60)


@pytest.mark.parametrize("url_field", ["fullUrl", "cardUrl"])
def test_metadata_is_removed(test_client, female_candidate, url_field):
    response = upload_content(test_client, female_candidate, encode_camera_photo())

    segment_names = [name for name, _ in fetch_image(test_client, response, url_field).applist]
    assert segment_names == ["APP0"]


def test_orientation_is_applied_despite_malformed_exif_tag(test_client, female_candidate):
    header = b"Exif\0\0II*\0" + struct.pack("<IH", 8, 2)
    orientation = struct.pack("<HHII", ExifTags.Base.Orientation, TiffTags.SHORT, 1, 6)
    text_resolution = struct.pack("<HHI4s", ExifTags.Base.XResolution, TiffTags.ASCII, 3, b"72")
    content = encode_image(exif=header + orientation + text_resolution + bytes(4))

    response = upload_content(test_client, female_candidate, content)

    assert fetch_image(test_client, response).size == (40, 60)


@pytest.mark.parametrize(
    ("icc_profile", "expected_color"),
    [(create_profile_with_swapped_red_and_blue(), (0, 0, 255)), (b"invalid", (255, 0, 0))],
    ids=["valid", "invalid"],
)
def test_only_valid_color_profile_is_applied(
    test_client, female_candidate, icc_profile, expected_color
):
    content = encode_image(Image.new("RGB", (60, 40), "red"), icc_profile=icc_profile)

    response = upload_content(test_client, female_candidate, content)

    color = fetch_image(test_client, response).getpixel((0, 0))
    assert color == pytest.approx(expected_color, abs=JPEG_COLOR_TOLERANCE)


def test_16_bit_grayscale_keeps_its_brightness(test_client, female_candidate):
    content = encode_image(Image.new("I;16", (60, 40), 0x8000), "PNG")

    response = upload_content(test_client, female_candidate, content)

    assert fetch_image(test_client, response).getpixel((0, 0)) == (128, 128, 128)


def test_reduced_side_is_at_least_one_pixel(test_client, female_candidate):
    content = encode_image(Image.new("RGB", (9000, 2)))

    response = upload_content(test_client, female_candidate, content)

    assert fetch_image(test_client, response).size == (1600, 1)


def test_transparency_becomes_white(test_client, female_candidate):
    content = encode_image(Image.new("RGBA", (60, 40), (0, 0, 0, 0)), "PNG")

    response = upload_content(test_client, female_candidate, content)

    assert fetch_image(test_client, response).getpixel((0, 0)) == (255, 255, 255)


def test_108_megapixel_jpeg_is_reduced_to_both_sizes(test_client, female_candidate):
    content = encode_image(Image.new("L", (12_000, 9000)))

    response = upload_content(test_client, female_candidate, content)

    sizes = [fetch_image(test_client, response, field).size for field in ("fullUrl", "cardUrl")]
    assert sizes == [(1600, 1200), (960, 720)]
