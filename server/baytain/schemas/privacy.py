from baytain.models.profile_options import PhotoVisibility
from baytain.schemas.common import Schema


class UpdatePrivacyRequest(Schema):
    """An omitted or null field keeps its value."""

    photo_visibility: PhotoVisibility | None = None
    locked: bool | None = None
    guardian_chat_access: bool | None = None


class PrivacySettings(Schema):
    photo_visibility: PhotoVisibility
    locked: bool
    guardian_chat_access: bool
