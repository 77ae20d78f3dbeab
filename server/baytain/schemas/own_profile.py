from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from baytain.models.photos import MAX_PHOTO_COUNT
from baytain.models.profile_options import (
    Beard,
    Gender,
    Hijab,
    MaritalHistory,
    PhotoVisibility,
    Prayer,
    Sect,
)
from baytain.models.value_tags import ValueTag
from baytain.models.verification import RejectReason, VerificationStatus
from baytain.schemas.common import Schema
from baytain.schemas.own_verification import VerificationStage
from baytain.schemas.profile_cards import SignedPhoto


class OwnProfileAttributes(Schema):
    id: UUID
    user_id: UUID
    display_name: str
    gender: Gender
    dob: date
    age: int
    country: str
    city: str
    sect: Sect | None
    prayer: Prayer | None
    hijab: Hijab | None
    beard: Beard | None
    marital_history: MaritalHistory | None
    values: list[ValueTag]
    education: str | None
    occupation: str | None
    about: str | None
    pref_age_min: int | None
    pref_age_max: int | None
    pref_countries: list[str]
    completed_steps: int
    verification: VerificationStatus
    reject_reason: RejectReason | None
    first_verified_at: datetime | None
    photo_visibility: PhotoVisibility
    locked: bool
    guardian_chat_access: bool
    updated_by: UUID | None
    updated_at: datetime


class OwnProfile(OwnProfileAttributes):
    """A profile as its candidate and their guardians receive it."""

    photos: list[SignedPhoto] = Field(max_length=MAX_PHOTO_COUNT)
    updated_by_guardian_name: str | None
    has_guardian: bool
    verification_stage: VerificationStage
