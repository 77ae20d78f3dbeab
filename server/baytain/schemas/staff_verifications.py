from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from baytain.models.profile_options import Gender
from baytain.models.verification import RejectReason
from baytain.schemas.common import Schema
from baytain.schemas.profile_cards import SignedPhoto
from baytain.schemas.staff_queues import QueuePage
from baytain.schemas.text import MULTILINE

MAX_REJECT_NOTE_LENGTH = 300


class VerificationQueueItem(Schema):
    id: UUID
    display_name: str
    submitted_at: datetime
    is_reverification: bool
    is_opened_by_colleague: bool


class VerificationQueuePage(QueuePage):
    items: list[VerificationQueueItem]


class ReviewedIdentity(Schema):
    """The profile fields that a reviewer compares with the ID."""

    display_name: str
    dob: date
    gender: Gender


class VerificationReview(Schema):
    id: UUID
    identity: ReviewedIdentity
    age: int
    country: str
    submitted_at: datetime
    is_reverification: bool
    previous_reject_reason: RejectReason | None = Field(description="Of the previous submission.")
    id_image_url: str
    selfie_url: str
    photos: list[SignedPhoto]


class NextReviewResponse(Schema):
    next_review: VerificationReview | None


class DecisionRequest(Schema):
    identity: ReviewedIdentity


class RejectionRequest(DecisionRequest):
    reason: RejectReason
    note: Annotated[str, Field(max_length=MAX_REJECT_NOTE_LENGTH), MULTILINE] = ""
