"""What one member receives about another, with one model for each level of access."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from baytain.models.interests import InterestStatus
from baytain.models.profile_options import Gender, Sect
from baytain.models.value_tags import ValueTag
from baytain.policies.photo_access import PhotoAccess
from baytain.schemas.common import Schema, ServerEvent


class SignedPhoto(Schema):
    id: UUID
    card_url: str
    full_url: str
    is_restricted: bool = Field(description="If true, the app must not cache the photo on disk.")


class InterestSummary(Schema):
    id: UUID
    direction: Literal["sent", "received"]
    status: InterestStatus
    note: str
    is_sent_by_guardian: bool
    created_at: datetime
    expires_at: datetime
    responded_at: datetime | None


class FullProfileCard(Schema):
    access: Literal["full"] = "full"
    id: UUID
    display_name: str
    age: int
    gender: Gender
    city: str
    country: str
    sect: Sect
    occupation: str
    values_score: int
    shared_values: list[ValueTag]
    photo_access: PhotoAccess
    main_photo: SignedPhoto | None
    has_guardian: bool
    is_shortlisted: bool
    interest: InterestSummary | None = Field(description="The pending or accepted interest.")
    interest_cooldown_ends_at: datetime | None


class LockedProfileCard(Schema):
    access: Literal["locked"] = "locked"
    id: UUID
    initial: str
    age: int
    country: str
    interest: InterestSummary | None = Field(description="The pending interest.")


class UnavailableProfileCard(Schema):
    """A hidden profile in an existing thread or in the blocked list."""

    access: Literal["unavailable"] = "unavailable"
    id: UUID
    display_name: str | None = Field(description="Null if the member deleted their account.")
    is_blocked: bool = Field(description="True if the viewer blocked this member, not the reverse.")


ProfileCard = FullProfileCard | LockedProfileCard | UnavailableProfileCard


class ProfileAccessEvent(ServerEvent):
    """What the recipient may see of other_profile_id has changed."""

    event_name = "profile:access"

    other_profile_id: UUID
