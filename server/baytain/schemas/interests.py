from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field

from baytain.schemas.common import (
    MAX_PAGE_SIZE,
    ActorPageQuery,
    BadgeCount,
    ClientId,
    Schema,
    ServerEvent,
)
from baytain.schemas.profile_cards import InterestSummary, ProfileCard
from baytain.schemas.text import MULTILINE

MAX_NOTE_LENGTH = 300


class InterestCategory(StrEnum):
    RECEIVED = auto()
    SENT = auto()
    ACCEPTED = auto()


class InterestListQuery(ActorPageQuery):
    category: InterestCategory


class SendInterestRequest(Schema):
    client_id: ClientId
    to_profile_id: UUID
    note: Annotated[str, Field(max_length=MAX_NOTE_LENGTH), MULTILINE] = ""


class MarkInterestsReadRequest(Schema):
    interest_ids: list[UUID] = Field(max_length=MAX_PAGE_SIZE)


class InterestQuota(Schema):
    daily_interest_limit: int
    remaining_interest_count: int
    resets_at: datetime


class InterestResponse(InterestSummary):
    other_profile: ProfileCard
    sent_by_user_id: UUID | None = Field(description="Null in a received interest.")
    sent_by_guardian_name: str | None = Field(description="Null in a received interest.")
    read_at: datetime | None = Field(description="Null for a sender without Premium.")


class InterestCounts(Schema):
    received: BadgeCount
    sent: BadgeCount
    accepted: BadgeCount


class InterestPage(Schema):
    items: list[InterestResponse]
    next_cursor: str | None
    counts: InterestCounts


class InterestUpdateEvent(ServerEvent):
    """An interest between the candidate profile_id and other_profile_id has changed."""

    event_name = "interest:update"

    profile_id: UUID
    other_profile_id: UUID
    interest: InterestSummary
