from datetime import datetime
from uuid import UUID

from pydantic import Field

from baytain.schemas.common import Schema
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
