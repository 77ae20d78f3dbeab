from http import HTTPStatus

from baytain.errors.common import ApiError
from baytain.errors.fields import FieldError


class InviteCodeFormatError(FieldError):
    code = "invite_code_malformed"
    message_template = "Enter all 8 letters and numbers of the code."


class InviteCodeUnknownError(ApiError):
    code = "invite_code_unknown"
    message_template = "We do not recognise this code. Check it and try again."
    field = "code"


class InviteCodeExpiredError(ApiError):
    code = "invite_code_expired"
    message_template = "This code has expired. Ask for a new one."
    field = "code"


class InviteCodeUsedError(ApiError):
    code = "invite_code_used"
    message_template = "This code has already been used. Ask for a new one."
    field = "code"


class InviteCodeAttemptLimitError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS
    code = "invite_code_attempt_limit_reached"
    message_template = "That was too many wrong codes. Please try again in an hour."


class GuardianAlreadyLinkedError(ApiError):
    code = "guardian_already_linked"
    message_template = "You are already linked to this candidate."
    field = "code"


class CandidateLimitError(ApiError):
    code = "candidate_limit_reached"
    message_template = (
        "You can help up to {limit} candidates. Leave one search first; this code will still work."
    )
