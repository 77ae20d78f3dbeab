from flask import Response, send_file

from baytain.context import get_adapters
from baytain.errors.common import NotFoundError

# The OpenAPI description of the response of send_private_image.
IMAGE_RESPONSE = {"content": {"image/jpeg": {"schema": {"type": "string", "format": "binary"}}}}


def send_private_image(storage_key: str) -> Response:
    """Send a stored JPEG that no HTTP cache may keep, because access is checked on each fetch."""
    path = get_adapters().file_storage.get_path(storage_key)
    try:
        # The file name keeps storage_key out of the Content-Disposition header.
        response = send_file(path, download_name="image.jpg", conditional=False, etag=False)
    except FileNotFoundError as error:
        raise NotFoundError from error
    response.headers["Cache-Control"] = "private, no-store"
    return response
