from datetime import datetime
from uuid import UUID

from baytain.models.photo_requests import PhotoRequestStatus
from baytain.policies.photo_access import PhotoAccess
from baytain.schemas.common import Schema, ServerEvent
from baytain.schemas.profile_cards import ProfileCard


class SendPhotoRequestRequest(Schema):
    to_profile_id: UUID


class PhotoAccessResponse(Schema):
    photo_access: PhotoAccess


class ReceivedPhotoRequest(Schema):
    id: UUID
    status: PhotoRequestStatus
    created_at: datetime
    requester: ProfileCard


class PhotoRequestPage(Schema):
    items: list[ReceivedPhotoRequest]
    next_cursor: str | None


class PhotoRequestUpdateEvent(ServerEvent):
    """The recipient's response to GET /photo-requests has changed."""

    event_name = "photo-request:update"
