from baytain.errors.common import ApiError


class FieldError(ApiError, ValueError):
    """An invalid field value. Pydantic adds the field's name when a validator raises it."""

    code = "invalid_value"
    message_template = "This is not a valid answer."


class RequiredFieldError(FieldError):
    code = "required"
    message_template = "Please fill this in."


class TextTooShortError(FieldError):
    code = "text_too_short"
    message_template = "Use at least {limit} characters."


class TextTooLongError(FieldError):
    code = "text_too_long"
    message_template = "Use at most {limit} characters."


class TooFewItemsError(FieldError):
    code = "too_few_items"
    message_template = "Choose at least {limit}."


class TooManyItemsError(FieldError):
    code = "too_many_items"
    message_template = "Choose at most {limit}."


class NumberTooSmallError(FieldError):
    code = "number_too_small"
    message_template = "Enter {limit} or more."


class NumberTooLargeError(FieldError):
    code = "number_too_large"
    message_template = "Enter {limit} or less."
