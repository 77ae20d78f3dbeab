from datetime import datetime
from uuid import UUID

from pydantic import Field

from baytain.models.notifications import NotificationCategory, NotificationKind
from baytain.models.profile_options import Gender
from baytain.schemas.common import Schema, ServerEvent

# A longer value would exceed the row size limit of the unique index.
MAX_PUSH_TOKEN_LENGTH = 2048


class NotificationResponse(Schema):
    id: UUID
    kind: NotificationKind
    profile_id: UUID = Field(description="The candidate whom the notification concerns.")
    candidate_name: str
    candidate_gender: Gender
    other_profile_id: UUID | None
    other_member_name: str | None = Field(
        description="The initial of a locked profile, and null for a hidden one."
    )
    interest_id: UUID | None = Field(description="The pair's pending or accepted interest.")
    guardian_name: str | None
    created_at: datetime
    is_read: bool


class NotificationPage(Schema):
    items: list[NotificationResponse]
    next_cursor: str | None


class CategoryPreference(Schema):
    category: NotificationCategory
    is_enabled: bool


class NotificationPreferences(Schema):
    items: list[CategoryPreference]


class PushTokenRequest(Schema):
    push_token: str = Field(max_length=MAX_PUSH_TOKEN_LENGTH, pattern=r"^[!-~]+$")


class NewNotificationEvent(ServerEvent):
    event_name = "notification:new"
