from typing import Annotated

from pydantic import AfterValidator, Field, StrictBool

from baytain.errors.auth import ConsentRequiredError
from baytain.models.accounts import Language
from baytain.schemas.common import Schema
from baytain.schemas.text import SINGLE_LINE


def require_consent(is_given: bool) -> bool:
    if not is_given:
        raise ConsentRequiredError
    return is_given


Declaration = Annotated[StrictBool, AfterValidator(require_consent)]


class CandidateRoleRequest(Schema):
    is_muslim_seeking_marriage: Declaration
    accepts_terms: Declaration
    allows_religious_data_use: Declaration


class GuardianRoleRequest(Schema):
    display_name: Annotated[str, Field(min_length=2, max_length=40), SINGLE_LINE]
    is_adult: Declaration
    accepts_terms: Declaration


class LanguageRequest(Schema):
    language: Language
