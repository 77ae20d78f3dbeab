from baytain.errors.common import ApiError


class PhotoRequiredError(ApiError):
    code = "photo_required"
    message_template = "Please add a profile photo first."


class AlreadyVerifiedError(ApiError):
    code = "already_verified"
    message_template = "Your profile is already verified."
