from baytain.errors.common import ApiError


class PhotoLimitError(ApiError):
    code = "photo_limit_reached"
    message_template = "A profile holds {limit} photos. Remove one to add another."


class LastPhotoError(ApiError):
    code = "last_photo_required"
    message_template = "This profile needs at least one photo. Add another one first."
