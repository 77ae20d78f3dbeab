from io import BytesIO

from PIL import Image


def encode_image(image=None, image_format="JPEG", **save_options):
    output = BytesIO()
    (image or Image.new("RGB", (60, 40), "teal")).save(output, image_format, **save_options)
    return output.getvalue()


def build_file_part(content=None):
    """Return a multipart file whose name and media type claim JPEG, whatever its content."""
    return BytesIO(encode_image() if content is None else content), "photo.jpg", "image/jpeg"
