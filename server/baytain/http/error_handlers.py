from http import HTTPStatus

from flask import Flask, Response, make_response
from pydantic import ValidationError
from werkzeug.exceptions import HTTPException, InternalServerError

from baytain.errors.common import (
    ApiError,
    BadRequestError,
    InvalidInputError,
    NotFoundError,
    RateLimitError,
    RequestTooLargeError,
)
from baytain.errors.unhandled import convert_unhandled_exception
from baytain.serializers.errors import serialize_api_error, serialize_validation_error

ERROR_CLASS_BY_STATUS: dict[int | None, type[ApiError]] = {
    error_class.status_code: error_class
    for error_class in (NotFoundError, RequestTooLargeError, RateLimitError)
}


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(HTTPException, handle_http_exception)
    app.register_error_handler(InternalServerError, handle_server_error)
    # The standard JSON parser raises RecursionError for a deeply nested request body.
    app.register_error_handler(RecursionError, lambda _: handle_api_error(InvalidInputError()))


def handle_api_error(error: ApiError) -> Response:
    return make_response(serialize_api_error(error), error.status_code)


def handle_validation_error(error: ValidationError) -> Response:
    return make_response(serialize_validation_error(error), HTTPStatus.UNPROCESSABLE_ENTITY)


def handle_server_error(error: InternalServerError) -> Response:
    """Flask logs each unhandled exception, including a failed commit, and then passes it here."""
    return handle_api_error(convert_unhandled_exception(error.original_exception))


def handle_http_exception(exception: HTTPException) -> Response:
    """Replace Werkzeug's HTML body."""
    error_class = ERROR_CLASS_BY_STATUS.get(exception.code, BadRequestError)
    headers = [(name, value) for name, value in exception.get_headers() if name != "Content-Type"]
    return make_response(serialize_api_error(error_class()), exception.code, headers)
