from http import HTTPStatus

from baytain.errors.common import ApiError


class EmptyFileError(ApiError):
    code = "file_empty"
    message_template = "This file is empty. Please choose another photo."


class FileTooLargeError(ApiError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "file_too_large"
    message_template = "This file is over {limit} MB. Please choose a smaller photo."


class ImageFormatError(ApiError):
    code = "image_format_unsupported"
    message_template = "This file is not a photo that we can read. Use JPEG, PNG, HEIC or WebP."


class CorruptImageError(ApiError):
    code = "image_corrupt"
    message_template = "This photo is damaged or incomplete. Please choose another."


class PixelLimitError(ApiError):
    code = "image_pixel_limit_exceeded"
    message_template = "This photo is over {limit} megapixels. Please choose a smaller one."


class StorageUnavailableError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = "storage_unavailable"
    message_template = "We cannot store photos just now. Please try again later."
