"""Converts errors to the body that HTTP responses and socket acknowledgements share."""

from pydantic import ValidationError
from pydantic_core import ErrorDetails

from baytain.errors import fields
from baytain.errors.common import ApiError, InvalidInputError
from baytain.schemas.common import ErrorDescription, ErrorResponse, FieldErrorDescription

# Pydantic error type -> (error class, key of the limit in the error's context).
LIMIT_ERRORS: dict[str, tuple[type[fields.FieldError], str]] = {
    "string_too_short": (fields.TextTooShortError, "min_length"),
    "string_too_long": (fields.TextTooLongError, "max_length"),
    "too_short": (fields.TooFewItemsError, "min_length"),
    "too_long": (fields.TooManyItemsError, "max_length"),
    "greater_than_equal": (fields.NumberTooSmallError, "ge"),
    "less_than_equal": (fields.NumberTooLargeError, "le"),
}


def serialize_api_error(error: ApiError) -> ErrorResponse:
    return _build_response(error, {error.field: error} if error.field else {})


def serialize_validation_error(validation_error: ValidationError) -> ErrorResponse:
    """Describe each invalid field. A single field error also becomes the top-level error."""
    errors_by_field = {
        str(details["loc"][0]): _convert_error_details(details)
        for details in validation_error.errors()
        if details["loc"]
    }
    field_errors = list(errors_by_field.values())
    error = field_errors[0] if len(field_errors) == 1 else InvalidInputError()
    return _build_response(error, errors_by_field)


def _convert_error_details(details: ErrorDetails) -> ApiError:
    context = details.get("ctx", {})
    if isinstance(validator_error := context.get("error"), fields.FieldError):
        return validator_error
    if details["type"] == "missing" or details["input"] in ("", None):
        return fields.RequiredFieldError()
    if details["type"] in LIMIT_ERRORS:
        error_class, limit_key = LIMIT_ERRORS[details["type"]]
        return error_class(limit=str(context[limit_key]))
    return fields.FieldError()


def _build_response(error: ApiError, errors_by_field: dict[str, ApiError]) -> ErrorResponse:
    return ErrorResponse(
        **dict(_describe_error(error)),
        validation_errors=[
            FieldErrorDescription(**dict(_describe_error(field_error)), field=field)
            for field, field_error in errors_by_field.items()
        ],
    )


def _describe_error(error: ApiError) -> ErrorDescription:
    return ErrorDescription(
        code=error.code, message=str(error), message_parameters=error.message_parameters
    )
