"""The editable fields of a profile: required in their setup step, optional in an edit."""

from datetime import date
from typing import Annotated, ClassVar

from phonenumbers import SUPPORTED_REGIONS
from pydantic import AfterValidator, BeforeValidator, Field

from baytain.errors.fields import FieldError
from baytain.errors.own_profile import BirthYearError, NameWithoutLetterError, UnderageError
from baytain.models.profile_options import Beard, Gender, Hijab, MaritalHistory, Prayer, Sect
from baytain.models.profiles import calculate_age
from baytain.models.value_tags import ValueTag
from baytain.schemas.common import Schema
from baytain.schemas.text import (
    MULTILINE,
    SINGLE_LINE,
    normalize_digits,
    remove_invisible_characters,
)

MIN_AGE = 18
MAX_AGE = 99
STEP_COUNT = 4

# ISO 3166-1 and Kosovo: two telephone regions have no ISO code, and seven codes have no region.
COUNTRY_CODES = (SUPPORTED_REGIONS - {"AC", "TA"}) | {"AQ", "BV", "GS", "HM", "PN", "TF", "UM"}


def validate_display_name(display_name: str) -> str:
    if not any(character.isalpha() for character in remove_invisible_characters(display_name)):
        raise NameWithoutLetterError
    return display_name


def validate_birth_date(dob: date) -> date:
    age = calculate_age(dob)
    if age < MIN_AGE:
        raise UnderageError(limit=MIN_AGE)
    if age > MAX_AGE:
        raise BirthYearError
    return dob


def validate_country_code(country_code: str) -> str:
    if country_code not in COUNTRY_CODES:
        raise FieldError
    return country_code


DisplayName = Annotated[
    str, Field(min_length=2, max_length=40), SINGLE_LINE, AfterValidator(validate_display_name)
]
BirthDate = Annotated[date, AfterValidator(validate_birth_date)]
CountryCode = Annotated[str, AfterValidator(validate_country_code)]
City = Annotated[str, Field(min_length=1, max_length=60), SINGLE_LINE]
CareerText = Annotated[str, Field(min_length=1, max_length=80), SINGLE_LINE]
AboutText = Annotated[str, Field(max_length=1000), MULTILINE]
ValueTags = Annotated[set[ValueTag], Field(min_length=3, max_length=10)]
PreferredCountries = Annotated[set[CountryCode], Field(max_length=10)]
Age = Annotated[
    int,
    Field(ge=MIN_AGE, le=MAX_AGE),
    BeforeValidator(lambda value: normalize_digits(value) if isinstance(value, str) else value),
]


class SetupStep(Schema):
    step_number: ClassVar[int]


class BasicsStep(SetupStep):
    step_number = 1

    display_name: DisplayName
    gender: Gender
    dob: BirthDate
    country: CountryCode
    city: City


class FaithStep(SetupStep):
    step_number = 2

    sect: Sect
    prayer: Prayer
    hijab: Hijab | None = Field(None, description="Required for a woman, ignored for a man.")
    beard: Beard | None = Field(None, description="Required for a man, ignored for a woman.")
    marital_history: MaritalHistory
    values: ValueTags


class CareerStep(SetupStep):
    step_number = 3

    education: CareerText
    occupation: CareerText


class AboutStep(SetupStep):
    step_number = 4

    about: AboutText
    pref_age_min: Age
    pref_age_max: Age
    pref_countries: PreferredCountries


class ProfileChanges(Schema):
    """An absent or null field keeps its stored value."""

    display_name: DisplayName | None = None
    gender: Gender | None = None
    dob: BirthDate | None = None
    country: CountryCode | None = None
    city: City | None = None
    sect: Sect | None = None
    prayer: Prayer | None = None
    hijab: Hijab | None = None
    beard: Beard | None = None
    marital_history: MaritalHistory | None = None
    values: ValueTags | None = None
    education: CareerText | None = None
    occupation: CareerText | None = None
    about: AboutText | None = None
    pref_age_min: Age | None = None
    pref_age_max: Age | None = None
    pref_countries: PreferredCountries | None = None
