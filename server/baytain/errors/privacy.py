from baytain.errors.common import ApiError


class GuardianRequiredError(ApiError):
    code = "guardian_required"
    message_template = "Link a guardian before you share your chats."


class PhotoRequestsDisabledError(ApiError):
    code = "photo_requests_disabled"
    message_template = "This member no longer takes photo requests."


class PhotoRequestCooldownError(ApiError):
    code = "photo_request_cooldown"
    message_template = "You can ask again {days} days after their answer."


class PhotoRequestNotPendingError(ApiError):
    code = "photo_request_not_pending"
    message_template = "This photo request is no longer waiting for an answer."
