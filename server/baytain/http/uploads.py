"""Limits and decoding for the routes that receive images."""

from collections.abc import Sequence
from io import SEEK_END

from flask import Blueprint, request
from werkzeug.datastructures import FileStorage

from baytain.context import get_settings
from baytain.database import commit_transaction
from baytain.errors.uploads import EmptyFileError, FileTooLargeError
from baytain.http.authentication import get_user_rate_limit_key
from baytain.image_processing import convert_image
from baytain.rate_limits import limiter

MAX_FILE_MEGABYTES = 25
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 64 * 1024


def allow_uploads(blueprint: Blueprint, file_count: int) -> None:
    """Apply the upload size and rate limits to the multipart requests of blueprint."""
    max_body_bytes = file_count * MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES

    # A blueprint's limit is checked before the body is read; a route's limit, afterwards.
    limiter.shared_limit(
        lambda: f"{get_settings().uploads_per_hour} per hour",
        scope="uploads",
        key_func=get_user_rate_limit_key,
        exempt_when=lambda: not _is_upload_request(),
    )(blueprint)

    @blueprint.before_request
    def prepare_upload_request() -> None:
        if not _is_upload_request():
            return
        if (request.content_length or 0) > max_body_bytes:
            raise FileTooLargeError(limit=MAX_FILE_MEGABYTES)
        request.max_content_length = max_body_bytes
        _release_database_connection()


def convert_upload(upload: FileStorage, max_dimensions: Sequence[int]) -> list[bytes]:
    """Return upload as one JPEG for each of max_dimensions. Call it before any database write."""
    byte_count = upload.stream.seek(0, SEEK_END)
    if byte_count == 0:
        raise EmptyFileError
    if byte_count > MAX_FILE_BYTES:
        raise FileTooLargeError(limit=MAX_FILE_MEGABYTES)
    _release_database_connection()
    return convert_image(upload.stream, max_dimensions)


def _is_upload_request() -> bool:
    return request.method == "POST" and request.mimetype == "multipart/form-data"


def _release_database_connection() -> None:
    """End the authorization transaction, so that slow uploads cannot exhaust the pool."""
    commit_transaction()
