from datetime import datetime
from uuid import UUID

from pydantic import Field

from baytain.models.accounts import Language, Role
from baytain.models.profiles import AccountStatus
from baytain.models.purchases import Store
from baytain.schemas.common import BadgeCount, Schema, ServerEvent
from baytain.schemas.interests import InterestQuota
from baytain.schemas.own_profile import OwnProfile


class Account(Schema):
    id: UUID
    role: Role | None
    phone_or_email: str
    status: AccountStatus
    display_name: str | None
    language: Language
    is_premium: bool
    premium_until: datetime | None
    created_at: datetime


class Capabilities(Schema):
    can_send_push: bool
    billing_stores: list[Store]


class BadgeCounts(Schema):
    unread_notification_count: BadgeCount = 0
    pending_interest_count: BadgeCount = 0
    pending_photo_request_count: BadgeCount = 0
    unread_conversation_ids: list[UUID] = Field(
        default_factory=list,
        description="Ids, not a count, so that the app updates the badge without a request.",
    )


class MeResponse(Schema):
    user: Account
    profile: OwnProfile | None = Field(description="The own profile, or that of actingProfileId.")
    interest_quota: InterestQuota | None
    capabilities: Capabilities
    badge_counts: BadgeCounts
    support_email: str


class AccountUpdateEvent(ServerEvent):
    """The recipient's response to GET /me has changed."""

    event_name = "account:update"
