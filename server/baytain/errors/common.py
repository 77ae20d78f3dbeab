from http import HTTPStatus
from typing import ClassVar


class ApiError(Exception):
    """An error that the client receives.

    message_template is member-facing English text with a {placeholder} for each keyword argument.
    The app translates it by code, and shows it beside the request field named by field, if any.
    """

    status_code: ClassVar[HTTPStatus] = HTTPStatus.UNPROCESSABLE_ENTITY
    code: ClassVar[str]
    message_template: ClassVar[str]
    field: ClassVar[str | None] = None

    def __init__(self, **message_parameters: str | int) -> None:
        super().__init__(self.message_template.format(**message_parameters))
        self.message_parameters = message_parameters


class BadRequestError(ApiError):
    status_code = HTTPStatus.BAD_REQUEST
    code = "bad_request"
    message_template = "We could not read that request. Please try again."


class InvalidSessionError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED
    code = "invalid_session"
    message_template = "You have been signed out. Please sign in again."


class PermissionDeniedError(ApiError):
    status_code = HTTPStatus.FORBIDDEN
    code = "permission_denied"
    message_template = "Your account cannot do this."


class AccountBlockedError(ApiError):
    status_code = HTTPStatus.FORBIDDEN
    code = "account_blocked"
    message_template = "Our team has suspended this account."


class GuardianLinkInactiveError(ApiError):
    status_code = HTTPStatus.NOT_FOUND
    code = "guardian_link_inactive"
    message_template = "You are not linked to this candidate."


class VerificationRequiredError(ApiError):
    status_code = HTTPStatus.FORBIDDEN
    code = "verification_required"
    message_template = "This opens once the profile is verified."


class NotFoundError(ApiError):
    status_code = HTTPStatus.NOT_FOUND
    code = "not_found"
    message_template = "This is no longer available."


class RequestTooLargeError(ApiError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "request_too_large"
    message_template = "That is too large to send."


class InvalidInputError(ApiError):
    code = "invalid_input"
    message_template = "Please check what you entered."


class InvalidCursorError(ApiError):
    code = "invalid_cursor"
    message_template = "This list is out of date. Please refresh it."


class RateLimitError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS
    code = "rate_limit_exceeded"
    message_template = "That was too many in a short time. Please wait a little and try again."


class InternalError(ApiError):
    status_code = HTTPStatus.INTERNAL_SERVER_ERROR
    code = "internal_error"
    message_template = "Something went wrong on our side. Please try again."


class ServiceUnavailableError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = "service_unavailable"
    message_template = "Baytain is not answering just now. Please try again shortly."
