from baytain.errors.common import ApiError
from baytain.errors.fields import FieldError


class UnderageError(FieldError):
    code = "underage"
    message_template = "You must be {limit} or over to join Baytain."


class BirthYearError(FieldError):
    code = "birth_year_invalid"
    message_template = "Please check the year of birth."


class NameWithoutLetterError(FieldError):
    code = "name_without_letter"
    message_template = "Please write the name in letters."


class AgeRangeError(ApiError):
    code = "age_range_invalid"
    message_template = "The oldest age cannot be below the youngest."
    field = "prefAgeMax"


class GenderImmutableError(ApiError):
    code = "gender_immutable"
    message_template = "Gender cannot be changed after verification."
    field = "gender"


class HijabRequiredError(ApiError):
    code = "hijab_required"
    message_template = "Please choose an answer."
    field = "hijab"


class BeardRequiredError(ApiError):
    code = "beard_required"
    message_template = "Please choose an answer."
    field = "beard"


class ProfileIncompleteError(ApiError):
    code = "profile_incomplete"
    message_template = "Please finish the earlier steps of your profile first."
