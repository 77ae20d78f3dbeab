from typing import Annotated

from pydantic import AfterValidator, StrictBool

from baytain.errors.auth import ConsentRequiredError
from baytain.models.accounts import Language
from baytain.schemas.common import Schema
from baytain.schemas.profile_steps import DisplayName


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
    display_name: DisplayName
    is_adult: Declaration
    accepts_terms: Declaration


class LanguageRequest(Schema):
    language: Language
