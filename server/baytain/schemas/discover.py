from pydantic import Field

from baytain.models.profile_options import MaritalHistory, Sect
from baytain.schemas.common import ActorPageQuery, Schema
from baytain.schemas.profile_cards import FullProfileCard
from baytain.schemas.profile_steps import COUNTRY_CODES, Age, CountryCode


class DiscoverQuery(ActorPageQuery):
    """Each filter is optional. A list matches a profile that has any of its values."""

    min_age: Age | None = None
    max_age: Age | None = None
    country: list[CountryCode] = Field(default_factory=list, max_length=len(COUNTRY_CODES))
    sect: list[Sect] = Field(default_factory=list, max_length=len(Sect))
    marital_history: list[MaritalHistory] = Field(
        default_factory=list, max_length=len(MaritalHistory)
    )


class DiscoverPage(Schema):
    items: list[FullProfileCard]
    next_cursor: str | None
