from datetime import datetime
from uuid import UUID

from pydantic import Field

from baytain.schemas.common import Schema, ServerEvent
from baytain.schemas.profile_cards import FullProfileCard, LockedProfileCard


class ShortlistEntryResponse(Schema):
    id: UUID
    card: FullProfileCard | LockedProfileCard
    is_added_by_viewer: bool
    added_by_name: str | None = Field(description="Null if that guardian deleted their account.")
    created_at: datetime


class ShortlistPage(Schema):
    items: list[ShortlistEntryResponse]
    next_cursor: str | None


class ShortlistUpdateEvent(ServerEvent):
    """Another user who acts for the candidate profile_id has changed their shared shortlist."""

    event_name = "shortlist:update"

    profile_id: UUID
    other_profile_id: UUID
    is_shortlisted: bool
