from pydantic import Field

from baytain.models.profile_options import Beard, Hijab, MaritalHistory, Prayer
from baytain.models.value_tags import ValueTag
from baytain.schemas.common import Schema
from baytain.schemas.profile_cards import FullProfileCard, LockedProfileCard, SignedPhoto


class ProfileDetailAttributes(Schema):
    about: str
    prayer: Prayer
    hijab: Hijab | None
    beard: Beard | None
    marital_history: MaritalHistory
    education: str
    values: list[ValueTag]
    pref_age_min: int
    pref_age_max: int
    pref_countries: list[str]


class ProfileDetails(ProfileDetailAttributes):
    """What a viewer with full access receives in addition to the card."""

    photos: list[SignedPhoto] = Field(description="Empty unless card.photoAccess is visible.")


class ProfileResponse(Schema):
    card: FullProfileCard | LockedProfileCard
    details: ProfileDetails | None = Field(description="Null if the card is locked.")
